import { randomUUID } from 'node:crypto';
import { createHttpClient, requireSuccess } from '../http';
import { createImage } from '../photos';
import type { TestServer } from '../server';
import { createUniqueEmail } from '../shop';
import { DUE_AT, type SampleOrganisation } from './sample-organisation';

/** A valid request. `params` may be a whole record: only the keys that the path names are used. */
export type ExampleRequest = { params?: object; query?: object; body?: object };
type BuildExample = (sample: SampleOrganisation, server: TestServer) => ExampleRequest | Promise<ExampleRequest>;

const ADMINS = ['admin'];
const CREATORS = ['creator', 'unrelated'];
const REVIEWERS = ['admin', ...CREATORS];
const RECORD_MANAGERS = ['admin', 'creator'];
const TASK_VIEWERS = [...RECORD_MANAGERS, 'assignee'];
const DECIDERS = ['admin', 'approver'];
const MEMBERS = [...REVIEWERS, 'assignee', 'approver'];
const ACCOUNTS = [...MEMBERS, 'deactivated', 'otherAdmin'];
export const EVERYONE = [...ACCOUNTS, 'nobody'];

const withRecord = (name: keyof SampleOrganisation, body?: object) => (sample) => ({ params: sample[name], body });
const withNewRecord = (resource: string, body?: object) => async (sample) => ({
  params: await sample.createRecord(resource, { name: randomUUID() }),
  body,
});
const withBody = (resource: string) => (sample) => ({ body: { ...sample.bodies[resource], name: randomUUID() } });
const withNewRequest = async (sample) => ({ params: await sample.createRequest(), body: { comment: 'Because' } });
const withSubmission = async (sample) => ({
  params: await sample.createSubmittedTask(),
  body: { attempt: 1, comment: 'Again' },
});
const withNewInvite = async (sample) => ({ params: await sample.createInvite() });
const withResultsQuery = ({ template }) => ({ query: { templateId: template.id, format: 'csv' } });

async function buildSignInExample(_sample, server: TestServer) {
  const email = createUniqueEmail();
  await requireSuccess(createHttpClient(server.url).post('/auth/code', { email }));
  return { body: { email, code: await server.smtp.takeSignInCode(email) } };
}

async function buildUploadExample({ shop }) {
  const body = new FormData();
  body.append('orgId', shop.id);
  body.append('file', new Blob([await createImage().jpeg().toBuffer()]), 'photo.jpg');
  return { body };
}

function buildSiteExample({ shop }) {
  const code = randomUUID().slice(0, 8);
  return { body: { name: `Site ${code}`, code, timezone: 'UTC', leadId: shop.manager.id } };
}

