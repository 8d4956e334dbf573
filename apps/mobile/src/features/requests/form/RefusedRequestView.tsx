import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { queueAtom, useSyncClient } from '../../sync/client';
import { RefusalBanner, RefusedAnswers } from '../../sync/delivery';
import { useRecord } from '../../sync/records';
import type { RefusedRequest } from '../refused-requests';
import { RequestForm } from './RequestForm';

interface RefusedRequestViewProps extends RefusedRequest {
  onDiscarded: () => void;
  onBack: (() => void) | null;
}

/** A refused request as it was typed, ready to be corrected and submitted again. */
export function RefusedRequestView({ id, input, onDiscarded, onBack }: RefusedRequestViewProps): ReactNode {
  const client = useSyncClient();
  const requestType = useRecord('requestType', input.typeId);
  const template = useRecord('template', requestType?.templateId ?? null);
  // Read while rendering, so it excludes the command that a new Submit queues.
  const supersededEntries = useAtomValue(queueAtom).filter(({ command }) => command.recordId === id);
  const discardEntries = (): void => {
    for (const entry of supersededEntries) client.discardEntry(entry.id);
  };

  if (!requestType || !template) return <NotFoundScreen />;
  // A changed form may have no field for some of the answers.
  const hasFormChanged = template.id !== input.templateId || template.version !== input.templateVersion;
  return (
    <RequestForm
      key={template.id}
      title={requestType.name}
      requestId={id}
      requestType={requestType}
      template={template}
      draftId={id}
      initialInput={input}
      onQueued={discardEntries}
      onDiscarded={() => {
        discardEntries();
        onDiscarded();
      }}
      onBack={onBack}
    >
      <RefusalBanner recordId={id} />
      {hasFormChanged && <RefusedAnswers recordId={id} fallback={null} />}
    </RequestForm>
  );
}
