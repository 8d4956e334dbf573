import { getDatePart } from '@trm/domain/requests/date-ranges';
import { createRequestSchema, type RequestAction } from '@trm/domain/requests/schemas';
import { createRequest, performRequestAction } from '@trm/server/requests/commands';
import { selectRequestTypes } from '@trm/server/requests/queries';
import { updateRequestType } from '@trm/server/requests/type-commands';
import { getRelativeInstant, writeAs, writeHistory, type Demo } from './demo';
import type { PersonKey } from './people';

const DECISION_DELAY_HOURS = 2;
const MAX_NOTIFIED_AGE_HOURS = 10 * 24;

interface DemoRequest {
  typeName: 'Leave' | 'Action approval' | 'Petty cash';
  requester: PersonKey;
  ageInHours: number;
  values: Record<string, string>;
  amount?: string;
  /** The first and last day, counted from today. */
  dayOffsets?: [number, number];
  decision?: RequestAction;
}

const APPROVAL: RequestAction = { type: 'approve' };

const PAST_EXPENSES = [
  { requester: 'imran', daysAgo: 88, amount: '34.00', purpose: 'Window cleaner' },
  { requester: 'ben', daysAgo: 61, amount: '8.75', purpose: 'Light bulbs' },
  { requester: 'zoe', daysAgo: 54, amount: '22.40', purpose: 'Price labels' },
  { requester: 'tomasz', daysAgo: 33, amount: '15.00', purpose: 'A spare key' },
  { requester: 'carla', daysAgo: 19, amount: '11.20', purpose: 'Mop heads' },
] as const;

const DEMO_REQUESTS: DemoRequest[] = [
  ...PAST_EXPENSES.map(({ daysAgo, purpose, ...expense }): DemoRequest => ({
    ...expense,
    typeName: 'Petty cash',
    ageInHours: 24 * daysAgo,
    values: { purpose },
    decision: APPROVAL,
  })),
  {
    typeName: 'Leave',
    requester: 'leo',
    ageInHours: 200,
    dayOffsets: [8, 12],
    values: { reason: 'Moving house' },
    decision: APPROVAL,
  },
  { typeName: 'Leave', requester: 'maria', ageInHours: 70, dayOffsets: [3, 5], values: {}, decision: APPROVAL },
  {
    typeName: 'Petty cash',
    requester: 'ana',
    ageInHours: 52,
    amount: '48.00',
    values: { purpose: 'A new step stool' },
    decision: { type: 'reject', comment: 'There is a spare one in the stockroom, behind the crates.' },
  },
  {
    typeName: 'Petty cash',
    requester: 'hana',
    ageInHours: 30,
    amount: '19.99',
    values: { purpose: 'Plasters and gloves for the first-aid box' },
    decision: APPROVAL,
  },
  {
    typeName: 'Leave',
    requester: 'ana',
    ageInHours: 20,
    dayOffsets: [10, 14],
    values: { reason: 'My sister’s wedding' },
  },
  {
    typeName: 'Action approval',
    requester: 'tomasz',
    ageInHours: 4,
    values: { action: 'Sell the strawberries at half price', reason: '14 punnets reach their date tomorrow' },
  },
  { typeName: 'Petty cash', requester: 'maria', ageInHours: 3, amount: '7.20', values: { purpose: 'Stamps' } },
  { typeName: 'Petty cash', requester: 'ben', ageInHours: 1, amount: '12.50', values: { purpose: 'Till rolls' } },
];

export async function seedRequests(demo: Demo): Promise<void> {
  const requestTypes = await selectRequestTypes(demo.services.db, demo.orgId).execute();
  const approverIds = [demo.memberIds.maria, demo.memberIds.priya];
  await writeAs(demo, 'maria', getRelativeInstant(0), async (write) => {
    for (const { id } of requestTypes) await updateRequestType(write, id, { approverIds });
  });

  for (const { typeName, requester, ageInHours, dayOffsets = [], decision, ...content } of DEMO_REQUESTS) {
    const typeId = requestTypes.find(({ name }) => name === typeName)?.id;
    const [startDate, endDate] = dayOffsets.map((dayOffset) => getDatePart(getRelativeInstant(24 * dayOffset)));
    const input = createRequestSchema.parse({ ...content, typeId, startDate, endDate });
    const writeAsPerson = ageInHours > MAX_NOTIFIED_AGE_HOURS ? writeHistory : writeAs;
    const { id } = await writeAsPerson(demo, requester, getRelativeInstant(-ageInHours), (write) =>
      createRequest(write, input),
    );
    if (!decision) continue;
    const decider = requester === 'maria' ? 'priya' : 'maria';
    const decidedAt = getRelativeInstant(DECISION_DELAY_HOURS - ageInHours);
    await writeAsPerson(demo, decider, decidedAt, (write) => performRequestAction(write, id, decision));
  }
}
