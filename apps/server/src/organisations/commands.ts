import { ROLES } from '@trm/domain/members/schemas';
import type { CreateOrganisationInput, Organisation, UpdateOrganisationInput } from '@trm/domain/organisations/schemas';
import type { Write } from '../db/write';
import { addMember } from '../members/commands';
import { createDefaultRequestTypes } from '../requests/type-commands';

export async function createOrganisation(
  write: Write,
  accountId: string,
  input: CreateOrganisationInput,
): Promise<Organisation> {
  const { db, orgId, now } = write;
  const { name, timezone, currency } = input;
  const organisation = { id: orgId, name, timezone, currency, createdAt: now };
  await db.insertInto('organisations').values(organisation).execute();
  await db.insertInto('organisationVersions').values({ orgId, version: 0, changedAt: now }).execute();
  await addMember(write, { id: accountId, name: input.memberName, roles: [...ROLES] });
  await createDefaultRequestTypes(write, accountId);
  write.recordChange('organisation', orgId, [orgId]);
  return organisation;
}

export function updateOrganisation(write: Write, input: UpdateOrganisationInput): Promise<Organisation> {
  const { db, orgId } = write;
  write.recordChange('organisation', orgId, [orgId]);
  return db
    .updateTable('organisations')
    .set((eb) => ({ ...input, name: input.name ?? eb.ref('name') }))
    .where('id', '=', orgId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
