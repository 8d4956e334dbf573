import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { SpreadsheetError, toSpreadsheetError } from '../errors';
import { readStoredChecksums } from './checksums';

export const MAX_INFLATED_BYTES = 100 * 1024 * 1024;

declare module 'jszip' {
  // Documented by JSZip, but missing from its type declarations.
  interface JSZipObject {
    internalStream: (type: 'uint8array') => JSZipStreamHelper<Uint8Array>;
  }
}

/** Part names are case-insensitive, and some Windows writers use backslashes. */
function normalisePath(path: string): string {
  return path.replaceAll('\\', '/').replace(/^\//, '').toLowerCase();
}

/** A ZIP file whose entries together may inflate to `MAX_INFLATED_BYTES`. */
export class Archive {
  private readonly entriesByPath: Map<string, JSZip.JSZipObject>;
  private readonly unreadEntries: Set<JSZip.JSZipObject>;
  private inflatedByteCount = 0;

  private constructor(
    entries: JSZip.JSZipObject[],
    private readonly storedChecksums: ReadonlySet<number>,
  ) {
    this.entriesByPath = new Map(entries.map((entry) => [normalisePath(entry.name), entry]));
    this.unreadEntries = new Set(entries.filter(({ dir }) => !dir));
  }

  static async open(bytes: Uint8Array): Promise<Archive> {
    // JSZip's own `checkCRC32` would inflate every entry once more, and without a limit.
    return new Archive(Object.values((await JSZip.loadAsync(bytes)).files), readStoredChecksums(bytes));
  }

  hasPart(path: string): boolean {
    return this.entriesByPath.has(normalisePath(path));
  }

  async streamPart(path: string, onChunk: (chunk: Uint8Array) => void): Promise<void> {
    const entry = this.entriesByPath.get(normalisePath(path));
    if (!entry) throw new Error(`Part ${path} is missing`);
    await this.inflateEntry(entry, onChunk);
  }

  /** Applies the size limit and the checksum to the entries that `streamPart` has not read. */
  async verifyUnreadEntries(): Promise<void> {
    for (const entry of this.unreadEntries) await this.inflateEntry(entry);
  }

  /** Rejects if the entry fails its CRC-32. A flipped bit can otherwise change a cell and leave valid XML. */
  private inflateEntry(entry: JSZip.JSZipObject, onChunk?: (chunk: Uint8Array) => void): Promise<void> {
    this.unreadEntries.delete(entry);
    return new Promise((resolve, reject) => {
      const stream = entry.internalStream('uint8array');
      let checksum = 0;
      const handleChunk = (chunk: Uint8Array): void => {
        // JSZip calls this from a timer, where a thrown error would be uncaught.
        try {
          this.inflatedByteCount += chunk.length;
          if (this.inflatedByteCount > MAX_INFLATED_BYTES) throw new SpreadsheetError('inflates-too-large');
          checksum = CRC32.buf(chunk, checksum);
          onChunk?.(chunk);
        } catch (error) {
          stream.pause();
          reject(toSpreadsheetError(error));
        }
      };
      const handleEnd = (): void => {
        if (this.storedChecksums.has(checksum)) resolve();
        else reject(new Error(`Entry ${entry.name} fails its CRC-32`));
      };
      stream.on('data', handleChunk).on('error', reject).on('end', handleEnd).resume();
    });
  }
}
