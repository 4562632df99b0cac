import {
  isAwaitingDelivery,
  type PurchaseLine,
  type PurchaseOrder,
  type PurchaseOrderStatus,
} from '@spineout/logic';
import { addDays } from 'date-fns/addDays';
import type { TFunction } from 'i18next';
import type { PillTone } from '@/components';
import { joinDetails } from '@/features/format/join-details';

export const PURCHASE_STATUS_TONES: Record<PurchaseOrderStatus, PillTone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'success',
  sent: 'info',
  partly_received: 'info',
  received: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

export function formatOrderName(t: TFunction, number: number | null): string {
  return number === null
    ? t('orders.purchase.unnumbered')
    : t('orders.purchase.numbered', { number });
}

/** Returns a text such as "Order 3 · Submitted". */
export function formatOrderStatus(
  t: TFunction,
  { number, status }: Pick<PurchaseOrder, 'number' | 'status'>,
): string {
  return joinDetails(formatOrderName(t, number), t(`orders.purchase.statuses.${status}`));
}

/** A product has several lines if some of its copies are for customers. */
export function countTitles(lines: readonly Pick<PurchaseLine, 'productId'>[]): number {
  return new Set(lines.map((line) => line.productId)).size;
}

/** Returns the timestamp of the expected delivery, or null if none is outstanding. */
export function getExpectedDeliveryTime(
  { status, sentAt }: Pick<PurchaseOrder, 'status' | 'sentAt'>,
  leadDays: number,
): string | null {
  if (!isAwaitingDelivery(status) || sentAt === null) return null;
  return addDays(sentAt, leadDays).toISOString();
}
