import { Mutex } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { SyncClient } from '../src/client';
import { formatTaskDraftId } from '../src/drafts';
import { formatWorkStoreId } from '../src/storage';
import { createMemoryStorage } from './memory-storage';

export const dropRequest = () => Promise.reject(new TypeError('fetch failed'));

/** A device of `member`. Each `openClient` is another start of the app, or another browser tab. */
export function createDevice(server, member, openStore = createMemoryStorage()) {
  const mutex = new Mutex();
  const device = {
    openStore,
    workStore: openStore(formatWorkStoreId(member.id, member.orgId)),
    /** Tests replace this to inject faults. */
    fetch,
    photos: { uploadPhoto: vi.fn(async () => {}), deletePhoto: vi.fn(async () => {}) },

    openClient({ id: memberId, orgId, token } = member) {
      const client = new SyncClient({
        serverUrl: server.url,
        orgId,
        memberId,
        token,
        openStore,
        openSocket: (url) => new WebSocket(url),
        runExclusive: async (_name, operation) => {
          await mutex.acquire();
          await operation().finally(() => mutex.release());
        },
        photos: device.photos,
        fetch: (url, options) => device.fetch(url, options),
      });
      onTestFinished(() => client.stop());
      return client;
    },

    /** Opens a client, fills its cache and disconnects the device. */
    async openOfflineClient() {
      const client = device.openClient();
      await device.reconnectAndSync(client);
      device.fetch = dropRequest;
      return client;
    },

    reconnectAndSync(client) {
      device.fetch = fetch;
      return client.syncNow();
    },
  };
  return device;
}

export function dispatchAction(client, task, action, details = {}) {
  client.dispatch({ kind: 'task', recordId: task.id, action }, { title: task.title, ...details });
}

/** Saves `values` as the task's draft and submits them, as the task screen does. */
export function submitAnswers(client, task, values, photoPaths = []) {
  const draftId = formatTaskDraftId(task);
  client.drafts.saveDraft(draftId, { values, notes: {} });
  dispatchAction(client, task, { type: 'submit', values, attempt: task.attempt + 1 }, { draftId, photoPaths });
}

export const getShownStatus = (client, task) => client.getState().tables.task.get(task.id)?.status;
export const listDeliveryStates = (client) => client.getState().queue.map(({ delivery }) => delivery.state);
