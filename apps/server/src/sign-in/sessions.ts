import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@trm/domain/durations';
import { NotAMemberError, ProblemError } from '@trm/domain/errors';
import type { Actor } from '@trm/domain/members/permissions';
import type { Session } from '@trm/domain/sign-in/schemas';
import type { Services } from '../services';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
// Renewing on every request would turn each read into a write.
const RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

export interface AuthenticatedSession {
  accountId: string;
  /** The account's active membership of the requested organisation, if any. */
  actor: Actor | null;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Creates a session for the verified address `email`, and its account on first sign-in. */
export async function createSession({ db, clock }: Services, email: string): Promise<Session> {
  const now = clock.getNow();
  const account = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      accountId: account.id,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  return { token, memberId: account.id };
}

export async function deleteSession({ db }: Services, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

/** Never cached, so that sign-out and deactivation apply to the very next request. */
export async function authenticateToken(
  { db, clock, loadSession }: Services,
  token: string,
  orgId: string | null,
): Promise<AuthenticatedSession> {
  const now = clock.getNow();
  const tokenHash = hashToken(token);
  const session = await loadSession({ tokenHash, orgId });
  if (!session || session.expiresAt <= now) throw new ProblemError(401, 'unauthenticated', 'Sign in to continue.');

  if (Date.parse(session.expiresAt) - Date.parse(now) < SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS) {
    const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
    await db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }

  return { accountId: session.accountId, actor: session.actor };
}

export function requireActor({ actor }: AuthenticatedSession): Actor {
  if (!actor) throw new NotAMemberError();
  return actor;
}
