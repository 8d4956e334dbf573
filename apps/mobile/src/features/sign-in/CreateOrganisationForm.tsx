import { parseInput } from '@trm/domain/errors';
import { createOrganisationSchema, organisationSchema } from '@trm/domain/organisations/schemas';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { FormError, SubmitButton, useInputForm } from '../../ui/input-form';
import { DEVICE_TIME_ZONE } from '../../ui/locale';
import { CurrencyField, getDeviceCurrency, TimeZoneField } from '../../ui/region-fields';
import { TextField } from '../../ui/TextField';
import { accountApiAtom, openOrganisationAtom } from './session';
import { WelcomeLayout } from './WelcomeLayout';

export function CreateOrganisationForm({ onBack }: { onBack: () => void }): ReactNode {
  const api = useAtomValue(accountApiAtom);
  const openOrganisation = useSetAtom(openOrganisationAtom);
  const form = useInputForm({
    initialValues: { name: '', memberName: '', timezone: DEVICE_TIME_ZONE, currency: getDeviceCurrency() },
    onSubmit: (values, idempotencyKey) => {
      const body = parseInput(createOrganisationSchema, values);
      return api.request({ method: 'POST', path: '/orgs', body, idempotencyKey, schema: organisationSchema });
    },
    onSuccess: ({ id }) => openOrganisation(id),
  });

  return (
    <WelcomeLayout title="Create an organisation" message="You’ll be its admin, and can invite your team next.">
      <TextField {...form.bindField('name')} label="Organisation name" autoFocus autoCapitalize="words" />
      <TextField {...form.bindField('memberName')} label="Your name" autoComplete="name" autoCapitalize="words" />
      <TimeZoneField {...form.bindField('timezone')} />
      <CurrencyField {...form.bindField('currency')} />
      <FormError form={form} />
      <SubmitButton form={form} label="Create organisation" />
      <Button variant="text" label="Back" onPress={onBack} />
    </WelcomeLayout>
  );
}
