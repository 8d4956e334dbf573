import { NOT_A_MEMBER_CODE, ProblemError } from '@trm/domain/errors';
import { VERSION_HEADER, type Change } from '@trm/domain/sync/changes';
import { describeRequest, type CommandRecord } from '@trm/domain/sync/commands';
import { recordSchemas } from '@trm/domain/sync/records';
import type { ApiClient } from './api-client';
import { listUnblockedEntries, type CommandQueue, type QueueEntry } from './queue';

const MAX_SERVER_ERROR_COUNT = 5;

/** The photos that wait on this device for upload, addressed by their file paths. */
export interface PendingPhotos {
  /** Idempotent. Rejects like an `ApiClient` request. */
  uploadPhoto: (path: string) => Promise<void>;
  deletePhoto: (path: string) => Promise<void>;
}

interface SenderOptions {
  api: ApiClient;
  queue: CommandQueue;
  photos: PendingPhotos;
  /** Called after each entry is sent, with its record, or is parked. */
  onDelivery: (change?: Change) => void;
}

export class CommandSender {
  private readonly serverErrorCounts = new Map<string, number>();

  constructor(private readonly options: SenderOptions) {}

  /** Sends or parks the oldest sendable entry. Returns false if there is none, and throws if it must be sent again. */
  async sendNextEntry(): Promise<boolean> {
    const { queue, onDelivery } = this.options;
    const entry = listUnblockedEntries(queue.listEntries()).find(({ delivery }) => delivery.state === 'waiting');
    if (!entry) return false;
    try {
      onDelivery(await this.sendEntry(entry));
    } catch (error) {
      if (!(error instanceof ProblemError) || !this.shouldPark(entry, error)) throw error;
      queue.setDelivery(entry.id, { state: 'parked', code: error.code, reason: error.message });
      onDelivery();
    }
    this.serverErrorCounts.delete(entry.id);
    return true;
  }

  private async sendEntry({ id, command, photoPaths }: QueueEntry): Promise<Change> {
    const { api, queue, photos } = this.options;
    for (const path of photoPaths) await photos.uploadPhoto(path);
    const { body: record, headers } = await api.requestWithHeaders<CommandRecord>({
      ...describeRequest(command),
      schema: recordSchemas[command.kind],
      idempotencyKey: id,
    });
    queue.setDelivery(id, { state: 'sent', version: Number(headers.get(VERSION_HEADER)) });
    return { kind: command.kind, id: record.id, record };
  }

  private shouldPark(entry: QueueEntry, { status, code }: ProblemError): boolean {
    // These concern the session, not the command.
    if (status === 401 || status === 429 || code === NOT_A_MEMBER_CODE) return false;
    if (status < 500) return true;
    const errorCount = (this.serverErrorCounts.get(entry.id) ?? 0) + 1;
    this.serverErrorCounts.set(entry.id, errorCount);
    return errorCount >= MAX_SERVER_ERROR_COUNT;
  }
}
