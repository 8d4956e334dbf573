import { assertRedeemable } from '@trm/domain/members/invites';
import {
  createInviteSchema,
  inviteCodeSchema,
  inviteSchema,
  memberSchema,
  redeemInviteSchema,
} from '@trm/domain/members/schemas';
import { z } from 'zod';
import { runWrite } from '../db/write';
import { registerReadRoutes } from '../http/read-routes';
import {
  getReceiptKey,
  handleWrite,
  orgParamsSchema,
  presentWrite,
  recordParamsSchema,
  type App,
} from '../http/routing';
import { getAccount } from '../sign-in/queries';
import { MEMBERSHIP_LOCK } from './commands';
import { createInvite, getInviteByCode, loadPendingInvites, redeemInvite, revokeInvite } from './invites';

const codeParamsSchema = z.object({ code: inviteCodeSchema });

export function registerInviteRoutes(app: App): void {
  const { db, clock, settings } = app.services;

  registerReadRoutes(app, {
    path: 'invites',
    recordName: 'invite',
    access: 'administer',
    schema: inviteSchema,
    loadRecords: loadPendingInvites,
  });

  app.post(
    '/orgs/:orgId/invites',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Invite somebody',
        params: orgParamsSchema,
        body: createInviteSchema,
        response: { 201: inviteSchema },
      },
    },
    (request, reply) =>
      handleWrite(reply.code(201), (write) => createInvite(write, request.body, settings.PUBLIC_URL), {
        lockName: MEMBERSHIP_LOCK,
      }),
  );

  app.delete(
    '/orgs/:orgId/invites/:id',
    {
      config: { access: 'administer' },
      schema: { summary: 'Revoke an invite', params: recordParamsSchema, response: { 200: inviteSchema } },
    },
    (request, reply) =>
      handleWrite(reply, (write) => revokeInvite(write, request.params.id), { lockName: MEMBERSHIP_LOCK }),
  );

  app.get(
    '/invites/:code',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Check an invite sent to the caller',
        params: codeParamsSchema,
        response: { 200: inviteSchema },
      },
    },
    async (request) => {
      const { email } = await getAccount(db, request.session.accountId);
      const invite = await getInviteByCode(db, request.params.code, email);
      assertRedeemable(invite, email, clock.getNow());
      return invite;
    },
  );

  app.post(
    '/invites/:code',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Redeem an invite',
        params: codeParamsSchema,
        body: redeemInviteSchema,
        response: { 201: memberSchema },
      },
    },
    async (request, reply) => {
      const { code } = request.params;
      const account = await getAccount(db, request.session.accountId);
      const { orgId } = await getInviteByCode(db, code, account.email);
      const options = { orgId, receiptKey: getReceiptKey(request), lockName: MEMBERSHIP_LOCK };
      const result = await runWrite(app.services, options, (write) =>
        redeemInvite(write, code, account, request.body.memberName),
      );
      return presentWrite(reply.code(201), result);
    },
  );
}
