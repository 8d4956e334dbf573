import { ForbiddenError } from '../errors';
import type { Member, Role } from './schemas';

/** The member on whose behalf a rule is evaluated. */
export type Actor = Pick<Member, 'id' | 'orgId' | 'name' | 'roles'>;

const ROLES_BY_PERMISSION = {
  administer: ['admin'],
  createTasks: ['creator'],
  completeTasks: ['assignee'],
  reviewTasks: ['creator', 'admin'],
  manageTemplates: ['creator', 'admin'],
  decideRequests: ['approver', 'admin'],
  viewEmails: ['creator', 'admin'],
  viewAbsences: ['creator', 'approver', 'admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(member: Pick<Member, 'roles'>, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].some((role) => member.roles.includes(role));
}

export function assertPermission(member: Pick<Member, 'roles'>, permission: Permission): void {
  if (!hasPermission(member, permission)) throw new ForbiddenError();
}

export function isAssignable(member: Pick<Member, 'active' | 'roles'>): boolean {
  return member.active && hasPermission(member, 'completeTasks');
}
