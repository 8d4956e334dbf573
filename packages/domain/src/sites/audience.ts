import { z } from 'zod';
import { isAssignable } from '../members/permissions';
import type { Member } from '../members/schemas';
import { idSchema } from '../primitives';
import type { Site } from './schemas';

export const MAX_AUDIENCE_IDS = 1000;

/** Who receives a task or a schedule's runs. */
export const audienceSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('members'),
    memberIds: z.array(idSchema).min(1, 'Choose who should do this').max(MAX_AUDIENCE_IDS),
  }),
  z.object({
    type: z.enum(['site_leads', 'site_members']),
    siteIds: z.array(idSchema).min(1, 'Choose at least one site').max(MAX_AUDIENCE_IDS),
  }),
]);
export type Audience = z.infer<typeof audienceSchema>;

export interface Recipient {
  member: Member;
  /** The site through which `member` was selected; null if selected directly. */
  site: Site | null;
}

/**
 * Expands `audience` to its assignable members, one task each.
 * The lead of two selected sites is listed for both, because each site needs its own answer.
 */
export function resolveAudience(audience: Audience, members: readonly Member[], sites: readonly Site[]): Recipient[] {
  const assignableMembers = members.filter(isAssignable);
  if (audience.type === 'members') {
    const memberIds = new Set(audience.memberIds);
    return assignableMembers.filter(({ id }) => memberIds.has(id)).map((member) => ({ member, site: null }));
  }

  const siteIds = new Set(audience.siteIds);
  const selectedSites = new Map(sites.filter(({ id }) => siteIds.has(id)).map((site) => [site.id, site]));
  return assignableMembers.flatMap((member) => {
    const memberSites = member.siteIds.flatMap((siteId) => selectedSites.get(siteId) ?? []);
    const recipientSites =
      audience.type === 'site_leads'
        ? memberSites.filter(({ leadId }) => leadId === member.id)
        : memberSites.slice(0, 1);
    return recipientSites.map((site) => ({ member, site }));
  });
}
