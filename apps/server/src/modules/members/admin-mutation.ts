import { requireRow, type Member, type MutationContext } from '@spineout/logic';
import {
  runMutation,
  type ActorContext,
  type StoreTransaction,
} from '../../database/store-transaction';
import { ApiError } from '../../http/api-error';

export function isActiveAdmin(member: Member): boolean {
  return member.active && member.role === 'admin';
}

/**
 * Like `runMutation`, but checks the actor again under the store lock. A request that is in flight
 * while its actor is demoted or deactivated could otherwise restore that actor's access.
 */
export function runAdminMutation<Result>(
  actorContext: ActorContext,
  operation: (context: MutationContext & StoreTransaction) => Promise<Result>,
): Promise<Result> {
  return runMutation(actorContext, async (context) => {
    const actor = await requireRow(context, 'members', context.actor.id);
    if (!isActiveAdmin(actor)) {
      throw new ApiError('forbidden', `member ${actor.id} is no longer an active administrator`);
    }
    return operation(context);
  });
}
