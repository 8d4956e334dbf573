import { once, range } from 'es-toolkit';
import { normaliseText } from './text';

const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt'];

/** Pairs each name that `options` gives a date of `dates`, in any language, with that date's position from 1. */
function listNames(options: Intl.DateTimeFormatOptions, dates: readonly Date[]): [string, number][] {
  return LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, options);
    return dates.map((date, index): [string, number] => [
      normaliseText(format.format(date)).replace('.', ''),
      index + 1,
    ]);
  });
}

export const getMonthsByName = once((): ReadonlyMap<string, number> => {
  const dates = range(12).map((monthIndex) => new Date(2001, monthIndex, 15));
  return new Map([...listNames({ month: 'long' }, dates), ...listNames({ month: 'short' }, dates)]);
});

export const getWeekdaysByName = once((): ReadonlyMap<string, number> => {
  const dates = range(1, 8).map((day) => new Date(2001, 0, day, 12));
  return new Map([...listNames({ weekday: 'long' }, dates), ...listNames({ weekday: 'short' }, dates)]);
});
