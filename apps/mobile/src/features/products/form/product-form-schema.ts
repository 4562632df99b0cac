import {
  isIsbn,
  parseProductCode,
  productSchema,
  stockQtySchema,
  type Product,
  type ProductKind,
} from '@spineout/logic';
import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Formatters } from '@/features/format/FormattersProvider';
import { createTextInputSchema } from '@/features/forms/input-schemas';
import type { InputSchemas } from '@/features/forms/useInputSchemas';

export type ProductFormOutput = Pick<
  Product,
  | 'kind'
  | 'sku'
  | 'title'
  | 'author'
  | 'publisher'
  | 'category'
  | 'location'
  | 'retailPrice'
  | 'costPrice'
  | 'taxRate'
  | 'reorderLevel'
  | 'notes'
> & {
  /** Null for an item with no barcode. */
  code: string | null;
  /** Null if the field is empty, which leaves the stock unchanged. */
  onHand: number | null;
};

export type ProductFormValues = Record<keyof ProductFormOutput, string> & { kind: ProductKind };

export type ProductForm = UseFormReturn<ProductFormValues, unknown, ProductFormOutput>;

export function createProductFormSchema(
  t: TFunction,
  inputSchemas: InputSchemas,
): z.ZodType<ProductFormOutput, ProductFormValues> {
  const { shape } = productSchema;
  return z.object({
    kind: shape.kind,
    code: z.string().transform((text, context) => {
      if (text.trim() === '') return null;
      const parsedCode = parseProductCode(text);
      if (parsedCode.isValid) return parsedCode.code;
      context.addIssue(t(`scanning.codeErrors.${parsedCode.error}`));
      return z.NEVER;
    }),
    sku: createTextInputSchema(shape.sku),
    title: shape.title,
    author: createTextInputSchema(shape.author),
    publisher: createTextInputSchema(shape.publisher),
    category: createTextInputSchema(shape.category),
    location: createTextInputSchema(shape.location),
    retailPrice: inputSchemas.price,
    costPrice: inputSchemas.price,
    taxRate: inputSchemas.rate,
    onHand: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(inputSchemas.createInteger(stockQtySchema).nullable()),
    reorderLevel: inputSchemas.createInteger(shape.reorderLevel, 0),
    notes: createTextInputSchema(shape.notes),
  });
}

export function buildNewProductValues(
  code: string | undefined,
  defaultTaxRate: string,
  { formatRateInput }: Formatters,
): ProductFormValues {
  return {
    kind: code === undefined || isIsbn(code) ? 'book' : 'merchandise',
    code: code ?? '',
    sku: '',
    title: '',
    author: '',
    publisher: '',
    category: '',
    location: '',
    retailPrice: '',
    costPrice: '',
    taxRate: formatRateInput(defaultTaxRate),
    onHand: '',
    reorderLevel: '',
    notes: '',
  };
}

export function buildExistingProductValues(
  product: Product,
  { formatMoneyInput, formatRateInput }: Formatters,
): ProductFormValues {
  return {
    kind: product.kind,
    code: product.code,
    sku: product.sku ?? '',
    title: product.title,
    author: product.author ?? '',
    publisher: product.publisher ?? '',
    category: product.category ?? '',
    location: product.location ?? '',
    retailPrice: formatMoneyInput(product.retailPrice),
    costPrice: formatMoneyInput(product.costPrice),
    taxRate: formatRateInput(product.taxRate),
    // A negative figure cannot be observed on a shelf, so the field shows it as a placeholder.
    onHand: product.onHand < 0 ? '' : String(product.onHand),
    reorderLevel: product.reorderLevel === 0 ? '' : String(product.reorderLevel),
    notes: product.notes ?? '',
  };
}
