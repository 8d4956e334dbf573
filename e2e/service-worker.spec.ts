import { appendFile, cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { startTestServer } from '@trm/server/test/server';
import { fillField, getField, pressButton } from './support/actions';
import { test as baseTest, expect, WEB_APP_DIRECTORY } from './support/fixtures';
import { openNewTab, waitForServiceWorker } from './support/offline';

const test = baseTest.extend({
  /** A server with its own copy of the web app, so that a test can publish a release. */
  releaseServer: async ({}, use) => {
    const webAppDirectory = await mkdtemp(join(tmpdir(), 'trm-release-'));
    await cp(WEB_APP_DIRECTORY, webAppDirectory, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const server = await startTestServer({ webAppDirectory });
    const publishRelease = () => appendFile(join(webAppDirectory, 'service-worker.js'), '\n// Another release');
    await use({ url: server.url, publishRelease });
    await server.stop();
    await rm(webAppDirectory, { recursive: true });
  },
});

test('every bundle and font is cached, and no API response', async ({ ana, openApp }) => {
  const page = await openApp(ana, '/', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await Promise.all([page.waitForResponse(/\/changes/), page.reload()]);

  const cachedUrls = await page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => url);
  });
  const hashedFileNames = (await readdir(WEB_APP_DIRECTORY, { recursive: true }))
    .filter((path) => /[0-9a-f]{32}\.(js|ttf|woff2)$/.test(path))
    .map((path) => basename(path));
  expect(hashedFileNames.length).toBeGreaterThan(2);
  expect(cachedUrls.map((url) => basename(url))).toEqual(expect.arrayContaining(hashedFileNames));
  expect(cachedUrls.filter((url) => url.includes('/orgs/'))).toEqual([]);
});

test('a new release waits while a tab holds input, then loads in every tab', async ({ releaseServer, openApp }) => {
  const page = await openApp(null, '/', { serviceWorkers: 'allow', baseURL: releaseServer.url });
  await waitForServiceWorker(page);
  const idleTab = await openNewTab(page);
  await page.clock.install();
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail address', 'ana@');

  await releaseServer.publishRelease();
  await page.clock.fastForward('01:00:00');
  await expect.poll(() => page.evaluate(async () => (await navigator.locks.query()).pending.length)).toBe(2);
  await expect(getField(page, 'E-mail address')).toHaveValue('ana@');

  await fillField(page, 'E-mail address', '');
  await Promise.all([page.waitForEvent('load'), idleTab.waitForEvent('load'), page.clock.fastForward('05:00')]);
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
});
