import type { Receipt } from '../entities/receipt';
import { compareStrings } from '../orders/row-order';
import type { ReturnLine, SupplierReturn } from './tables';

/** Returns the expected credit in minor units, excluding tax. */
export function calculateReturnCredit(
  lines: readonly Pick<ReturnLine, 'qty' | 'unitCost'>[],
): number {
  return lines.reduce((credit, line) => credit + line.qty * line.unitCost, 0);
}

/**
 * Returns the receipt that a return cites for a product: the latest one before the confirmation.
 * Another supplier's receipts are ignored, because its invoice means nothing to this supplier.
 */
export function findCitedReceipt<Candidate extends Pick<Receipt, 'supplierId' | 'occurredAt'>>(
  { supplierId, confirmedAt }: Pick<SupplierReturn, 'supplierId' | 'confirmedAt'>,
  productReceipts: readonly Candidate[],
): Candidate | null {
  const [latestReceipt] = productReceipts
    .filter((receipt) => receipt.supplierId === null || receipt.supplierId === supplierId)
    .filter((receipt) => confirmedAt === null || receipt.occurredAt <= confirmedAt)
    .sort((left, right) => compareStrings(right.occurredAt, left.occurredAt));
  return latestReceipt ?? null;
}
