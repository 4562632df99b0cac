import type { SupplierReturn } from '@spineout/logic';
import type { TFunction } from 'i18next';

export function formatReturnDate(
  t: TFunction,
  { createdAt, confirmedAt }: SupplierReturn,
  formatDate: (timestamp: string) => string,
): string {
  return confirmedAt === null
    ? t('returns.startedOn', { date: formatDate(createdAt) })
    : t('returns.confirmedOn', { date: formatDate(confirmedAt) });
}
