import X from '@lucide/icons/icons/x';
import type { Mapping } from '@trm/domain/imports/mapping';
import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/Button';
import { FieldFrame } from '../../../ui/FieldFrame';
import type { FieldBinding } from '../../../ui/input-form';
import { layoutStyles, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTable } from '../../sync/records';

export function AssigneeMatchList({
  value: matches,
  error,
  onChange,
}: FieldBinding<Mapping['assigneeMatches']>): ReactNode {
  const members = useTable('member');
  if (matches.length === 0) return null;
  return (
    <FieldFrame label="Matched names" error={error}>
      {matches.map((match) => (
        <Row key={match.text}>
          <Text style={layoutStyles.fill}>
            “{match.text}” is {members.get(match.memberId)?.name}
          </Text>
          <IconButton label={`Forget ${match.text}`} icon={X} onPress={() => onChange(without(matches, match))} />
        </Row>
      ))}
    </FieldFrame>
  );
}
