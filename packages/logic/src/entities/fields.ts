import { z } from 'zod';
import { parseProductCode } from '../codes/parse-product-code';
import {
  MAX_LINE_QTY,
  MAX_NOTE_LENGTH,
  MAX_PRICE,
  MAX_STOCK_QTY,
  MAX_TEXT_LENGTH,
} from '../limits';
import { trimDecimalZeros } from '../money/decimal';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

/** Blank text is stored as null. */
function createNullableTextSchema(maxLength: number): z.ZodNullable<z.ZodString> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}

export const requiredTextSchema = createTextSchema(MAX_TEXT_LENGTH).min(1);
export const nullableTextSchema = createNullableTextSchema(MAX_TEXT_LENGTH);
export const noteSchema = createNullableTextSchema(MAX_NOTE_LENGTH);

export const idSchema = z.guid().toLowerCase();

/** Normalized to UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .refine((timestamp) => timestamp >= '1970', 'must be in the years 1970 to 9999');

/** In minor units. */
export const priceSchema = z.int().min(0).max(MAX_PRICE);
export const lineQtySchema = z.int().min(1).max(MAX_LINE_QTY);
export const stockQtySchema = z.int().min(0).max(MAX_STOCK_QTY);

export const rateSchema = z
  .string()
  .regex(/^(0(\.\d{1,6})?|1(\.0{1,6})?)$/, 'must be a fraction from 0 to 1 with up to 6 places')
  .overwrite(trimDecimalZeros);

/** Converts a code to its stored form. The issue's message is a `ProductCodeError`. */
export const productCodeSchema = z.string().check((context) => {
  const parsedCode = parseProductCode(context.value);
  if (parsedCode.isValid) context.value = parsedCode.code;
  else context.issues.push({ code: 'custom', message: parsedCode.error, input: context.value });
});
