import { MutationError, type Mutation } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { listUnfinishedCounts } from '@/features/counts/count-queries';
import { buildMovedScans } from '@/features/counts/move-scans';
import { buildPickupSales } from '@/features/customer-orders/customer-order-mutations';
import { buildRepeatedReceipt } from '@/features/receiving/repeat-receipt';
import { MAX_PUSH_ATTEMPTS, type OutboxEntry } from '@/sync/outbox';
import type { WeightedOptions } from '../support/random';
import { countEvent } from '../support/simulation';
import { executeMutations, pickCandidate, type Action, type ActionContext } from './action-context';

/** Returns the mutations of the first remedy that the sync panel offers, if it offers one. */
async function buildRemedy(
  executor: SqlExecutor,
  { item, errorCode }: OutboxEntry,
): Promise<Mutation[]> {
  if (item.table === 'receipts') {
    const receipt = await buildRepeatedReceipt(executor, item);
    return receipt ? [receipt] : [];
  }
  if (item.table === 'customer_pickups' && errorCode !== 'already_collected') {
    return buildPickupSales(item);
  }
  if (item.table === 'count_lines') {
    const countIds = (await listUnfinishedCounts(executor)).map((count) => count.id);
    const [targetId] = countIds;
    if (targetId && !countIds.includes(item.payload.countId)) {
      return buildMovedScans([item], targetId);
    }
  }
  return [];
}

/** Applies a remedy for a rejected entry, or discards the entry. */
export async function resolveRejection(context: ActionContext, entry: OutboxEntry): Promise<void> {
  const { phone, journal, random } = context;
  const { item, errorCode } = entry;
  const journalEntry = journal.getEntry(item.id);
  journalEntry.shownErrorCode = errorCode;
  countEvent(context, `rejection.${errorCode}`);

  const remedy = await phone.database.read((executor) => buildRemedy(executor, entry));
  if (remedy.length > 0 && random.pickBoolean(0.7)) {
    try {
      journalEntry.remedyItems = await executeMutations(context, remedy, [item.id]);
      return countEvent(context, `remedy.${item.table}`);
    } catch (error) {
      if (!(error instanceof MutationError)) throw error;
      countEvent(context, `remedy.${item.table}.${error.code}`);
    }
  }
  await phone.syncEngine.replica.discardItems([item.id]);
}

const resolveRejectedItem: Action = async (context) =>
  resolveRejection(context, pickCandidate(context, await context.phone.readOutbox(['rejected'])));

const discardFlaggedItem: Action = async (context) => {
  const { phone, journal } = context;
  const entries = await phone.readOutbox(['pending']);
  const flaggedEntries = entries.filter((entry) => entry.attempts >= MAX_PUSH_ATTEMPTS);
  const { item } = pickCandidate(context, flaggedEntries);
  await phone.syncEngine.replica.discardItems([item.id]);
  journal.getEntry(item.id).isDiscardedUnanswered = true;
};

export const syncPanelActions: WeightedOptions<Action> = [
  [12, resolveRejectedItem],
  [4, discardFlaggedItem],
];
