import { createdTaskGroupSchema, createTaskGroupSchema } from '@trm/domain/groups/schemas';
import { handleWrite, orgParamsSchema, type App } from '../http/routing';
import { createTaskGroup } from './commands';

export function registerGroupRoutes(app: App): void {
  app.post(
    '/orgs/:orgId/taskGroups',
    {
      config: { access: 'createTasks' },
      schema: {
        summary: 'Send one task to many people',
        params: orgParamsSchema,
        body: createTaskGroupSchema,
        response: { 201: createdTaskGroupSchema },
      },
    },
    (request, reply) => handleWrite(reply.code(201), (write) => createTaskGroup(write, request.body)),
  );
}
