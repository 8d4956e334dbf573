import { importBatchSchema, type ImportBatch } from '@trm/domain/imports/schemas';
import { useState } from 'react';
import { useAction, type FormSubmission } from '../../../ui/input-form';
import { useOnlineWrite } from '../../sync/server-data';

export interface Generation {
  /** The latest known state of the batch. */
  batch: ImportBatch;
  /** Submitting generates the pending rows. */
  form: FormSubmission;
}

/** Requests one chunk at a time, so that progress shows and no request is long. */
export function useGeneration(loadedBatch: ImportBatch): Generation {
  const writeOnline = useOnlineWrite();
  const [generatedBatch, setGeneratedBatch] = useState(loadedBatch);
  const batch = generatedBatch.pendingCount < loadedBatch.pendingCount ? generatedBatch : loadedBatch;

  const form = useAction(async () => {
    let latestBatch = batch;
    while (latestBatch.pendingCount > 0) {
      latestBatch = await writeOnline({
        method: 'POST',
        path: `/imports/${batch.id}/resume`,
        body: { chunkLimit: 1 },
        schema: importBatchSchema,
      });
      setGeneratedBatch(latestBatch);
    }
  });
  return { batch, form };
}
