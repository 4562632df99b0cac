import { idSchema } from '@spineout/logic';
import { z } from 'zod';
import { requireSubscription } from '../../http/authentication';
import { rowSchemas } from '../../http/component-schemas';
import { defineRoute } from '../../http/route';
import { signInCodeSchema } from '../auth/schemas';
import { issueSignInCode, listMembers, updateMember } from './members';
import { memberChangesSchema, memberDetailsSchema } from './schemas';

export const memberRoutes = [
  defineRoute({
    operationId: 'listMembers',
    method: 'get',
    path: '/members',
    summary: "List the store's members with their last sync",
    access: 'member',
    response: z.object({ members: z.array(memberDetailsSchema) }).meta({ id: 'MemberList' }),
    handle: async (context) => ({ members: await listMembers(context) }),
  }),

  defineRoute({
    operationId: 'updateMember',
    method: 'patch',
    path: '/members/{id}',
    summary: "Change a member's role, or deactivate or reactivate the member",
    access: 'admin',
    isAllowedWhileInactive: true,
    params: z.object({ id: idSchema }),
    body: memberChangesSchema,
    response: rowSchemas.members,
    errorCodes: ['not_found', 'last_admin', 'subscription_inactive'],
    handle(context, { params, body }) {
      const isDeactivationOnly = body.active === false && body.role === undefined;
      if (!isDeactivationOnly) requireSubscription(context);
      return updateMember(context, params.id, body);
    },
  }),

  defineRoute({
    operationId: 'issueSignInCode',
    method: 'post',
    path: '/members/{id}/sign-in-code',
    summary: 'Create a single-use code with which an active member sets a new password',
    access: 'admin',
    isAllowedWhileInactive: true,
    params: z.object({ id: idSchema }),
    response: signInCodeSchema,
    errorCodes: ['not_found'],
    handle: (context, { params }) => issueSignInCode(context, params.id),
  }),
];
