import type { TFunction } from 'i18next';
import type { ScanResult } from '@/features/orders/ScanResultRow';
import { formatHolds, type CustomerHold } from './customer-holds';
import { calculateRemainingQty, type DraftLine, type ReceiptDraft } from './receipt-draft';

interface LineStatus {
  text: string;
  color: 'textSecondary' | 'success' | 'warning';
}

export function describeLineStatus(t: TFunction, line: DraftLine, hasOrder: boolean): LineStatus {
  const remainingQty = calculateRemainingQty(line);
  if (!hasOrder) {
    return { text: t('common.copyCount', { count: line.scannedQty }), color: 'textSecondary' };
  }
  if (line.purchaseLineId === null) {
    return { text: t('orders.receiving.notOrdered'), color: 'warning' };
  }
  if (remainingQty < 0) {
    return { text: t('orders.receiving.extraCount', { count: -remainingQty }), color: 'warning' };
  }
  if (remainingQty === 0) return { text: t('orders.receiving.complete'), color: 'success' };
  return {
    text: t('orders.receiving.toComeCount', { count: remainingQty }),
    color: 'textSecondary',
  };
}

/** Describes the scanned copies of a product. A customer's hold takes precedence. */
export function describeScannedProduct(
  t: TFunction,
  { order, lines }: ReceiptDraft,
  holds: CustomerHold[],
  productId: string,
): ScanResult | null {
  const productLines = lines.filter((line) => line.productId === productId);
  const line =
    productLines.find((candidate) => calculateRemainingQty(candidate) !== 0) ?? productLines[0];
  if (!line || productLines.every((candidate) => candidate.scannedQty === 0)) return null;

  const { title } = line;
  const productHolds = holds.filter((hold) => hold.productId === productId);
  if (productHolds.length > 0) {
    return { tone: 'warning', title, details: formatHolds(t, productHolds) };
  }
  const { text, color } = describeLineStatus(t, line, order !== null);
  return { tone: color === 'warning' ? 'warning' : 'success', title, details: text };
}
