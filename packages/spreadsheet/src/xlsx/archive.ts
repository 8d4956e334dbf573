import JSZip from 'jszip';
import { SpreadsheetError, toSpreadsheetError } from '../errors';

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
    private readonly bytes: Uint8Array,
    entries: JSZip.JSZipObject[],
  ) {
    this.entriesByPath = new Map(entries.map((entry) => [normalisePath(entry.name), entry]));
    this.unreadEntries = new Set(entries);
  }

  static async open(bytes: Uint8Array): Promise<Archive> {
    return new Archive(bytes, Object.values((await JSZip.loadAsync(bytes)).files));
  }

  hasPart(path: string): boolean {
    return this.entriesByPath.has(normalisePath(path));
  }

  async streamPart(path: string, onChunk: (chunk: Uint8Array) => void): Promise<void> {
    const entry = this.entriesByPath.get(normalisePath(path));
    if (!entry) throw new Error(`Part ${path} is missing`);
    await this.inflateEntry(entry, onChunk);
  }

  /** Rejects if an entry fails its CRC-32. A flipped bit can otherwise change a cell and leave valid XML. */
  async verifyChecksums(): Promise<void> {
    // JSZip's check inflates every entry without a limit, so the unread ones are measured first.
    for (const entry of this.unreadEntries) await this.inflateEntry(entry);
    await JSZip.loadAsync(this.bytes, { checkCRC32: true });
  }

  private inflateEntry(entry: JSZip.JSZipObject, onChunk?: (chunk: Uint8Array) => void): Promise<void> {
    this.unreadEntries.delete(entry);
    return new Promise((resolve, reject) => {
      const stream = entry.internalStream('uint8array');
      const handleChunk = (chunk: Uint8Array): void => {
        // JSZip calls this from a timer, where a thrown error would be uncaught.
        try {
          this.inflatedByteCount += chunk.length;
          if (this.inflatedByteCount > MAX_INFLATED_BYTES) throw new SpreadsheetError('inflates-too-large');
          onChunk?.(chunk);
        } catch (error) {
          stream.pause();
          reject(toSpreadsheetError(error));
        }
      };
      stream.on('data', handleChunk).on('error', reject).on('end', resolve).resume();
    });
  }
}
