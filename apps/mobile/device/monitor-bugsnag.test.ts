import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { createBugsnagMonitor } from './monitor-bugsnag';

const SECRETS = ['Fridge seal is torn', 'token-0f3a9c', '48151623', 'ana@example.com'];
const SECRET_TEXT = SECRETS.join(' ');

const bugsnagServer = createServer(async (incomingRequest, response) => {
  bugsnagServer.emit('payload', await text(incomingRequest));
  response.end();
});

/** The app's `fetch` needs a native module, so requests go through Node's HTTP client. */
async function fetchOverHttp(url, { body, ...options }) {
  const [response] = await once(request(url, { ...options, agent: false }).end(body), 'response');
  return { ok: response.statusCode === 200, text: () => text(response) };
}

async function startMonitor() {
  const url = `http://127.0.0.1:${bugsnagServer.address().port}`;
  const monitor = createBugsnagMonitor({ apiKey: '0'.repeat(32), endpoints: { notify: url, sessions: url } });
  // The client sends only after NetInfo's promise has resolved.
  await setImmediate();
  return monitor;
}

async function capturePayload(monitor, error) {
  monitor.reportError(error);
  return (await once(bugsnagServer, 'payload'))[0];
}

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchOverHttp);
  await once(bugsnagServer.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  jest.restoreAllMocks();
  bugsnagServer.close();
});

test('a report holds the error’s class, its stack and the breadcrumbs', async () => {
  const monitor = await startMonitor();
  monitor.leaveBreadcrumb({ type: 'import-step', step: 'mapping' });
  monitor.leaveBreadcrumb({ type: 'queue-size', size: 3 });

  const [event] = JSON.parse(await capturePayload(monitor, new RangeError('Out of range'))).events;

  expect(event.exceptions).toMatchObject([{ errorClass: 'RangeError' }]);
  expect(event.exceptions[0].stacktrace[0].file).toContain('monitor-bugsnag.test.ts');
  expect(event.breadcrumbs).toMatchObject([
    { name: 'import-step', metaData: { step: 'mapping' } },
    { name: 'queue-size', metaData: { size: 3 } },
  ]);
});

test.each([
  ['the message', new Error(`Cannot parse ${SECRET_TEXT}`)],
  ['a line of the message that resembles a stack frame', new Error(`Cannot parse\n at ${SECRET_TEXT} 10:30`)],
  ['a cause', new Error('Request failed', { cause: new Error(SECRET_TEXT) })],
  ['a cause that is not an Error', new Error('Request failed', { cause: { values: { note: SECRET_TEXT } } })],
  ['a thrown value that is not an Error', { values: SECRET_TEXT }],
])('a report holds no form value, token, code or address from %s', async (_source, error) => {
  const payload = await capturePayload(await startMonitor(), error);

  expect(SECRETS.filter((secret) => payload.includes(secret))).toEqual([]);
});

test('console output leaves no breadcrumb', async () => {
  jest.spyOn(console, 'info').mockImplementation();
  const monitor = await startMonitor();
  console.info(SECRET_TEXT);

  expect(JSON.parse(await capturePayload(monitor, new Error('Failure'))).events[0].breadcrumbs).toEqual([]);
});

test('an unreachable Bugsnag causes no error and no output', async () => {
  const consoleSpies = ['warn', 'error'].map((method) => jest.spyOn(console, method));
  const monitor = await startMonitor();
  bugsnagServer.once('connection', (socket) => socket.destroy());
  const failedRequest = new Promise((resolve) => {
    jest.mocked(fetch).mockImplementationOnce((url, options) => fetchOverHttp(url, options).finally(resolve));
  });

  monitor.reportError(new Error('Failure'));
  await failedRequest;
  await setImmediate();

  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});
