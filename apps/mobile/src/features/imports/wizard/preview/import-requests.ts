import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@trm/domain/durations';
import type { SavedMapping } from '@trm/domain/imports/mapping';
import {
  importBatchSchema,
  previewResponseSchema,
  type ImportBatch,
  type PreviewInput,
  type PreviewResponse,
} from '@trm/domain/imports/schemas';
import { isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { v4 as createRandomId } from 'uuid';
import { useSyncClient } from '../../../sync/client';
import { useOnlineWrite } from '../../../sync/server-data';
import { useSaveMapping } from '../../mappings/saved-mappings';

// Several megabytes may have to cross a shop's slow uplink.
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const ANSWER_KEYS = ['assigneeMatches', 'dateOrder', 'encoding'] as const;

interface ImportRequests {
  previewQuery: UseQueryResult<PreviewResponse>;
  /** Stores the batch and generates its first chunk. Calling it again resumes the same batch. */
  startBatch: (fileName: string, savedMapping: SavedMapping | undefined) => Promise<ImportBatch>;
}

/** Each change to `input` makes a new batch, with its own preview. */
function useBatchId(input: PreviewInput): string {
  const [batch, setBatch] = useState(() => createBatch(input));
  if (isEqual(batch.input, input)) return batch.id;
  const newBatch = createBatch(input);
  setBatch(newBatch);
  return newBatch.id;
}

function createBatch(input: PreviewInput): { id: string; input: PreviewInput } {
  return { id: createRandomId(), input };
}

export function useImportRequests(input: PreviewInput): ImportRequests {
  const { api } = useSyncClient();
  const writeOnline = useOnlineWrite();
  const saveMapping = useSaveMapping();
  const body = { ...input, id: useBatchId(input) };
  const request = { method: 'POST', timeoutMs: UPLOAD_TIMEOUT_MS } as const;

  return {
    previewQuery: useQuery({
      queryKey: ['import-preview', body.id],
      queryFn: () => api.request({ ...request, path: '/imports/preview', body, schema: previewResponseSchema }),
      placeholderData: keepPreviousData,
      staleTime: Infinity,
      gcTime: 0,
    }),
    startBatch: async (fileName, savedMapping) => {
      // A saved mapping keeps new answers by itself. Its columns and defaults change only through Save mapping.
      if (savedMapping && ANSWER_KEYS.some((key) => !isEqual(savedMapping[key], input.mapping[key]))) {
        await saveMapping({ ...savedMapping, ...pick(input.mapping, ANSWER_KEYS) });
      }
      return writeOnline({
        ...request,
        path: '/imports',
        body: { ...body, fileName, mappingId: savedMapping?.id, chunkLimit: 1 },
        schema: importBatchSchema,
      });
    },
  };
}
