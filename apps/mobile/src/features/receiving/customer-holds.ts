import {
  applyOutboxItems,
  requireRow,
  UnitOfWork,
  type Actor,
  type CustomerOrderLine,
} from '@spineout/logic';
import type { TFunction } from 'i18next';
import { v7 as uuidV7 } from 'uuid';
import type { SqlExecutor } from '@/database/local-database';
import { createRowReader } from '@/database/row-reader';
import { selectAll } from '@/database/sql';
import { joinDetails } from '@/features/format/join-details';
import { buildReceiptMutation } from './confirm-receipt';
import type { DraftLine, ReceiptDraft } from './receipt-draft';

export interface CustomerHold {
  productId: string;
  title: string;
  orderId: string;
  customerOrderLineId: string;
  customerLabel: string;
  qty: number;
  /** True if the receipt completes the customer's order. */
  isOrderReady: boolean;
}

/** Returns the reservations that confirming `draft` would add, by a dry run of the handler. */
export async function previewCustomerHolds(
  executor: SqlExecutor,
  actor: Actor,
  draft: ReceiptDraft,
): Promise<CustomerHold[]> {
  const waitingLines = await selectAll<CustomerOrderLine & { customerLabel: string }>(
    executor,
    `SELECT line.*, customerLabel
     FROM customer_orders AS parent JOIN customer_order_lines AS line ON line.orderId = parent.id
     WHERE status IN ('open', 'ordered') AND reserved < qty ORDER BY parent.createdAt`,
  );
  const productIds = new Set(waitingLines.map((line) => line.productId));
  const lines = draft.lines.filter((line) => productIds.has(line.productId));
  const mutation = buildReceiptMutation({ ...draft, lines });
  if (!mutation || !draft.firstScan) return [];

  const unitOfWork = new UnitOfWork(createRowReader(executor));
  const now = draft.firstScan.scannedAt;
  const context = { unitOfWork, actor, now };
  await applyOutboxItems(context, [{ ...mutation, id: uuidV7(), createdAt: now }]);
  const waitingLineIds = waitingLines.map((line) => line.id);
  await unitOfWork.preloadRows('customer_order_lines', 'id', waitingLineIds);

  const holds: CustomerHold[] = [];
  for (const { id, productId, orderId, customerLabel, reserved } of waitingLines) {
    const qty = (await requireRow(context, 'customer_order_lines', id)).reserved - reserved;
    if (qty <= 0) continue;
    const { title } = await requireRow(context, 'products', productId);
    const isOrderReady = (await requireRow(context, 'customer_orders', orderId)).status === 'ready';
    holds.push({
      productId,
      title,
      orderId,
      customerOrderLineId: id,
      customerLabel,
      qty,
      isOrderReady,
    });
  }
  return holds;
}

/** Assigns each hold to its linked line if that was scanned, or else to another scanned line. */
export function selectLineHolds(
  line: DraftLine,
  lines: DraftLine[],
  holds: CustomerHold[],
): CustomerHold[] {
  return holds.filter((hold) => {
    if (hold.productId !== line.productId) return false;
    const scannedLines = lines.filter(
      ({ productId, scannedQty }) => productId === hold.productId && scannedQty > 0,
    );
    const linkedLine = scannedLines.find(
      ({ customerOrderLineId }) => customerOrderLineId === hold.customerOrderLineId,
    );
    return (linkedLine ?? scannedLines[0])?.id === line.id;
  });
}

export function formatHolds(t: TFunction, holds: CustomerHold[]): string {
  return joinDetails(
    ...holds.map(({ qty, customerLabel }) =>
      t('orders.receiving.holdFor', { qty, customer: customerLabel }),
    ),
  );
}
