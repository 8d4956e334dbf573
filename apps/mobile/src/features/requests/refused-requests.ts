import type { CreateRequestInput } from '@trm/domain/requests/schemas';
import { isEqual } from 'es-toolkit';
import { selectAtom } from 'jotai/utils';
import { syncStateAtom } from '../sync/client';

/** A request that the server refused to create. It exists only as its parked command. */
export interface RefusedRequest {
  id: string;
  input: CreateRequestInput;
}

export const refusedRequestsAtom = selectAtom(
  syncStateAtom,
  ({ queue, tables }) =>
    queue.flatMap(({ command, delivery }): RefusedRequest[] => {
      if (command.kind !== 'request' || command.action.type !== 'create') return [];
      const isRefused = delivery.state === 'parked' && !tables.request.has(command.recordId);
      return isRefused ? [{ id: command.recordId, input: command.action }] : [];
    }),
  isEqual,
);
