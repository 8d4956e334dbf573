import { createStore, del, get, set } from 'idb-keyval';
import type { PhotoStore } from '../src/features/photos/photo-store';

const store = createStore('photos', 'photos');
const objectUrls = new Map<string, string>();

async function readBlob(fileId: string): Promise<Blob | null> {
  return (await get<Blob>(fileId, store)) ?? null;
}

export const photoStore: PhotoStore = {
  savePhoto: async (fileId, sourceUri) => {
    const response = await fetch(sourceUri);
    await set(fileId, await response.blob(), store);
  },
  getPhotoUri: async (fileId) => {
    const blob = await readBlob(fileId);
    if (!blob) return null;
    const objectUrl = objectUrls.get(fileId) ?? URL.createObjectURL(blob);
    objectUrls.set(fileId, objectUrl);
    return objectUrl;
  },
  getFormPart: readBlob,
  deletePhoto: async (fileId) => {
    const objectUrl = objectUrls.get(fileId);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(fileId);
    await del(fileId, store);
  },
};
