import { getCurrencyDecimalPlaces } from '@spineout/logic';

export function joinLines(...lines: (string | null)[]): string {
  return lines.filter((line) => line !== null).join('\n');
}

export function createAmountFormatter(currency: string): (amount: number) => string {
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  const numberFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalPlaces,
  });
  return (amount) => numberFormat.format(amount / 10 ** decimalPlaces);
}
