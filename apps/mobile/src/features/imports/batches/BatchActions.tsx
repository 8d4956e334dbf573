import Ban from '@lucide/icons/icons/ban';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Table from '@lucide/icons/icons/table';
import { importBatchSchema, type ImportBatch } from '@trm/domain/imports/schemas';
import { FINISHED_STATUSES } from '@trm/domain/tasks/status';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Row } from '../../../ui/layout';
import { formatCount } from '../../../ui/locale';
import { ExportButton } from '../../exports/ExportButton';
import { useIsOffline } from '../../sync/client';
import { useOnlineWrite } from '../../sync/server-data';
import { countTasks } from './BatchProgress';

function CancelBatchButton({ batch }: { batch: ImportBatch }): ReactNode {
  const writeOnline = useOnlineWrite();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const unfinishedCount = batch.createdCount + batch.pendingCount - countTasks(batch, FINISHED_STATUSES);
  if (unfinishedCount === 0) return null;
  return (
    <>
      <Button label="Cancel unfinished tasks" icon={Ban} disabled={isOffline} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Cancel ${formatCount(unfinishedCount, 'task')}?`}
          message="This cancels every task of this import that has not been accepted, including those awaiting review. It can’t be undone."
          closeLabel="Keep tasks"
          confirmLabel="Cancel tasks"
          onConfirm={() =>
            writeOnline({ method: 'POST', path: `/imports/${batch.id}/cancel`, schema: importBatchSchema })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function BatchActions({ batch }: { batch: ImportBatch }): ReactNode {
  const params = { batchId: batch.id, title: batch.fileName };
  return (
    <Row wrap>
      <Button label="Tasks" icon={ClipboardList} onPress={() => router.push({ pathname: '/tasks', params })} />
      <Button label="Results" icon={Table} onPress={() => router.push({ pathname: '/results', params })} />
      {batch.errorRows.length > 0 && (
        <ExportButton label="Download error rows" path={`/imports/${batch.id}/errors/export`} />
      )}
      <CancelBatchButton batch={batch} />
    </Row>
  );
}
