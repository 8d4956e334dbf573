import { importBatchSchema, type ImportBatch } from '@trm/domain/imports/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Fact, Facts } from '../../../ui/Facts';
import { formatInstant, formatNumber } from '../../../ui/locale';
import { useNow } from '../../../ui/now';
import { Screen } from '../../../ui/Screen';
import { ErrorState, LoadingState } from '../../../ui/states';
import { useMemberName } from '../../members/member-names';
import { OnlineActionBar } from '../../sync/OnlineActionBar';
import { useServerQuery } from '../../sync/server-data';
import { BatchActions } from './BatchActions';
import { BatchProgress } from './BatchProgress';
import { ErrorRowList } from './ErrorRowList';
import { GenerationStatus } from './GenerationStatus';
import { useGeneration } from './use-generation';

function BatchView({ loadedBatch, onBack }: { loadedBatch: ImportBatch; onBack?: null }): ReactNode {
  const { batch, form } = useGeneration(loadedBatch);
  const creatorName = useMemberName(batch.creatorId);
  const now = useNow();
  const isGenerated = batch.pendingCount === 0;
  return (
    <Screen
      title={batch.fileName}
      layout="fill"
      onBack={onBack}
      footer={!isGenerated && <OnlineActionBar form={form} submitLabel="Resume" />}
    >
      <ErrorRowList errorRows={batch.errorRows}>
        <Facts>
          <Fact label="Imported by" value={creatorName} />
          <Fact label="Imported" value={formatInstant(batch.createdAt, now)} />
          <Fact label="Rows" value={formatNumber(batch.rowCount)} />
        </Facts>
        <GenerationStatus batch={batch} form={form} />
        {isGenerated && <BatchProgress batch={batch} />}
        <BatchActions batch={batch} />
      </ErrorRowList>
    </Screen>
  );
}

/** `onBack` is null in a side pane. */
export function BatchDetail({ batchId, onBack }: { batchId: string; onBack?: null }): ReactNode {
  const { data, error, refetch } = useServerQuery({ path: `/imports/${batchId}`, schema: importBatchSchema });
  if (data) return <BatchView loadedBatch={data} onBack={onBack} />;
  return (
    <Screen title="Import batch" layout="fill" onBack={onBack}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

export default function BatchScreen(): ReactNode {
  return <BatchDetail batchId={useLocalSearchParams<{ id: string }>().id} />;
}
