import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildField, buildMember } from '../../test/builders';
import { buildTask } from './create';
import { canPerformTaskAction } from './permissions';
import { createTaskSchema } from './schemas';
import { applyTaskAction } from './transitions';

const CREATED_AT = '2031-03-01T08:00:00.000Z';
const NOW = '2031-03-01T12:00:00.000Z';
const creator = buildMember({ name: 'Maria', roles: ['creator'] });
const assignee = buildMember();
const fields = [buildField({ type: 'number', expectedMax: 5 })];

function createTask(overrides = {}) {
  const input = createTaskSchema.parse({
    title: 'Count',
    assigneeId: assignee.id,
    dueAt: '2031-03-02T00:00:00Z',
    ...overrides,
  });
  return buildTask(input, { actor: creator, assignee, template: undefined, now: CREATED_AT, createId: randomUUID });
}

function applyAction(task, actor, action, newAssignee?) {
  return applyTaskAction(
    task,
    { values: {}, ...action },
    { actor, fields, assignee: newAssignee, now: NOW, createId: randomUUID },
  );
}

test('any sequence of allowed actions follows the specified transitions', () => {
  const nextStatuses = {
    open: ['in_progress', 'cancelled'],
    in_progress: ['submitted', 'cancelled'],
    submitted: ['accepted', 'returned', 'cancelled'],
    returned: ['in_progress', 'cancelled'],
  };
  fc.assert(
    fc.property(fc.array(fc.constantFrom('start', 'submit', 'return', 'accept', 'cancel')), (actionTypes) => {
      let task = createTask();
      for (const type of actionTypes) {
        const actor = [assignee, creator].find((member) => canPerformTaskAction(member, task, type));
        if (actor)
          task = applyAction(task, actor, {
            type,
            comment: 'Again',
            attempt: type === 'submit' ? undefined : task.attempt,
          });
      }
      task.history.slice(1).forEach((event, index) => {
        expect(event.from).toBe(task.history[index].to);
        expect(nextStatuses[event.from]).toContain(event.to);
      });
    }),
  );
});

test('the assignee cannot accept their submission', () => {
  const task = applyAction(createTask(), assignee, { type: 'submit' });
  expect(() => applyAction(task, assignee, { type: 'accept', attempt: 1 })).toThrow('not yours to accept');
});

test('a review of an earlier attempt is refused', () => {
  let task = applyAction(createTask(), assignee, { type: 'submit' });
  task = applyAction(task, creator, { type: 'return', attempt: 1, comment: 'Again' });
  task = applyAction(task, assignee, { type: 'submit' });
  expect(() => applyAction(task, creator, { type: 'accept', attempt: 1 })).toThrow('different submission');
});

test.each([
  ['2031-03-01T09:00:00.000Z', '2031-03-01T09:00:00.000Z'],
  ['2020-01-01T00:00:00.000Z', CREATED_AT],
  ['2040-01-01T00:00:00.000Z', NOW],
])('the device time %s is recorded as %s', (performedAt, expectedTime) => {
  const task = applyAction(createTask(), assignee, { type: 'submit', performedAt });
  expect(task.history.at(-1)).toMatchObject({ at: expectedTime, receivedAt: NOW });
});

test.each([
  [5, 'accepted'],
  [9, 'submitted'],
])('with autoAccept, the answer %d leaves the task %s', (answer, expectedStatus) => {
  const task = applyAction(createTask({ autoAccept: true }), assignee, { type: 'submit', values: { answer } });
  expect(task.status).toBe(expectedStatus);
});

test('reassigning a started task reopens it', () => {
  const ben = buildMember({ name: 'Ben' });
  const startedTask = applyAction(createTask(), assignee, { type: 'start' });
  const task = applyAction(startedTask, creator, { type: 'edit', assigneeId: ben.id }, ben);
  expect(task.history.at(-1)).toMatchObject({ type: 'reassigned', to: 'open', note: 'Now assigned to Ben' });
});

test('an edit that changes nothing records nothing', () => {
  const task = createTask();
  expect(applyAction(task, creator, { type: 'edit', title: task.title })).toBe(task);
});
