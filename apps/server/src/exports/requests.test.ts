import { expect } from 'vitest';
import { exportRecords } from '../../test/exports';
import { test } from '../../test/fixtures';
import { createApprovedLeave, postPettyCash } from '../../test/requests';

const exportRequests = (member, query) => exportRecords(member, '/requests/export', query);

test.for([
  ['xlsx', 9999999.9],
  ['csv', '9999999.90'],
])('an amount is exact in %s', async ([format, expectedAmount], { ana }) => {
  await postPettyCash(ana, { amount: '9999999.90' });
  expect(await exportRequests(ana, { format })).toMatchObject([{ Amount: expectedAmount, Currency: 'GBP' }]);
});

test('approved leave has its dates, decision and answers', async ({ shop, ana }) => {
  await createApprovedLeave(shop, ana, '2091-03-24', '2091-03-26');

  const [record] = await exportRequests(shop.manager);
  expect(record).toMatchObject({
    Type: 'Leave',
    Requester: 'Ana',
    Status: 'Approved',
    Currency: null,
    'Start date': new Date('2091-03-24Z'),
    'End date': new Date('2091-03-26Z'),
    'Decided by': 'Maria',
  });
  expect(Object.values(record)).toContain('Hospital visit');
});

test('the list’s filters apply', async ({ shop, ana }) => {
  await createApprovedLeave(shop, ana, '2091-03-24', '2091-03-26');
  await postPettyCash(ana);
  expect(await exportRequests(shop.manager, { status: 'pending' })).toMatchObject([{ Type: 'Petty cash' }]);
});

test('a member’s export excludes a colleague’s request', async ({ shop, ana }) => {
  await postPettyCash(ana);
  await postPettyCash(await shop.addMember('Ben'));
  expect(await exportRequests(ana)).toMatchObject([{ Requester: 'Ana' }]);
});
