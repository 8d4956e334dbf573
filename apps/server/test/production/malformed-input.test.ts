import fc from 'fast-check';
import { expect } from 'vitest';
import { test as serverTest } from '../fixtures';
import { buildExample, fetchOperations, ROUTE_RULES, sendExample } from './route-rules';
import { createSampleOrganisation } from './sample-organisation';
import { listInputPaths, replaceAtPath } from './schema-paths';

const RUNS_PER_INPUT = Number(process.env.RUNS_PER_INPUT ?? 4);
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const test = serverTest.extend({
  sample: [async ({ server }, use) => use(await createSampleOrganisation(server)), { scope: 'file' }],
  operations: [async ({ server }, use) => use(await fetchOperations(server.url)), { scope: 'file' }],
});

const encodeJson = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

const unusualDate = fc.constantFrom(
  ...['99999-01-01', '0000-01-01', '1900-01-01', '2999-12-31', '2027-02-30'].flatMap((date) => [
    date,
    `${date}T23:59:59-23:59`,
  ]),
);
const unusualValue = fc.oneof(
  fc.constantFrom('a\0b', 'a\uD800b', '', ' ', "'; --", '%_\\', '__proto__', 'constructor', '😀'.repeat(120), 'BST'),
  fc.constantFrom('not-an-id', UNKNOWN_ID, encodeJson(UNKNOWN_ID), encodeJson({ version: 2 ** 53 - 1 })),
  fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], {}, { 'a\0b': 1 }),
  unusualDate,
  unusualDate.map((date) => encodeJson([date, UNKNOWN_ID])),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const routesWithInput = Object.keys(ROUTE_RULES).filter((route) => /{|^POST \/(auth|orgs)/.test(route));

test.for(routesWithInput)(
  '%s gives no 5xx for an unusual value in any input',
  async (route, { server, sample, operations }) => {
    const inputPaths = listInputPaths(operations[route]);
    let example = await buildExample(route, sample, server);

    const property = fc.asyncProperty(fc.constantFrom(...inputPaths), unusualValue, async (path, value) => {
      const token = example.params.inviteeToken ?? sample.members[ROUTE_RULES[route][0][0]].token;
      const input = path[0] === 'body' || typeof value === 'string' ? value : JSON.stringify(value);
      const { status } = await sendExample(server.url, token, route, replaceAtPath(example, path, input));
      expect(status).toBeLessThan(500);
      // A successful write may have used up its record.
      if (status < 300 && !route.startsWith('GET')) example = await buildExample(route, sample, server);
    });
    await fc.assert(property, { numRuns: RUNS_PER_INPUT * inputPaths.length, unbiased: true });
  },
);

test.for([
  ['/orgs', 'application/json', '{"name":'],
  ['/orgs', 'application/json', '['.repeat(200_000) + ']'.repeat(200_000)],
  ['/orgs', 'application/xml', '<org/>'],
  ['/files', 'application/json', '{}'],
  ['/files', 'multipart/form-data', 'no boundary'],
  ['/files', 'multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="orgId"\r\n\r\ntruncated'],
  ['/invites/%E0%A4%A', 'application/json', '{}'],
])('POST %s with a malformed %s body is a 4xx problem', async ([path, contentType, body], { server, ana }) => {
  const headers = { authorization: `Bearer ${ana.token}`, 'content-type': contentType };
  const problem = await (await fetch(server.url + path, { method: 'POST', headers, body })).json();
  expect(problem.status).toBeOneOf([400, 415, 422]);
});
