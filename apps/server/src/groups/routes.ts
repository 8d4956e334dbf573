import {
  createdTaskGroupSchema,
  createTaskGroupSchema,
  moveTaskGroupSchema,
  taskGroupSchema,
} from '@trm/domain/groups/schemas';
import { getReadContext, handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { createTaskGroup, performGroupAction } from './commands';
import { getTaskGroup } from './queries';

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

  app.get(
    '/orgs/:orgId/taskGroups/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the progress of a task sent to many',
        params: recordParamsSchema,
        response: { 200: taskGroupSchema },
      },
    },
    (request) => getTaskGroup(getReadContext(request), request.params.id),
  );

  app.patch(
    '/orgs/:orgId/taskGroups/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Move the due time of every copy that is still to do',
        params: recordParamsSchema,
        body: moveTaskGroupSchema,
        response: { 200: taskGroupSchema },
      },
    },
    ({ params, body }, reply) =>
      handleWrite(reply, (write) => performGroupAction(write, params.id, { ...body, type: 'edit' })),
  );

  app.post(
    '/orgs/:orgId/taskGroups/:id/cancel',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Cancel every copy that is not accepted',
        params: recordParamsSchema,
        response: { 200: taskGroupSchema },
      },
    },
    ({ params }, reply) => handleWrite(reply, (write) => performGroupAction(write, params.id, { type: 'cancel' })),
  );
}
