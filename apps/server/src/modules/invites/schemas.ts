import {
  idSchema,
  newAccountSchema,
  roleSchema,
  singleUseCodeSchema,
  timestampSchema,
} from '@spineout/logic';
import { z } from 'zod';

const inviteShape = {
  id: idSchema,
  role: roleSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
};

export const inviteSchema = z.object(inviteShape).meta({ id: 'Invite' });
export type Invite = z.output<typeof inviteSchema>;

export const createdInviteSchema = z
  .object({ ...inviteShape, inviteCode: z.string() })
  .meta({ id: 'CreatedInvite', description: 'Only this response contains `inviteCode`.' });
export type CreatedInvite = z.output<typeof createdInviteSchema>;

export const acceptInviteRequestSchema = newAccountSchema
  .extend({ inviteCode: singleUseCodeSchema })
  .meta({ id: 'AcceptInviteRequest' });
export type AcceptInviteRequest = z.output<typeof acceptInviteRequestSchema>;
