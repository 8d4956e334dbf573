export interface StoredFile {
  orgId: string;
  id: string;
  uploaderId: string;
  storageKey: string;
  uploadedAt: string;
}

declare module '../db/tables' {
  interface Tables {
    files: StoredFile;
    fileAttachments: { orgId: string; fileId: string; parentId: string };
  }
}
