import type { Cell } from '../types';
import type { CellStyle } from './styles';
import type { Attributes } from './xml';

const SECONDS_PER_DAY = 86_400;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
// The 1900 date system counts a 29 February 1900, which did not exist.
const FALSE_LEAP_DAY_SERIAL = 60;
const MAX_YEAR = 9999;
const ISO_DATE_TIME = /^(\d{4}-\d\d-\d\d)?T?(?:(\d\d:\d\d)(:\d\d)?)?/;

/** What a workbook's sheets share. */
export interface WorkbookContext {
  sharedStrings: readonly string[];
  styles: readonly CellStyle[];
  uses1904Dates: boolean;
}

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function convertSerialDate(serial: number, uses1904Dates: boolean): Cell | undefined {
  const dayCount = !uses1904Dates && serial < FALSE_LEAP_DAY_SERIAL ? serial + 1 : serial;
  const epochMs = uses1904Dates ? EPOCH_1904_MS : EPOCH_1900_MS;
  const date = new Date(epochMs + Math.round(dayCount * SECONDS_PER_DAY) * 1000);
  const isInRange = serial >= 0 && date.getUTCFullYear() <= MAX_YEAR;
  if (!isInRange) return undefined;
  // Several times faster than `toISOString`.
  const day = `${date.getUTCFullYear()}-${padToTwoDigits(date.getUTCMonth() + 1)}-${padToTwoDigits(date.getUTCDate())}`;
  const time = `${padToTwoDigits(date.getUTCHours())}:${padToTwoDigits(date.getUTCMinutes())}:${padToTwoDigits(date.getUTCSeconds())}`;
  return serial < 1 ? { time } : { datetime: `${day}T${time}` };
}

function convertIsoDate(text: string): Cell {
  const [match, date, time = '00:00', seconds = ':00'] = ISO_DATE_TIME.exec(text) ?? [];
  if (!match) return text;
  return date ? { datetime: `${date}T${time}${seconds}` } : { time: time + seconds };
}

function convertNumber(literal: string, style: CellStyle | undefined, uses1904Dates: boolean): Cell {
  const value = Number(literal);
  if (literal === '' || !Number.isFinite(value)) return literal;
  const dateCell = style?.isDate ? convertSerialDate(value, uses1904Dates) : undefined;
  return dateCell ?? { literal, paddingFormat: style?.paddingFormat };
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
      return getSharedString(context.sharedStrings, Number(text));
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
      return convertNumber(text.trim(), context.styles[Number(attributes.s ?? 0)], context.uses1904Dates);
  }
}
