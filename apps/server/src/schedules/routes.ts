import {
  createScheduleSchema,
  previewInputSchema,
  previewSchema,
  scheduleSchema,
  updateScheduleSchema,
} from '@trm/domain/schedules/schemas';
import { registerReadRoutes } from '../http/read-routes';
import { getReadContext, handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { createSchedule, deleteSchedule, updateSchedule } from './commands';
import { loadSchedules, previewSchedule } from './queries';

export function registerScheduleRoutes(app: App): void {
  registerReadRoutes(app, {
    path: 'schedules',
    recordName: 'schedule',
    access: 'reviewTasks',
    schema: scheduleSchema,
    loadRecords: loadSchedules,
  });

  app.post(
    '/orgs/:orgId/schedules/preview',
    {
      config: { access: 'reviewTasks' },
      schema: {
        summary: 'List the next five runs of a recurrence',
        params: orgParamsSchema,
        body: previewInputSchema,
        response: { 200: previewSchema },
      },
    },
    (request) => previewSchedule(getReadContext(request), request.body),
  );

  app.post(
    '/orgs/:orgId/schedules',
    {
      config: { access: 'createTasks' },
      schema: {
        summary: 'Create a schedule',
        params: orgParamsSchema,
        body: createScheduleSchema,
        response: { 201: scheduleSchema },
      },
    },
    (request, reply) => handleWrite(reply.code(201), (write) => createSchedule(write, request.body)),
  );

  app.patch(
    '/orgs/:orgId/schedules/:id',
    {
      config: { access: 'reviewTasks' },
      schema: {
        summary: 'Edit, pause or resume a schedule',
        params: recordParamsSchema,
        body: updateScheduleSchema,
        response: { 200: scheduleSchema },
      },
    },
    (request, reply) => handleWrite(reply, (write) => updateSchedule(write, request.params.id, request.body)),
  );

  app.delete(
    '/orgs/:orgId/schedules/:id',
    {
      config: { access: 'reviewTasks' },
      schema: {
        summary: 'Delete a schedule and keep its tasks',
        params: recordParamsSchema,
        response: { 200: scheduleSchema },
      },
    },
    (request, reply) => handleWrite(reply, (write) => deleteSchedule(write, request.params.id)),
  );
}
