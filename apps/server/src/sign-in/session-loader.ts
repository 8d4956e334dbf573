import type { Actor } from '@trm/domain/members/permissions';
import { createBatchLoader } from '../db/batch-loader';
import type { Database } from '../db/database';
import { fixedSql } from '../db/expressions';

interface SessionKey {
  tokenHash: Buffer;
  orgId: string | null;
}

interface StoredSession {
  accountId: string;
  expiresAt: string;
  /** The account's active membership of the key's organisation, if any. */
  actor: Actor | null;
}

export type SessionLoader = (key: SessionKey) => Promise<StoredSession | undefined>;

async function loadSessions(db: Database, keys: readonly SessionKey[]): Promise<(StoredSession | undefined)[]> {
  const records = keys.map(({ tokenHash, orgId }, index) => ({ index, hash: tokenHash.toString('hex'), org: orgId }));
  // The `limit` keeps each key to its own index look-ups, where PostgreSQL might otherwise scan both tables.
  const { rows } = await db.executeQuery(fixedSql<StoredSession & { index: number }>`
    select key.index, session.*
    from json_to_recordset(${JSON.stringify(records)}) as key (index integer, hash text, org uuid), lateral (
      select account_id, expires_at, (
        select json_build_object('id', id, 'orgId', org_id, 'name', name, 'roles', roles)
        from members where org_id = key.org and id = account_id and active
      ) as actor
      from sessions where token_hash = decode(key.hash, 'hex') limit 1
    ) as session
  `);
  const sessionsByIndex = new Map(rows.map((row) => [row.index, row]));
  return keys.map((_, index) => sessionsByIndex.get(index));
}

export function createSessionLoader(db: Database): SessionLoader {
  return createBatchLoader(db, loadSessions);
}
