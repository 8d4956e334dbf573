import { SpreadsheetError, toSpreadsheetError } from '../errors';
import type { Sheet } from '../types';
import { Archive } from './archive';
import { SerialDateConverter } from './dates';
import { readRelationships, type Relationship } from './relationships';
import { readSharedStrings } from './strings';
import { readStyles } from './styles';
import { readWorksheet } from './worksheet';
import { parseXmlPart } from './xml';

interface WorkbookPart {
  /** In tab order. */
  sheetsByRelationshipId: Map<string, Omit<Sheet, 'rows'>>;
  uses1904Dates: boolean;
}

async function readWorkbookPart(archive: Archive, path: string): Promise<WorkbookPart> {
  const part: WorkbookPart = { sheetsByRelationshipId: new Map(), uses1904Dates: false };
  await parseXmlPart(archive, path, {
    onOpen: (elementName, attributes) => {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (elementName === 'workbookPr' && (date1904 === '1' || date1904 === 'true')) part.uses1904Dates = true;
      if (elementName !== 'sheet') return;
      const [, relationshipId = ''] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      part.sheetsByRelationshipId.set(relationshipId, { name, isHidden: state !== 'visible' });
    },
  });
  return part;
}

function findPartPath(archive: Archive, relationships: readonly Relationship[], partType: string): string | undefined {
  return relationships.find(({ type, path }) => type === partType && archive.hasPart(path))?.path;
}

async function readSheets(archive: Archive, maxRowCount: number): Promise<Sheet[]> {
  const workbookPath = findPartPath(archive, await readRelationships(archive, ''), 'officeDocument');
  // Other ZIP formats, such as .ods, .numbers and .xlsb, have no XML part of that type.
  if (!workbookPath?.endsWith('.xml')) throw new SpreadsheetError('not-a-spreadsheet');
  const { sheetsByRelationshipId, uses1904Dates } = await readWorkbookPart(archive, workbookPath);
  if (sheetsByRelationshipId.size === 0) throw new SpreadsheetError('not-a-spreadsheet');

  const relationships = await readRelationships(archive, workbookPath);
  const relationshipsById = new Map(relationships.map((relationship) => [relationship.id, relationship]));
  const stringsPath = findPartPath(archive, relationships, 'sharedStrings');
  const stylesPath = findPartPath(archive, relationships, 'styles');
  const context = {
    sharedStrings: stringsPath ? await readSharedStrings(archive, stringsPath) : [],
    styles: stylesPath ? await readStyles(archive, stylesPath) : [],
    dateConverter: new SerialDateConverter(uses1904Dates),
  };

  const sheets: Sheet[] = [];
  for (const [relationshipId, sheet] of sheetsByRelationshipId) {
    const relationship = relationshipsById.get(relationshipId);
    if (!relationship) throw new Error(`Relationship ${relationshipId} is missing`);
    if (relationship.type !== 'worksheet') continue;
    sheets.push({ ...sheet, rows: await readWorksheet(archive, relationship.path, context, maxRowCount) });
  }
  return sheets;
}

/** Reads the worksheets of an .xlsx file in tab order. Chart sheets are left out. */
export async function readWorkbook(bytes: Uint8Array, maxRowCount: number): Promise<Sheet[]> {
  try {
    const archive = await Archive.open(bytes);
    const sheets = await readSheets(archive, maxRowCount);
    await archive.verifyUnreadEntries();
    return sheets;
  } catch (error) {
    throw toSpreadsheetError(error);
  }
}
