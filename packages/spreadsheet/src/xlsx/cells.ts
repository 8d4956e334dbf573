import type { Cell } from '../types';
import { convertIsoDate, type SerialDateConverter } from './dates';
import { isFiniteNumber, parseIndex } from './numbers';
import type { CellStyle } from './styles';
import type { Attributes } from './xml';

/** What a workbook's sheets share. */
export interface WorkbookContext {
  sharedStrings: readonly string[];
  styles: readonly CellStyle[];
  dateConverter: SerialDateConverter;
}

function convertNumber(literal: string, style: CellStyle | undefined, dateConverter: SerialDateConverter): Cell {
  if (literal === '') return '';
  const dateCell = style?.isDate ? dateConverter.convertSerial(Number(literal)) : undefined;
  return dateCell ?? (isFiniteNumber(literal) ? { literal, paddingFormat: style?.paddingFormat } : literal);
}

function getSharedString(sharedStrings: readonly string[], index: number): string {
  const text = sharedStrings[index];
  if (text === undefined) throw new Error(`Shared string ${index} is missing`);
  return text;
}

/** Converts the `text` of a `<c>` element according to its type and style attributes. */
export function convertCell(text: string, attributes: Attributes, context: WorkbookContext): Cell {
  if (text === '') return '';
  switch (attributes.t) {
    case 's':
      return getSharedString(context.sharedStrings, parseIndex(text));
    case 'str':
    case 'inlineStr':
      return text;
    case 'b':
      return text === '1' || text === 'true';
    case 'e':
      return { error: text };
    case 'd':
      return convertIsoDate(text);
    default:
      return convertNumber(text.trim(), context.styles[parseIndex(attributes.s ?? '0')], context.dateConverter);
  }
}
