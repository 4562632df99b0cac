import { formatPercent, formatScaledInteger, getCurrencyDecimalPlaces } from '@spineout/logic';

export interface NumberFormatters {
  formatCount: (count: number) => string;
  /** Adds a plus sign to a positive number. */
  formatCountDelta: (count: number) => string;
  /** `amount` is in minor units of the store's currency. */
  formatMoney: (amount: number) => string;
  formatMoneyDelta: (amount: number) => string;
  /** Formats a rate such as "0.1" as "10%". */
  formatRate: (rate: string) => string;
  /** The text of `amount` in an input: no currency sign or grouping, and empty for 0. */
  formatMoneyInput: (amount: number) => string;
  formatRateInput: (rate: string) => string;
}

const MINUS_SIGN = '−';
// Without this, a line can break between a minus sign and a currency sign.
const WORD_JOINER = '\u2060';

export function createNumberFormatters(
  languageTag: string,
  currency: string,
  decimalSeparator: string,
): NumberFormatters {
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  const countFormat = new Intl.NumberFormat(languageTag);
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalPlaces,
    maximumFractionDigits: decimalPlaces,
  });

  const formatCount = (count: number): string =>
    getMinusSign(count) + countFormat.format(Math.abs(count));
  const formatMoney = (amount: number): string =>
    (amount < 0 ? MINUS_SIGN + WORD_JOINER : '') +
    moneyFormat.format(Math.abs(amount) / 10 ** decimalPlaces);
  const formatRateInput = (rate: string): string =>
    formatPercent(rate).replace('.', decimalSeparator);

  return {
    formatCount,
    formatCountDelta: (count) => getPlusSign(count) + formatCount(count),
    formatMoney,
    formatMoneyDelta: (amount) => getPlusSign(amount) + formatMoney(amount),
    formatRate: (rate) => `${formatRateInput(rate)}%`,
    formatMoneyInput: (amount) =>
      amount === 0 ? '' : formatScaledInteger(amount, decimalPlaces).replace('.', decimalSeparator),
    formatRateInput,
  };
}

function getMinusSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

function getPlusSign(value: number): string {
  return value > 0 ? '+' : '';
}
