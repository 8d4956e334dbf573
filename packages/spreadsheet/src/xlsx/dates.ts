import type { Cell } from '../types';

const SECONDS_PER_DAY = 86_400;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
// The 1900 date system counts a 29 February 1900, which did not exist.
const FALSE_LEAP_DAY_SERIAL = 60;
const MAX_YEAR = 9999;
const ISO_DATE_TIME = /^(\d{4}-\d\d-\d\d)?T?(?:(\d\d:\d\d)(:\d\d)?)?/;

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function formatTime(secondOfDay: number): string {
  const minuteOfDay = Math.floor(secondOfDay / 60);
  return `${padToTwoDigits(Math.floor(minuteOfDay / 60))}:${padToTwoDigits(minuteOfDay % 60)}:${padToTwoDigits(secondOfDay % 60)}`;
}

/** Converts the serial numbers of one workbook. */
export class SerialDateConverter {
  // The dates of an export fall on few days.
  private readonly daysByIndex = new Map<number, string>();

  constructor(private readonly uses1904Dates: boolean) {}

  /** Returns undefined if `serial` is NaN, negative or after the year 9999. */
  convertSerial(serial: number): Cell | undefined {
    if (serial < 0) return undefined;
    const dayCount = !this.uses1904Dates && serial < FALSE_LEAP_DAY_SERIAL ? serial + 1 : serial;
    const secondCount = Math.round(dayCount * SECONDS_PER_DAY);
    const dayIndex = Math.floor(secondCount / SECONDS_PER_DAY);
    const day = this.daysByIndex.get(dayIndex) ?? this.addDay(dayIndex);
    if (day === undefined) return undefined;
    const time = formatTime(secondCount - dayIndex * SECONDS_PER_DAY);
    return serial < 1 ? { time } : { datetime: `${day}T${time}` };
  }

  private addDay(dayIndex: number): string | undefined {
    const date = new Date((this.uses1904Dates ? EPOCH_1904_MS : EPOCH_1900_MS) + dayIndex * SECONDS_PER_DAY * 1000);
    const year = date.getUTCFullYear();
    if (Number.isNaN(year) || year > MAX_YEAR) return undefined;
    // Several times faster than `toISOString`.
    const day = `${year}-${padToTwoDigits(date.getUTCMonth() + 1)}-${padToTwoDigits(date.getUTCDate())}`;
    this.daysByIndex.set(dayIndex, day);
    return day;
  }
}

export function convertIsoDate(text: string): Cell {
  const [match, date, time = '00:00', seconds = ':00'] = ISO_DATE_TIME.exec(text) ?? [];
  if (!match) return text;
  return date ? { datetime: `${date}T${time}${seconds}` } : { time: time + seconds };
}
