import { isDeepStrictEqual } from 'node:util';
import type { CommandRecord } from '@trm/domain/sync/commands';
import { RECORD_KINDS, type RecordTables } from '@trm/domain/sync/records';
import { authenticateToken } from '@trm/server/sign-in/sessions';
import { pullChanges } from '@trm/sync/pull';
import { applyChanges, EMPTY_TABLES } from '@trm/sync/tables';
import { union } from 'es-toolkit';
import type { Device, DeviceIdentity } from './device';
import { createReliableApi } from './scenario';
import type { SimulationServer } from './server';
import type { ServerRecords } from './server-records';

/** Returns empty tables for a deactivated member. */
async function fetchSnapshot(server: SimulationServer, identity: DeviceIdentity): Promise<RecordTables> {
  const { actor } = await authenticateToken(server.services, identity.token, identity.orgId);
  if (!actor) return EMPTY_TABLES;
  const { items } = await pullChanges(createReliableApi(server, identity), undefined);
  return applyChanges(EMPTY_TABLES, items);
}

function listDifferences(tables: RecordTables, snapshot: RecordTables): string[] {
  return RECORD_KINDS.flatMap((kind) => {
    // A member's cache may keep a template version that no record pins any more.
    const mayHaveExtraRecords = kind === 'templateVersion' && snapshot !== EMPTY_TABLES;
    return union([...snapshot[kind].keys()], mayHaveExtraRecords ? [] : [...tables[kind].keys()])
      .filter((id) => !isDeepStrictEqual(tables[kind].get(id), snapshot[kind].get(id)))
      .map((id) => `${kind} ${id} differs from a fresh snapshot`);
  });
}

function listPartyIds(record: CommandRecord | undefined): (string | null)[] {
  if (!record) return [];
  return 'assigneeId' in record ? [record.assigneeId, record.creatorId] : [record.requesterId, record.approverId];
}

/** Does not rely on a snapshot, which would repeat a mistake in the server's visibility rules. */
function listLeaks(tables: RecordTables, memberId: string, serverRecords: ServerRecords): string[] {
  const leakedRecords = [
    ...[...tables.task.values(), ...tables.request.values()].filter(
      ({ id }) => !listPartyIds(serverRecords.get(id)).includes(memberId),
    ),
    ...[...tables.notification.values()].filter((notification) => notification.memberId !== memberId),
  ];
  return leakedRecords.map(({ id }) => `holds record ${id}, which is not theirs`);
}

/** Checks what the device shows, and again after a restart, which loads it from storage. */
export async function checkCache(
  server: SimulationServer,
  device: Device,
  serverRecords: ServerRecords,
): Promise<string[]> {
  const snapshot = await fetchSnapshot(server, device.identity);
  const { tables } = device.client.getState();
  device.restartApp();
  await device.client.syncNow();
  return [
    ...listLeaks(tables, device.identity.memberId, serverRecords),
    ...listDifferences(tables, snapshot),
    ...listDifferences(device.client.getState().tables, snapshot).map((message) => `${message} after a restart`),
  ];
}
