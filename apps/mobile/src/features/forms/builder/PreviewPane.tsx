import Eye from '@lucide/icons/icons/eye';
import { formFieldSchema } from '@trm/domain/forms/schemas';
import { useDeferredValue, useMemo, useRef, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ActionBar, Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { useShowToast } from '../../../ui/toast';
import { ResponseForm, type ResponseFormHandle } from '../ResponseForm';
import { toFormField, type FieldDraft } from './field-drafts';

/** The real response form, over the fields that are valid so far. */
export function PreviewPane({ drafts, onBack }: { drafts: FieldDraft[]; onBack: (() => void) | null }): ReactNode {
  const showToast = useShowToast();
  const formRef = useRef<ResponseFormHandle>(null);
  // Deferred, so that typing in the editor does not wait for the preview.
  const deferredDrafts = useDeferredValue(drafts);
  const form = useMemo(() => {
    const fields = deferredDrafts.flatMap((draft) => formFieldSchema.safeParse(toFormField(draft)).data ?? []);
    return fields.length > 0 ? <ResponseForm key={JSON.stringify(fields)} ref={formRef} fields={fields} /> : null;
  }, [deferredDrafts]);

  const checkAnswers = async (): Promise<void> => {
    if (await formRef.current?.validateAnswers()) showToast('These answers could be submitted');
  };

  return (
    <Screen
      title="Preview"
      onBack={onBack}
      footer={
        <ActionBar>
          <Button label="Check answers" disabled={!form} onPress={() => void checkAnswers()} />
        </ActionBar>
      }
    >
      {form ?? (
        <EmptyState
          icon={Eye}
          title="Nothing to preview yet"
          message="Add a field and give it a label to see the form as your team will."
        />
      )}
    </Screen>
  );
}
