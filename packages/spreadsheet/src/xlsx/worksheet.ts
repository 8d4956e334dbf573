import type { SheetRow } from '../types';
import type { Archive } from './archive';
import { convertCell, type WorkbookContext } from './cells';
import { parseIndex } from './numbers';
import { TextCollector } from './strings';
import { parseXmlPart, type Attributes, type XmlHandler } from './xml';

// The size of a sheet in Excel.
const MAX_ROW = 1_048_576;
const MAX_COLUMN = 16_384;
const LETTER_COUNT = 26;
const LETTER_A_CODE = 65;

function isColumnLetter(code: number): boolean {
  return code >= LETTER_A_CODE && code < LETTER_A_CODE + LETTER_COUNT;
}

function assertInSheet(row: number, column: number): void {
  const isInSheet = Number.isInteger(row) && row >= 1 && row <= MAX_ROW && column >= 1 && column <= MAX_COLUMN;
  if (!isInSheet) throw new Error(`Cell at row ${row}, column ${column} is outside the sheet`);
}

/** Collects the cells that are not empty. A row or cell without a reference follows the previous one. */
class WorksheetHandler implements XmlHandler {
  readonly rowsByNumber = new Map<number, SheetRow>();
  private readonly collector = new TextCollector();
  // Both count from 1.
  private row = 0;
  private column = 0;
  private cellAttributes: Attributes = {};
  private latestRow: SheetRow | undefined;

  constructor(
    private readonly context: WorkbookContext,
    private readonly maxRowCount: number,
  ) {}

  onOpen(name: string, attributes: Attributes): void {
    if (name === 'c') {
      const reference = attributes.r;
      if (reference) this.moveToReference(reference);
      else this.column++;
      this.cellAttributes = attributes;
    } else if (name === 'row') {
      this.row = attributes.r ? parseIndex(attributes.r) : this.row + 1;
      this.column = 0;
    } else {
      this.collector.openElement(name);
    }
  }

  onText(text: string): void {
    this.collector.addText(text);
  }

  onClose(name: string): void {
    if (name === 'c') this.storeCell();
    else this.collector.closeElement(name);
  }

  isDone(): boolean {
    return this.rowsByNumber.size > this.maxRowCount;
  }

  /** `reference` is a column's letters and a row number, such as `AB12`. */
  private moveToReference(reference: string): void {
    let column = 0;
    let index = 0;
    for (; isColumnLetter(reference.charCodeAt(index)); index++) {
      column = column * LETTER_COUNT + reference.charCodeAt(index) - LETTER_A_CODE + 1;
    }
    this.column = column;
    this.row = parseIndex(reference, index);
  }

  private storeCell(): void {
    const cell = convertCell(this.collector.takeText(), this.cellAttributes, this.context);
    if (cell === '') return;
    const { row, column } = this;
    assertInSheet(row, column);
    if (this.latestRow?.row !== row) {
      this.latestRow = this.rowsByNumber.get(row) ?? { row, cells: [] };
      this.rowsByNumber.set(row, this.latestRow);
    }
    this.latestRow.cells[column - 1] = cell;
  }
}

/** Reads up to `maxRowCount` rows. `<dimension>` is ignored, because writers often get it wrong. */
export async function readWorksheet(
  archive: Archive,
  path: string,
  context: WorkbookContext,
  maxRowCount: number,
): Promise<SheetRow[]> {
  const handler = new WorksheetHandler(context, maxRowCount);
  await parseXmlPart(archive, path, handler);
  return [...handler.rowsByNumber.values()].sort((left, right) => left.row - right.row).slice(0, maxRowCount);
}
