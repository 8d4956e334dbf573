import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createApprovedLeave, postLeave, setApprovers } from '../../test/requests';

const listCachedAbsences = async (member) =>
  (await requireSuccess(member.get('/changes'))).items
    .filter(({ kind }) => kind === 'absence')
    .map(({ record }) => record);

test('one-day leave is accepted', async ({ ana }) => {
  expect((await postLeave(ana, '2140-03-05', '2140-03-05')).status).toBe(201);
});

test('leave that ends before it starts is refused', async ({ ana }) => {
  expect((await postLeave(ana, '2140-03-05', '2140-03-04')).body.errors).toEqual({
    endDate: 'The end date can’t be before the start date',
  });
});

test('leave that shares a day with other leave is refused, naming it', async ({ shop, ana }) => {
  await createApprovedLeave(shop, ana, '2140-03-05', '2140-03-07');
  expect((await postLeave(ana, '2140-03-07', '2140-03-09')).body).toMatchObject({
    status: 409,
    code: 'overlapping-leave',
    detail: 'These dates overlap your approved leave request for 5 March 2140 to 7 March 2140.',
  });
});

test('adjacent leave, withdrawn leave and a colleague’s leave do not block a request', async ({ shop, ana }) => {
  await requireSuccess(postLeave(ana, '2140-03-06', '2140-03-07'));
  await requireSuccess(postLeave(shop.manager, '2140-03-05', '2140-03-05'));
  const { id } = await requireSuccess(postLeave(ana, '2140-03-05', '2140-03-05'));
  await requireSuccess(ana.post(`/requests/${id}/withdraw`));
  expect((await postLeave(ana, '2140-03-05', '2140-03-05')).status).toBe(201);
});

test('of concurrent overlapping leave requests exactly one is accepted', async ({ ana }) => {
  const responses = await Promise.all(Array.from({ length: 6 }, () => postLeave(ana, '2140-03-05', '2140-03-07')));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
});

test('a creator receives an absence as a member and dates only', async ({ shop, ana }) => {
  await createApprovedLeave(shop, ana, '2140-03-05', '2140-03-07');
  expect(await listCachedAbsences(await shop.addMember('Priya', ['creator']))).toEqual([
    { id: expect.any(String), memberId: ana.id, startDate: '2140-03-05', endDate: '2140-03-07' },
  ]);
});

test('an assignee cannot read absences', async ({ shop, ana }) => {
  await createApprovedLeave(shop, await shop.addMember('Ben'), '2140-03-05', '2140-03-07');
  expect(await listCachedAbsences(ana)).toEqual([]);
  expect((await ana.get('/absences')).status).toBe(403);
});

test('the approver gets the count of unsubmitted tasks due on the leave’s local days', async ({ shop, ana }) => {
  const priya = await shop.addMember('Priya', ['approver']);
  await setApprovers(shop, 'Leave', [priya]);
  await requireSuccess(shop.manager.patch('', { timezone: 'Asia/Tokyo' }));
  for (const localTime of ['04T23:59', '05T00:00', '07T23:59', '08T00:00']) {
    await shop.createTask(ana, { dueAt: `2140-03-${localTime}:00+09:00` });
  }
  const submittedTask = await shop.createTask(ana, { dueAt: '2140-03-06T12:00:00Z' });
  await requireSuccess(ana.post(`/tasks/${submittedTask.id}/submit`, {}));

  const { id } = await requireSuccess(postLeave(ana, '2140-03-05', '2140-03-07'));
  expect((await priya.get(`/requests/${id}/leaveImpact`)).body).toEqual({ dueTaskCount: 2 });
});
