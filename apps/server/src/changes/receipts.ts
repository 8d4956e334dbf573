import type { ReadContext } from '../db/selection';

/** Lists those of `idempotencyKeys` under which a write of the actor has committed. */
export async function listConfirmedKeys({ db, actor }: ReadContext, idempotencyKeys: string[]): Promise<string[]> {
  const receipts = await db
    .selectFrom('receipts')
    .select('key')
    .where('orgId', '=', actor.orgId)
    .where('memberId', '=', actor.id)
    .where('key', 'in', idempotencyKeys)
    .execute();
  return receipts.map(({ key }) => key);
}
