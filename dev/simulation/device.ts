import { randomUUID } from 'node:crypto';
import { NotAMemberError } from '@trm/domain/errors';
import { formatFilePath } from '@trm/domain/files/paths';
import type { Member } from '@trm/domain/members/schemas';
import type { Session } from '@trm/domain/sign-in/schemas';
import type { CommandInput } from '@trm/domain/sync/commands';
import { ApiClient, type Fetch } from '@trm/sync/api-client';
import { SyncClient } from '@trm/sync/client';
import type { DispatchDetails } from '@trm/sync/client-types';
import { isParked, type QueueEntry } from '@trm/sync/queue-entry';
import { differenceBy } from 'es-toolkit';
import { createPendingPhotos } from './device-photos';
import { DeviceStorage } from './device-storage';
import type { FaultyNetwork } from './network';

export interface DeviceIdentity extends Session {
  name: string;
  orgId: string;
  serverUrl: string;
}

/** A real sync client on simulated hardware, with a log of what its member did. */
export class Device {
  client: SyncClient;
  readonly storage = new DeviceStorage();
  readonly storedPhotoPaths = new Set<string>();
  /** Every command that the app accepted from the member. */
  readonly dispatchedEntries: QueueEntry[] = [];
  /** The parked commands that the member discarded or replaced. */
  readonly abandonedEntryIds = new Set<string>();

  private launchCount = 0;

  constructor(
    readonly identity: DeviceIdentity,
    readonly network: FaultyNetwork,
  ) {
    this.client = this.launchApp();
  }

  restartApp(): void {
    this.client.stop();
    this.client = this.launchApp();
  }

  getActor(): Member {
    const actor = this.client.getState().tables.member.get(this.identity.memberId);
    if (!actor) throw new NotAMemberError();
    return actor;
  }

  takePhoto(): string {
    const path = formatFilePath({ orgId: this.identity.orgId, fileId: randomUUID() });
    this.client.registerPhoto(path);
    this.storedPhotoPaths.add(path);
    return path;
  }

  dispatchCommand(command: CommandInput, details: DispatchDetails): void {
    this.trackAbandonedEntries(command.recordId, () => this.client.dispatch(command, details));
    const entry = this.client.getState().queue.at(-1);
    if (entry && !this.storage.hasCrashed) this.dispatchedEntries.push(entry);
  }

  discardEntry({ id, command }: QueueEntry): void {
    this.trackAbandonedEntries(command.recordId, () => this.client.discardEntry(id));
  }

  listParkedEntries(): QueueEntry[] {
    return this.client.getState().queue.filter(isParked);
  }

  private trackAbandonedEntries(recordId: string, operation: () => void): void {
    const parkedEntries = this.listParkedEntries().filter(({ command }) => command.recordId === recordId);
    operation();
    for (const { id } of differenceBy(parkedEntries, this.listParkedEntries(), (entry) => entry.id)) {
      this.abandonedEntryIds.add(id);
    }
  }

  private launchApp(): SyncClient {
    const { identity, network, storage } = this;
    const launchIndex = ++this.launchCount;
    const isAppRunning = (): boolean => launchIndex === this.launchCount && !storage.hasCrashed;
    const fetch: Fetch = (url, options) =>
      isAppRunning() ? network.fetch(url, options) : Promise.reject(new Error('The app is not running'));
    const api = new ApiClient({ baseUrl: identity.serverUrl, token: identity.token, fetch });

    storage.writesUntilCrash = Infinity;
    const client = new SyncClient({
      ...identity,
      fetch,
      openStore: (storeId) => storage.openStore(storeId, isAppRunning),
      openSocket: network.openSocket,
      runExclusive: (_name, operation) => operation(),
      photos: createPendingPhotos(api, this.storedPhotoPaths, isAppRunning),
    });
    client.start();
    return client;
  }
}
