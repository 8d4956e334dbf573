import { parseInput } from '@trm/domain/errors';
import { memberSchema, updateMemberSchema, type Member, type UpdateMemberInput } from '@trm/domain/members/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Fact, Facts } from '../../ui/Facts';
import { useInputForm } from '../../ui/input-form';
import { goBack, Screen } from '../../ui/Screen';
import { useShowToast } from '../../ui/toast';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useIsOffline } from '../sync/client';
import { OnlineActionBar } from '../sync/OnlineActionBar';
import { useRecord } from '../sync/records';
import { useOnlineWrite } from '../sync/server-data';
import { RolesField } from './RolesField';

const DEACTIVATION = {
  label: 'Deactivate',
  message:
    'They lose access at once. Their open tasks show as Unassigned, their schedules pause, and requests that wait for them move on.',
};
const REACTIVATION = {
  label: 'Reactivate',
  message: 'They get their access back, with the same roles and any tasks still assigned to them.',
};

function MemberForm({ member, onBack }: { member: Member; onBack: (() => void) | null }): ReactNode {
  const writeOnline = useOnlineWrite();
  const isOffline = useIsOffline();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const activation = member.active ? DEACTIVATION : REACTIVATION;

  const updateMember = (input: UpdateMemberInput): Promise<Member> =>
    writeOnline({
      method: 'PATCH',
      path: `/members/${member.id}`,
      body: parseInput(updateMemberSchema, input),
      schema: memberSchema,
    });
  const form = useInputForm({
    initialValues: { roles: member.roles },
    onSubmit: (values) => updateMember(values),
    onSuccess: () => showToast('Roles saved'),
  });

  return (
    <Screen
      title={member.name}
      onBack={onBack}
      footer={
        <OnlineActionBar form={form} submitLabel="Save roles">
          <Button label={activation.label} disabled={isOffline} onPress={() => setIsConfirming(true)} />
        </OnlineActionBar>
      }
    >
      {!member.active && <Banner tone="warning" message="This member is deactivated and has no access." />}
      <Facts>
        <Fact label="E-mail address" value={member.email ?? ''} />
      </Facts>
      <RolesField {...form.bindField('roles')} />
      {isConfirming && (
        <ConfirmDialog
          title={`${activation.label} ${member.name}?`}
          message={activation.message}
          confirmLabel={activation.label}
          onConfirm={() => updateMember({ active: !member.active })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function MemberDetail({ memberId, onBack }: { memberId: string; onBack: (() => void) | null }): ReactNode {
  const member = useRecord('member', memberId);
  // The key starts the form again when somebody else changes the roles, so that saving cannot undo that.
  return member ? <MemberForm key={member.roles.join()} member={member} onBack={onBack} /> : <NotFoundScreen />;
}

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberDetail memberId={id} onBack={goBack} />;
}
