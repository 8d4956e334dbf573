import { expect } from 'vitest';
import { openFeed } from '../feed';
import { test as serverTest } from '../fixtures';
import { createAccount } from '../shop';
import { buildExample, EVERYONE, fetchOperations, ROUTE_RULES, sendExample } from './route-rules';
import { createSampleOrganisation, PRIVATE_TEXT } from './sample-organisation';
import { replaceAtPath } from './schema-paths';

const organisationFixture = [async ({ server }, use) => use(await createSampleOrganisation(server)), { scope: 'file' }];

const test = serverTest.extend({
  sample: organisationFixture,
  otherSample: organisationFixture,
  signInAs: [
    async ({ server, sample, otherSample }, use) => {
      const deactivated = await sample.shop.addMember('Deactivated', ['admin', 'creator', 'assignee', 'approver']);
      await sample.shop.manager.patch(`/members/${deactivated.id}`, { active: false });
      const accounts = { ...sample.members, deactivated, otherAdmin: otherSample.shop.manager };
      await use(async (caller) =>
        caller === 'nobody' ? undefined : (await createAccount(server, accounts[caller].email)).token,
      );
    },
    { scope: 'file' },
  ],
});

test('every route has a rule', async ({ server }) => {
  expect(Object.keys(ROUTE_RULES).sort()).toEqual(Object.keys(await fetchOperations(server.url)).sort());
});

test.for(Object.keys(ROUTE_RULES))(
  '%s answers only its allowed callers',
  async (route, { server, sample, signInAs }) => {
    const [allowedCallers] = ROUTE_RULES[route];
    let example = await buildExample(route, sample, server);
    for (const caller of new Set([...EVERYONE, ...allowedCallers])) {
      const token = caller === 'invitee' ? example.params.inviteeToken : await signInAs(caller);
      const { status, body } = await sendExample(server.url, token, route, example);

      const refusalStatuses = caller === 'nobody' ? [401] : [403, 404];
      expect.soft(status, caller).toBeOneOf(allowedCallers.includes(caller) ? [200, 201, 204] : refusalStatuses);
      if (caller === 'unrelated') {
        const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
        for (const privateValue of [PRIVATE_TEXT, sample.task.id, sample.request.id])
          expect(text).not.toContain(privateValue);
      }
      // A successful write may have used up its record.
      if (status < 300 && !route.startsWith('GET')) example = await buildExample(route, sample, server);
    }
  },
);

test.for(EVERYONE)('the feed answers %s as /changes does', async (caller, { server, sample, signInAs }) => {
  const [allowedCallers] = ROUTE_RULES['GET /orgs/{orgId}/changes'];
  const { frames } = await openFeed(server.url, { orgId: sample.shop.id, token: (await signInAs(caller)) ?? '' });
  expect(frames[0].type).toBe(allowedCallers.includes(caller) ? 'changes' : 'problem');
});

test('the feed pushes no task to an unrelated member', async ({ server, sample }) => {
  const feed = await openFeed(server.url, sample.members.unrelated);
  const task = await sample.createRecord('tasks');
  await feed.waitForChange((await sample.shop.createTemplate()).id);
  expect(JSON.stringify(feed.frames)).not.toContain(task.id);
});

const getMemberId = ({ shop }) => shop.manager.id;
const getTemplateId = ({ template }) => template.id;
const getSiteAudience = ({ site }) => ({ type: 'site_leads', siteIds: [site.id] });

test.for([
  ['POST /orgs/{orgId}/tasks', ['assigneeId'], getMemberId],
  ['POST /orgs/{orgId}/tasks', ['templateId'], getTemplateId],
  ['POST /orgs/{orgId}/tasks', ['siteId'], ({ site }) => site.id],
  ['PATCH /orgs/{orgId}/tasks/{id}', ['assigneeId'], getMemberId],
  ['POST /orgs/{orgId}/tasks/{id}/submit', ['values', 'shelf', 0], ({ photo }) => photo.path],
  ['POST /orgs/{orgId}/taskGroups', ['audience', 'memberIds', 0], getMemberId],
  ['POST /orgs/{orgId}/taskGroups', ['audience'], getSiteAudience],
  ['POST /orgs/{orgId}/taskGroups', ['templateId'], getTemplateId],
  ['POST /orgs/{orgId}/schedules', ['taskDraft'], (other) => ({ title: 'Count', audience: getSiteAudience(other) })],
  ['POST /orgs/{orgId}/requests', ['values', 'receipt', 0], ({ photo }) => photo.path],
  ['PATCH /orgs/{orgId}/requestTypes/{id}', ['approverIds', 0], getMemberId],
  ['PATCH /orgs/{orgId}/requestTypes/{id}', ['templateId'], getTemplateId],
  ['POST /orgs/{orgId}/sites', ['leadId'], getMemberId],
  ['POST /orgs/{orgId}/sites', ['memberIds', 0], getMemberId],
  ['POST /orgs/{orgId}/imports', ['mapping', 'defaults', 'templateId'], getTemplateId],
  ['POST /orgs/{orgId}/mappings', ['defaults', 'assigneeId'], getMemberId],
])('%s refuses another organisation’s id at %j', async ([route, path, getValue], { server, sample, otherSample }) => {
  const request = replaceAtPath(await buildExample(route, sample, server), ['body', ...path], getValue(otherSample));
  const { token } = sample.members[ROUTE_RULES[route][0][0]];
  expect((await sendExample(server.url, token, route, request)).status).toBe(422);
});
