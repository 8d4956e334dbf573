import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from '../src/features/photos/photo-store';

// The document directory, because the system may empty the cache directory at any time.
const directory = new Directory(Paths.document, 'photos');

function getFile(fileId: string): File {
  return new File(directory, `${fileId}.jpg`);
}

function findFile(fileId: string): File | null {
  const file = getFile(fileId);
  return file.exists ? file : null;
}

export const photoStore: PhotoStore = {
  savePhoto: async (fileId, sourceUri) => {
    directory.create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileId));
  },
  getPhotoUri: (fileId) => Promise.resolve(findFile(fileId)?.uri ?? null),
  getFormPart: (fileId) => {
    const file = findFile(fileId);
    // React Native's FormData streams a part from its `uri`, which the DOM types do not describe.
    return Promise.resolve(file && ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob));
  },
  deletePhoto: (fileId) => {
    findFile(fileId)?.delete();
    return Promise.resolve();
  },
};
