import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import CirclePause from '@lucide/icons/icons/circle-pause';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import Plus from '@lucide/icons/icons/plus';
import { importBatchSchema, type ImportBatch } from '@trm/domain/imports/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list';
import { ListDetail, type ListSelection } from '../../../ui/ListDetail';
import { formatCount, formatInstant } from '../../../ui/locale';
import { useNow } from '../../../ui/now';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { Tag } from '../../../ui/Tag';
import { VirtualList } from '../../../ui/VirtualList';
import { useIsOffline } from '../../sync/client';
import { NeedsConnectionBanner } from '../../sync/OnlineActionBar';
import { usePermission } from '../../sync/records';
import { useServerList } from '../../sync/server-data';
import { ServerListFooter } from '../../sync/ServerListFooter';
import { BatchDetail } from './BatchScreen';

// Smaller than the default, because each batch carries its error rows.
const PAGE_SIZE = 20;
const NEW_IMPORT_ACTION = { label: 'New import', icon: Plus, onPress: () => router.push('/imports/new') };

function getBatchHref(batchId: string): string {
  return `/imports/${batchId}`;
}

function BatchRow({ batch, openId, onOpen }: ListSelection & { batch: ImportBatch }): ReactNode {
  const { id, fileName, createdAt, createdCount, pendingCount, errorRows } = batch;
  const subtitle = `${formatCount(createdCount, 'task')} · ${formatInstant(createdAt, useNow())}`;
  return (
    <ListRow title={fileName} subtitle={subtitle} isOpen={id === openId} onPress={() => onOpen(id)}>
      <Row wrap gap="xs">
        {pendingCount > 0 && <Tag label="Not finished" icon={CirclePause} tone="warning" />}
        {errorRows.length > 0 && (
          <Tag label={formatCount(errorRows.length, 'error')} icon={CircleExclamationPoint} tone="danger" />
        )}
      </Row>
    </ListRow>
  );
}

export default function ImportsScreen(): ReactNode {
  const isOffline = useIsOffline();
  const canImport = usePermission('createTasks') && !isOffline;
  const batches = useServerList({ path: '/imports', query: { limit: PAGE_SIZE }, schema: importBatchSchema });
  const isEmpty = batches.items.length === 0 && !batches.isLoading && !batches.error;

  const renderList = (selection: ListSelection): ReactNode => (
    <>
      <VirtualList
        data={batches.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BatchRow batch={item} {...selection} />}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListFooterComponent={isOffline ? null : <ServerListFooter list={batches} />}
      />
      {canImport && <FloatingButton {...NEW_IMPORT_ACTION} />}
    </>
  );

  return (
    <Screen title="Import" layout="fill" onBack={null}>
      {isOffline && <NeedsConnectionBanner />}
      {isEmpty ? (
        <EmptyState
          icon={FileSpreadsheet}
          title="No imports yet"
          message="Turn a spreadsheet from your till or stock system into tasks, one for each row."
          action={canImport ? NEW_IMPORT_ACTION : undefined}
        />
      ) : (
        <ListDetail
          getDetailHref={getBatchHref}
          renderList={renderList}
          renderDetail={(batchId) => <BatchDetail key={batchId} batchId={batchId} onBack={null} />}
          placeholder={
            <EmptyState
              icon={FileSpreadsheet}
              title="Past imports"
              message="Choose one to see how its tasks are going."
            />
          }
        />
      )}
    </Screen>
  );
}
