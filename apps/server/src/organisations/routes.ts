import { randomUUID } from 'node:crypto';
import {
  createOrganisationSchema,
  organisationSchema,
  updateOrganisationSchema,
} from '@trm/domain/organisations/schemas';
import { v5 as deriveId } from 'uuid';
import { runWrite } from '../db/write';
import { getReceiptKey, handleWrite, orgParamsSchema, presentWrite, type App } from '../http/routing';
import { createOrganisation, updateOrganisation } from './commands';
import { getOrganisation } from './queries';

export function registerOrganisationRoutes(app: App): void {
  app.post(
    '/orgs',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Create an organisation',
        body: createOrganisationSchema,
        response: { 201: organisationSchema },
      },
    },
    async (request, reply) => {
      const { accountId } = request.session;
      const receiptKey = getReceiptKey(request);
      // Receipts are stored per organisation, so a retry must arrive at the same id.
      const orgId = request.body.id ?? (receiptKey ? deriveId(receiptKey.key, accountId) : randomUUID());
      const result = await runWrite(app.services, { orgId, receiptKey }, (write) =>
        createOrganisation(write, accountId, request.body),
      );
      return presentWrite(reply.code(201), result);
    },
  );

  app.get(
    '/orgs/:orgId',
    {
      config: { access: 'member' },
      schema: { summary: 'Get the organisation', params: orgParamsSchema, response: { 200: organisationSchema } },
    },
    (request) => getOrganisation(app.services.db, request.actor.orgId),
  );

  app.patch(
    '/orgs/:orgId',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Change the name, time zone or currency',
        params: orgParamsSchema,
        body: updateOrganisationSchema,
        response: { 200: organisationSchema },
      },
    },
    (request, reply) => handleWrite(reply, (write) => updateOrganisation(write, request.body)),
  );
}
