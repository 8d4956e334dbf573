import { NOT_A_MEMBER_CODE, ProblemError } from '@trm/domain/errors';
import { VERSION_HEADER, type Change } from '@trm/domain/sync/changes';
import { describeRequest, type Command, type CommandRecord } from '@trm/domain/sync/commands';
import { recordSchemas } from '@trm/domain/sync/record-schemas';
import { UnreachableError, type ApiClient } from './api-client';
import type { CommandQueue } from './queue';
import { isWaiting, type Delivery, type QueueEntry } from './queue-entry';

export const MAX_SERVER_ERROR_COUNT = 5;

const BLOCKED_DELIVERY: Delivery = {
  state: 'parked',
  code: 'blocked',
  reason: 'This follows an earlier change that was not sent.',
};

/** The photos that wait on this device for upload, addressed by their file paths. */
export interface PendingPhotos {
  /** Idempotent. Rejects like an `ApiClient` request, or with another error if the device cannot read the photo. */
  uploadPhoto: (path: string) => Promise<void>;
  deletePhoto: (path: string) => Promise<void>;
}

interface SenderOptions {
  api: ApiClient;
  queue: CommandQueue;
  photos: PendingPhotos;
  onSent: (change: Change) => void;
  onParked: () => void;
}

/** Turns a failure to read a photo into a refusal, so that it does not hold up the rest of the queue. */
function throwUploadError(error: unknown): never {
  if (error instanceof ProblemError || error instanceof UnreachableError) throw error;
  throw new ProblemError(422, 'photo-unreadable', 'A photo could not be read from this device. Add it again.');
}

/** The server does not say why a task is hidden. Tasks are never deleted, so for its assignee there is one cause. */
function describeRefusal({ action }: Command, { code, message }: ProblemError): string {
  const isReassigned = code === 'not-found' && (action.type === 'start' || action.type === 'submit');
  return isReassigned ? 'This task was reassigned, so it is no longer yours.' : message;
}

export class CommandSender {
  private readonly serverErrorCounts = new Map<string, number>();

  constructor(private readonly options: SenderOptions) {}

  /** Sends or parks the oldest waiting entry. Returns false if there is none, and throws if it must be sent again. */
  async sendNextEntry(): Promise<boolean> {
    const entry = this.options.queue.listEntries().find(isWaiting);
    if (!entry) return false;
    try {
      await this.sendEntry(entry);
    } catch (error) {
      if (!(error instanceof ProblemError) || !this.shouldPark(entry, error)) throw error;
      this.parkEntry(entry, error);
    }
    this.serverErrorCounts.delete(entry.id);
    return true;
  }

  private async sendEntry({ id, command, photoPaths }: QueueEntry): Promise<void> {
    const { api, queue, photos, onSent } = this.options;
    for (const path of photoPaths) await photos.uploadPhoto(path).catch(throwUploadError);
    const { body: record, headers } = await api.requestWithHeaders<CommandRecord>({
      ...describeRequest(command),
      schema: recordSchemas[command.kind],
      idempotencyKey: id,
    });
    queue.setDelivery(id, { state: 'sent', version: Number(headers.get(VERSION_HEADER)) });
    onSent({ kind: command.kind, id: record.id, record });
  }

  private parkEntry(entry: QueueEntry, error: ProblemError): void {
    const { queue, onParked } = this.options;
    const refusal: Delivery = { state: 'parked', code: error.code, reason: describeRefusal(entry.command, error) };
    // Last to first, so that after a crash no dependent can be sent without the entry that it builds on.
    for (const { id } of queue.listEntryWithDependents(entry.id).reverse()) {
      queue.setDelivery(id, id === entry.id ? refusal : BLOCKED_DELIVERY);
    }
    onParked();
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
