import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMember } from '../../test/builders';
import { buildAssignedTask, MANAGER } from '../../test/notifications';
import { addMilliseconds, HOUR_MS } from '../durations';
import { applyTaskAction } from '../tasks/transitions';
import { listNextReminders, listReminders } from './reminders';

const START = '2030-03-04T09:00:00.000Z';
const ana = buildMember();
const ben = buildMember({ name: 'Ben' });

const getInstant = (hour) => addMilliseconds(START, hour * HOUR_MS);

function applyAction(task, action, { hour = 1, actor = MANAGER } = {}) {
  return applyTaskAction(task, action, {
    actor,
    now: getInstant(hour),
    createId: randomUUID,
    fields: [],
    assignee: ben,
  });
}

const submitTask = (task) => applyAction(task, { type: 'submit', values: {} }, { actor: ana });

test('a task has a reminder 24 hours before it is due, if it was assigned earlier than that', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), (dueInHours) => {
      const reminders = listReminders([buildAssignedTask(ana, START, { dueInHours })]);
      expect(reminders.map(({ remindAt }) => remindAt)).toEqual(dueInHours > 24 ? [getInstant(dueInHours - 24)] : []);
    }),
    { examples: [[24], [25]] },
  );
});

test('a submitted task has no reminder', () => {
  expect(listReminders([submitTask(buildAssignedTask(ana, START))])).toEqual([]);
});

test('a cancelled task has no reminder', () => {
  expect(listReminders([applyAction(buildAssignedTask(ana, START), { type: 'cancel' })])).toEqual([]);
});

test('the reminder moves with the due time', () => {
  const task = applyAction(buildAssignedTask(ana, START), { type: 'edit', dueAt: getInstant(100) });

  expect(listReminders([task])).toMatchObject([{ remindAt: getInstant(76) }]);
});

test('a task reassigned with 24 hours to go has no reminder', () => {
  const task = applyAction(buildAssignedTask(ana, START), { type: 'edit', assigneeId: ben.id }, { hour: 48 });

  expect(listReminders([task])).toEqual([]);
});

test.each([
  { hour: 47, expectedCount: 1 },
  { hour: 49, expectedCount: 0 },
])('a task due at hour 72 and returned at hour $hour has $expectedCount reminders', ({ hour, expectedCount }) => {
  const action = { type: 'return', attempt: 1, comment: 'Count again' };

  expect(listReminders([applyAction(submitTask(buildAssignedTask(ana, START)), action, { hour })])).toHaveLength(
    expectedCount,
  );
});

test('the tasks of an import give each assignee one reminder per due time', () => {
  const batchId = randomUUID();
  const tasks = [ana, ana, ben].map((assignee) => buildAssignedTask(assignee, START, { batchId }));

  expect(listReminders(tasks)).toMatchObject([
    { memberId: ana.id, message: { title: '2 tasks are due within 24 hours' } },
    { memberId: ben.id, message: { data: { taskId: tasks[2].id } } },
  ]);
});

test('an import’s reminder keeps its id as its tasks are submitted', () => {
  const batchId = randomUUID();
  const [first, second] = [ana, ana].map((assignee) => buildAssignedTask(assignee, START, { batchId }));

  expect(listReminders([submitTask(first), second])[0].id).toBe(listReminders([first, second])[0].id);
});

test('the next reminders are the earliest future ones of the full list', () => {
  const batchId = randomUUID();
  const taskArbitrary = fc
    .record({
      dueInHours: fc.integer({ min: 20, max: 35 }),
      batchId: fc.constantFrom(null, batchId),
      isSubmitted: fc.boolean(),
    })
    .map(({ isSubmitted, ...options }) => {
      const task = buildAssignedTask(ana, START, options);
      return isSubmitted ? submitTask(task) : task;
    });
  const now = getInstant(3);
  const takeEarliest = (reminders) => sortBy(reminders, ['remindAt', 'id']).slice(0, 3);

  fc.assert(
    fc.property(fc.array(taskArbitrary, { minLength: 10, maxLength: 30 }), (tasks) => {
      const futureReminders = listReminders(tasks).filter(({ remindAt }) => remindAt > now);
      expect(takeEarliest(listNextReminders(tasks, now, 3))).toEqual(takeEarliest(futureReminders));
    }),
  );
});
