import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@trm/domain/durations';
import { ProblemError } from '@trm/domain/errors';
import { SIGN_IN_CODE_LENGTH, type CreateSessionInput } from '@trm/domain/sign-in/schemas';
import type { Database } from '../db/database';
import { acquireLock } from '../db/locks';
import type { Services } from '../services';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_UNUSED_CODES_PER_ADDRESS = 5;
const MAX_UNUSED_CODES_PER_IP = 500;
export const CODE_LIMIT_WINDOW_MS = HOUR_MS;

// Keyed, because an unkeyed hash of 8 digits is reversed in seconds.
function hashCode(secret: string, { email, code }: CreateSessionInput): Buffer {
  return createHmac('sha256', secret).update(`${email}\n${code}`).digest();
}

async function countUnusedCodes(
  db: Database,
  column: 'email' | 'ipAddress',
  value: string,
  now: string,
): Promise<number> {
  const { codeCount } = await db
    .selectFrom('signInCodes')
    .select((eb) => eb.fn.countAll<number>().as('codeCount'))
    .where(column, '=', value)
    .where('used', '=', false)
    .where('createdAt', '>', addMilliseconds(now, -CODE_LIMIT_WINDOW_MS))
    .executeTakeFirstOrThrow();
  return codeCount;
}

async function storeCode(
  { db, clock, settings }: Services,
  input: CreateSessionInput,
  ipAddress: string,
): Promise<string> {
  const id = randomUUID();
  const now = clock.getNow();
  const { email } = input;
  await db.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `sign-in:${email}`);
    if (
      (await countUnusedCodes(transaction, 'email', email, now)) >= MAX_UNUSED_CODES_PER_ADDRESS ||
      (await countUnusedCodes(transaction, 'ipAddress', ipAddress, now)) >= MAX_UNUSED_CODES_PER_IP
    ) {
      throw new ProblemError(
        429,
        'too-many-codes',
        'Too many codes were requested. Use the latest one, or try again in an hour.',
      );
    }
    const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
    await transaction
      .insertInto('signInCodes')
      .values({ id, email, ipAddress, codeHash: hashCode(settings.APP_SECRET, input), createdAt: now, expiresAt })
      .execute();
  });
  return id;
}

/** Sends inline rather than through the job queue, so that the caller learns when SMTP is unavailable. */
export async function sendSignInCode(services: Services, email: string, ipAddress: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeId = await storeCode(services, { email, code }, ipAddress);
  try {
    await services.mailer.sendMail({
      to: email,
      subject: 'Your sign-in code',
      text: [
        `Your sign-in code is ${code}`,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this e-mail.',
      ].join('\n\n'),
    });
  } catch (err) {
    services.logger.error({ err }, 'SMTP delivery of a sign-in code failed');
    // An undelivered code must not count against the address's limit.
    await services.db.deleteFrom('signInCodes').where('id', '=', codeId).execute();
    throw new ProblemError(503, 'mail-unavailable', 'We can’t send e-mail right now. Try again in a few minutes.');
  }
}

/** Marks the code as used, or throws a 401. Each call costs one attempt on every live code of the address. */
export async function consumeSignInCode({ db, clock, settings }: Services, input: CreateSessionInput): Promise<void> {
  const now = clock.getNow();
  // One statement counts and compares, so that parallel guesses cannot exceed the limit.
  const liveCodes = await db
    .updateTable('signInCodes')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      used: eb('codeHash', '=', hashCode(settings.APP_SECRET, input)).$castTo<boolean>(),
    }))
    .where('id', 'in', (eb) =>
      eb
        .selectFrom('signInCodes')
        .select('id')
        .where('email', '=', input.email)
        .where('used', '=', false)
        .where('expiresAt', '>', now)
        .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
        .orderBy('id')
        .forUpdate(),
    )
    .returning('used')
    .execute();
  if (liveCodes.some(({ used }) => used)) return;

  const message =
    liveCodes.length > 0
      ? 'That code is not right. Check the e-mail and try again.'
      : 'That code has expired or was tried too often. Ask for a new one.';
  throw new ProblemError(401, 'invalid-code', message, { code: message });
}
