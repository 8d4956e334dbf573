import { parseInput } from '@trm/domain/errors';
import { inviteCodeSchema, memberSchema, redeemInviteSchema } from '@trm/domain/members/schemas';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { FormError, SubmitButton, useInputForm } from '../../ui/input-form';
import { TextField } from '../../ui/TextField';
import { accountApiAtom, openOrganisationAtom } from './session';
import { WelcomeLayout } from './WelcomeLayout';

const formSchema = redeemInviteSchema.extend({ code: inviteCodeSchema });

export function RedeemInviteForm({ onBack }: { onBack: () => void }): ReactNode {
  const api = useAtomValue(accountApiAtom);
  const openOrganisation = useSetAtom(openOrganisationAtom);
  const form = useInputForm({
    initialValues: { code: '', memberName: '' },
    onSubmit: (values, idempotencyKey) => {
      const { code, ...body } = parseInput(formSchema, values);
      return api.request({ method: 'POST', path: `/invites/${code}`, body, idempotencyKey, schema: memberSchema });
    },
    onSuccess: ({ orgId }) => openOrganisation(orgId),
  });

  return (
    <WelcomeLayout title="Join your team" message="The code is in your invite e-mail. Your admin can also read it out.">
      <TextField
        {...form.bindField('code')}
        label="Invite code"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...form.bindField('memberName')}
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Join" />
      <Button variant="text" label="Back" onPress={onBack} />
    </WelcomeLayout>
  );
}
