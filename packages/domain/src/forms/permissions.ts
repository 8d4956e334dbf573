import { hasPermission, type Actor } from '../members/permissions';

/** Request types belong to admins, and so do their forms. */
export function canEditTemplate(
  actor: Actor,
  templateId: string,
  requestTypes: readonly { templateId: string }[],
): boolean {
  const isRequestForm = requestTypes.some((requestType) => requestType.templateId === templateId);
  return hasPermission(actor, isRequestForm ? 'administer' : 'manageTemplates');
}
