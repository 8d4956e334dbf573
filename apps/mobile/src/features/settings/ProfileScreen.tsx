import { parseInput } from '@trm/domain/errors';
import { memberSchema, updateMemberSchema } from '@trm/domain/members/schemas';
import type { ReactNode } from 'react';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Fact, Facts } from '../../ui/Facts';
import { useInputForm } from '../../ui/input-form';
import { goBack, Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { formatRoles } from '../members/RolesField';
import { OnlineActionBar } from '../sync/OnlineActionBar';
import { useActor } from '../sync/records';
import { useOnlineWrite } from '../sync/server-data';

export function ProfileScreen(): ReactNode {
  const { id, name, email, roles } = useActor();
  const writeOnline = useOnlineWrite();
  const form = useInputForm({
    initialValues: { name },
    onSubmit: (values) =>
      writeOnline({
        method: 'PATCH',
        path: `/members/${id}`,
        body: parseInput(updateMemberSchema, values),
        schema: memberSchema,
      }),
    onSuccess: goBack,
  });
  return (
    <Screen title="Profile" footer={<OnlineActionBar form={form} submitLabel="Save" />}>
      <TextField {...form.bindField('name')} label="Your name" autoComplete="name" autoCapitalize="words" />
      <Facts>
        <Fact label="E-mail address" value={email ?? ''} />
        <Fact label="Roles" value={formatRoles(roles)} />
      </Facts>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
