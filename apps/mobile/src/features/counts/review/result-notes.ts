import type { TFunction } from 'i18next';
import { joinDetails } from '@/features/format/join-details';
import type { ColorName } from '@/theme';
import { formatMisplacement } from '../count-display';
import type { ResultEntry } from './result-entries';

export interface ResultNote {
  text: string;
  color: ColorName;
}

export function formatQuantities(t: TFunction, { line }: ResultEntry): string {
  const { expected, counted, firstScannedAt } = line;
  return firstScannedAt === null
    ? t('counts.review.expectedOnly', { expected })
    : t('counts.review.expectedAndCounted', { expected, counted });
}

export function formatRecountReason(t: TFunction, { review }: ResultEntry): string {
  return review?.recountReason ? t(`counts.review.recountReasons.${review.recountReason}`) : '';
}

/** Returns the lines of text that explain an entry's result. */
export function listResultNotes(t: TFunction, entry: ResultEntry): ResultNote[] {
  const notes: ResultNote[] = [
    { text: formatQuantities(t, entry), color: 'textSecondary' },
    { text: formatOutcome(t, entry), color: 'accentText' },
    { text: formatReservation(t, entry), color: 'info' },
    { text: formatRecountReason(t, entry), color: 'warning' },
  ];
  return notes.filter((note) => note.text !== '');
}

/** The missing copies of a short line may be on the hold shelf. */
function formatReservation(t: TFunction, { product, result, review }: ResultEntry): string {
  const isShown = review !== null && result.variance < 0 && product.reserved > 0;
  return isShown ? t('counts.review.reserved', { count: product.reserved }) : '';
}

function formatOutcome(t: TFunction, entry: ResultEntry): string {
  const { outcome } = entry.result;
  switch (outcome) {
    case 'counted':
      return formatMovements(t, entry);
    case 'uncounted':
      return '';
    case 'misplaced':
      return joinDetails(
        formatMisplacement(t, entry.product.location),
        t('counts.review.outcomes.misplaced'),
      );
    default:
      return t(`counts.review.outcomes.${outcome}`);
  }
}

function formatMovements(t: TFunction, { line, result, review }: ResultEntry): string {
  const { movedSinceQty, resultingOnHand, variance } = result;
  const movedBeforeQty = line.counted - variance - line.expected;
  if (movedBeforeQty === 0 && movedSinceQty === 0) return '';

  function formatMovedQty(period: 'movedBeforeScan' | 'movedSince', qty: number): string {
    if (qty === 0) return '';
    const outgoingKey = review?.hasOnlySales ? 'sold' : 'out';
    return t(`counts.review.${period}.${qty < 0 ? outgoingKey : 'in'}`, { qty: Math.abs(qty) });
  }

  return joinDetails(
    formatMovedQty('movedBeforeScan', movedBeforeQty),
    formatMovedQty('movedSince', movedSinceQty),
    t(review ? 'counts.review.stockWillBe' : 'counts.review.stockBecame', { qty: resultingOnHand }),
  );
}
