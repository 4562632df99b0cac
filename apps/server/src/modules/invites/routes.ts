import { idSchema, roleSchema } from '@spineout/logic';
import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../../http/route';
import { tokenResponseSchema } from '../auth/schemas';
import { createSession } from '../auth/sessions';
import { acceptInvite, createInvite, listInvites, revokeInvite } from './invites';
import { acceptInviteRequestSchema, createdInviteSchema, inviteSchema } from './schemas';

export const inviteRoutes = [
  defineRoute({
    operationId: 'createInvite',
    method: 'post',
    path: '/invites',
    summary: 'Create a single-use invite code',
    access: 'admin',
    body: z.object({ role: roleSchema }).meta({ id: 'CreateInviteRequest' }),
    response: createdInviteSchema,
    handle: (context, { body }) => createInvite(context, body.role),
  }),

  defineRoute({
    operationId: 'listInvites',
    method: 'get',
    path: '/invites',
    summary: 'List the invites that can still be accepted, newest first',
    access: 'admin',
    response: z.object({ invites: z.array(inviteSchema) }).meta({ id: 'InviteList' }),
    handle: async (context) => ({ invites: await listInvites(context) }),
  }),

  defineRoute({
    operationId: 'revokeInvite',
    method: 'delete',
    path: '/invites/{id}',
    summary: 'Revoke an invite',
    access: 'admin',
    isAllowedWhileInactive: true,
    params: z.object({ id: idSchema }),
    errorCodes: ['not_found'],
    handle: (context, { params }) => revokeInvite(context, params.id),
  }),

  definePublicRoute({
    operationId: 'acceptInvite',
    method: 'post',
    path: '/auth/invite/accept',
    summary: 'Join a store with an invite code',
    body: acceptInviteRequestSchema,
    response: tokenResponseSchema,
    errorCodes: ['invalid_code', 'email_taken', 'rate_limited'],
    async handle(context, { body }) {
      const { database, rateLimiter, getClientAddress, now } = context;
      const member = await rateLimiter.limitAccountFailures(getClientAddress(), body.email, () =>
        acceptInvite(context, body),
      );
      return createSession(database, member, now);
    },
  }),
];
