import { ValidationError } from '../errors';
import type { Member } from '../members/schemas';
import type { Site } from './schemas';

const IDENTIFYING_FIELDS = ['name', 'code'] as const;

function normaliseIdentifier(identifier: string): string {
  return identifier.normalize().toLowerCase();
}

/** An import names a site by its code or its name, so neither may equal either of another site's. */
export function assertUniqueSite(site: Site, sites: readonly Omit<Site, 'memberIds'>[]): void {
  const otherSites = sites.filter(({ id }) => id !== site.id);
  for (const field of IDENTIFYING_FIELDS) {
    const identifier = normaliseIdentifier(site[field]);
    const duplicate = otherSites.find(({ name, code }) => [name, code].map(normaliseIdentifier).includes(identifier));
    if (duplicate) {
      const message = `${duplicate.name} (${duplicate.code}) already uses this. Choose another ${field}.`;
      throw new ValidationError({ [field]: message }, 'duplicate-site');
    }
  }
}

export function assertCanLead(member: Member | undefined): void {
  if (!member?.active) throw new ValidationError({ leadId: 'Choose an active member as the lead' });
}

/** The lead is always a member. A closed site has none, so no new task can be assigned through it. */
export function resolveSiteMemberIds({ closed, leadId, memberIds }: Site): string[] {
  return closed ? [] : [...new Set([leadId, ...memberIds])].sort();
}
