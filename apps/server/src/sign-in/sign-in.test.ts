import { DAY_MS, MINUTE_MS } from '@trm/domain/durations';
import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { createHttpClient } from '../../test/http';
import { createAccount, createUniqueEmail } from '../../test/shop';

const test = serverTest.extend({
  visitor: async ({ server }, use) => {
    const client = createHttpClient(server.url);
    const email = createUniqueEmail();
    const requestCode = () => client.post('/auth/code', { email });
    await use({
      email,
      requestCode,
      receiveCode: () => requestCode().then(() => server.smtp.takeSignInCode(email)),
      enterCode: (code, address = email) => client.post('/auth/session', { email: address, code }),
    });
  },
});

const alterCode = (code: string) => code.replace(/^\d/, (digit) => String((Number(digit) + 1) % 10));

test('an e-mailed code gives a working token', async ({ server, visitor }) => {
  const { body: session } = await visitor.enterCode(await visitor.receiveCode());

  const { body: account } = await createHttpClient(server.url, session.token).get('/me');
  expect(account).toEqual({ memberId: session.memberId, email: visitor.email, organisations: [] });
});

test('accepts pasted spaces and another letter case', async ({ visitor }) => {
  const code = await visitor.receiveCode();
  const response = await visitor.enterCode(` ${code.slice(0, 4)} ${code.slice(4)}`, visitor.email.toUpperCase());
  expect(response.status).toBe(200);
});

test('a code works once', async ({ visitor }) => {
  const code = await visitor.receiveCode();
  const responses = await Promise.all([visitor.enterCode(code), visitor.enterCode(code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a code expires after 10 minutes', async ({ server, visitor }) => {
  const code = await visitor.receiveCode();
  server.clock.advanceBy(10 * MINUTE_MS);
  expect((await visitor.enterCode(code)).body).toMatchObject({
    status: 401,
    detail: expect.stringContaining('expired'),
  });
});

test.for([
  { wrongGuessCount: 4, expectedStatus: 200 },
  { wrongGuessCount: 5, expectedStatus: 401 },
])('the right code after $wrongGuessCount wrong ones gives $expectedStatus', async (testCase, { visitor }) => {
  const code = await visitor.receiveCode();
  for (let index = 0; index < testCase.wrongGuessCount; index++) await visitor.enterCode(alterCode(code));
  expect((await visitor.enterCode(code)).status).toBe(testCase.expectedStatus);
});

test('sends at most five unused codes an hour to one address', async ({ visitor }) => {
  const responses = await Promise.all(Array.from({ length: 7 }, visitor.requestCode));
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
});

test('sign-out ends the token', async ({ server }) => {
  const account = await createAccount(server);
  await account.delete('/auth/session');
  expect((await account.get('/me')).status).toBe(401);
});

test('a token lasts 30 days from its last use', async ({ server }) => {
  const account = await createAccount(server);
  const statuses = [];
  for (const idleDays of [29, 29, 31]) {
    server.clock.advanceBy(idleDays * DAY_MS);
    statuses.push((await account.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});
