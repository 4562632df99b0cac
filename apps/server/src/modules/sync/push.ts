import {
  applyOutboxItems,
  getEffectiveSubscriptionStatus,
  requireRow,
  type BatchContext,
} from '@spineout/logic';
import type { Logger } from 'pino';
import { isDataError } from '../../database/errors';
import { runMutation, type ActorContext } from '../../database/store-transaction';
import { ApiError } from '../../http/api-error';
import { buildRejection, insertPushResults, readPushResults } from './push-results';
import type { PushResult } from './schemas';

interface PushedItem {
  id: string;
}

type ItemProcessor = (
  context: BatchContext,
  items: PushedItem[],
) => Promise<PushResult[]> | PushResult[];

/**
 * Applies `items` in order and returns one result per item. A failing item is rejected alone.
 * While the subscription is inactive, it applies nothing and returns only the stored results.
 */
export async function pushItems(
  context: ActorContext & { logger: Logger },
  items: PushedItem[],
): Promise<PushResult[]> {
  if (items.length === 0) return [];
  try {
    return await processItemsOnce(context, items, applyItems);
  } catch (error) {
    if (!isItemFailure(error)) throw error;

    if (items.length === 1) {
      context.logger.error({ error, itemId: items[0]?.id }, 'outbox item failed');
      return processItemsOnce(context, items, rejectItems);
    }

    // The transaction was rolled back. Bisect the batch to isolate the failing item.
    const middleIndex = Math.ceil(items.length / 2);
    const firstResults = await pushItems(context, items.slice(0, middleIndex));
    return [...firstResults, ...(await pushItems(context, items.slice(middleIndex)))];
  }
}

/**
 * True for a failure that every retry would repeat, blocking the client's outbox. Any other
 * failure, such as a lost connection, may be transient.
 */
function isItemFailure(error: unknown): boolean {
  return isDataError(error) || error instanceof TypeError || error instanceof RangeError;
}

/** Processes the items that have no stored result, and stores the results with their effects. */
function processItemsOnce(
  actorContext: ActorContext,
  items: PushedItem[],
  processItems: ItemProcessor,
): Promise<PushResult[]> {
  return runMutation(actorContext, async (context) => {
    const { transaction, unitOfWork, actor, now } = context;
    const itemIds = items.map((item) => item.id);
    const storedResults = await readPushResults(transaction, actor.storeId, itemIds);

    const store = await requireRow(context, 'stores', actor.storeId);
    if (getEffectiveSubscriptionStatus(store, now) === 'inactive') {
      // A client takes a 403 to mean that no request has applied any of these items.
      if (storedResults.length > 0) return storedResults;
      throw new ApiError('subscription_inactive', 'subscriptionStatus is inactive');
    }

    const seenIds = new Set(storedResults.map((result) => result.id));
    const newItems: PushedItem[] = [];
    for (const item of items) {
      if (!seenIds.has(item.id)) newItems.push(item);
      seenIds.add(item.id);
    }

    const newResults = await processItems({ unitOfWork, actor, now }, newItems);
    await insertPushResults(transaction, actor.storeId, newResults);

    const resultsById = new Map(
      [...storedResults, ...newResults].map((result) => [result.id, result]),
    );
    return itemIds.flatMap((id) => resultsById.get(id) ?? []);
  });
}

async function applyItems(context: BatchContext, items: PushedItem[]): Promise<PushResult[]> {
  const results = await applyOutboxItems(context, items);
  return items.map(({ id }, index) => {
    const result = results[index];
    if (!result) throw new Error(`applyOutboxItems returned no result at index ${index}`);
    if (result.status !== 'rejected') return { id, status: result.status };
    return buildRejection(id, result.error.code, result.error.message);
  });
}

function rejectItems(_context: BatchContext, items: PushedItem[]): PushResult[] {
  return items.map(({ id }) =>
    buildRejection(id, 'invalid_item', 'payload cannot be applied or stored'),
  );
}