/** For every route: the callers whose valid request succeeds, and that request. */
export const ROUTE_RULES: Record<string, [allowedCallers: string[], buildExample?: BuildExample]> = {
  'GET /health': [EVERYONE],
  'GET /openapi.json': [EVERYONE],
  'POST /auth/code': [EVERYONE, () => ({ body: { email: createUniqueEmail() } })],
  'POST /auth/session': [EVERYONE, buildSignInExample],
  'DELETE /auth/session': [ACCOUNTS],
  'GET /me': [ACCOUNTS],
  'POST /orgs': [ACCOUNTS, () => ({ body: { name: 'Stall', memberName: 'Ben', timezone: 'UTC', currency: 'EUR' } })],
  'GET /invites/{code}': [['invitee'], withNewInvite],
  'POST /invites/{code}': [
    ['invitee'],
    async (sample) => ({ ...(await withNewInvite(sample)), body: { memberName: 'Ben' } }),
  ],
  'POST /files': [MEMBERS, buildUploadExample],
  'GET /files/{orgId}/{id}': [TASK_VIEWERS, ({ photo }) => ({ params: { id: photo.path.split('/').at(-1) } })],

  'GET /orgs/{orgId}': [MEMBERS],
  'PATCH /orgs/{orgId}': [ADMINS, () => ({ body: { name: 'South Shop' } })],
  'GET /orgs/{orgId}/changes': [MEMBERS],
  'GET /orgs/{orgId}/members': [MEMBERS],
  'GET /orgs/{orgId}/members/{id}': [MEMBERS, ({ shop }) => ({ params: shop.manager })],
  'PATCH /orgs/{orgId}/members/{id}': [
    ADMINS,
    async ({ shop }) => ({ params: await shop.addMember('Ben'), body: { active: false } }),
  ],
  'GET /orgs/{orgId}/invites': [ADMINS],
  'POST /orgs/{orgId}/invites': [ADMINS, () => ({ body: { email: createUniqueEmail(), roles: ['admin'] } })],
  'GET /orgs/{orgId}/invites/{id}': [ADMINS, withNewInvite],
  'DELETE /orgs/{orgId}/invites/{id}': [ADMINS, withNewInvite],
  'GET /orgs/{orgId}/sites': [MEMBERS],
  'POST /orgs/{orgId}/sites': [ADMINS, buildSiteExample],
  'GET /orgs/{orgId}/sites/{id}': [MEMBERS, withRecord('site')],
  'PATCH /orgs/{orgId}/sites/{id}': [ADMINS, withRecord('site', { name: 'North' })],

  'GET /orgs/{orgId}/templates': [MEMBERS],
  'POST /orgs/{orgId}/templates': [REVIEWERS, withBody('templates')],
  'GET /orgs/{orgId}/templates/{id}': [MEMBERS, withRecord('template')],
  'PUT /orgs/{orgId}/templates/{id}': [
    REVIEWERS,
    (sample) => withNewRecord('templates', sample.bodies.templates)(sample),
  ],
  'PATCH /orgs/{orgId}/templates/{id}': [REVIEWERS, withNewRecord('templates', { archived: true })],
  'GET /orgs/{orgId}/templates/{id}/versions/{version}': [MEMBERS, withRecord('template')],

  'GET /orgs/{orgId}/tasks': [MEMBERS],
  'GET /orgs/{orgId}/tasks/count': [MEMBERS],
  'POST /orgs/{orgId}/tasks': [CREATORS, ({ bodies }) => ({ body: { ...bodies.tasks, title: 'Count' } })],
  'GET /orgs/{orgId}/tasks/{id}': [TASK_VIEWERS, withRecord('task')],
  'PATCH /orgs/{orgId}/tasks/{id}': [RECORD_MANAGERS, withNewRecord('tasks', { priority: 'high' })],
  'POST /orgs/{orgId}/tasks/{id}/start': [['assignee'], withNewRecord('tasks')],
  'POST /orgs/{orgId}/tasks/{id}/submit': [['assignee'], withNewRecord('tasks', { values: { note: 'Done' } })],
  'POST /orgs/{orgId}/tasks/{id}/accept': [RECORD_MANAGERS, withSubmission],
  'POST /orgs/{orgId}/tasks/{id}/return': [RECORD_MANAGERS, withSubmission],
  'POST /orgs/{orgId}/tasks/{id}/cancel': [RECORD_MANAGERS, withNewRecord('tasks')],
  'POST /orgs/{orgId}/taskGroups': [CREATORS, ({ bodies }) => ({ body: { ...bodies.taskGroups, title: 'Count' } })],
  'GET /orgs/{orgId}/taskGroups/{id}': [TASK_VIEWERS, withRecord('group')],
  'PATCH /orgs/{orgId}/taskGroups/{id}': [RECORD_MANAGERS, withNewRecord('taskGroups', { dueAt: DUE_AT })],
  'POST /orgs/{orgId}/taskGroups/{id}/cancel': [RECORD_MANAGERS, withNewRecord('taskGroups')],
  'GET /orgs/{orgId}/events': [MEMBERS],
  'GET /orgs/{orgId}/events/{id}': [TASK_VIEWERS, ({ task }) => ({ params: task.history[0] })],
  'GET /orgs/{orgId}/responses': [MEMBERS],
  'GET /orgs/{orgId}/responses/{id}': [TASK_VIEWERS, ({ task }) => ({ params: task.attempts[0] })],

  'GET /orgs/{orgId}/requestTypes': [MEMBERS],
  'POST /orgs/{orgId}/requestTypes': [
    ADMINS,
    ({ template }) => ({ body: { name: randomUUID(), templateId: template.id } }),
  ],
  'GET /orgs/{orgId}/requestTypes/{id}': [MEMBERS, withRecord('requestType')],
  'PATCH /orgs/{orgId}/requestTypes/{id}': [
    ADMINS,
    async ({ shop, template }) => ({
      params: await requireSuccess(shop.manager.post('/requestTypes', { name: randomUUID(), templateId: template.id })),
      body: { hasAmount: true },
    }),
  ],
  'GET /orgs/{orgId}/requests': [MEMBERS],
  'POST /orgs/{orgId}/requests': [
    MEMBERS,
    ({ requestType }) => ({ body: { typeId: requestType.id, amount: '1.10', values: { purpose: 'Milk' } } }),
  ],
  'GET /orgs/{orgId}/requests/{id}': [[...DECIDERS, 'assignee'], withRecord('request')],
  'GET /orgs/{orgId}/requests/{id}/leaveImpact': [DECIDERS, withRecord('leave')],
  'POST /orgs/{orgId}/requests/{id}/approve': [DECIDERS, withNewRequest],
  'POST /orgs/{orgId}/requests/{id}/reject': [DECIDERS, withNewRequest],
  'POST /orgs/{orgId}/requests/{id}/withdraw': [['assignee'], withNewRequest],
  'GET /orgs/{orgId}/absences': [[...REVIEWERS, 'approver']],
  'GET /orgs/{orgId}/absences/{id}': [
    [...REVIEWERS, 'approver'],
    async ({ shop, leave }) => {
      await shop.manager.post(`/requests/${leave.id}/approve`);
      return { params: (await requireSuccess(shop.manager.get('/absences'))).items[0] };
    },
  ],

  'GET /orgs/{orgId}/schedules': [REVIEWERS],
  'POST /orgs/{orgId}/schedules': [
    CREATORS,
    ({ bodies: { schedules } }) => ({ body: { ...schedules, taskDraft: { ...schedules.taskDraft, title: 'Count' } } }),
  ],
  'POST /orgs/{orgId}/schedules/preview': [REVIEWERS, withBody('schedules')],
  'GET /orgs/{orgId}/schedules/{id}': [RECORD_MANAGERS, withRecord('schedule')],
  'PATCH /orgs/{orgId}/schedules/{id}': [RECORD_MANAGERS, withNewRecord('schedules', { time: '10:00' })],
  'DELETE /orgs/{orgId}/schedules/{id}': [RECORD_MANAGERS, withNewRecord('schedules')],

  'GET /orgs/{orgId}/notifications': [MEMBERS],
  'POST /orgs/{orgId}/notifications/read': [MEMBERS, () => ({ body: { ids: [randomUUID()] } })],
  'GET /orgs/{orgId}/notifications/preferences': [MEMBERS],
  'PATCH /orgs/{orgId}/notifications/preferences': [MEMBERS, () => ({ body: { email: false } })],

  'GET /orgs/{orgId}/mappings': [REVIEWERS],
  'POST /orgs/{orgId}/mappings': [CREATORS, withBody('mappings')],
  'GET /orgs/{orgId}/mappings/{id}': [REVIEWERS, withNewRecord('mappings')],
  'PUT /orgs/{orgId}/mappings/{id}': [CREATORS, (sample) => withNewRecord('mappings', { name: randomUUID() })(sample)],
  'DELETE /orgs/{orgId}/mappings/{id}': [CREATORS, withNewRecord('mappings')],
  'GET /orgs/{orgId}/imports': [REVIEWERS],
  'POST /orgs/{orgId}/imports': [CREATORS, buildImportExample],
  'POST /orgs/{orgId}/imports/preview': [CREATORS, buildImportExample],
  'GET /orgs/{orgId}/imports/{id}': [RECORD_MANAGERS, withRecord('batch')],
  'POST /orgs/{orgId}/imports/{id}/resume': [RECORD_MANAGERS, withRecord('batch')],
  'POST /orgs/{orgId}/imports/{id}/cancel': [RECORD_MANAGERS, withNewRecord('imports')],
  'GET /orgs/{orgId}/imports/{id}/errors/export': [RECORD_MANAGERS, withRecord('batch')],

  'GET /orgs/{orgId}/overview': [MEMBERS, () => ({ query: { startDate: '2998-12-15', endDate: '2999-01-15' } })],
  'GET /orgs/{orgId}/overview/pettyCash': [MEMBERS],
  'GET /orgs/{orgId}/results': [MEMBERS, withResultsQuery],
  'GET /orgs/{orgId}/results/summary': [MEMBERS, withResultsQuery],
  'GET /orgs/{orgId}/responses/export': [MEMBERS, withResultsQuery],
  'GET /orgs/{orgId}/requests/export': [MEMBERS, () => ({ query: { format: 'csv' } })],
};

function buildImportExample({ bodies, members }) {
  const rows = [{ row: 2, cells: [randomUUID(), members.assignee.email, '2099-01-01'] }];
  return { body: { ...bodies.imports, fileName: 'till.csv', rows } };
}

export async function buildExample(route: string, sample: SampleOrganisation, server: TestServer) {
  const example = await ROUTE_RULES[route][1]?.(sample, server);
  return { ...example, params: { ...example?.params, orgId: sample.shop.id } };
}

export function sendExample(
  serverUrl: string,
  token: string | undefined,
  route: string,
  { params, query, body }: ExampleRequest,
) {
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return createHttpClient(serverUrl, token)[method.toLowerCase()](`${path}?${new URLSearchParams(query)}`, body);
}

/** The server's own route table, as operations keyed like `ROUTE_RULES`. */
export async function fetchOperations(serverUrl: string) {
  const { paths } = await requireSuccess(createHttpClient(serverUrl).get('/openapi.json'));
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
    ),
  );
}
