import { useQueryClient } from '@tanstack/react-query';
import { parseInput, ProblemError, ValidationError } from '@trm/domain/errors';
import { parseAddressList } from '@trm/domain/members/address-list';
import { createInviteSchema, inviteSchema, type Role } from '@trm/domain/members/schemas';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { useInputForm } from '../../ui/input-form';
import { formatCount } from '../../ui/locale';
import { ProgressBar } from '../../ui/ProgressBar';
import { goBack, Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/toast';
import { useSyncClient } from '../sync/client';
import { OnlineActionBar } from '../sync/OnlineActionBar';
import { SERVER_DATA_FILTER } from '../sync/server-data';
import { RolesField } from './RolesField';

const INITIAL_VALUES: { addresses: string; roles: Role[] } = { addresses: '', roles: ['assignee'] };

function parseAddresses(text: string): string[] {
  const { addresses, invalidEntries } = parseAddressList(text);
  if (invalidEntries.length > 0)
    throw new ValidationError({ addresses: `Not an e-mail address: ${invalidEntries.join(', ')}` });
  if (addresses.length === 0) throw new ValidationError({ addresses: 'Enter at least one e-mail address' });
  return addresses;
}

export function InviteScreen(): ReactNode {
  const { api } = useSyncClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [progress, setProgress] = useState(0);

  const form = useInputForm({
    initialValues: INITIAL_VALUES,
    onSubmit: async (values, formKey) => {
      const addresses = parseAddresses(values.addresses);
      let memberCount = 0;
      for (const [index, email] of addresses.entries()) {
        setProgress(index / addresses.length);
        const body = parseInput(createInviteSchema, { email, roles: values.roles });
        try {
          await api.request({
            method: 'POST',
            path: '/invites',
            body,
            idempotencyKey: `${formKey}/${index}`,
            schema: inviteSchema,
          });
        } catch (error) {
          // One existing member in a pasted staff list should not hold up the rest.
          if (!(error instanceof ProblemError) || error.code !== 'already-a-member') throw error;
          memberCount++;
        }
      }
      // Once for the whole list: a refetch for each address would use up the member's rate limit.
      void queryClient.invalidateQueries(SERVER_DATA_FILTER);
      const summary = `${formatCount(addresses.length - memberCount, 'invite')} sent`;
      return memberCount === 0 ? summary : `${summary}, ${formatCount(memberCount, 'existing member')} skipped`;
    },
    onSuccess: (summary) => {
      showToast(summary);
      goBack();
    },
  });

  return (
    <Screen title="Invite members" footer={<OnlineActionBar form={form} submitLabel="Send invites" />}>
      <TextField
        {...form.bindField('addresses')}
        label="E-mail addresses"
        hint="Type one, or paste a whole list. Each person gets a code that works for 7 days."
        multiline
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RolesField {...form.bindField('roles')} />
      {form.isSubmitting && <ProgressBar label="Sending invites" fraction={progress} />}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
