import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from './server';
import { createShop, type Shop, type ShopMember } from './shop';

/** One server and database per test file, and one organisation per test. `ana` is an assignee in it. */
export const test = baseTest.extend<{ server: TestServer; shop: Shop; ana: ShopMember }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  shop: async ({ server }, use) => {
    server.clock.reset();
    await use(await createShop(server));
  },
  ana: async ({ shop }, use) => {
    await use(await shop.addMember('Ana'));
  },
});
