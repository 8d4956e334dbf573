import type { ImportBatch } from '@trm/domain/imports/schemas';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ActionBar } from '../../../ui/Screen';
import { OnlineActionBar } from '../../sync/OnlineActionBar';
import { ErrorRowList } from '../batches/ErrorRowList';
import { GenerationStatus } from '../batches/GenerationStatus';
import { useGeneration } from '../batches/use-generation';
import { StepScreen } from './StepScreen';

/** Generates the remaining chunks of `startedBatch`, then shows the summary. */
export function ResultStep({ startedBatch }: { startedBatch: ImportBatch }): ReactNode {
  const { batch, form } = useGeneration(startedBatch);
  const generateRemainingChunks = useEffectEvent(form.submit);
  useEffect(() => generateRemainingChunks(), []);

  const footer =
    batch.pendingCount > 0 ? (
      <OnlineActionBar form={form} submitLabel={form.isSubmitting ? 'Generating' : 'Resume'} />
    ) : (
      <ActionBar>
        <Button variant="primary" label="Open import batch" onPress={() => router.replace(`/imports/${batch.id}`)} />
      </ActionBar>
    );
  return (
    <StepScreen step="generate" layout="fill" footer={footer}>
      <ErrorRowList errorRows={batch.errorRows}>
        <GenerationStatus batch={batch} form={form} />
      </ErrorRowList>
    </StepScreen>
  );
}
