import { constants } from 'node:fs';
import { access, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartupError } from '../process';

/** Keys are relative paths that the server generates, never user input. */
export interface FileStore {
  /** Stores all of `content` or nothing. */
  writeFile: (key: string, content: Buffer) => Promise<void>;
  readFile: (key: string) => Promise<Buffer>;
  /** Succeeds if `key` does not exist. */
  deleteFile: (key: string) => Promise<void>;
}

export async function createDiskFileStore(directory: string): Promise<FileStore> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new StartupError(`Cannot write to ${directory}; set FILES_DIR to a writable directory.`, { cause });
  }

  return {
    writeFile: async (key, content) => {
      const path = join(directory, key);
      const temporaryPath = `${path}.tmp`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, path);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    readFile: (key) => readFile(join(directory, key)),
    deleteFile: (key) => rm(join(directory, key), { force: true }),
  };
}
