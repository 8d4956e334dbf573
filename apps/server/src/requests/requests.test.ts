import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { describe, expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { uploadPhoto } from '../../test/photos';
import { getRequestType, postLeave, postPettyCash, setApprovers } from '../../test/requests';
import { COUNT_FIELD, createShop } from '../../test/shop';

const RACE_COUNT = 10;

const listRequestIds = async (member, query: string) =>
  (await requireSuccess(member.get(`/requests?${query}`))).items.map(({ id }) => id);
const listNotifications = async (member) =>
  (await requireSuccess(member.get('/changes'))).items
    .filter(({ kind }) => kind === 'notification')
    .map(({ record }) => record);

describe('creating a request', () => {
  test('stores exactly what it answers with', async ({ shop, ana }) => {
    const request = await requireSuccess(postPettyCash(ana));
    expect(request).toMatchObject({ status: 'pending', amount: '12.50', currency: 'GBP', approverId: shop.manager.id });
    expect((await ana.get(`/requests/${request.id}`)).body).toEqual(request);
  });

  test.for([
    [{ amount: '0' }, 'amount'],
    [{ amount: '12.505' }, 'amount'],
    [{ amount: null }, 'amount'],
    [{ startDate: '2040-03-05' }, 'startDate'],
    [{ values: {} }, 'values.purpose'],
    [{ templateVersion: 9 }, 'templateId'],
  ])('refuses petty cash with %j', async ([overrides, fieldPath], { ana }) => {
    const { status, body } = await postPettyCash(ana, overrides);
    expect([status, Object.keys(body.errors)]).toEqual([422, [fieldPath]]);
  });

  test('refuses another organisation’s type', async ({ server, ana }) => {
    const { id: typeId } = await getRequestType((await createShop(server)).manager, 'Petty cash');
    expect((await postPettyCash(ana, { typeId })).body.errors).toHaveProperty('typeId');
  });

  test('validates against the template version that was filled in', async ({ shop, ana }) => {
    const { templateId } = await getRequestType(ana, 'Petty cash');
    await requireSuccess(shop.manager.put(`/templates/${templateId}`, { name: 'Revised', fields: [COUNT_FIELD] }));
    expect((await postPettyCash(ana, { templateId, templateVersion: 1 })).body.templateVersion).toBe(1);
    expect((await postPettyCash(ana)).status).toBe(422);
  });

  test('notifies the approver', async ({ shop, ana }) => {
    const { id: requestId } = await requireSuccess(postPettyCash(ana));
    expect(await listNotifications(shop.manager)).toMatchObject([
      { title: 'New request from Ana', body: 'Petty cash, 12.50 GBP', data: { kind: 'request_submitted', requestId } },
    ]);
  });
});

describe('deciding a request', () => {
  test('a rejection needs a comment', async ({ shop, ana }) => {
    const { id } = await requireSuccess(postPettyCash(ana));
    expect((await shop.manager.post(`/requests/${id}/reject`, { comment: ' ' })).body.errors).toHaveProperty('comment');
  });

  test('the requester is notified of the decision and its comment', async ({ shop, ana }) => {
    const { id } = await requireSuccess(postPettyCash(ana));
    await requireSuccess(shop.manager.post(`/requests/${id}/reject`, { comment: 'No receipt' }));
    expect(await listNotifications(ana)).toMatchObject([
      { title: 'Maria rejected your request', body: 'Petty cash, 12.50 GBP: No receipt' },
    ]);
  });

  test('an admin cannot approve their own request', async ({ shop }) => {
    const { id } = await requireSuccess(postPettyCash(shop.manager));
    expect((await shop.manager.post(`/requests/${id}/approve`)).status).toBe(403);
  });

  test('only the requester withdraws', async ({ shop, ana }) => {
    const { id } = await requireSuccess(postPettyCash(ana));
    expect((await shop.manager.post(`/requests/${id}/withdraw`)).status).toBe(403);
    expect((await ana.post(`/requests/${id}/withdraw`)).body.status).toBe('withdrawn');
  });

  test.for(['reject', 'withdraw'])(
    'approve racing %s leaves one outcome and one event',
    async (rivalAction, { shop, ana }) => {
      const priya = await shop.addMember('Priya', ['approver']);
      await setApprovers(shop, 'Petty cash', [priya]);
      const rival = rivalAction === 'withdraw' ? ana : shop.manager;

      for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex++) {
        const { id } = await requireSuccess(postPettyCash(ana));
        const responses = await Promise.all([
          priya.post(`/requests/${id}/approve`, {}),
          rival.post(`/requests/${id}/${rivalAction}`, { comment: 'No' }),
        ]);
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);

        const outcome = responses.find(({ status }) => status === 200).body.status;
        expect((await ana.get(`/requests/${id}`)).body).toMatchObject({
          status: outcome,
          history: [{ to: 'pending' }, { from: 'pending', to: outcome }],
        });
      }
    },
  );
});

