import { parseFilePath, uploadedFileSchema } from '@trm/domain/files/paths';
import type { ApiClient } from '@trm/sync/api-client';
import type { PendingPhotos } from '@trm/sync/sender';
import sharp from 'sharp';

const JPEG_BYTES = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** Uploads a real JPEG for each of `storedPaths`, which stands for the device's photo store. */
export function createPendingPhotos(
  api: ApiClient,
  storedPaths: Set<string>,
  isAppRunning: () => boolean,
): PendingPhotos {
  return {
    uploadPhoto: async (path) => {
      const file = parseFilePath(path);
      if (!file || !storedPaths.has(path)) return;
      const body = new FormData();
      body.append('orgId', file.orgId);
      body.append('id', file.fileId);
      body.append('file', new Blob([JPEG_BYTES]));
      await api.request({ method: 'POST', path: '/files', body, schema: uploadedFileSchema });
    },
    deletePhoto: (path) => {
      if (isAppRunning()) storedPaths.delete(path);
      return Promise.resolve();
    },
  };
}
