/** Durable storage for photos that the server does not have yet. */
export interface PhotoStore {
  savePhoto: (fileId: string, sourceUri: string) => Promise<void>;
  /** Returns a URI that an image can display, or null if the photo is not on this device. */
  getPhotoUri: (fileId: string) => Promise<string | null>;
  /** Returns the photo as a `FormData` value, or null if it is not on this device. */
  getFormPart: (fileId: string) => Promise<Blob | null>;
  deletePhoto: (fileId: string) => Promise<void>;
}
