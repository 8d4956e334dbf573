import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readSpreadsheet } from '@trm/spreadsheet/read';
import type { Cell, Sheet } from '@trm/spreadsheet/types';

const USAGE = 'Usage: npm run -s inspect -- FILE [--plan JSON]';

function presentCell(cell: Cell | undefined): unknown {
  return typeof cell === 'object' && 'literal' in cell ? Number(cell.literal) : (cell ?? null);
}

/** Fills in the empty rows, so that `rows[0][0]` is A1. */
function presentSheet({ name, rows }: Sheet): object {
  const cellsByRow = new Map(rows.map(({ row, cells }) => [row, Array.from(cells, presentCell)]));
  return { name, rows: Array.from({ length: rows.at(-1)?.row ?? 0 }, (_, index) => cellsByRow.get(index + 1) ?? []) };
}

async function inspectFile(): Promise<object> {
  const { values, positionals } = parseArgs({ options: { plan: { type: 'string' } }, allowPositionals: true });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the repository's root, and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', path));
  if (values.plan === undefined) return { sheets: (await readSpreadsheet(bytes)).sheets.map(presentSheet) };

  const { planFile } = await import('./plan-file');
  return planFile(bytes, values.plan);
}

try {
  console.log(JSON.stringify(await inspectFile(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
