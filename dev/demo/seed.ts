import type { Services } from '@trm/server/services';
import { seedChain } from './chain';
import { seedOrganisation } from './organisation';
import { seedRequests } from './requests';
import { seedSchedules } from './schedules';
import { seedTasks } from './tasks';

/** Adds the demo organisation to a database that has no organisation yet. */
export async function seedDemoOnce(services: Services): Promise<void> {
  if (await services.db.selectFrom('organisations').select('id').limit(1).executeTakeFirst()) return;
  const demo = await seedOrganisation(services);
  for (const seedFeature of [seedChain, seedTasks, seedRequests, seedSchedules]) await seedFeature(demo);
}
