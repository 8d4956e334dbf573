import { parseInput } from '@trm/domain/errors';
import {
  createRequestTypeSchema,
  requestTypeSchema,
  updateRequestTypeSchema,
  type CreateRequestTypeInput,
  type RequestType,
} from '@trm/domain/requests/request-types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Checkbox } from '../../../ui/choices';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { useInputForm } from '../../../ui/input-form';
import { Column } from '../../../ui/layout';
import { goBack, Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { useIsOffline } from '../../sync/client';
import { OnlineActionBar } from '../../sync/OnlineActionBar';
import { useRecord } from '../../sync/records';
import { useOnlineWrite } from '../../sync/server-data';
import { ApproversField } from './ApproversField';
import { TypeFormField } from './TypeFormField';

const NEW_TYPE_VALUES: CreateRequestTypeInput = {
  name: '',
  templateId: '',
  approverIds: [],
  hasAmount: false,
  hasDateRange: false,
  isLeave: false,
};
const ARCHIVING = {
  label: 'Archive',
  message: 'People can no longer ask for it. Pending requests can still be decided.',
};
const RESTORING = { label: 'Restore', message: 'People can ask for it again.' };

function ArchiveTypeButton({ requestType: { id, name, archived } }: { requestType: RequestType }): ReactNode {
  const writeOnline = useOnlineWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, message } = archived ? RESTORING : ARCHIVING;
  const toggleArchived = (): Promise<RequestType> =>
    writeOnline({
      method: 'PATCH',
      path: `/requestTypes/${id}`,
      body: { archived: !archived },
      schema: requestTypeSchema,
    });
  return (
    <>
      <Button variant="text" label={label} disabled={useIsOffline()} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`${label} ${name}?`}
          message={message}
          confirmLabel={label}
          onConfirm={toggleArchived}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RequestTypeForm({ requestType }: { requestType: RequestType | undefined }): ReactNode {
  const writeOnline = useOnlineWrite();
  const form = useInputForm<CreateRequestTypeInput, RequestType>({
    initialValues: requestType ?? NEW_TYPE_VALUES,
    onSubmit: (values, idempotencyKey, changedValues) =>
      writeOnline({
        method: requestType ? 'PATCH' : 'POST',
        path: requestType ? `/requestTypes/${requestType.id}` : '/requestTypes',
        body: requestType
          ? parseInput(updateRequestTypeSchema, changedValues)
          : parseInput(createRequestTypeSchema, values),
        schema: requestTypeSchema,
        idempotencyKey,
      }),
    onSuccess: goBack,
  });

  return (
    <Screen
      title={requestType ? 'Edit request type' : 'New request type'}
      headerActions={requestType && <ArchiveTypeButton requestType={requestType} />}
      footer={<OnlineActionBar form={form} submitLabel="Save" />}
    >
      {requestType?.archived && <Banner tone="neutral" message="This type is archived, so nobody can ask for it." />}
      <TextField {...form.bindField('name')} label="Name" placeholder="Such as Shift swap" />
      <TypeFormField {...form.bindField('templateId')} />
      <Column gap="xs">
        <Checkbox {...form.bindField('hasAmount')} label="Ask for an amount" />
        <Checkbox
          {...form.bindField('hasDateRange')}
          label="Ask for a start and an end date"
          disabled={form.values.isLeave}
        />
        <Checkbox
          label="Counts as leave"
          description="Once it is approved, the person shows as away on those dates."
          value={form.values.isLeave}
          onChange={(isLeave) => form.setValues({ isLeave, hasDateRange: isLeave || form.values.hasDateRange })}
        />
      </Column>
      <ApproversField {...form.bindField('approverIds')} />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

export default function RequestTypeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const requestType = useRecord('requestType', id);
  return requestType || id === 'new' ? <RequestTypeForm key={id} requestType={requestType} /> : <NotFoundScreen />;
}
