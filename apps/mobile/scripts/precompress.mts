import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_NAME = /\.(html|js|json|svg|ttf)$/;
const COMPRESSORS_BY_EXTENSION = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes the copies that the server sends. Brotli's best level is too slow to run for each request. */
async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  for (const [extension, compress] of Object.entries(COMPRESSORS_BY_EXTENSION)) {
    await writeFile(`${path}.${extension}`, await compress(content));
  }
}

const fileNames = (await readdir('dist', { recursive: true })).filter((name) => COMPRESSIBLE_FILE_NAME.test(name));
await Promise.all(fileNames.map((name) => precompressFile(join('dist', name))));
