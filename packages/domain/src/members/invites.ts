import { ConflictError, ProblemError } from '../errors';
import type { Invite } from './schemas';

/** Throws unless the account with `email` can redeem `invite` at `now`. */
export function assertRedeemable(invite: Invite, email: string, now: string): void {
  if (invite.email !== email) {
    throw new ProblemError(
      403,
      'invite-wrong-address',
      'This invite is for a different e-mail address. Sign in with the address it was sent to.',
    );
  }
  if (invite.used) throw new ConflictError('invite-used', 'This invite has already been used.');
  if (invite.revoked) {
    throw new ConflictError('invite-revoked', 'This invite was revoked. Ask your admin for a new one.');
  }
  if (invite.expiresAt <= now) {
    throw new ConflictError('invite-expired', 'This invite has expired. Ask your admin for a new one.');
  }
}
