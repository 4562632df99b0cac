import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  singleUseCodeSchema,
} from '@spineout/logic';
import { z } from 'zod';
import { runTransaction } from '../../database/transaction';
import { definePublicRoute, defineRoute } from '../../http/route';
import { replacePassword, requireCurrentPassword } from './password-change';
import { tokenResponseSchema } from './schemas';
import { deleteSession, signInWithPassword } from './sessions';
import { acceptSignInCode } from './sign-in-codes';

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
      context.rateLimiter.limitAccountFailures(context.getClientAddress(), body.email, () =>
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

  defineRoute({
    operationId: 'changePassword',
    method: 'post',
    path: '/auth/password',
    summary: "Change the password and end the member's other sessions",
    access: 'member',
    isAllowedWhileInactive: true,
    body: z
      .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
      .meta({ id: 'ChangePasswordRequest' }),
    errorCodes: ['invalid_password', 'rate_limited'],
    async handle(context, { body: { currentPassword, newPassword } }) {
      const { database, actor, tokenHash } = context;
      await requireCurrentPassword(context, currentPassword);
      await runTransaction(database, (transaction) =>
        replacePassword(transaction, { member: actor, newPassword, retainedTokenHash: tokenHash }),
      );
    },
  }),

  definePublicRoute({
    operationId: 'acceptSignInCode',
    method: 'post',
    path: '/auth/sign-in-code/accept',
    summary: "Set a new password with a sign-in code, and end the member's other sessions",
    body: z
      .object({ signInCode: singleUseCodeSchema, newPassword: newPasswordSchema })
      .meta({ id: 'AcceptSignInCodeRequest' }),
    response: tokenResponseSchema,
    errorCodes: ['invalid_code', 'rate_limited'],
    handle: (context, { body }) =>
      context.rateLimiter.limitAddressFailures(context.getClientAddress(), () =>
        acceptSignInCode(context, body),
      ),
  }),
];
