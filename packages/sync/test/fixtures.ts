import { test as serverTest } from '@trm/server/test/fixtures';
import { createDevice } from './device';

/** Adds Ana's `device`, and her open `countTask`, whose form has the mandatory number field `count`. */
export const test = serverTest.extend({
  device: async ({ server, ana }, use) => {
    await use(createDevice(server, ana));
  },
  countTask: async ({ shop, ana }, use) => {
    await use(await shop.createTask(ana, { templateId: (await shop.createTemplate()).id }));
  },
});

export const fetchTask = async (shop, task) => (await shop.manager.get(`/tasks/${task.id}`)).body;
