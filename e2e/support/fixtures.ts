import { fileURLToPath } from 'node:url';
import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '@trm/server/test/server';
import { createShop, type Shop, type ShopMember } from '@trm/server/test/shop';
import { VIEWPORTS } from './screens';

export { expect };

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

/** Opens the production web build in a new browser profile, signed in as `member` unless that is null. */
type OpenApp = (member: ShopMember | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

function createStorageState(origin: string, { token, id: memberId, orgId }: ShopMember) {
  const session = {
    name: 'session\\session',
    value: JSON.stringify({ token, memberId, orgId, openedOrgIds: [orgId] }),
  };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}

export const test = baseTest.extend<{ shop: Shop; ana: ShopMember; openApp: OpenApp }, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ webAppDirectory: WEB_APP_DIRECTORY });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  shop: async ({ server }, use) => {
    await use(await createShop(server));
  },
  ana: async ({ shop }, use) => {
    await use(await shop.addMember('Ana'));
  },
  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (member, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: VIEWPORTS.tablet,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        // Precaching every file would slow down each test. Tests of offline starts allow it.
        serviceWorkers: 'block',
        storageState: member ? createStorageState(server.url, member) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.reset();
    expect(uncaughtErrors).toEqual([]);
  },
});
