import { passwordSchema, timestampSchema } from '@spineout/logic';
import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../../http/route';
import { requireCurrentPassword } from '../auth/password-change';
import { tokenResponseSchema } from '../auth/schemas';
import { createSession } from '../auth/sessions';
import { cancelDeletion, requestDeletion } from './deletion-request';
import { getProfile } from './profile';
import { registerStore } from './registration';
import { profileSchema, registerRequestSchema } from './schemas';

export const storeRoutes = [
  definePublicRoute({
    operationId: 'registerStore',
    method: 'post',
    path: '/auth/register',
    summary: 'Create a store and its administrator',
    body: registerRequestSchema,
    response: tokenResponseSchema,
    errorCodes: ['email_taken', 'rate_limited'],
    async handle(context, { body }) {
      await context.rateLimiter.countRegistration(context.getClientAddress());
      const administrator = await registerStore(context, body);
      return createSession(context.database, administrator, context.now);
    },
  }),

  defineRoute({
    operationId: 'getProfile',
    method: 'get',
    path: '/me',
    summary: 'Get the current member, store and subscription status',
    access: 'member',
    response: profileSchema,
    handle: getProfile,
  }),

  defineRoute({
    operationId: 'requestStoreDeletion',
    method: 'post',
    path: '/store/deletion-request',
    summary: "Schedule the purge of all of the store's data in 30 days",
    access: 'admin',
    isAllowedWhileInactive: true,
    body: z.object({ password: passwordSchema }).meta({ id: 'StoreDeletionRequest' }),
    response: z.object({ purgeAt: timestampSchema }).meta({ id: 'StoreDeletionResponse' }),
    errorCodes: ['invalid_password', 'rate_limited'],
    async handle(context, { body }) {
      await requireCurrentPassword(context, body.password);
      return requestDeletion(context);
    },
  }),

  defineRoute({
    operationId: 'cancelStoreDeletion',
    method: 'delete',
    path: '/store/deletion-request',
    summary: 'Cancel a pending deletion request',
    access: 'admin',
    isAllowedWhileInactive: true,
    handle: cancelDeletion,
  }),
];
