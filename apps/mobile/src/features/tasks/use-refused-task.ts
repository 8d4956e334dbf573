import type { CreateTaskInput } from '@trm/domain/tasks/schemas';
import { useAtomValue } from 'jotai';
import { parkedEntriesAtom } from '../sync/client';

/** A task that the server refused to create. It exists only as its parked command. */
interface RefusedTask {
  entryId: string;
  input: CreateTaskInput;
}

export function useRefusedTask(taskId: string | undefined): RefusedTask | undefined {
  const entry = useAtomValue(parkedEntriesAtom).find(({ command }) => command.recordId === taskId);
  if (entry?.command.kind !== 'task' || entry.command.action.type !== 'create') return undefined;
  return { entryId: entry.id, input: entry.command.action };
}
