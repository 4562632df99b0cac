import type { Count } from '@spineout/logic';
import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import type { DateFormatters } from '@/features/format/date-formatters';
import { joinDetails } from '@/features/format/join-details';
import type { ColorName } from '@/theme';

export function formatScope(t: TFunction, count: Count): string {
  return count.scopeLocation ?? t('counts.allProducts');
}

/** The scope, followed by when the count was started or finished. */
export function formatCountDetails(t: TFunction, formatters: DateFormatters, count: Count): string {
  const scope = formatScope(t, count);
  const date = formatters.formatDate(count.updatedAt);
  if (count.status === 'applied') return joinDetails(scope, t('counts.appliedOn', { date }));
  if (count.status === 'discarded') return joinDetails(scope, t('counts.discardedOn', { date }));

  const formatStart = isToday(count.createdAt) ? formatters.formatTime : formatters.formatDate;
  return joinDetails(scope, t('counts.startedAt', { time: formatStart(count.createdAt) }));
}

/** Labels the action that opens Count review, which first closes an open count. */
export function formatReviewAction(t: TFunction, count: Count): string {
  return t(count.status === 'open' ? 'counts.actions.close' : 'counts.actions.openReview');
}

/** Says where a misplaced product belongs. */
export function formatMisplacement(t: TFunction, location: string | null): string {
  return location === null ? t('counts.hasNoLocation') : t('counts.belongsIn', { location });
}

export function getVarianceColor(variance: number): ColorName {
  if (variance < 0) return 'error';
  return variance > 0 ? 'success' : 'text';
}
