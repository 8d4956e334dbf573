import type { Services } from '@trm/server/services';
import { seedOrganisation } from './organisation';
import { seedTasks } from './tasks';

/** Adds the demo organisation to a database that has no organisation yet. */
export async function seedDemoOnce(services: Services): Promise<void> {
  if (await services.db.selectFrom('organisations').select('id').limit(1).executeTakeFirst()) return;
  const demo = await seedOrganisation(services);
  await seedTasks(demo);
}
