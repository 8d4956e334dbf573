import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildWorkbookParts, writeZip } from '../test/workbook-parts';
import { writeCsv, writeWorkbook } from '../test/writers';
import { SpreadsheetError } from './errors';
import { MAX_FILE_BYTES, readSpreadsheet } from './read';
import { toTextRows } from './sheets';

const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const HEADERS = ['Item', 'Note', 'Value'];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'ab1 ,;|\t"\n<>&é抹🍵'), minLength: 1 })
  .filter((text) => text.trim() !== '');
const createRowsArbitrary = (cell) => fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });

async function readCells(bytes: Uint8Array) {
  return toTextRows((await readSpreadsheet(bytes)).sheets[0]).map(({ cells }) => cells);
}

test.each([
  ['too-large', Buffer.alloc(MAX_FILE_BYTES + 1, 'a')],
  ['empty', Buffer.from('')],
  ['empty', Buffer.from(',,\n,,\n')],
  ['old-xls', Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('Workbook', 'utf16le')])],
  ['password-protected', Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')])],
  ['not-a-spreadsheet', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['not-a-spreadsheet', Buffer.from('<html><table><tr><td>Item</td></tr></table></html>')],
  ['not-a-spreadsheet', await writeZip({ 'content.xml': '<document/>' })],
  ['damaged', (await writeWorkbook({ Stock: [HEADERS] })).subarray(0, 2000)],
])('file %# is refused as %s', async (code, bytes) => {
  await expect(readSpreadsheet(bytes)).rejects.toMatchObject({ code });
});

test.each([
  ['CSV', Buffer.from('a\n\nb\nc\n')],
  ['.xlsx', await writeWorkbook({ Stock: [['a'], [], ['b'], ['c']] })],
])('maxRowCount counts the non-empty rows of a %s file', async (_format, bytes) => {
  const { sheets } = await readSpreadsheet(bytes, { maxRowCount: 2 });
  expect(sheets[0].rows.map(({ row }) => row)).toEqual([1, 3]);
});

test('any table reads back from CSV, whatever the delimiter and line end', async () => {
  const configArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(createRowsArbitrary(textArbitrary), configArbitrary, async (rows, config) => {
      expect(await readCells(Buffer.from(writeCsv([HEADERS, ...rows], config)))).toEqual([HEADERS, ...rows]);
    }),
    { numRuns: 500 },
  );
});

test('any table of text, integers and dates reads back from a workbook', async () => {
  const cellArbitrary = fc.oneof(
    textArbitrary.map((text) => ({ value: text, text })),
    fc.maxSafeInteger().map((value) => ({ value, text: String(value) })),
    fc
      .date({ min: new Date('1901-01-01'), max: new Date('2999-01-01'), noInvalidDate: true })
      .map((date) => `${date.toISOString().slice(0, 16)}:30`)
      .map((text) => ({ value: new Date(`${text}Z`), text })),
  );
  await fc.assert(
    fc.asyncProperty(createRowsArbitrary(cellArbitrary), async (rows) => {
      const bytes = await writeWorkbook({ Stock: rows.map((cells) => cells.map(({ value }) => value)) });
      expect(await readCells(bytes)).toEqual(rows.map((cells) => cells.map(({ text }) => text)));
    }),
    { numRuns: 30 },
  );
});

test.each(['DEFLATE', 'STORE'] as const)(
  'a changed byte in a %s workbook is refused or changes no cell',
  async (compression) => {
    const bytes = await writeZip(
      buildWorkbookParts(`<row>${'<c><v>1234567890</v></c>'.repeat(20)}</row>`),
      compression,
    );
    const expectedCells = await readCells(bytes);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255), async (index, byte) => {
        const result = await readCells(bytes.with(index, byte)).catch((error) => error);
        expect(result).toBeOneOf([expect.any(SpreadsheetError), expectedCells]);
      }),
      { numRuns: 300 },
    );
  },
);

test('arbitrary bytes are read or refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('', 'PK\x03\x04', 'sep='), fc.uint8Array(), async (prefix, bytes) => {
      const result = await readCells(Buffer.concat([Buffer.from(prefix), bytes])).catch((error) => error);
      expect(result).toBeOneOf([expect.any(SpreadsheetError), expect.any(Array)]);
    }),
  );
});
