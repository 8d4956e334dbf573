import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@trm/domain/durations';
import { buildTask } from '@trm/domain/tasks/create';
import { createTaskSchema } from '@trm/domain/tasks/schemas';
import { applyTaskAction } from '@trm/domain/tasks/transitions';
import { buildField, buildMember } from '../../domain/test/builders';

export const MANAGER = buildMember({ name: 'Maria', roles: ['creator', 'assignee'] });
export const ASSIGNEE = buildMember();

const TEMPLATE_ID = randomUUID();
const FIELDS = [buildField({ id: 'count', type: 'number' })];
const ACTIONS = [{ type: 'start' }, { type: 'submit', values: { count: 12 } }, { type: 'accept', attempt: 1 }];
const STATUSES = ['open', 'in_progress', 'submitted', 'accepted'];

export const toChange = (kind, record) => ({ kind, id: record.id, record });

export const REFERENCE_CHANGES = [
  toChange('member', MANAGER),
  toChange('member', ASSIGNEE),
  toChange('templateVersion', {
    id: `${TEMPLATE_ID}:1`,
    templateId: TEMPLATE_ID,
    version: 1,
    name: 'Count',
    fields: FIELDS,
  }),
];

/** Builds tasks created by `MANAGER`, each with its own text and times, and the history that leads to `status`. */
export function buildTaskChanges(count, status, assignee = ASSIGNEE) {
  let now = '2030-01-01T00:00:00.000Z';
  const createContext = (actor) => {
    now = addMilliseconds(now, MINUTE_MS);
    return { actor, assignee, now, createId: randomUUID, fields: FIELDS, template: { version: 1 } };
  };
  return Array.from({ length: count }, (_, index) => {
    const input = createTaskSchema.parse({
      title: `Count the stock of item ${index}`,
      description: `Aisle ${index % 40}, shelf ${index}`,
      assigneeId: assignee.id,
      templateId: TEMPLATE_ID,
      dueAt: addMilliseconds(now, DAY_MS),
    });
    let task = buildTask(input, createContext(MANAGER));
    for (const action of ACTIONS.slice(0, STATUSES.indexOf(status))) {
      task = applyTaskAction(task, action, createContext(action.type === 'accept' ? MANAGER : assignee));
    }
    return toChange('task', task);
  });
}
