import { ValidationError } from '@trm/domain/errors';
import { assertCanLead, assertUniqueSite, resolveSiteMemberIds } from '@trm/domain/sites/rules';
import type { CreateSiteInput, Site, UpdateSiteInput } from '@trm/domain/sites/schemas';
import { omit, xor } from 'es-toolkit';
import { updateRows } from '../db/bulk';
import { isAnyOf } from '../db/expressions';
import { requireRecord } from '../db/selection';
import type { Write } from '../db/write';
import { lockMember, selectMembers } from '../members/queries';
import { refreshSiteSchedules } from '../schedules/commands';
import { selectSites } from './queries';

/** Adds `siteId` to those of `memberIds` who lack it, and removes it from the others. */
async function toggleMembership(write: Write, siteId: string, memberIds: readonly string[]): Promise<void> {
  const { db, orgId } = write;
  const members = await selectMembers(db, orgId)
    .where(isAnyOf('id', memberIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (members.length < memberIds.length) {
    throw new ValidationError({ memberIds: 'Choose members of this organisation' });
  }
  const rows = members.map(({ id, siteIds }) => ({ id, siteIds: xor(siteIds, [siteId]) }));
  await updateRows(db, 'members', orgId, rows);
  for (const { id } of members) write.recordChange('member', id, [orgId]);
}

/** `write` must hold `MEMBERSHIP_LOCK`, because the uniqueness rule spans every site. */
async function saveSite(write: Write, storedSite: Site | null, requestedSite: Site): Promise<Site> {
  const { db, orgId } = write;
  const site = { ...requestedSite, memberIds: resolveSiteMemberIds(requestedSite) };
  assertUniqueSite(site, await db.selectFrom('sites').selectAll().where('orgId', '=', orgId).execute());
  if (site.leadId !== storedSite?.leadId) assertCanLead(await lockMember(write, site.leadId));
  await toggleMembership(write, site.id, xor(storedSite?.memberIds ?? [], site.memberIds));

  const row = omit(site, ['memberIds']);
  if (storedSite) await updateRows(db, 'sites', orgId, [row]);
  else await db.insertInto('sites').values(row).execute();
  write.recordChange('site', site.id, [orgId]);
  return site;
}

export function createSite(write: Write, { id = write.createId(), ...details }: CreateSiteInput): Promise<Site> {
  return saveSite(write, null, { ...details, id, orgId: write.orgId, closed: false });
}

export async function updateSite(write: Write, siteId: string, input: UpdateSiteInput): Promise<Site> {
  const storedSite = requireRecord(await selectSites(write.db, write.orgId).where('id', '=', siteId).execute(), 'site');
  const site = await saveSite(write, storedSite, { ...storedSite, ...input });
  if (site.timezone !== storedSite.timezone) await refreshSiteSchedules(write, siteId);
  return site;
}
