import type { Mutation } from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { SqlExecutor } from '@/database/local-database';
import {
  listIncomingLines,
  listWaitingLines,
} from '@/features/customer-orders/customer-order-queries';
import { calculateLineCoverage } from '@/features/customer-orders/line-coverage';
import {
  buildDraftInsert,
  buildPurchaseAdditions,
  type PurchaseRequest,
} from '@/features/purchase-orders/purchase-order-mutations';
import { findLatestDraftId } from '@/features/purchase-orders/purchase-order-queries';
import type { Suggestion, SuggestionGroup } from './reorder-queries';

/** The quantities that the user changed, by product id. 0 skips the product. */
export type QtyOverrides = Partial<Record<string, number>>;

/** Returns the suggestions that will be ordered, with `overrides` applied. */
export function selectSuggestions(
  { supplier, suggestions }: SuggestionGroup,
  overrides: QtyOverrides,
): Suggestion[] {
  if (!supplier) return [];
  return suggestions
    .map((suggestion) => ({ ...suggestion, qty: overrides[suggestion.id] ?? suggestion.qty }))
    .filter(({ qty }) => qty > 0);
}

/** Adds the selected suggestions to each supplier's latest draft, or else to a new one. */
export async function buildReorderDrafts(
  executor: SqlExecutor,
  groups: SuggestionGroup[],
  overrides: QtyOverrides,
): Promise<Mutation[]> {
  const mutationLists: Mutation[][] = [];
  for (const group of groups) {
    const requests: PurchaseRequest[] = [];
    for (const suggestion of selectSuggestions(group, overrides)) {
      requests.push(...(await splitByCustomerLine(executor, suggestion)));
    }
    if (!group.supplier || requests.length === 0) continue;

    const draftId = await findLatestDraftId(executor, group.supplier.id);
    const order = { id: draftId ?? uuidV7(), supplier: group.supplier };
    if (draftId === null) mutationLists.push([buildDraftInsert(order.id, order.supplier.id)]);
    mutationLists.push(await buildPurchaseAdditions(executor, order, requests));
  }
  return mutationLists.flat();
}

/** Links `qty` to uncovered customer lines, oldest order first. The rest is for the shelf. */
async function splitByCustomerLine(
  executor: SqlExecutor,
  { id: productId, qty, uncoveredQty }: Suggestion,
): Promise<PurchaseRequest[]> {
  if (uncoveredQty === 0) return [{ productId, qty }];

  const waitingLines = await listWaitingLines(executor, [productId]);
  const incomingLines = await listIncomingLines(executor, [productId]);
  const requests: PurchaseRequest[] = [];
  let remainingQty = qty;
  for (const line of waitingLines) {
    const coverage = calculateLineCoverage(line, waitingLines, incomingLines);
    const linkedQty = Math.min(remainingQty, coverage.uncoveredQty);
    requests.push({ productId, qty: linkedQty, customerOrderLineId: line.id });
    remainingQty -= linkedQty;
  }
  return [...requests, { productId, qty: remainingQty }].filter((request) => request.qty > 0);
}
