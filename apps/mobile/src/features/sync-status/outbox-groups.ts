import type { OutboxItem } from '@spineout/logic';
import { MAX_PUSH_ATTEMPTS, readOutboxEntries } from '@/sync/outbox';
import type { ChangeDescription, DescriptionContext, ItemDescriber } from './change-description';
import { ITEM_DESCRIBERS } from './describers';

const MAX_GROUP_COUNT = 30;

/** Outbox items that the sync panel shows as one entry. */
export interface OutboxGroup extends ChangeDescription {
  key: string;
  itemIds: string[];
  errorCode: string | null;
  isFlagged: boolean;
  latestCreatedAt: string;
}

export interface OutboxGroupList {
  groups: OutboxGroup[];
  /** The number of items beyond the listed groups. */
  omittedItemCount: number;
}

interface GroupedItems {
  items: [OutboxItem, ...OutboxItem[]];
  errorCode: string | null;
  isFlagged: boolean;
}

export async function listOutboxGroups(
  context: DescriptionContext,
  state: 'pending' | 'rejected',
): Promise<OutboxGroupList> {
  const itemsByKey = new Map<string, GroupedItems>();
  let omittedItemCount = 0;
  for (const { item, errorCode, attempts } of await readOutboxEntries(context.executor, [state])) {
    const key = [
      item.table,
      item.op,
      errorCode,
      getDescriber(item).getGroupKey?.(item) ?? item.id,
    ].join();
    const groupedItems = itemsByKey.get(key);
    if (groupedItems) groupedItems.items.push(item);
    else if (itemsByKey.size === MAX_GROUP_COUNT) omittedItemCount += 1;
    else
      itemsByKey.set(key, { items: [item], errorCode, isFlagged: attempts >= MAX_PUSH_ATTEMPTS });
  }

  const groups: OutboxGroup[] = [];
  for (const [key, { items, errorCode, isFlagged }] of itemsByKey) {
    const description = await getDescriber(items[0]).describeItems(context, items, errorCode);
    const latestCreatedAt = (items.at(-1) ?? items[0]).createdAt;
    const itemIds = items.map((item) => item.id);
    groups.push({ ...description, key, itemIds, errorCode, isFlagged, latestCreatedAt });
  }
  return { groups, omittedItemCount };
}

function getDescriber({ table, op }: OutboxItem): ItemDescriber {
  const describer = ITEM_DESCRIBERS[`${table}.${op}`];
  if (!describer) throw new Error(`ITEM_DESCRIBERS has no entry for ${table}.${op}`);
  return describer;
}
