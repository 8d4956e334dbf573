import { notificationPreferencesSchema } from '@trm/domain/notifications/preferences';
import { markReadSchema, notificationSchema } from '@trm/domain/notifications/schemas';
import { createPageSchema, pageQuerySchema } from '@trm/domain/pagination';
import { getReadContext, handleWrite, orgParamsSchema, type App } from '../http/routing';
import { markNotificationsRead, updatePreferences } from './commands';
import { listNotifications, loadPreferences } from './queries';

export function registerNotificationRoutes(app: App): void {
  app.get(
    '/orgs/:orgId/notifications',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List the caller’s notifications, newest first',
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    (request) => listNotifications(getReadContext(request), request.query),
  );

  app.post(
    '/orgs/:orgId/notifications/read',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Mark the caller’s notifications as read. Answers with the ids that were unread.',
        params: orgParamsSchema,
        body: markReadSchema,
        response: { 200: markReadSchema },
      },
    },
    (request, reply) =>
      handleWrite(reply, async (write) => ({ ids: await markNotificationsRead(write, request.body.ids) })),
  );

  app.get(
    '/orgs/:orgId/notifications/preferences',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the caller’s notification toggles',
        params: orgParamsSchema,
        response: { 200: notificationPreferencesSchema },
      },
    },
    ({ actor }) => loadPreferences(app.services.db, actor.orgId, actor.id),
  );

  app.patch(
    '/orgs/:orgId/notifications/preferences',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change some of the caller’s notification toggles',
        params: orgParamsSchema,
        body: notificationPreferencesSchema,
        response: { 200: notificationPreferencesSchema },
      },
    },
    (request, reply) => handleWrite(reply, (write) => updatePreferences(write, request.body)),
  );
}
