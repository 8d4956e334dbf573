import { listPhotoPaths } from '@trm/domain/forms/answers';
import type { Template } from '@trm/domain/forms/schemas';
import type { RequestType } from '@trm/domain/requests/request-types';
import type { CreateRequestInput } from '@trm/domain/requests/schemas';
import { validateTerms } from '@trm/domain/requests/terms';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { FormError, SubmitButton, useAction } from '../../../ui/input-form';
import { ActionBar, Screen } from '../../../ui/Screen';
import { ResponseForm, type ResponseFormHandle } from '../../forms/ResponseForm';
import { useSyncClient } from '../../sync/client';
import { useOrganisation } from '../../sync/records';
import { formatRequestTitle } from '../request-text';
import { toTerms } from './term-inputs';
import { TermFields } from './TermFields';
import { useRequestDraft } from './use-request-draft';

interface RequestFormProps extends PropsWithChildren {
  title: string;
  requestId: string;
  requestType: RequestType;
  /** Read once, so that an edit to the template does not change the form while it is being filled in. */
  template: Template;
  draftId: string;
  /** What the form starts from if there is no draft. */
  initialInput?: CreateRequestInput;
  onQueued: () => void;
  onDiscarded: () => void;
  onBack: (() => void) | null;
}

/** The screen on which a request is filled in and queued. `children` go above the fields. */
export function RequestForm(props: RequestFormProps): ReactNode {
  const { requestId, requestType } = props;
  const client = useSyncClient();
  const { currency } = useOrganisation();
  const [{ id: templateId, version: templateVersion, fields }] = useState(props.template);
  const draft = useRequestDraft(props.draftId, props.initialInput);
  const formRef = useRef<ResponseFormHandle>(null);
  const [blockedCount, setBlockedCount] = useState(0);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const submitAction = useAction(async () => {
    const terms = toTerms(draft.termInputs, requestType);
    const submission = await formRef.current?.validateAnswers();
    if (!submission || Object.keys(validateTerms(requestType, terms)).length > 0) {
      setBlockedCount((count) => count + 1);
      return;
    }
    const input = { ...terms, ...submission, typeId: requestType.id, templateId, templateVersion, currency };
    const title = formatRequestTitle(requestType.name, { ...terms, currency });
    const photoPaths = listPhotoPaths(fields, submission.values);
    client.dispatch(
      { kind: 'request', recordId: requestId, action: { ...input, type: 'create' } },
      { title, photoPaths },
    );
    // The command now holds all that was typed, and the next request of this type must start empty, even offline.
    draft.deleteDraft();
    props.onQueued();
  });

  const discardRequest = (): void => {
    draft.deleteDraft();
    props.onDiscarded();
  };

  const footer = (
    <ActionBar
      notice={
        <>
          {draft.saveError && <Banner tone="danger" title="Draft not saved" message={draft.saveError.message} />}
          <FormError form={submitAction} />
        </>
      }
    >
      <Button label="Discard" onPress={() => setIsDiscarding(true)} />
      <SubmitButton form={submitAction} label="Submit" />
    </ActionBar>
  );

  return (
    <Screen title={props.title} onBack={props.onBack} footer={footer}>
      {props.children}
      <TermFields
        requestType={requestType}
        inputs={draft.termInputs}
        blockedCount={blockedCount}
        onChange={draft.setTermInputs}
      />
      <ResponseForm
        key={draft.answersRevision}
        ref={formRef}
        fields={fields}
        draftId={props.draftId}
        initialDraft={draft.initialAnswers}
        onDraftChange={draft.saveAnswers}
      />
      {isDiscarding && (
        <ConfirmDialog
          title="Discard this request?"
          message="What you entered will be deleted."
          closeLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={discardRequest}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
