import fc from 'fast-check';
import { expect, test } from 'vitest';
import { previewRuns } from './recurrence';
import { FREQUENCIES, LAST_MONTH_DAY, recurrenceInputSchema, WEEKDAYS } from './schemas';

const toInstant = (utcTime) => new Date(`${utcTime}Z`).toISOString();

function buildRecurrence(overrides) {
  return recurrenceInputSchema.parse({ frequency: 'daily', startDate: '2027-01-01', ...overrides });
}

test.for([
  {
    name: 'daily 06:45 in Berlin stays 06:45 across the clock change',
    recurrence: { time: '06:45', timezone: 'Europe/Berlin' },
    after: '2027-03-27T00:00',
    expected: ['2027-03-27T05:45', '2027-03-28T04:45'],
  },
  {
    name: 'Mondays 20:30 in New York are Tuesdays in UTC',
    recurrence: { frequency: 'weekly', weekdays: [1], time: '20:30', timezone: 'America/New_York' },
    after: '2027-01-05T01:00',
    expected: ['2027-01-05T01:30', '2027-01-12T01:30'],
  },
  {
    name: 'the last day after 31 January is 28 February, then 31 March',
    recurrence: { frequency: 'monthly', monthDay: LAST_MONTH_DAY, time: '09:00', timezone: 'UTC' },
    after: '2027-01-31T09:00',
    expected: ['2027-02-28T09:00', '2027-03-31T09:00'],
  },
  {
    name: 'the last day of February in a leap year is the 29th',
    recurrence: { frequency: 'monthly', monthDay: LAST_MONTH_DAY, time: '09:00', timezone: 'UTC' },
    after: '2028-02-01T00:00',
    expected: ['2028-02-29T09:00'],
  },
  {
    name: 'a skipped time moves forward by the gap',
    recurrence: { time: '02:30', timezone: 'America/New_York' },
    after: '2027-03-14T07:25',
    expected: ['2027-03-14T07:30', '2027-03-15T06:30'],
  },
  {
    name: 'a skipped midnight moves to 01:00',
    recurrence: { frequency: 'monthly', monthDay: 14, time: '00:00', timezone: 'America/Havana' },
    after: '2027-03-01T00:00',
    expected: ['2027-03-14T05:00', '2027-04-14T04:00'],
  },
  {
    name: 'a half-hour gap moves a run by half an hour',
    recurrence: { time: '02:15', timezone: 'Australia/Lord_Howe' },
    after: '2027-10-02T00:00',
    expected: ['2027-10-02T15:45', '2027-10-03T15:15'],
  },
  {
    name: 'a run that a gap moves past the end date is kept',
    recurrence: { time: '23:30', timezone: 'America/Nuuk', endDate: '2027-03-27' },
    after: '2027-03-28T01:25',
    expected: ['2027-03-28T01:30'],
  },
  {
    name: 'a repeated time runs the first time',
    recurrence: { time: '01:30', timezone: 'America/New_York' },
    after: '2027-11-07T00:00',
    expected: ['2027-11-07T05:30', '2027-11-08T06:30'],
  },
  {
    name: 'a repeated time does not run the second time',
    recurrence: { time: '00:30', timezone: 'America/Havana' },
    after: '2027-11-07T05:05',
    expected: ['2027-11-08T05:30'],
  },
  {
    name: 'the 28th at UTC+14 is the 27th in UTC',
    recurrence: { frequency: 'monthly', monthDay: 28, time: '00:15', timezone: 'Pacific/Kiritimati' },
    after: '2027-01-29T20:00',
    expected: ['2027-02-27T10:15', '2027-03-27T10:15'],
  },
  {
    name: 'a run one second away is included',
    recurrence: { time: '23:59', timezone: 'Pacific/Pago_Pago' },
    after: '2027-06-02T10:58:59',
    expected: ['2027-06-02T10:59'],
  },
  {
    name: 'the start date is a local date',
    recurrence: { time: '00:00', timezone: 'Asia/Kathmandu', startDate: '2028-01-01' },
    after: '2027-06-01T00:00',
    expected: ['2027-12-31T18:15'],
  },
])('$name', ({ recurrence, after, expected }) => {
  const { runs } = previewRuns(buildRecurrence(recurrence), { after: toInstant(after) });
  expect(runs.slice(0, expected.length)).toEqual(expected.map(toInstant));
});

test('the end date is inclusive and final', () => {
  const recurrence = buildRecurrence({ time: '23:59', timezone: 'America/New_York', endDate: '2027-01-02' });
  const { localRuns } = previewRuns(recurrence, { after: toInstant('2026-12-01T00:00') });
  expect(localRuns.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-02']);
});

test('localRuns show the clock time that a gap moves a run to', () => {
  const recurrence = buildRecurrence({ time: '02:30', timezone: 'Europe/Berlin' });
  const { localRuns } = previewRuns(recurrence, { after: toInstant('2027-03-27T12:00') });
  expect(localRuns[0]).toEqual({ date: '2027-03-28', time: '03:30' });
});

test('a preview from one of its runs continues with the same runs', () => {
  const recurrences = fc.record({
    frequency: fc.constantFrom(...FREQUENCIES),
    weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
    monthDay: fc.constantFrom(1, 28, LAST_MONTH_DAY),
    time: fc.constantFrom('00:00', '01:30', '02:30', '23:30'),
    timezone: fc.constantFrom('America/Nuuk', 'America/Havana', 'Pacific/Chatham', 'Pacific/Pago_Pago'),
  });
  const dates = fc.date({ min: new Date('2027-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(recurrences.map(buildRecurrence), dates, (recurrence, date) => {
      const [firstRun, ...laterRuns] = previewRuns(recurrence, { after: date.toISOString() }).runs;
      expect(previewRuns(recurrence, { after: firstRun }).runs.slice(0, 4)).toEqual(laterRuns);
    }),
  );
});
