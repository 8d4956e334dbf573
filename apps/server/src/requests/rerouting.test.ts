import { addMilliseconds, DAY_MS, MINUTE_MS } from '@trm/domain/durations';
import { getDatePart } from '@trm/domain/requests/date-ranges';
import { expect } from 'vitest';
import { test as baseTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createApprovedLeave, postPettyCash, setApprovers } from '../../test/requests';
import type { ShopMember } from '../../test/shop';
import { rerouteAroundLeave } from './jobs';

/** `approvers` are listed for petty cash, Priya first. */
const test = baseTest.extend<{ approvers: { priya: ShopMember; omar: ShopMember } }>({
  approvers: async ({ shop }, use) => {
    const [priya, omar] = [await shop.addMember('Priya', ['approver']), await shop.addMember('Omar', ['approver'])];
    await setApprovers(shop, 'Petty cash', [priya, omar]);
    await use({ priya, omar });
  },
});

const getRequest = (shop, { id }) => requireSuccess(shop.manager.get(`/requests/${id}`));
const getRelativeDate = (server, dayCount: number) =>
  getDatePart(addMilliseconds(server.clock.getNow(), dayCount * DAY_MS));

test.for([{ active: false }, { roles: ['assignee'] }])(
  'changing an approver to %j moves their requests on',
  async (change, { shop, ana, approvers }) => {
    const request = await requireSuccess(postPettyCash(ana));
    await requireSuccess(shop.manager.patch(`/members/${approvers.priya.id}`, change));
    expect(await getRequest(shop, request)).toMatchObject({
      approverId: approvers.omar.id,
      history: [{ note: 'Sent to Priya' }, { type: 'routed', note: 'Sent to Omar' }],
    });
  },
);

test('a decided request keeps its approver', async ({ shop, ana, approvers }) => {
  const { id } = await requireSuccess(postPettyCash(ana));
  const request = await requireSuccess(approvers.priya.post(`/requests/${id}/approve`));
  await requireSuccess(shop.manager.patch(`/members/${approvers.priya.id}`, { active: false }));
  expect(await getRequest(shop, request)).toEqual(request);
});

test('a sole admin’s request waits until a second admin joins', async ({ shop }) => {
  const request = await requireSuccess(postPettyCash(shop.manager));
  expect(request).toMatchObject({ status: 'pending', approverId: null });
  const omar = await shop.addMember('Omar', ['admin']);
  expect((await getRequest(shop, request)).approverId).toBe(omar.id);
});

test('reordering the approvers removes a request from the former approver’s device', async ({
  shop,
  ana,
  approvers,
}) => {
  const { id } = await requireSuccess(postPettyCash(ana));
  const { nextCursor } = await requireSuccess(approvers.priya.get('/changes'));
  await setApprovers(shop, 'Petty cash', [approvers.omar, approvers.priya]);
  const { items } = await requireSuccess(approvers.priya.get(`/changes?cursor=${nextCursor}`));
  expect(items).toContainEqual({ kind: 'request', id, record: null });
});

test('no request created during a deactivation stays with that approver', async ({ shop, ana, approvers }) => {
  const createRequests = async () => {
    for (let index = 0; index < 5; index++) await requireSuccess(postPettyCash(ana));
  };
  const deactivation = postPettyCash(ana).then(() =>
    shop.manager.patch(`/members/${approvers.priya.id}`, { active: false }),
  );
  await Promise.all([deactivation, ...Array.from({ length: 6 }, createRequests)]);
  const { items } = await requireSuccess(ana.get('/requests'));
  expect(new Set(items.map(({ approverId }) => approverId))).toEqual(new Set([approvers.omar.id]));
});

test('approving an approver’s current leave moves their requests at once', async ({ server, shop, ana, approvers }) => {
  const request = await requireSuccess(postPettyCash(ana));
  await createApprovedLeave(shop, approvers.priya, getRelativeDate(server, -1), getRelativeDate(server, 2));
  expect((await getRequest(shop, request)).history.at(-1).note).toBe('Sent to Omar because Priya is on leave');
});

test('requests follow leave from midnight to midnight in the organisation’s zone', async ({
  server,
  shop,
  ana,
  approvers,
}) => {
  await requireSuccess(shop.manager.patch('', { timezone: 'Asia/Tokyo' }));
  const leaveDate = getRelativeDate(server, 3);
  await createApprovedLeave(shop, approvers.priya, leaveDate, leaveDate);
  const request = await requireSuccess(postPettyCash(ana));
  const getApproverIdAt = async (offsetMs: number) => {
    server.clock.setNow(addMilliseconds(`${leaveDate}T00:00:00+09:00`, offsetMs));
    await rerouteAroundLeave(server.services);
    return (await getRequest(shop, request)).approverId;
  };

  expect(await getApproverIdAt(-5 * MINUTE_MS)).toBe(approvers.priya.id);
  expect(await getApproverIdAt(0)).toBe(approvers.omar.id);
  expect(await getApproverIdAt(DAY_MS - 5 * MINUTE_MS)).toBe(approvers.omar.id);
  expect(await getApproverIdAt(DAY_MS)).toBe(approvers.priya.id);
});
