import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { getRequestType, postPettyCash } from '../../test/requests';
import { createShop } from '../../test/shop';

test('a new organisation has the three default types', async ({ ana }) => {
  expect((await ana.get('/requestTypes')).body.items).toMatchObject([
    { name: 'Leave', hasAmount: false, hasDateRange: true, isLeave: true },
    { name: 'Action approval', hasAmount: false, hasDateRange: false, isLeave: false },
    { name: 'Petty cash', hasAmount: true, hasDateRange: false, isLeave: false },
  ]);
});

test('only an admin creates a type', async ({ shop }) => {
  const priya = await shop.addMember('Priya', ['creator', 'approver']);
  const body = { name: 'Shift swap', templateId: (await shop.createTemplate()).id, approverIds: [priya.id] };
  expect((await priya.post('/requestTypes', body)).status).toBe(403);
  expect((await shop.manager.post('/requestTypes', body)).body).toMatchObject({ ...body, isLeave: false });
});

test('an edit changes only the fields that it names', async ({ shop }) => {
  const leaveType = await getRequestType(shop.manager, 'Leave');
  await requireSuccess(shop.manager.patch(`/requestTypes/${leaveType.id}`, { name: 'Holiday' }));
  expect(await getRequestType(shop.manager, 'Holiday')).toEqual({ ...leaveType, name: 'Holiday' });
});

test.for(['templateId', 'approverIds'])('%s from another organisation is refused', async (field, { server, shop }) => {
  const foreignType = await getRequestType((await createShop(server)).manager, 'Leave');
  const { id } = await getRequestType(shop.manager, 'Leave');
  const { body } = await shop.manager.patch(`/requestTypes/${id}`, { [field]: foreignType[field] });
  expect(body.errors).toHaveProperty(field);
});

test('a leave type must have dates', async ({ shop }) => {
  const { id } = await getRequestType(shop.manager, 'Leave');
  expect((await shop.manager.patch(`/requestTypes/${id}`, { hasDateRange: false })).status).toBe(422);
});

test('an archived type takes no new request, but its pending ones can be decided', async ({ shop, ana }) => {
  const { id, typeId } = await requireSuccess(postPettyCash(ana));
  await requireSuccess(shop.manager.patch(`/requestTypes/${typeId}`, { archived: true }));
  expect((await postPettyCash(ana)).body.errors).toHaveProperty('typeId');
  expect((await shop.manager.post(`/requests/${id}/approve`)).body.status).toBe('approved');
});
