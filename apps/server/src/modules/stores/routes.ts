import { definePublicRoute, defineRoute } from '../../http/route';
import { tokenResponseSchema } from '../auth/schemas';
import { createSession } from '../auth/sessions';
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
      await context.rateLimiter.countRegistration(context.clientAddress);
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
];
