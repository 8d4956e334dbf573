import { randomUUID } from 'node:crypto';
import { templateInputSchema } from '@trm/domain/forms/schemas';
import { STARTER_TEMPLATES } from '@trm/domain/forms/starters';
import { runWrite } from '@trm/server/db/write';
import { createTemplate } from '@trm/server/forms/commands';
import { addMember } from '@trm/server/members/commands';
import { createOrganisation } from '@trm/server/organisations/commands';
import type { Services } from '@trm/server/services';
import { createSession } from '@trm/server/sign-in/sessions';
import { getRelativeInstant, writeAs, type Demo } from './demo';
import { DEMO_PEOPLE } from './people';

async function mapValuesInOrder<Key extends string, Value, Result>(
  values: Record<Key, Value>,
  transform: (value: Value) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const results: Record<string, Result> = {};
  for (const [key, value] of Object.entries<Value>(values)) results[key] = await transform(value);
  return results;
}

export async function seedOrganisation(services: Services): Promise<Demo> {
  const orgId = randomUUID();
  const people = await mapValuesInOrder(DEMO_PEOPLE, async ({ name, email, roles }) => {
    const { memberId } = await createSession(services, email);
    return { id: memberId, name, roles };
  });
  const { maria, ...staff } = people;

  await runWrite(services, { orgId }, async (write) => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    await createOrganisation(write, maria.id, {
      name: 'Corner Larder',
      memberName: maria.name,
      timezone: timeZone,
      currency: 'GBP',
    });
    for (const member of Object.values(staff)) await addMember(write, member);
  });

  const demo = { services, orgId, memberIds: await mapValuesInOrder(people, ({ id }) => Promise.resolve(id)) };
  const templates = await writeAs(demo, 'maria', getRelativeInstant(-24 * 40), (write) =>
    mapValuesInOrder(STARTER_TEMPLATES, (starter) => createTemplate(write, templateInputSchema.parse(starter))),
  );
  return { ...demo, templates };
}
