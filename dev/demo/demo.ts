import { addMilliseconds, HOUR_MS } from '@trm/domain/durations';
import type { Template } from '@trm/domain/forms/schemas';
import type { STARTER_TEMPLATES } from '@trm/domain/forms/starters';
import { runMemberWrite, type MemberWrite } from '@trm/server/db/write';
import type { Services } from '@trm/server/services';
import type { PersonKey } from './people';

export interface Demo {
  services: Services;
  orgId: string;
  memberIds: Record<PersonKey, string>;
  templates: Record<keyof typeof STARTER_TEMPLATES, Template>;
}

/** The instant `hours` after the start of the current hour. Negative is in the past. */
export function getRelativeInstant(hours: number): string {
  return addMilliseconds(new Date(new Date().setMinutes(0, 0, 0)).toISOString(), hours * HOUR_MS);
}

/** Runs `operation` on the real write path as `person`, with the clock set to `now`. */
export async function writeAs<Outcome>(
  { services, orgId, memberIds }: Omit<Demo, 'templates'>,
  person: PersonKey,
  now: string,
  operation: (write: MemberWrite) => Promise<Outcome>,
): Promise<Outcome> {
  const clock = { getNow: () => now };
  return (await runMemberWrite({ ...services, clock }, { orgId, actorId: memberIds[person] }, operation)).outcome;
}

/** `writeAs` without notifications, since weeks of them would fill every inbox. */
export function writeHistory<Outcome>(
  demo: Demo,
  person: PersonKey,
  now: string,
  operation: (write: MemberWrite) => Promise<Outcome>,
): Promise<Outcome> {
  return writeAs(demo, person, now, (write) => operation({ ...write, queueNotification: () => undefined }));
}
