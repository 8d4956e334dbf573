import { HOUR_MS, MINUTE_MS } from '@trm/domain/durations';
import { parseFilePath, uploadedFileSchema } from '@trm/domain/files/paths';
import { ApiClient, type ApiClientOptions } from '@trm/sync/api-client';
import type { PendingPhotos } from '@trm/sync/sender';
import { atom } from 'jotai';
import { servicesAtom } from '../../services';
import { sessionAtom } from '../sign-in/session';
import type { PhotoStore } from './photo-store';
import { createProgressFetch } from './progress-fetch';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
// The server deletes photos that stay unattached, so an older upload is repeated before it is cited.
const UPLOAD_VALIDITY_MS = HOUR_MS;

export type UploadState =
  { status: 'uploading'; fraction: number } | { status: 'uploaded' } | { status: 'failed'; error: unknown };

/** Uploads photos from the device's store. A form starts each upload early; the queue makes sure of it. */
export class PhotoUploader implements PendingPhotos {
  private readonly uploads = new Map<string, { completion: Promise<void>; startedAtMs: number }>();
  private readonly states = new Map<string, UploadState>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly apiOptions: ApiClientOptions,
    private readonly photoStore: PhotoStore,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState(path: string): UploadState | undefined {
    return this.states.get(path);
  }

  uploadPhoto(path: string): Promise<void> {
    const upload = this.uploads.get(path);
    if (upload && Date.now() - upload.startedAtMs < UPLOAD_VALIDITY_MS) return upload.completion;

    const completion = this.sendPhoto(path).then(
      () => this.setState(path, { status: 'uploaded' }),
      (error: unknown) => {
        this.uploads.delete(path);
        this.setState(path, { status: 'failed', error });
        throw error;
      },
    );
    this.uploads.set(path, { completion, startedAtMs: Date.now() });
    return completion;
  }

  async deletePhoto(path: string): Promise<void> {
    const file = parseFilePath(path);
    if (file) await this.photoStore.deletePhoto(file.fileId);
  }

  private async sendPhoto(path: string): Promise<void> {
    const file = parseFilePath(path);
    const formPart = file && (await this.photoStore.getFormPart(file.fileId));
    // A photo carried over from an earlier attempt is only on the server.
    if (!formPart) return;

    const body = new FormData();
    body.append('orgId', file.orgId);
    body.append('id', file.fileId);
    body.append('file', formPart);
    const reportProgress = (fraction: number): void => this.setState(path, { status: 'uploading', fraction });
    reportProgress(0);
    const api = new ApiClient({ ...this.apiOptions, fetch: createProgressFetch(reportProgress) });
    await api.request({
      method: 'POST',
      path: '/files',
      body,
      schema: uploadedFileSchema,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
  }

  private setState(path: string, state: UploadState): void {
    this.states.set(path, state);
    for (const listener of this.listeners) listener();
  }
}

export const photoUploaderAtom = atom((get) => {
  const { serverUrl, photoStore } = get(servicesAtom);
  return new PhotoUploader({ baseUrl: serverUrl, token: get(sessionAtom)?.token }, photoStore);
});
