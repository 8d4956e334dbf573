import { expect, test } from 'vitest';
import { readSpreadsheet } from '../read';

async function readRows(content: string | Buffer, encoding?: string) {
  return (await readSpreadsheet(Buffer.from(content), { encoding })).sheets[0].rows;
}

test.each([
  ['decimal commas', 'Item;Price\nTea;1,5', ['Tea', '1,5']],
  ['commas in title rows', 'Sales, North, 2031\nBy item, daily\nItem;Price\nTea;1,5\nTea;1,5', ['Tea', '1,5']],
  ['many title rows', `${'Sales report\n'.repeat(12)}Item\tPrice\nTea\t1`, ['Tea', '1']],
  ['semicolons in every data row', 'Item,Tags\nTea,a;b;c\nTea,a;b;c', ['Tea', 'a;b;c']],
  ['commas in a multi-line cell', 'Item;Note\nTea;"a, b\nc, d\ne, f"', ['Tea', 'a, b\nc, d\ne, f']],
  ['one column', 'Item\nTea; green', ['Tea; green']],
  ['mixed line ends', 'Item,Size\r\nPizza,12"\nSoup,1\rTea,"a\r\nb"\n', ['Tea', 'a\r\nb']],
  ['a stray NUL', 'Item,Price\nT\0ea,1', ['Tea', '1']],
])('a file with %s splits into the right cells', async (_trait, text, expectedCells) => {
  expect((await readRows(text)).at(-1).cells).toEqual(expectedCells);
});

test('row numbers count blank rows, but neither a sep= line nor a quoted line break', async () => {
  expect((await readRows('sep=;\nItem;Note\nTea;"a\nb"\n\nSoup;c')).map(({ row }) => row)).toEqual([1, 2, 4]);
});

test('an unclosed quotation mark is refused with its row', async () => {
  await expect(readRows('Item,Size\n"Pizza,12\nSoup,1')).rejects.toThrow(/^Row 2: .*quotation mark/);
});

test.each(['utf8', 'utf16le'] as const)('a byte-order mark selects %s', async (encoding) => {
  expect((await readRows(Buffer.from('\uFEFFThé', encoding)))[0].cells).toEqual(['Thé']);
});

test('text that is not Unicode gives a sample line in several encodings', async () => {
  const { encodingSamples } = await readSpreadsheet(Buffer.from('Item\nCrème\nTea', 'latin1'));
  expect(encodingSamples.slice(0, 2)).toMatchObject([
    { encoding: 'windows-1252', line: 'Crème' },
    { encoding: 'windows-1250', line: 'Crčme' },
  ]);
});

test('the given encoding applies to text that is not Unicode', async () => {
  expect((await readRows(Buffer.from('d7e0e9', 'hex'), 'windows-1251'))[0].cells).toEqual(['Чай']);
});

test('a remembered encoding does not garble UTF-8', async () => {
  expect((await readRows('Thé', 'windows-1252'))[0].cells).toEqual(['Thé']);
});
