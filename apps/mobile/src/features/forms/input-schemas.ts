import {
  formatScaledInteger,
  getCurrencyDecimalPlaces,
  MAX_PRICE,
  parsePercent,
  parseScaledInteger,
} from '@spineout/logic';
import type { TFunction } from 'i18next';
import { z } from 'zod';

// Each schema converts the text of an input into the value that a mutation takes.

/** An empty input is 0, which means "no price". */
export function createPriceInputSchema(
  t: TFunction,
  decimalSeparator: string,
  currency: string,
): z.ZodType<number, string> {
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  const formatAmount = (amount: number): string =>
    formatScaledInteger(amount, decimalPlaces).replace('.', decimalSeparator);
  return z
    .string()
    .transform((text) => parseScaledInteger(text.trim() || '0', decimalPlaces, decimalSeparator))
    .pipe(
      z
        .number(t('validation.price', { example: formatAmount(1250) }))
        .max(MAX_PRICE, t('validation.maxPrice', { limit: formatAmount(MAX_PRICE) })),
    );
}

/** Converts a percentage into a rate. An empty input is 0%. */
export function createRateInputSchema(
  t: TFunction,
  decimalSeparator: string,
): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => parsePercent(text.trim() || '0', decimalSeparator))
    .pipe(z.string(t('validation.percent')));
}

/** `valueSchema` is the rule from packages/logic. Without `emptyValue`, the input is required. */
export function createIntegerInputSchema(
  t: TFunction,
  decimalSeparator: string,
  valueSchema: z.ZodType<number, number>,
  emptyValue?: number,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) =>
      text.trim() === '' ? emptyValue : parseScaledInteger(text, 0, decimalSeparator),
    )
    .pipe(z.number(t('validation.integer')))
    .pipe(valueSchema);
}

/** Types a nullable text rule of packages/logic for an input, whose value is always a string. */
export function createTextInputSchema(
  valueSchema: z.ZodType<string | null, string | null>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text): string | null => text)
    .pipe(valueSchema);
}
