import type { SheetRow } from '../types';
import type { Archive } from './archive';
import { convertCell, type WorkbookContext } from './cells';
import { TextCollector } from './strings';
import { parseXmlPart, type Attributes } from './xml';

// The size of a sheet in Excel.
const MAX_ROW = 1_048_576;
const MAX_COLUMN = 16_384;
const LETTER_COUNT = 26;
const LETTER_A_CODE = 65;

interface Position {
  row: number;
  column: number;
}

/** Parses a reference such as `AB12`. Both numbers count from 1. */
function parseReference(reference: string): Position {
  let column = 0;
  let index = 0;
  for (; reference.charCodeAt(index) >= LETTER_A_CODE; index++) {
    column = column * LETTER_COUNT + reference.charCodeAt(index) - LETTER_A_CODE + 1;
  }
  return { row: Number(reference.slice(index)), column };
}

function assertInSheet({ row, column }: Position): void {
  const isInSheet = Number.isInteger(row) && row >= 1 && row <= MAX_ROW && column >= 1 && column <= MAX_COLUMN;
  if (!isInSheet) throw new Error(`Cell at row ${row}, column ${column} is outside the sheet`);
}

/** Reads up to `maxRowCount` rows. `<dimension>` is ignored, because writers often get it wrong. */
export async function readWorksheet(
  archive: Archive,
  path: string,
  context: WorkbookContext,
  maxRowCount: number,
): Promise<SheetRow[]> {
  const cellsByRow = new Map<number, SheetRow['cells']>();
  const collector = new TextCollector();
  let position: Position = { row: 0, column: 0 };
  let cellAttributes: Attributes = {};

  function storeCell(): void {
    const cell = convertCell(collector.takeText(), cellAttributes, context);
    if (cell === '') return;
    assertInSheet(position);
    const cells = cellsByRow.get(position.row) ?? [];
    if (cells.length === 0) cellsByRow.set(position.row, cells);
    cells[position.column - 1] = cell;
  }

  await parseXmlPart(archive, path, {
    // A row or cell without a reference follows the previous one.
    onOpen: (name, attributes) => {
      if (name === 'c') {
        position = attributes.r ? parseReference(attributes.r) : { row: position.row, column: position.column + 1 };
        cellAttributes = attributes;
      } else if (name === 'row') {
        position = { row: attributes.r ? Number(attributes.r) : position.row + 1, column: 0 };
      } else {
        collector.openElement(name);
      }
    },
    onText: (text) => collector.addText(text),
    onClose: (name) => (name === 'c' ? storeCell() : collector.closeElement(name)),
    isDone: () => cellsByRow.size > maxRowCount,
  });

  return Array.from(cellsByRow, ([row, cells]) => ({ row, cells }))
    .sort((left, right) => left.row - right.row)
    .slice(0, maxRowCount);
}
