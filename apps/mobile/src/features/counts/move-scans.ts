import type { Mutation, OutboxItem } from '@spineout/logic';

export type ScanItem = Extract<OutboxItem, { table: 'count_lines' }>;

/** Returns rejected `items` as scans of the count `countId`, with their original times. */
export function buildMovedScans(items: ScanItem[], countId: string): Mutation[] {
  const qtyByProductId = new Map<string, number>();
  const mutations: Mutation[] = [];
  for (const { payload, createdAt } of items) {
    const qty = (qtyByProductId.get(payload.productId) ?? 0) + payload.increment;
    // This item corrects scans that stay in the original count.
    if (qty < 0) continue;

    qtyByProductId.set(payload.productId, qty);
    const occurredAt = payload.occurredAt ?? createdAt;
    mutations.push({
      table: 'count_lines',
      op: 'update',
      payload: { ...payload, countId, occurredAt },
    });
  }
  return mutations;
}