describe('reading requests', () => {
  test('a request, its events, answers and photos are visible only to its parties and admins', async ({
    shop,
    ana,
  }) => {
    const [priya, omar] = [await shop.addMember('Priya', ['approver']), await shop.addMember('Omar', ['approver'])];
    await setApprovers(shop, 'Petty cash', [priya, omar]);
    const { path } = await requireSuccess(uploadPhoto(ana));
    const { id, history, response } = await requireSuccess(
      postPettyCash(ana, { values: { purpose: 'Milk', receipt: [path] } }),
    );
    const getStatuses = async (member) => {
      const paths = [`/requests/${id}`, `/events/${history[0].id}`, `/responses/${response.id}`];
      const responses = await Promise.all([member.root.get(path), ...paths.map((path) => member.get(path))]);
      return responses.map(({ status }) => status);
    };

    for (const member of [ana, priya, shop.manager]) expect(await getStatuses(member)).toEqual([200, 200, 200, 200]);
    expect(await getStatuses(omar)).toEqual([404, 404, 404, 404]);
    expect(await listRequestIds(omar, '')).toEqual([]);
  });

  test('the list pages newest first', async ({ ana }) => {
    const [older, newer] = [await requireSuccess(postPettyCash(ana)), await requireSuccess(postPettyCash(ana))];
    const { items, nextCursor } = await requireSuccess(ana.get('/requests?limit=1'));
    expect(items).toEqual([newer]);
    expect(await listRequestIds(ana, `cursor=${nextCursor}`)).toEqual([older.id]);
  });

  test('a search pages through matches in names and answers, newest first', async ({ shop, ana }) => {
    const byName = await requireSuccess(postPettyCash(ana));
    const byAnswer = await requireSuccess(postPettyCash(shop.manager, { values: { purpose: 'Bananas' } }));
    const byBoth = await requireSuccess(postPettyCash(ana, { values: { purpose: 'Bananas' } }));
    await requireSuccess(postPettyCash(shop.manager));
    const { items, nextCursor } = await requireSuccess(shop.manager.get('/requests?search=ana&limit=1'));
    expect(items).toEqual([byBoth]);
    expect(await listRequestIds(shop.manager, `search=ana&cursor=${nextCursor}`)).toEqual([byAnswer.id, byName.id]);
  });

  test('each filter selects only its requests', async ({ shop, ana }) => {
    const cash = await requireSuccess(postPettyCash(ana));
    const leave = await requireSuccess(postLeave(shop.manager, '2140-03-05', '2140-03-07'));
    const { decidedAt } = await requireSuccess(shop.manager.post(`/requests/${cash.id}/approve`));
    const expectedIdsByQuery = {
      [`requesterId=${ana.id}`]: [cash.id],
      [`approverId=${shop.manager.id}`]: [cash.id],
      [`typeId=${leave.typeId}`]: [leave.id],
      'status=pending,rejected': [leave.id],
      'hasAmount=true': [cash.id],
      [`decidedFrom=${decidedAt}&decidedTo=${decidedAt}`]: [cash.id],
      [`dateTo=${addMilliseconds(cash.createdAt, DAY_MS)}`]: [cash.id],
      'dateFrom=2140-03-07T23:00:00-11:00': [leave.id],
      'dateFrom=2140-03-08T00:00:00%2B13:00': [],
      'search=ROLLS': [cash.id],
      'search=12.5': [cash.id],
      'search=petty': [cash.id],
      'search=maria': [leave.id],
      'search=%25': [],
      'search=röll': [cash.id],
      'search=maría': [leave.id],
      'search=purpose': [],
      'search=rolls&status=pending': [],
    };
    for (const [query, expectedIds] of Object.entries(expectedIdsByQuery)) {
      expect(await listRequestIds(shop.manager, query), query).toEqual(expectedIds);
    }
  });
});

test('an amount entered in a currency that has since changed is refused', async ({ shop, ana }) => {
  await shop.manager.patch('', { currency: 'JPY' });
  expect((await postPettyCash(ana, { currency: 'GBP' })).body.detail).toContain('now in JPY, not GBP');
});
