import { parseInput } from '@trm/domain/errors';
import {
  savedMappingInputSchema,
  savedMappingSchema,
  type SavedMapping,
  type SavedMappingInput,
} from '@trm/domain/imports/mapping';
import { MAX_PAGE_SIZE } from '@trm/domain/pagination';
import { useOnlineWrite, useServerList, type ServerList } from '../../sync/server-data';

export function useSavedMappings(): ServerList<SavedMapping> {
  return useServerList({ path: '/mappings', query: { limit: MAX_PAGE_SIZE }, schema: savedMappingSchema });
}

/** Returns a function that replaces the saved mapping `input.id`, or creates one if there is no id. */
export function useSaveMapping(): (input: SavedMappingInput, idempotencyKey?: string) => Promise<SavedMapping> {
  const writeOnline = useOnlineWrite();
  return (input, idempotencyKey) =>
    writeOnline({
      method: input.id ? 'PUT' : 'POST',
      path: input.id ? `/mappings/${input.id}` : '/mappings',
      body: parseInput(savedMappingInputSchema, input),
      schema: savedMappingSchema,
      idempotencyKey,
    });
}
