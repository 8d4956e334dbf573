import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { openFeed } from '../feed';
import { test } from '../fixtures';

const TEMPLATE_COUNT = 30;
const ABNORMAL_CLOSURE = 1006;

test('a socket that does not read is dropped, while one that reads is served', async ({ server, shop, ana }) => {
  const [slowFeed, healthyFeed] = [await openFeed(server.url, ana), await openFeed(server.url, shop.manager)];
  slowFeed.socket.pause();

  // Each template is pushed as 1.6 MB, so together they exceed the kernel's socket buffers.
  const options = range(200).map((index) => String(index).padEnd(200, 'x'));
  const fields = range(20).map((index) => ({ id: `f${index}`, label: 'Choice', type: 'single_choice', options }));
  for (let index = 0; index < TEMPLATE_COUNT; index++)
    await healthyFeed.waitForChange((await shop.createTemplate(fields)).id);

  slowFeed.socket.resume();
  expect(await slowFeed.closeCode).toBe(ABNORMAL_CLOSURE);
  expect(slowFeed.frames.length).toBeLessThan(TEMPLATE_COUNT);
});
