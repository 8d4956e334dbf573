import type { Role } from '@trm/domain/members/schemas';

interface DemoPerson {
  name: string;
  email: string;
  roles: Role[];
}

/** Fictional people. The first creates the organisation. */
export const DEMO_PEOPLE = {
  maria: { name: 'Maria Keane', email: 'maria@example.com', roles: ['admin', 'creator', 'assignee', 'approver'] },
  ana: { name: 'Ana Silva', email: 'ana@example.com', roles: ['assignee'] },
  ben: { name: 'Ben Okafor', email: 'ben@example.com', roles: ['assignee'] },
  priya: { name: 'Priya Nair', email: 'priya@example.com', roles: ['creator', 'assignee', 'approver'] },
  tomasz: { name: 'Tomasz Wrona', email: 'tomasz@example.com', roles: ['assignee'] },
  hana: { name: 'Hana Sato', email: 'hana@example.com', roles: ['assignee'] },
  leo: { name: 'Leo Marsh', email: 'leo@example.com', roles: ['assignee'] },
  zoe: { name: 'Zoë Adeyemi', email: 'zoe@example.com', roles: ['assignee'] },
  imran: { name: 'Imran Shah', email: 'imran@example.com', roles: ['assignee'] },
  carla: { name: 'Carla Ruiz', email: 'carla@example.com', roles: ['assignee'] },
} satisfies Record<string, DemoPerson>;

export type PersonKey = keyof typeof DEMO_PEOPLE;
