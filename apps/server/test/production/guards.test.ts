import { range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { openFeed } from '../feed';
import { test } from '../fixtures';
import { createHttpClient, requireSuccess } from '../http';
import { startTestServer } from '../server';
import { createAccount, createShop, createUniqueEmail } from '../shop';

async function startOwnServer(options) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

function getStoredCode({ services }, email: string) {
  return services.db.selectFrom('signInCodes').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
}

async function getRecordedIpAddress(server) {
  const email = createUniqueEmail();
  await createHttpClient(server.url).post('/auth/code', { email }, { 'X-Forwarded-For': '203.0.113.7' });
  return (await getStoredCode(server, email)).ipAddress;
}

test('twenty parallel guesses get five tries at a code', async ({ server }) => {
  const client = createHttpClient(server.url);
  const email = createUniqueEmail();
  await client.post('/auth/code', { email });
  const wrongCode = (await server.smtp.takeSignInCode(email)) === '11111111' ? '22222222' : '11111111';
  await Promise.all(range(20).map(() => client.post('/auth/session', { email, code: wrongCode })));
  expect((await getStoredCode(server, email)).attemptCount).toBe(5);
});

test('a race for one invite gives one member', async ({ server, shop }) => {
  const email = createUniqueEmail();
  const { code } = await requireSuccess(shop.manager.post('/invites', { email, roles: ['assignee'] }));
  const accounts = [
    await createAccount(server, email),
    await createAccount(server, email),
    await createAccount(server),
  ];
  const responses = await Promise.all(
    accounts.map((account) => account.post(`/invites/${code}`, { memberName: 'Ben' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 403, 409]);
  expect((await shop.manager.get('/members')).body.items).toHaveLength(2);
});

test('a forwarded address is ignored by default', async ({ server }) => {
  expect(await getRecordedIpAddress(server)).toBe('127.0.0.1');
});

test('a forwarded address is used from a trusted proxy', async () => {
  const server = await startOwnServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
  expect(await getRecordedIpAddress(server)).toBe('203.0.113.7');
});

test('extra fields set neither the status nor the creator of a task', async ({ shop, ana }) => {
  const extraFields = { status: 'accepted', creatorId: ana.id, type: 'cancel' };
  const task = await shop.createTask(ana, extraFields);
  const { body } = await shop.manager.patch(`/tasks/${task.id}`, extraFields);
  expect(body).toMatchObject({ status: 'open', creatorId: shop.manager.id });
});

test('extra fields do not add roles to an invite', async ({ server, shop }) => {
  const account = await createAccount(server);
  const { code } = await requireSuccess(shop.manager.post('/invites', { email: account.email, roles: ['assignee'] }));
  const { body } = await account.post(`/invites/${code}`, { memberName: 'Ben', roles: ['admin'] });
  expect(body.roles).toEqual(['assignee']);
});

test('CORS is closed by default', async ({ server }) => {
  const { headers } = await createHttpClient(server.url).get('/health', undefined, { origin: 'https://example.com' });
  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('an organisation’s name adds no header or recipient to a mail', async ({ server }) => {
  const shop = await createShop(server, { name: 'Shop\r\nBcc: other@example.com' });
  const { email } = await shop.addMember('Ben');
  expect((await server.smtp.takeMail(email)).subject).toBe('Join Shop Bcc: other@example.com');
  expect(server.smtp.unreadMails.map(({ to }) => to)).not.toContain('other@example.com');
});

test('a body over 1 MB is refused', async ({ shop }) => {
  expect((await shop.manager.post('/tasks', { title: 'x'.repeat(1024 * 1024) })).status).toBe(413);
});

test('a frame over 4 KB closes the socket', async ({ server, ana }) => {
  const feed = await openFeed(server.url, ana);
  feed.socket.send('x'.repeat(4097));
  expect(await feed.closeCode).toBe(1009);
});

test('the rate limit applies to each member alone', async () => {
  const server = await startOwnServer({ environment: { RATE_LIMIT_PER_MINUTE: '3' } });
  const [busyAccount, otherAccount] = [await createAccount(server), await createAccount(server)];
  await Promise.all(range(3).map(() => requireSuccess(busyAccount.get('/me'))));

  const refusal = await busyAccount.get('/me');
  expect([refusal.status, Number(refusal.headers.get('retry-after')) > 0]).toEqual([429, true]);
  expect((await otherAccount.get('/me')).status).toBe(200);
});

test('logs hold no token, code, search text or form value', async () => {
  const logLines: string[] = [];
  const server = await startOwnServer({
    environment: { LOG_LEVEL: 'debug' },
    logStream: { write: (line) => logLines.push(line) },
  });
  const { manager, createTask, createTemplate } = await createShop(server);
  await manager.root.post('/auth/code', { email: manager.email });
  const signInCode = await server.smtp.takeSignInCode(manager.email);
  await manager.root.post('/auth/session', { email: manager.email, code: signInCode });
  const invite = await requireSuccess(manager.post('/invites', { email: createUniqueEmail(), roles: ['assignee'] }));
  await server.smtp.takeMail(invite.email);
  await manager.root.get(`/invites/${invite.code}`);
  await manager.get('/tasks?search=confidential');
  await openFeed(server.url, manager);

  // The constraint makes PostgreSQL raise an error whose detail holds the whole row.
  const task = await createTask(manager, {
    templateId: (await createTemplate([{ id: 'note', label: 'Note', type: 'text' }])).id,
  });
  await server.services.db.schema
    .alterTable('responses')
    .alterColumn('returnComment', (column) => column.setNotNull())
    .execute();
  await manager.post(`/tasks/${task.id}/submit`, { values: { note: 'confidential' } });

  const log = logLines.join('');
  expect(log).toContain('violates not-null constraint');
  for (const secret of [manager.token, invite.code, 'confidential']) expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`\\b${signInCode}\\b`));
});
