import { requireSuccess } from '../http';
import { uploadPhoto } from '../photos';
import { getRequestType, postLeave, postPettyCash, setApprovers } from '../requests';
import { buildScheduleBody } from '../schedules';
import type { TestServer } from '../server';
import { createAccount, createShop } from '../shop';
import { createSite } from '../sites';

/** Appears in every record that only its parties and admins may see. */
export const PRIVATE_TEXT = 'Confidential';
export const DUE_AT = '2999-01-01T00:00:00Z';

export type SampleOrganisation = Awaited<ReturnType<typeof createSampleOrganisation>>;

/**
 * An organisation with one member per role, and one record of each kind between them.
 * `unrelated` holds every role but admin and is a party to no record.
 */
export async function createSampleOrganisation(server: TestServer) {
  const shop = await createShop(server);
  const admin = await shop.addMember('Admin', ['admin']);
  const creator = await shop.addMember('Creator', ['creator']);
  const assignee = await shop.addMember('Assignee', ['assignee']);
  const approver = await shop.addMember('Approver', ['approver']);
  const unrelated = await shop.addMember('Unrelated', ['creator', 'assignee', 'approver']);
  for (const typeName of ['Leave', 'Petty cash']) await setApprovers(shop, typeName, [approver]);

  const templateBody = {
    name: 'Check',
    fields: [
      { id: 'note', label: 'Note', type: 'text' },
      { id: 'shelf', label: 'Shelf', type: 'photo' },
    ],
  };
  const template = await requireSuccess(creator.post('/templates', templateBody));
  const content = { title: PRIVATE_TEXT, templateId: template.id };
  const columns = { title: 'Item', assignee: 'Staff', dueDate: 'Due' };
  const bodies = {
    templates: templateBody,
    tasks: { ...content, assigneeId: assignee.id, dueAt: DUE_AT },
    taskGroups: { ...content, audience: { type: 'members', memberIds: [assignee.id] }, dueAt: DUE_AT },
    schedules: buildScheduleBody({ ...content, assigneeId: assignee.id }),
    mappings: { name: 'Till', columns },
    imports: {
      fileName: `${PRIVATE_TEXT}.csv`,
      headers: Object.values(columns),
      rows: [{ row: 2, cells: [PRIVATE_TEXT, assignee.email, '2099-01-01'] }],
      mapping: { columns },
    },
  };

  const createRecord = (resource: keyof typeof bodies, overrides = {}) =>
    requireSuccess(creator.post(`/${resource}`, { ...bodies[resource], ...overrides }));
  const createRequest = () => requireSuccess(postPettyCash(assignee, { values: { purpose: PRIVATE_TEXT } }));

  const photo = await requireSuccess(uploadPhoto(assignee));
  async function createSubmittedTask() {
    const { id } = await createRecord('tasks');
    return requireSuccess(
      assignee.post(`/tasks/${id}/submit`, { values: { note: PRIVATE_TEXT, shelf: [photo.path] } }),
    );
  }

  async function createInvite() {
    const { email, token } = await createAccount(server);
    return { ...(await requireSuccess(admin.post('/invites', { email, roles: ['assignee'] }))), inviteeToken: token };
  }

  return {
    shop,
    members: { admin, creator, assignee, approver, unrelated },
    bodies,
    createRecord,
    createRequest,
    createSubmittedTask,
    createInvite,
    template,
    photo,
    task: await createSubmittedTask(),
    group: await createRecord('taskGroups'),
    schedule: await createRecord('schedules'),
    batch: await createRecord('imports'),
    leave: await requireSuccess(postLeave(assignee, '2099-01-01', '2099-01-02')),
    requestType: await getRequestType(admin, 'Petty cash'),
    request: await createRequest(),
    site: await createSite(shop, 'North', shop.manager),
  };
}
