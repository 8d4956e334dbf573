import { isDeepStrictEqual } from 'node:util';
import type { FormResponse } from '@trm/domain/forms/schemas';
import type { CommandRecord } from '@trm/domain/sync/commands';
import { isParked, type QueueEntry } from '@trm/sync/queue-entry';
import type { Device } from './device';
import type { ServerRecords } from './server-records';

export function isApplied({ network }: Device, { id }: QueueEntry): boolean {
  return network.commitVersionsByKey.has(id);
}

function listResponses(record: CommandRecord): FormResponse[] {
  return 'attempts' in record ? record.attempts : [record.response];
}

/** Checks that the database has the command's input once. The entry's title is the marker in that input. */
function checkAppliedEntry(device: Device, entry: QueueEntry, serverRecords: ServerRecords): string | undefined {
  const { id, title: marker, command, photoPaths } = entry;
  const versions = [...(device.network.commitVersionsByKey.get(id) ?? [])];
  if (versions.length > 1) return `took effect more than once, at versions ${versions.join(', ')}`;
  if (device.network.rerunKeys.has(id)) return 'was run again after its commit';
  const record = serverRecords.get(command.recordId);
  if (!record) return 'was confirmed, but the database lacks its record';

  const { action } = command;
  if ('values' in action) {
    const responses = listResponses(record).filter(({ values }) => Object.values(values).includes(marker));
    if (responses.length !== 1) return `has ${responses.length} responses in the database`;
    if (!isDeepStrictEqual(responses[0]?.photoRefs, photoPaths)) return 'has other photos in the database';
  }
  if ('comment' in action) {
    const eventCount = record.history.filter(({ note }) => note === marker).length;
    if (eventCount !== 1) return `has ${eventCount} events in the database`;
  }
  return undefined;
}

/** Checks that the device still holds the command's input, unless the member gave it up. */
function checkUnappliedEntry(device: Device, { id, command, photoPaths }: QueueEntry): string | undefined {
  if (device.abandonedEntryIds.has(id)) return undefined;
  const queuedEntry = device.client.getState().queue.find((entry) => entry.id === id);
  if (!isDeepStrictEqual(queuedEntry?.command, command)) return 'was lost: it is neither applied nor queued';
  return photoPaths.every((path) => device.storedPhotoPaths.has(path)) ? undefined : 'has lost a photo';
}

function describeEntry({ command, title }: QueueEntry): string {
  return `${command.action.type} ${command.kind} ${title}`;
}

/** Lists the commands of `device` that took effect twice, were lost or are stuck. */
export function checkCommands(device: Device, serverRecords: ServerRecords): string[] {
  const { queue, connection } = device.client.getState();
  // A deactivated member's queue waits for their return.
  const stuckEntries = connection === 'not-a-member' ? [] : queue.filter((entry) => !isParked(entry));
  const violations = stuckEntries.map((entry) => `${describeEntry(entry)} is stuck as ${entry.delivery.state}`);
  for (const entry of device.dispatchedEntries) {
    const message = isApplied(device, entry)
      ? checkAppliedEntry(device, entry, serverRecords)
      : checkUnappliedEntry(device, entry);
    if (message) violations.push(`${describeEntry(entry)} ${message}`);
  }
  return violations;
}
