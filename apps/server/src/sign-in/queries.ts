import type { Account } from '@trm/domain/sign-in/schemas';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/database';

export function getAccount(db: Database, accountId: string): Promise<Account> {
  const organisations = db
    .selectFrom('organisations')
    .innerJoin('members', 'members.orgId', 'organisations.id')
    .select(['organisations.id', 'organisations.name'])
    .where('members.id', '=', accountId)
    .where('members.active', '=', true)
    .orderBy('organisations.name');
  return db
    .selectFrom('accounts')
    .select(['id as memberId', 'email', jsonArrayFrom(organisations).as('organisations')])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
}
