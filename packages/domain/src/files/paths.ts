import { z } from 'zod';

const FILE_PATH =
  /^\/files\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export const uploadedFileSchema = z.object({ path: z.string() });
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

export interface FileReference {
  orgId: string;
  fileId: string;
}

/** The device chooses `fileId`, so an answer can cite a photo before it is uploaded. */
export function formatFilePath({ orgId, fileId }: FileReference): string {
  return `/files/${orgId}/${fileId}`;
}

export function parseFilePath(path: string): FileReference | null {
  const [, orgId, fileId] = FILE_PATH.exec(path) ?? [];
  return orgId && fileId ? { orgId, fileId } : null;
}
