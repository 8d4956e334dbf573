/** "PK\x01\x02", which starts each entry's header in a ZIP file's central directory. */
const HEADER_SIGNATURE = 0x02014b50;
const SIGNATURE_FIRST_BYTE = 0x50;
const CHECKSUM_OFFSET = 16;
const MIN_HEADER_LENGTH = 46;

/** Reads the CRC-32 of every entry of a ZIP file, as signed integers. JSZip does not expose them. */
export function readStoredChecksums(bytes: Uint8Array): Set<number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums = new Set<number>();
  let offset = bytes.indexOf(SIGNATURE_FIRST_BYTE);
  while (offset !== -1 && offset + MIN_HEADER_LENGTH <= bytes.length) {
    if (view.getUint32(offset, true) === HEADER_SIGNATURE) checksums.add(view.getInt32(offset + CHECKSUM_OFFSET, true));
    offset = bytes.indexOf(SIGNATURE_FIRST_BYTE, offset + 1);
  }
  return checksums;
}
