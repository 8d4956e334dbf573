import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { formatTaskDraftId } from '@trm/sync/drafts';
import type { ReactNode } from 'react';
import { Section } from '../../ui/Screen';
import { ResponseView } from '../forms/ResponseView';
import { usePinnedForm } from '../forms/use-pinned-form';
import { useSyncClient } from '../sync/client';

/** What the member had entered for a task that they can no longer submit, if anything. */
export function UnsentDraft({ task }: { task: TaskSummary }): ReactNode {
  const draft = useSyncClient().drafts.getDraft(formatTaskDraftId(task));
  const form = usePinnedForm(task).record;
  if (!draft || !form) return null;
  return (
    <Section title="Your unsent answers">
      <ResponseView fields={form.fields} response={{ ...draft, flaggedFieldIds: [] }} />
    </Section>
  );
}
