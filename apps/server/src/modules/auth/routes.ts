import { emailSchema } from '@spineout/logic';
import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../../http/route';
import { passwordSchema, tokenResponseSchema } from './schemas';
import { deleteSession, signInWithPassword } from './sessions';

export const authRoutes = [
  definePublicRoute({
    operationId: 'createSession',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an e-mail address and password',
    body: z.object({ email: emailSchema, password: passwordSchema }).meta({ id: 'LoginRequest' }),
    response: tokenResponseSchema,
    errorCodes: ['invalid_credentials', 'rate_limited'],
    handle: (context, { body }) =>
      context.rateLimiter.limitAccountFailures(context.clientAddress, body.email, () =>
        signInWithPassword(context, body.email, body.password),
      ),
  }),

  defineRoute({
    operationId: 'deleteSession',
    method: 'post',
    path: '/auth/logout',
    summary: 'End the current session',
    access: 'member',
    isAllowedWhileInactive: true,
    handle: ({ database, tokenHash }) => deleteSession(database, tokenHash),
  }),
];
