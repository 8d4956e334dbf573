import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import UserPlus from '@lucide/icons/icons/user-plus';
import X from '@lucide/icons/icons/x';
import { isEligibleApprover } from '@trm/domain/requests/routing';
import { without } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../ui/Button';
import { FieldFrame } from '../../../ui/FieldFrame';
import type { FieldBinding } from '../../../ui/input-form';
import { layoutStyles, Row } from '../../../ui/layout';
import { OptionDialog } from '../../../ui/OptionDialog';
import { Text } from '../../../ui/Text';
import { sortedMembersAtom, toMemberOption, useMemberName } from '../../members/member-names';
import { useRecord } from '../../sync/records';

const ROUTING_HINT =
  'A request goes to the first of these who did not make it and is not on leave, or else to an admin. Only members with the approver role can be added.';

function ApproverRow({
  approverId,
  value: approverIds,
  onChange,
}: FieldBinding<string[]> & { approverId: string }): ReactNode {
  const approver = useRecord('member', approverId);
  const name = useMemberName(approverId);
  const index = approverIds.indexOf(approverId);
  const otherIds = without(approverIds, approverId);
  const moveTo = (newIndex: number): void =>
    onChange([...otherIds.slice(0, newIndex), approverId, ...otherIds.slice(newIndex)]);

  return (
    <Row gap="xs">
      <View style={layoutStyles.fill}>
        <Text variant="titleMedium">{`${index + 1}. ${name}`}</Text>
        {approver && !isEligibleApprover(approver) && (
          <Text variant="bodyMedium" tone="warning">
            {approver.active ? 'Skipped: not an approver' : 'Skipped: deactivated'}
          </Text>
        )}
      </View>
      <IconButton label={`Move ${name} up`} icon={ArrowUp} disabled={index === 0} onPress={() => moveTo(index - 1)} />
      <IconButton
        label={`Move ${name} down`}
        icon={ArrowDown}
        disabled={index === otherIds.length}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton label={`Remove ${name}`} icon={X} onPress={() => onChange(otherIds)} />
    </Row>
  );
}

export function ApproversField({ value: approverIds, error, onChange }: FieldBinding<string[]>): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const options = useAtomValue(sortedMembersAtom)
    .filter((member) => isEligibleApprover(member) && !approverIds.includes(member.id))
    .map(toMemberOption);
  const addApprover = (approverId: string): void => {
    setIsAdding(false);
    onChange([...approverIds, approverId]);
  };

  return (
    <FieldFrame label="Approvers" hint={ROUTING_HINT} error={error}>
      {approverIds.map((approverId) => (
        <ApproverRow key={approverId} approverId={approverId} value={approverIds} onChange={onChange} />
      ))}
      <Row>
        <Button
          label="Add approver"
          icon={UserPlus}
          disabled={options.length === 0}
          onPress={() => setIsAdding(true)}
        />
      </Row>
      {isAdding && (
        <OptionDialog
          title="Add approver"
          role="radio"
          options={options}
          selectedValues={[]}
          onPick={addApprover}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}
