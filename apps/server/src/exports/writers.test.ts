import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import compress from '@fastify/compress';
import fc from 'fast-check';
import Fastify from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readRows } from '../../test/exports';
import { createCsvStream } from './csv';
import { sendExport } from './send';
import { createXlsxStream } from './xlsx';

const STREAM_FACTORIES = { csv: createCsvStream, xlsx: createXlsxStream };

const buildTable = (pages, header = 'Value') => ({ name: 'Test', headers: [header], pages });

async function writeAndRead(format, cells) {
  const content = await buffer(STREAM_FACTORIES[format](buildTable([cells.map((cell) => [cell])])));
  return (await readRows(content, format)).slice(1).flat();
}

async function fetchTable(format, pages) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(compress);
  app.get('/', (_request, reply) => sendExport(reply, format, buildTable(pages)));
  onTestFinished(() => app.close());
  return fetch(await app.listen({ host: '127.0.0.1', port: 0 }));
}

/** Endless pages of 64 KiB that do not compress. */
function createEndlessPages() {
  const progress = { pageCount: 0, isClosed: false };
  async function* generatePages() {
    try {
      for (; ; progress.pageCount++) {
        await setImmediate();
        yield Array.from({ length: 64 }, () => [randomBytes(1024).toString('base64')]);
      }
    } finally {
      progress.isClosed = true;
    }
  }
  return { pages: generatePages(), progress };
}

test.each([
  [-18.5, -18.5, '-18.5'],
  [0, 0, '0'],
  ['007', '007', '007'],
  ['-3,50', '-3,50', '-3,50'],
  ['Crème, "brûlée"\n冷蔵 🧊', 'Crème, "brûlée"\n冷蔵 🧊', 'Crème, "brûlée"\n冷蔵 🧊'],
  ['=1+1', '=1+1', "'=1+1"],
  ['-1+1', '-1+1', "'-1+1"],
  ['@SUM(A1)', '@SUM(A1)', "'@SUM(A1)"],
  [{ type: 'decimal', text: '-12.50' }, -12.5, '-12.50'],
  [{ type: 'date', text: '2031-03-30' }, new Date('2031-03-30Z'), '2031-03-30'],
  [{ type: 'date', text: '1900-01-01' }, '1900-01-01', '1900-01-01'],
  [{ type: 'datetime', text: '2031-03-30 01:30:00' }, new Date('2031-03-30T01:30Z'), '2031-03-30 01:30:00'],
])('%j is %j in a workbook and %j in CSV', async (cell, expectedXlsxValue, expectedCsvText) => {
  expect(await writeAndRead('xlsx', [cell])).toEqual([expectedXlsxValue]);
  expect(await writeAndRead('csv', [cell])).toEqual([expectedCsvText]);
});

test('any text reads back unchanged from a workbook', async () => {
  const unit = fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...' <&\r\n\v\uFFFF', '_x000D_'));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.string({ unit }).filter(Boolean), { minLength: 20 }), async (texts) => {
      expect(await writeAndRead('xlsx', texts)).toEqual(texts);
    }),
    { numRuns: 10, endOnFailure: true },
  );
});

test('CSV starts with the UTF-8 byte-order mark', async () => {
  expect((await buffer(createCsvStream(buildTable([], 'Café')))).toString()).toBe('\uFEFFCafé\r\n');
});

test('a formula in a CSV header is escaped', async () => {
  expect(await readRows(await buffer(createCsvStream(buildTable([], '=1+1'))), 'csv')).toEqual([["'=1+1"]]);
});

describe.each(['csv', 'xlsx'])('%s stream', (format) => {
  test('pages are not read while the consumer does not read', async () => {
    const { pages, progress } = createEndlessPages();
    const stream = STREAM_FACTORIES[format](buildTable(pages));
    onTestFinished(() => stream.destroy());
    stream.read(0);
    while (stream.readableLength < stream.readableHighWaterMark) await setImmediate();
    while (stream.writableNeedDrain === false) await setImmediate();
    const pageCountWhenFull = progress.pageCount;

    for (let turn = 0; turn < 50; turn++) await setImmediate();
    expect(progress.pageCount).toBe(pageCountWhenFull);
  });

  test('a disconnect stops the reading of pages', async () => {
    const { pages, progress } = createEndlessPages();
    const response = await fetchTable(format, pages);
    await response.body.cancel();
    await expect.poll(() => progress.isClosed).toBe(true);
  });

  test('a failure after the response has started aborts the transfer', async () => {
    const { pages } = createEndlessPages();
    let hasFailed = false;
    async function* generatePages() {
      for await (const page of pages) {
        if (hasFailed) throw new Error('Database connection lost');
        yield page;
      }
    }
    const response = await fetchTable(format, generatePages());
    hasFailed = true;
    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });
});
