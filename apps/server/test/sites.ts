import { requireSuccess } from './http';
import type { Shop } from './shop';

/** Creates the site `name`, with its code derived from the name. */
export function createSite(shop: Shop, name: string, lead: { id: string }, members: { id: string }[] = []) {
  return requireSuccess(
    shop.manager.post('/sites', {
      name,
      code: `S-${name}`,
      timezone: 'Europe/London',
      leadId: lead.id,
      memberIds: members.map(({ id }) => id),
    }),
  );
}
