import type { ResultRow } from '@trm/domain/results/schemas';
import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { queueAtom } from '../sync/client';
import { useActor } from '../sync/records';
import { AcceptTasksDialog } from '../tasks/task-dialogs';

interface Acceptance {
  canAccept: (row: ResultRow) => boolean;
  openAcceptDialog: (rows: ResultRow[]) => void;
  acceptDialog: ReactNode;
}

export function useAcceptance(): Acceptance {
  const actor = useActor();
  const queue = useAtomValue(queueAtom);
  const [dialogRows, setDialogRows] = useState<ResultRow[] | null>(null);
  // A task that is not cached still reads as submitted until its page is fetched again.
  const [acceptedIds, setAcceptedIds] = useState<string[]>([]);
  const excludedIds = new Set([...acceptedIds, ...queue.map(({ command }) => command.recordId)]);
  return {
    canAccept: (row) => !excludedIds.has(row.id) && canPerformTaskAction(actor, row, 'accept'),
    openAcceptDialog: setDialogRows,
    acceptDialog: dialogRows && (
      <AcceptTasksDialog
        tasks={dialogRows}
        onDone={() => setAcceptedIds([...acceptedIds, ...dialogRows.map(({ id }) => id)])}
        onClose={() => setDialogRows(null)}
      />
    ),
  };
}
