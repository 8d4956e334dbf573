import { expect, test } from 'vitest';
import { buildRelationships, buildWorkbookParts, writeZip } from '../../test/workbook-parts';
import { writeWorkbook } from '../../test/writers';
import { readSpreadsheet } from '../read';
import { findDefaultSheet, toTextRows } from '../sheets';
import { MAX_INFLATED_BYTES } from './archive';

const STRICT_NAMESPACE = 'http://purl.oclc.org/ooxml/officeDocument/relationships';

const readSheets = async (parts) => (await readSpreadsheet(await writeZip(parts))).sheets;
const readRows = async (rowsXml, options?) => toTextRows((await readSheets(buildWorkbookParts(rowsXml, options)))[0]);

test.each([
  ['<c t="inlineStr"><is><r><t>Oat </t></r><r><t><![CDATA[milk]]></t></r></is></c>', 'Oat milk'],
  ['<c t="inlineStr"><is><t>抹茶</t><rPh><t>マッチャ</t></rPh></is></c>', '抹茶'],
  ['<c t="str"><v>a_x000D_b _x005F_x000D_</v></c>', 'a\rb _x000D_'],
  ['<c><f>SUM(B1:B9)</f><v>32</v></c>', '32'],
  ['<c><v>900000012345678901</v></c>', '900000012345678901'],
  ['<c><v>2.001234567893E+12</v></c>', '2001234567893'],
  ['<c><v>0.30000000000000004</v></c>', '0.3'],
  ['<c><v>1E-7</v></c>', '0.0000001'],
  ['<c t="d"><v>2031-03-04T09:30:00.000Z</v></c>', '2031-03-04T09:30:00'],
  ['<c><v>12 kg</v></c>', '12 kg'],
  ['<c t="b"><v>0</v></c>', 'FALSE'],
  ['<c t="e"><v>#N/A</v></c>', '#N/A'],
])('%s reads as %j', async (cellXml, expectedText) => {
  expect(await readRows(`<row>${cellXml}</row>`)).toEqual([{ row: 1, cells: [expectedText] }]);
});

test.each([
  ['457', { formatCode: '000000' }, '000457'],
  ['457', { formatCode: '"SKU-"0000' }, 'SKU-0457'],
  ['4.255', { formatCode: '[Red]0.00' }, '4.255'],
  ['47911', { formatCode: 'dd/mm/yyyy' }, '2031-03-04'],
  ['46449', { formatCode: 'dd/mm/yyyy', date1904: '1' }, '2031-03-04'],
  ['47911.4791666666', { formatCode: 'm/d/yy h:mm' }, '2031-03-04T11:30:00'],
  ['47911.9999999', { formatCode: 'm/d/yy h:mm' }, '2031-03-05'],
  ['59', { formatCode: 'dd/mm/yyyy' }, '1900-02-28'],
  ['2958465', { formatCode: 'dd/mm/yyyy' }, '9999-12-31'],
  ['2958466', { formatCode: 'dd/mm/yyyy' }, '2958466'],
  ['-1', { formatCode: 'dd/mm/yyyy' }, '-1'],
  ['soon', { formatCode: 'dd/mm/yyyy' }, 'soon'],
  ['0.75', { formatCode: 'h:mm' }, '18:00:00'],
  ['2001234567893', { formatCode: 'dd/mm/yyyy' }, '2001234567893'],
])('the number %s with %j reads as %s', async (literal, options, expectedText) => {
  expect((await readRows(`<row><c s="1"><v>${literal}</v></c></row>`, options))[0].cells).toEqual([expectedText]);
});

test('an empty shared string keeps its index', async () => {
  const [{ cells }] = await readRows('<row><c t="s"><v>1</v></c></row>', {
    sharedStringsXml: '<si/><si><t>Tea</t></si>',
  });
  expect(cells).toEqual(['Tea']);
});

test('a row or cell without a reference follows the previous one', async () => {
  expect(await readRows('<row r="3"><c r="B3"><v>1</v></c><c><v>2</v></c></row><row><c><v>3</v></c></row>')).toEqual([
    { row: 3, cells: ['', '1', '2'] },
    { row: 4, cells: ['3'] },
  ]);
});

const STRICT_PARTS = {
  '_rels/.rels': buildRelationships([['officeDocument', '/book/main.xml']], STRICT_NAMESPACE),
  'book/_rels/main.xml.rels': buildRelationships(
    [
      ['worksheet', '../Second.xml'],
      ['chartsheet', 'chart.xml'],
      ['worksheet', '/first.xml'],
    ],
    STRICT_NAMESPACE,
  ),
  'book/main.xml': `<x:workbook><x:sheets>
    <x:sheet name="First" state="hidden" rel:id="r2"/><x:sheet name="Chart" rel:id="r1"/><x:sheet name="Second" rel:id="r0"/>
  </x:sheets></x:workbook>`,
  'first.xml': '<x:worksheet><x:row><x:c><x:v>1</x:v></x:c></x:row></x:worksheet>',
  'second.xml': '<x:worksheet><x:row><x:c><x:v>2</x:v></x:c></x:row></x:worksheet>',
};

test('the sheets of a strict, prefixed workbook are found through relationships', async () => {
  const sheets = await readSheets(STRICT_PARTS);
  expect(sheets.map((sheet) => `${sheet.name} ${toTextRows(sheet)[0].cells}`)).toEqual(['First 1', 'Second 2']);
});

test('a hidden sheet is not the default', async () => {
  expect(findDefaultSheet(await readSheets(STRICT_PARTS)).name).toBe('Second');
});

test('neither an empty sheet nor a cover sheet is the default', async () => {
  const bytes = await writeWorkbook({
    Empty: [],
    Cover: [['Report'], ['March']],
    Stock: [
      ['Item', 'Qty'],
      ['Tea', 1],
    ],
  });
  expect(findDefaultSheet((await readSpreadsheet(bytes)).sheets).name).toBe('Stock');
});

test.each([
  ['an unclosed element', '<row><c><v>1</c></row>'],
  ['a missing shared string', '<row><c t="s"><v>7</v></c></row>'],
  ['a cell outside the sheet', '<row><c r="ZZZZZZ1"><v>1</v></c></row>'],
  ['a column letter outside A to Z', '<row><c r="a1"><v>1</v></c></row>'],
  ['deep nesting', '<row>'.repeat(200) + '</row>'.repeat(200)],
])('a sheet with %s is refused as damaged', async (_trait, rowsXml) => {
  await expect(readRows(rowsXml)).rejects.toMatchObject({ code: 'damaged' });
});

test('a workbook that inflates past the limit is refused', async () => {
  const parts = { ...buildWorkbookParts('<row><c><v>1</v></c></row>'), 'large.bin': Buffer.alloc(MAX_INFLATED_BYTES) };
  await expect(readSheets(parts)).rejects.toMatchObject({ code: 'inflates-too-large' });
});

test.each([
  ['a directory', 'other/'],
  ['a later entry', 'second'],
])('content hidden under the name of %s is never inflated', async (_kind, hidingName) => {
  const zip = await writeZip({ hidden: 'x', second: 'y', ...buildWorkbookParts('<row><c><v>1</v></c></row>') });
  const bytes = Buffer.from(zip.toString('latin1').replaceAll('hidden', hidingName), 'latin1');
  // The content follows the name. An invalid first block makes any attempt to inflate it fail.
  bytes[zip.indexOf('hidden') + hidingName.length] = 0xff;

  expect(toTextRows((await readSpreadsheet(bytes)).sheets[0])).toEqual([{ row: 1, cells: ['1'] }]);
});
