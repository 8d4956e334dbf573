import { memberSchema, updateMemberSchema } from '@trm/domain/members/schemas';
import { registerReadRoutes } from '../http/read-routes';
import { handleWrite, recordParamsSchema, type App } from '../http/routing';
import { MEMBERSHIP_LOCK, updateMember } from './commands';
import { loadMembers } from './queries';

export function registerMemberRoutes(app: App): void {
  registerReadRoutes(app, {
    path: 'members',
    recordName: 'member',
    access: 'member',
    schema: memberSchema,
    loadRecords: loadMembers,
  });

  app.patch(
    '/orgs/:orgId/members/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change a member. Only admins may change more than their own name.',
        params: recordParamsSchema,
        body: updateMemberSchema,
        response: { 200: memberSchema },
      },
    },
    (request, reply) =>
      handleWrite(reply, (write) => updateMember(write, request.params.id, request.body), {
        lockName: MEMBERSHIP_LOCK,
      }),
  );
}
