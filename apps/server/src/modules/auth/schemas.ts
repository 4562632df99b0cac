import { timestampSchema } from '@spineout/logic';
import { z } from 'zod';

export const signInCodeSchema = z
  .object({ signInCode: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'SignInCode' });
export type SignInCode = z.output<typeof signInCodeSchema>;

export const tokenResponseSchema = z.object({ token: z.string() }).meta({ id: 'TokenResponse' });
export type TokenResponse = z.output<typeof tokenResponseSchema>;
