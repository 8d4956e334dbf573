import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planColumn, planRows } from '../../test/imports';

const listDueDays = (plan) => plan.tasks.map(({ dueAt }) => dueAt.slice(0, 10));

test.each([
  ['31-Dec-27', '2027-12-31T23:59'],
  ['4 Mar 2031', '2031-03-04T23:59'],
  ['Tuesday, March 4th, 2031 at 5pm', '2031-03-04T17:00'],
  ['4. März 2031', '2031-03-04T23:59'],
  ['3/14/31 9:05 AM', '2031-03-14T09:05'],
  ['3/14/31 12:15\u202Fa.m.', '2031-03-14T00:15'],
  ['28.03.2031', '2031-03-28T23:59'],
  ['28.03.2031 17:30 Uhr', '2031-03-28T17:30'],
  ['2031-03-04 00:00:00.000', '2031-03-04T23:59'],
  ['3/14/2031 12:00:00 AM', '2031-03-14T23:59'],
  ['2031-03-04 00:00', '2031-03-04T00:00'],
  ['2031-03-04 10:00:00', '2031-03-04T10:00'],
  ['20310304', '2031-03-04T23:59'],
  ['47911', '2031-03-04T23:59'],
  ['47911.375', '2031-03-04T09:00'],
  ['2031-07-04', '2031-07-04T22:59'],
  ['2031-03-30 01:30', '2031-03-30T01:30'],
  ['2031-07-04T08:00:00Z', '2031-07-04T08:00'],
  ['2031-03-04 09:00:00 -0500', '2031-03-04T14:00'],
  ['2031-12-01T03:00:00.000+05:45', '2031-11-30T21:15'],
  ['16-Jul-2031 09:00 AM EDT', '2031-07-16T13:00'],
  ['16-Jul-2031 09:00 IST', '2031-07-16T08:00'],
])('in London, %s is due at %s UTC', (text, expectedTime) => {
  expect(planColumn('dueDate', [text]).tasks).toMatchObject([{ dueAt: `${expectedTime}:00.000Z` }]);
});

test.each([
  '',
  'TBC',
  '12345',
  '29.02.2031',
  'March 2031',
  '2031-03-04 25:00',
  '2031-03-04 13:00 PM',
  '2031-03-04 09:00 CST',
  'tomorrow',
])('the cell %j is an unparseable date', (text) => {
  expect(planColumn('dueDate', [text]).errorRows).toMatchObject([{ code: 'unparseable-date' }]);
});

test('a past date suggests a default', () => {
  expect(planColumn('dueDate', ['2027-01-09']).errorRows).toMatchObject([
    { code: 'past-date', reason: expect.stringContaining('Use a default due date') },
  ]);
});

test('one row settles the order of day and month for the column', () => {
  expect(listDueDays(planColumn('dueDate', ['03/04/2031', '04/13/2031']))).toEqual(['2031-03-04', '2031-04-13']);
});

test.each([
  ['no row settles the order', ['05/05/2031', '03/04/2031']],
  ['only an invalid date suggests an order', ['30/02/2031', '03/04/2031']],
  ['rows contradict each other', ['13/04/2031', '04/13/2031', '03/04/2031']],
])('planning asks when %s', (_condition, cells) => {
  expect(planColumn('dueDate', cells)).toEqual({ question: 'date-order', sample: '03/04/2031' });
});

test('the answered order applies to an ambiguous column', () => {
  expect(listDueDays(planColumn('dueDate', ['03/04/2031'], { dateOrder: 'mdy' }))).toEqual(['2031-03-04']);
});

test('the column overrules a remembered order', () => {
  const plan = planColumn('dueDate', ['03/04/2031', '13/04/2031'], { dateOrder: 'mdy' });
  expect(listDueDays(plan)).toEqual(['2031-04-03', '2031-04-13']);
});

test.each([
  ['5:30 PM', { tasks: [{ dueAt: '2031-03-04T17:30:00.000Z' }] }],
  ['', { tasks: [{ dueAt: '2031-03-04T23:59:00.000Z' }] }],
  ['late', { errorRows: [{ reason: '“late” is not a valid time.' }] }],
])('the time cell %j joins the date', (time, expectedPlan) => {
  const columns = { dueDate: 'Date', dueTime: 'Time' };
  expect(
    planRows(
      [
        ['Date', 'Time'],
        ['2031-03-04', time],
      ],
      { columns },
    ),
  ).toMatchObject(expectedPlan);
});

test.each([
  ['today', '2027-01-11T10:59:00.000Z'],
  ['tomorrow 17:00', '2027-01-12T04:00:00.000Z'],
  ['in 3 days 9:00', '2027-01-13T20:00:00.000Z'],
])('the default %j counts from the organisation’s date', (dueDate, dueAt) => {
  const plan = planColumn('title', ['Tea'], { defaults: { dueDate } }, { timezone: 'Pacific/Auckland' });
  expect(plan.tasks).toMatchObject([{ dueAt }]);
});

test('a date with its month in words reads back in every supported language', () => {
  const dateArbitrary = fc.date({ min: new Date('2028-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  const localeArbitrary = fc.constantFrom('en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt');
  fc.assert(
    fc.property(dateArbitrary, localeArbitrary, fc.constantFrom('long', 'short'), (date, locale, month) => {
      const text = date.toLocaleDateString(locale, { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' });
      expect(listDueDays(planColumn('dueDate', [text]))).toEqual([date.toISOString().slice(0, 10)]);
    }),
    { numRuns: 300 },
  );
});
