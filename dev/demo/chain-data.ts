import type { TaskActionInput } from '@trm/domain/tasks/schemas';
import type { Demo } from './demo';
import type { PersonKey } from './people';

interface DemoSite {
  name: string;
  code: string;
  lead: PersonKey;
  staff: PersonKey[];
  /** The site misses its due times on one day in this many. */
  lateEveryDays: number;
}

export const DEMO_SITES: DemoSite[] = [
  { name: 'Market Street', code: 'MKT', lead: 'priya', staff: ['ana', 'ben'], lateEveryDays: 19 },
  { name: 'Harbour Road', code: 'HBR', lead: 'tomasz', staff: ['hana'], lateEveryDays: 8 },
  { name: 'Station Square', code: 'STN', lead: 'leo', staff: ['zoe'], lateEveryDays: 3 },
  { name: 'Old Mill', code: 'MIL', lead: 'imran', staff: ['carla'], lateEveryDays: 13 },
];

export interface DemoRoutine {
  title: string;
  template?: keyof Demo['templates'];
  audienceType: 'site_leads' | 'site_members';
  autoAccept: boolean;
  dueHour: number;
  runsDaysAgo: number[];
  /** `variation` differs for each site and run, so that answers vary and are the same in every demo. */
  buildSubmission: (variation: number) => TaskActionInput<'submit'>;
}

const HISTORY_DAYS = 28;

export const DEMO_ROUTINES: DemoRoutine[] = [
  {
    title: 'Morning fridge check',
    template: 'fridgeTemperatures',
    audienceType: 'site_leads',
    autoAccept: true,
    dueHour: 9,
    runsDaysAgo: Array.from({ length: HISTORY_DAYS }, (_, index) => HISTORY_DAYS - index),
    buildSubmission: (variation) => ({
      values: {
        fridge: variation % 27 === 5 ? 7.5 : 2 + (variation % 5) / 2,
        freezer: -19 - (variation % 3),
        seals: true,
      },
      // Stored only with an unexpected answer.
      notes: { fridge: 'The door was ajar overnight. I moved the dairy to the cold room.' },
    }),
  },
  {
    title: 'Count olive oil',
    template: 'stockCount',
    audienceType: 'site_leads',
    autoAccept: false,
    dueHour: 16,
    runsDaysAgo: [24, 17, 10, 3],
    buildSubmission: (variation) => ({
      values: {
        shelf: 8 + (variation % 9),
        stockroom: 6 * (variation % 5),
        condition: variation % 14 === 1 ? 'Damaged' : 'Good',
      },
      notes: { condition: 'Two bottles cracked in the delivery. They are in the returns crate.' },
    }),
  },
  {
    title: 'Read the new allergen sheet',
    audienceType: 'site_members',
    autoAccept: true,
    dueHour: 17,
    runsDaysAgo: [6],
    buildSubmission: () => ({ values: {} }),
  },
];
