import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { idSchema, requiredTextSchema } from './fields';

const MAX_EMAIL_LENGTH = 254;

export const roleSchema = z.enum(['admin', 'staff']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  userId: idSchema,
  role: roleSchema,
  displayName: requiredTextSchema,
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

export const singleUseCodeSchema = z
  .string()
  .min(1)
  .max(100)
  .describe('Letter case, spaces and hyphens are ignored.');

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const newAccountSchema = z.object({
  displayName: memberSchema.shape.displayName,
  email: emailSchema,
  password: newPasswordSchema,
});
export type NewAccount = z.output<typeof newAccountSchema>;
