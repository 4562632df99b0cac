import { requireAdmin, type Member, type MutationContext } from '@spineout/logic';
import {
  runMutation,
  type ActorContext,
  type StoreTransaction,
} from '../../database/store-transaction';

export function isActiveAdmin(member: Member): boolean {
  return member.active && member.role === 'admin';
}

/**
 * Like `runMutation`, but requires role admin under the store lock. A request that is in flight
 * while its actor is demoted could otherwise restore that actor's access.
 */
export function runAdminMutation<Result>(
  actorContext: ActorContext,
  operation: (context: MutationContext & StoreTransaction) => Promise<Result>,
): Promise<Result> {
  return runMutation(actorContext, (context) => {
    requireAdmin(context, 'operation');
    return operation(context);
  });
}
