import { expect, test } from 'vitest';
import { buildMember } from '../../test/builders';
import { buildAssignedTask, buildNotification, MANAGER } from '../../test/notifications';
import { shouldDeliver } from './delivery';

const NOW = '2030-03-04T09:00:00.000Z';
const task = buildAssignedTask(buildMember(), NOW);
const reminder = buildNotification(task, { kind: 'task_due', dueAt: task.dueAt });

function buildContext({ taskChanges = {}, ...overrides } = {}) {
  return { preferences: {}, tasksById: new Map([[task.id, { ...task, ...taskChanges }]]), now: NOW, ...overrides };
}

test('an unread reminder for an open task is delivered', () => {
  expect(shouldDeliver(reminder, buildContext())).toBe(true);
});

test('a notification that was read on another device is not delivered', () => {
  expect(shouldDeliver({ ...reminder, readAt: NOW }, buildContext())).toBe(false);
});

test.each([
  ['its kind is turned off', { preferences: { task_due: false } }],
  ['the task was submitted', { taskChanges: { status: 'submitted' } }],
  ['the task was reassigned', { taskChanges: { assigneeId: MANAGER.id } }],
  ['the task has left the cache', { tasksById: new Map() }],
  ['the due time has moved', { taskChanges: { dueAt: '2030-04-01T09:00:00.000Z' } }],
  ['the due time has passed', { now: task.dueAt }],
])('a reminder is not delivered if %s', (_condition, overrides) => {
  expect(shouldDeliver(reminder, buildContext(overrides))).toBe(false);
});

test.each([
  ['submitted', true],
  ['accepted', false],
])('delivery of a submission whose task is %s: %s', (status, expected) => {
  const submission = { ...buildNotification(task, { kind: 'task_submitted' }), memberId: MANAGER.id };

  expect(shouldDeliver(submission, buildContext({ taskChanges: { status } }))).toBe(expected);
});

test.each([
  ['pending', true],
  ['withdrawn', false],
])('delivery of a new request that is %s: %s', (status, expected) => {
  const notification = { ...reminder, memberId: MANAGER.id, data: { kind: 'request_submitted', requestId: 'request' } };
  const requestsById = new Map([['request', { approverId: MANAGER.id, status }]]);

  expect(shouldDeliver(notification, buildContext({ requestsById }))).toBe(expected);
});

test('an import’s notification, which names no task, is delivered', () => {
  const notification = { ...reminder, data: { kind: 'task_assigned', batchId: 'batch' } };

  expect(shouldDeliver(notification, buildContext())).toBe(true);
});
