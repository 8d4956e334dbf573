import { randomUUID } from 'node:crypto';
import { formFieldSchema } from '../src/forms/schemas';
import type { Member } from '../src/members/schemas';

export const ORG_ID = '00000000-0000-4000-8000-000000000001';

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    name: 'Ana',
    email: null,
    roles: ['assignee'],
    active: true,
    siteIds: [],
    ...overrides,
  };
}

export function buildField(overrides: object) {
  return formFieldSchema.parse({ id: 'answer', label: 'Answer', ...overrides });
}
