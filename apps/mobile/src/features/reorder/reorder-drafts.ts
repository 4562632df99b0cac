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

/** Builds one draft per supplier that has a selected suggestion. */
export async function buildReorderDrafts(
  executor: SqlExecutor,
  groups: SuggestionGroup[],
  overrides: QtyOverrides,
): Promise<Mutation[]> {
  const drafts: Mutation[][] = [];
  for (const group of groups) {
    const requests: PurchaseRequest[] = [];
    for (const suggestion of selectSuggestions(group, overrides)) {
      requests.push(...(await splitByCustomerLine(executor, suggestion)));
    }
    if (!group.supplier || requests.length === 0) continue;

    const order = { id: uuidV7(), supplier: group.supplier };
    const lineInserts = await buildPurchaseAdditions(executor, order, requests);
    drafts.push([buildDraftInsert(order.id, order.supplier.id), ...lineInserts]);
  }
  return drafts.flat();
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
