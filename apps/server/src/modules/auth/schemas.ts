import { emailSchema, memberSchema, newPasswordSchema, timestampSchema } from '@spineout/logic';
import { z } from 'zod';

export const newAccountSchema = z.object({
  displayName: memberSchema.shape.displayName,
  email: emailSchema,
  password: newPasswordSchema,
});
export type NewAccount = z.output<typeof newAccountSchema>;

export const signInCodeSchema = z
  .object({ signInCode: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'SignInCode' });
export type SignInCode = z.output<typeof signInCodeSchema>;

export const tokenResponseSchema = z.object({ token: z.string() }).meta({ id: 'TokenResponse' });
export type TokenResponse = z.output<typeof tokenResponseSchema>;
