import { resolveAudience, type Audience, type Recipient } from '@trm/domain/sites/audience';
import { sql, type SqlBool } from 'kysely';
import { isAnyOf } from '../db/expressions';
import type { Write } from '../db/write';
import { lockMembers, selectMembers } from '../members/queries';
import { ValidationError } from '@trm/domain/errors';
import { selectSites } from './queries';

function assertAllFound(ids: readonly string[], foundCount: number): void {
  if (foundCount < new Set(ids).size)
    throw new ValidationError({ audience: 'Choose people and sites of this organisation' });
}

/** Resolves `audience` and locks its members. Refuses ids that the organisation does not have. */
export async function lockRecipients(write: Write, audience: Audience): Promise<Recipient[]> {
  if (audience.type === 'members') {
    const members = await lockMembers(write, audience.memberIds);
    assertAllFound(audience.memberIds, members.size);
    return resolveAudience(audience, [...members.values()], []);
  }

  const { db, orgId } = write;
  const members = await selectMembers(db, orgId)
    .where(sql<SqlBool>`site_ids && ${audience.siteIds}`)
    .orderBy('id')
    .forShare()
    .execute();
  const sites = await selectSites(db, orgId).where(isAnyOf('id', audience.siteIds)).execute();
  assertAllFound(audience.siteIds, sites.length);
  return resolveAudience(audience, members, sites);
}
