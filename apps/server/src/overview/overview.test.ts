import { FIGURE_FILTERS, FIGURE_NAMES, toPeriodFilter, toSiteFilter, ZERO_FIGURES } from '@trm/domain/overview/figures';
import { createTaskMatcher } from '@trm/domain/tasks/matching';
import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createSite } from '../../test/sites';

// London's clocks went forward on 31 March 2024.
const PERIOD = { startDate: '2024-03-30', endDate: '2024-04-02' };
const FRIDGE_FIELD = { id: 'fridge', label: 'Fridge', type: 'number', expectedMax: 5 };

const fetchBody = (member, path, query) => requireSuccess(member.get(`${path}?${new URLSearchParams(query)}`));
const getOverview = (member, query = {}) => fetchBody(member, '/overview', { ...PERIOD, ...query });

const test = serverTest.extend({
  chain: async ({ server, shop, ana }, use) => {
    const { manager } = shop;
    const lead = await shop.addMember('Leo');
    const site = await createSite(shop, 'York', lead, [ana]);
    const { id: templateId } = await shop.createTemplate([FRIDGE_FIELD]);
    const addTask = async (assignee, dueAt, performedAt = undefined, fridge = 4) => {
      server.clock.setNow('2024-03-20T00:00:00Z');
      const task = await shop.createTask(assignee, { dueAt, templateId });
      server.clock.setNow('2024-04-02T12:00:00Z');
      if (performedAt)
        await requireSuccess(assignee.post(`/tasks/${task.id}/submit`, { performedAt, values: { fridge } }));
      return `/tasks/${task.id}`;
    };

    const onTimePath = await addTask(ana, '2024-03-30T09:00:00Z', '2024-03-30T09:00:00Z');
    await manager.post(`${onTimePath}/accept`, { attempt: 1 });
    const returnedPath = await addTask(lead, '2024-03-31T22:59:59.999Z', '2024-03-31T08:00:00Z');
    await manager.post(`${returnedPath}/return`, { attempt: 1, comment: 'Again' });
    const cancelledPath = await addTask(ana, '2024-03-31T09:00:00Z');
    await manager.post(`${cancelledPath}/cancel`);
    await addTask(ana, '2024-03-31T23:00:00Z', '2024-04-02T08:00:00Z'); // Late
    await addTask(lead, '2024-04-09T09:00:00Z', '2024-04-02T08:00:00Z', 9); // Early and flagged
    await addTask(manager, '2024-04-01T09:00:00Z'); // Overdue, at no site
    await addTask(ana, '2024-04-02T17:00:00Z'); // Not yet due
    await addTask(ana, '2024-03-29T23:59:59.999Z'); // Before the period
    await use({ manager, lead, site });
  },
});

test('totals judge timeliness by when the work was done, not when it arrived', async ({ chain }) => {
  const { totals } = await getOverview(chain.manager);
  expect(totals).toEqual({ onTime: 2, late: 1, overdue: 2, awaitingReview: 2, flagged: 1 });
});

test('the trend follows local days across a clock change', async ({ chain }) => {
  const { trend } = await getOverview(chain.manager);
  expect(trend).toMatchObject([
    { startDate: '2024-03-30', onTime: 1, late: 0, overdue: 0 },
    { startDate: '2024-03-31', onTime: 0, late: 0, overdue: 1 },
    { startDate: '2024-04-01', onTime: 0, late: 1, overdue: 1 },
    { startDate: '2024-04-02', onTime: 1, late: 0, overdue: 0 },
  ]);
});

test('a lead’s overview equals the manager’s for that site', async ({ chain }) => {
  const overview = await getOverview(chain.lead);
  expect(overview.bySite).toMatchObject([{ siteId: chain.site.id, overdue: 1 }]);
  expect(overview).toEqual(await getOverview(chain.manager, { siteId: chain.site.id }));
});

test('another creator’s overview is empty', async ({ shop, chain }) => {
  const overview = await getOverview(await shop.addMember('Priya', ['creator']), { siteId: chain.site.id });
  expect(overview).toMatchObject({ totals: ZERO_FIGURES, bySite: [], byAssignee: [] });
});

test.for(['manager', 'lead'])('each of the %s’s figures is the length of its list', async (role, { server, chain }) => {
  const { period, totals, bySite, byAssignee, trend } = await getOverview(chain[role]);
  const { items: visibleTasks } = await fetchBody(chain[role], '/tasks', {});
  const scopes = [
    [totals, {}],
    ...bySite.map((row) => [row, toSiteFilter(row.siteId)]),
    ...byAssignee.map((row) => [row, { assigneeId: row.assigneeId }]),
    ...trend.map((point) => [point, toPeriodFilter(point)]),
  ];

  for (const [figures, scopeFilter] of scopes) {
    for (const name of FIGURE_NAMES) {
      const filter = { ...toPeriodFilter(period), ...scopeFilter, ...FIGURE_FILTERS[name] };
      const { items } = await fetchBody(chain[role], '/tasks', filter);
      expect(items, JSON.stringify(filter)).toHaveLength(figures[name]);
      expect(visibleTasks.filter(createTaskMatcher(filter, server.clock.getNow()))).toEqual(items);
    }
  }
});

test('a count covers only the caller’s visible tasks', async ({ chain }) => {
  expect(await fetchBody(chain.manager, '/tasks/count', { overdue: true })).toEqual({ count: 3 });
  expect(await fetchBody(chain.lead, '/tasks/count', { overdue: true })).toEqual({ count: 2 });
});

test('a period of more than 31 days is split into weeks', async ({ shop }) => {
  const { trend } = await getOverview(shop.manager, { startDate: '2024-01-01', endDate: '2024-02-01' });
  expect(trend.map(({ endDate }) => endDate.slice(5))).toEqual(['01-07', '01-14', '01-21', '01-28', '02-01']);
});

test.for([
  { endDate: '2024-03-29' },
  { endDate: '2025-03-31' },
  { startDate: '2024-02-30' },
  { timezone: 'Mars/Olympus' },
])('the query %o is refused', async (query, { shop }) => {
  const { body } = await shop.manager.get(`/overview?${new URLSearchParams({ ...PERIOD, ...query })}`);
  expect(Object.keys(body.errors)).toEqual(Object.keys(query));
});
