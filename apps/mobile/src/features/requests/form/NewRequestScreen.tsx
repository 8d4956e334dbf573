import Stamp from '@lucide/icons/icons/stamp';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { v4 as createRandomId } from 'uuid';
import { RadioField } from '../../../ui/choices';
import { goBack, Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { useSyncClient } from '../../sync/client';
import { useRecord } from '../../sync/records';
import { getRequestHref } from '../RequestScreen';
import { sortedRequestTypesAtom } from '../types/request-types';
import { RequestForm } from './RequestForm';
import { hasRequestDraft } from './use-request-draft';

export function NewRequestScreen(): ReactNode {
  const { drafts } = useSyncClient();
  const requestTypes = useAtomValue(sortedRequestTypesAtom).filter(({ archived }) => !archived);
  const [requestId] = useState(() => createRandomId());
  // Each type has its own draft, and an unfinished one is resumed.
  const [typeId, setTypeId] = useState(
    () => (requestTypes.find(({ id }) => hasRequestDraft(drafts, id)) ?? requestTypes[0])?.id ?? null,
  );
  const requestType = useRecord('requestType', typeId);
  const template = useRecord('template', requestType?.templateId ?? null);

  if (!requestType || !template) {
    return (
      <Screen title="New request" layout="fill">
        <EmptyState icon={Stamp} title="No request types" message="An admin can add one in Settings." />
      </Screen>
    );
  }
  return (
    <RequestForm
      key={`${requestType.id}/${template.id}`}
      title="New request"
      requestId={requestId}
      requestType={requestType}
      template={template}
      draftId={requestType.id}
      onQueued={() => router.replace(getRequestHref(requestId))}
      onDiscarded={goBack}
      onBack={goBack}
    >
      <RadioField
        label="Request type"
        options={requestTypes.map(({ id, name }) => ({ value: id, label: name }))}
        value={typeId}
        onChange={setTypeId}
      />
    </RequestForm>
  );
}
