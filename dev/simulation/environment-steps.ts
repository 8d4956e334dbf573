import { templateSchema } from '@trm/domain/forms/schemas';
import { memberSchema, type Role, type UpdateMemberInput } from '@trm/domain/members/schemas';
import { TEMPLATE_FIELDS } from './scenario';
import { pickAvailableItem, type Step, type StepContext } from './step';

const ROLE_SETS: Role[][] = [['assignee'], ['creator', 'assignee'], ['creator', 'assignee', 'approver'], ['approver']];
const STORAGE_CAPACITIES = [6000, 12_000, Infinity, Infinity];
const MAX_WRITES_UNTIL_CRASH = 12;

async function updateMember({ adminApi, random, staffIds }: StepContext, body: UpdateMemberInput): Promise<void> {
  await adminApi.request({
    method: 'PATCH',
    path: `/members/${random.pickItem(staffIds)}`,
    body,
    schema: memberSchema,
  });
}

async function editTemplate({ adminApi, templateId, marker }: StepContext): Promise<void> {
  const body = { name: marker, fields: TEMPLATE_FIELDS };
  await adminApi.request({ method: 'PUT', path: `/templates/${templateId}`, body, schema: templateSchema });
}

function resolveParkedEntry({ device, random }: StepContext): void {
  const entry = pickAvailableItem(random, device.listParkedEntries());
  if (random.drawBoolean(60)) device.client.retryEntry(entry.id);
  else device.discardEntry(entry);
}

function scheduleCrash({ device, random }: StepContext): void {
  device.storage.writesUntilCrash = random.drawInteger(MAX_WRITES_UNTIL_CRASH);
}

function resizeStorage({ device, random }: StepContext): void {
  device.storage.capacity = random.pickItem(STORAGE_CAPACITIES);
}

export const ENVIRONMENT_STEPS: Step[] = [
  { weight: 45, run: ({ device }) => device.client.syncNow() },
  { weight: 20, run: resolveParkedEntry },
  { weight: 18, run: ({ device, random }) => device.network.setConnected(random.drawBoolean(70)) },
  { weight: 10, run: ({ device }) => device.network.deliverDelayedRequests() },
  { weight: 12, run: scheduleCrash },
  { weight: 5, run: ({ device }) => device.restartApp() },
  { weight: 5, run: resizeStorage },
  { weight: 1, run: ({ server }) => server.restart() },
  { weight: 5, run: (context) => updateMember(context, { roles: context.random.pickItem(ROLE_SETS) }) },
  { weight: 10, run: (context) => updateMember(context, { active: context.random.drawBoolean(80) }) },
  { weight: 3, run: editTemplate },
];
