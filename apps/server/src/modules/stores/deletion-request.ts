import { requireRow } from '@spineout/logic';
import { addDays } from '../../clock';
import type { ActorContext } from '../../database/store-transaction';
import { runAdminMutation } from '../members/admin-mutation';

const CANCELLATION_PERIOD_DAYS = 30;

/** Schedules the store's purge. A repeated request keeps the first `purgeAt`. */
export function requestDeletion(actorContext: ActorContext): Promise<{ purgeAt: string }> {
  return runAdminMutation(actorContext, async (context) => {
    const store = await requireRow(context, 'stores', context.actor.storeId);
    const purgeAt = store.purgeAt ?? addDays(context.now, CANCELLATION_PERIOD_DAYS);
    context.unitOfWork.putRow('stores', { ...store, purgeAt });
    return { purgeAt };
  });
}

export function cancelDeletion(actorContext: ActorContext): Promise<void> {
  return runAdminMutation(actorContext, async (context) => {
    const store = await requireRow(context, 'stores', context.actor.storeId);
    context.unitOfWork.putRow('stores', { ...store, purgeAt: null });
  });
}
