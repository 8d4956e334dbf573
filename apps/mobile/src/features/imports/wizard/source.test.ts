import { getDocumentAsync } from 'expo-document-picker';
import { buildWorkbookParts, writeZip } from '../../../../../../packages/spreadsheet/test/workbook-parts';
import { openSource, pickFile } from './source';

const mockFilesByUri = new Map<string, Uint8Array>();
const URI = 'file:///cache/stock';

// Loaded without Node's Buffer, as on a device. With it, the library takes Expo's UTF-8 decoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => mockFilesByUri.get(uri), delete: () => mockFilesByUri.delete(uri) })),
}));

function pickBytes(bytes: Uint8Array) {
  mockFilesByUri.set(URI, Uint8Array.from(bytes));
  const asset = { name: 'stock', uri: URI, size: bytes.length, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return pickFile();
}

test('a picked workbook is read into a table', async () => {
  const parts = buildWorkbookParts('<row><c t="str"><v>Item</v></c></row><row><c t="str"><v>Thé</v></c></row>');
  const { table } = await openSource(await pickBytes(await writeZip(parts)), []);
  expect(table).toEqual({ headers: ['Item'], rows: [{ row: 2, cells: ['Thé'] }] });
});

test('a picked Windows-1252 file is read into a table', async () => {
  const { table } = await openSource(await pickBytes(Buffer.from('Item\nThé', 'latin1')), []);
  expect(table).toEqual({ headers: ['Item'], rows: [{ row: 2, cells: ['Thé'] }] });
});

test('the picker’s copy of the file is deleted', async () => {
  await pickBytes(Buffer.from('Item'));
  expect(mockFilesByUri.has(URI)).toBe(false);
});
