import { parseInput } from '@trm/domain/errors';
import { organisationSchema, updateOrganisationSchema } from '@trm/domain/organisations/schemas';
import type { ReactNode } from 'react';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { useInputForm } from '../../ui/input-form';
import { CurrencyField, TimeZoneField } from '../../ui/region-fields';
import { goBack, Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { OnlineActionBar } from '../sync/OnlineActionBar';
import { useOrganisation } from '../sync/records';
import { useOnlineWrite } from '../sync/server-data';

export function OrganisationScreen(): ReactNode {
  const { name, timezone, currency } = useOrganisation();
  const writeOnline = useOnlineWrite();
  const form = useInputForm({
    initialValues: { name, timezone, currency },
    onSubmit: (_values, _idempotencyKey, changedValues) =>
      writeOnline({
        method: 'PATCH',
        path: '',
        body: parseInput(updateOrganisationSchema, changedValues),
        schema: organisationSchema,
      }),
    onSuccess: goBack,
  });
  return (
    <Screen title="Organisation" footer={<OnlineActionBar form={form} submitLabel="Save" />}>
      <TextField {...form.bindField('name')} label="Organisation name" autoCapitalize="words" />
      <TimeZoneField {...form.bindField('timezone')} hint="Used for imported dates, and offered for new schedules." />
      <CurrencyField {...form.bindField('currency')} hint="Used for new requests. Existing ones keep their currency." />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
