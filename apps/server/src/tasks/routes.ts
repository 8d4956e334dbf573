import { createPageSchema } from '@trm/domain/pagination';
import {
  createTaskSchema,
  taskActionSchema,
  taskActionSchemas,
  taskCountSchema,
  taskFilterSchema,
  taskListQuerySchema,
  taskSchema,
  taskSummarySchema,
} from '@trm/domain/tasks/schemas';
import { capitalize } from 'es-toolkit';
import { registerRecordRoute } from '../http/read-routes';
import { getReadContext, handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { createTask, performTaskAction } from './commands';
import { countTasks, listTasks, loadTasks } from './queries';

const STATUS_ACTION_TYPES = ['start', 'submit', 'accept', 'return', 'cancel'] as const;

export function registerTaskRoutes(app: App): void {
  registerRecordRoute(app, {
    path: 'tasks',
    recordName: 'task',
    access: 'member',
    schema: taskSchema,
    loadRecords: loadTasks,
  });

  app.get(
    '/orgs/:orgId/tasks',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List tasks by due time',
        params: orgParamsSchema,
        querystring: taskListQuerySchema,
        response: { 200: createPageSchema(taskSummarySchema) },
      },
    },
    (request) => listTasks(getReadContext(request), request.query),
  );

  app.get(
    '/orgs/:orgId/tasks/count',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Count the tasks of a list',
        params: orgParamsSchema,
        querystring: taskFilterSchema,
        response: { 200: taskCountSchema },
      },
    },
    (request) => countTasks(getReadContext(request), request.query),
  );

  app.post(
    '/orgs/:orgId/tasks',
    {
      config: { access: 'createTasks' },
      schema: {
        summary: 'Create a task',
        params: orgParamsSchema,
        body: createTaskSchema,
        response: { 201: taskSchema },
      },
    },
    (request, reply) => handleWrite(reply.code(201), (write) => createTask(write, request.body)),
  );

  app.patch(
    '/orgs/:orgId/tasks/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Edit or reassign a task',
        params: recordParamsSchema,
        body: taskActionSchemas.edit,
        response: { 200: taskSchema },
      },
    },
    (request, reply) =>
      handleWrite(reply, (write) => performTaskAction(write, request.params.id, { ...request.body, type: 'edit' })),
  );

  for (const type of STATUS_ACTION_TYPES) {
    app.post(
      `/orgs/:orgId/tasks/:id/${type}`,
      {
        config: { access: 'member' },
        schema: {
          summary: `${capitalize(type)} a task`,
          params: recordParamsSchema,
          body: taskActionSchemas[type],
          response: { 200: taskSchema },
        },
      },
      (request, reply) => {
        const action = taskActionSchema.parse({ ...request.body, type });
        return handleWrite(reply, (write) => performTaskAction(write, request.params.id, action));
      },
    );
  }
}
