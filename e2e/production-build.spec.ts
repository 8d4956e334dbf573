import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getRow, getTaskDetail } from './support/actions';
import { expect, test, WEB_APP_DIRECTORY } from './support/fixtures';

const resolvePath = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

async function listBundledSources(directory: string) {
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(mapNames.map((name) => readFile(join(directory, name), 'utf8')));
  return sourceMaps.flatMap((json) => JSON.parse(json).sources).filter((source) => !source.includes('node_modules'));
}

for (const [bundleName, directory, entryPoint] of [
  ['server', 'apps/server/dist', 'src/main.ts'],
  ...['android', 'ios', 'web'].map((platform) => [
    platform,
    `apps/mobile/.cache/bundles/_expo/static/js/${platform}`,
    'mobile/index.ts',
  ]),
]) {
  test(`the ${bundleName} bundle holds nothing from dev or test`, async () => {
    const sources = await listBundledSources(resolvePath(directory));
    expect(sources).toContainEqual(expect.stringContaining(entryPoint));
    expect(sources.filter((source) => /(^|\/)(dev|test|e2e|bench)\/|\.test\./.test(source))).toEqual([]);
  });
}

test('scripts are served compressed and cached for good', async ({ server }) => {
  const scriptDirectory = '_expo/static/js/web';
  const scriptName = (await readdir(join(WEB_APP_DIRECTORY, scriptDirectory))).find((name) => name.endsWith('.js'));
  const { headers } = await fetch(`${server.url}/${scriptDirectory}/${scriptName}`, {
    method: 'HEAD',
    headers: { 'accept-encoding': 'br' },
  });
  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toContain('immutable');
});

for (const path of ['/', '/tasks/new', '/service-worker.js']) {
  test(`${path} is revalidated, so that a new release is noticed`, async ({ server }) => {
    const response = await fetch(server.url + path, { headers: { accept: 'text/html' } });
    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-cache']);
  });
}

test('the content security policy blocks an inline script', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.addScriptTag({ content: 'document.title = "changed"' })).rejects.toThrow('Content Security Policy');
});

test('markup in a task is shown as text', async ({ shop, ana, openApp }) => {
  const description = '<img src=x onerror="alert(1)"> &amp; <b>bold</b>';
  const task = await shop.createTask(ana, { description });
  const page = await openApp(ana);
  await getRow(page, task.title).click();
  await expect(getTaskDetail(page)).toContainText(description);
});
