import iconv from 'iconv-lite';
import { z } from 'zod';
import { DATE_ORDERS } from '../../spreadsheet/date-cells';
import { ROW_ERROR_CODES } from '../../spreadsheet/row-error';

export const PRODUCT_FIELDS = [
  'code',
  'title',
  'author',
  'publisher',
  'retailPrice',
  'costPrice',
  'onHand',
  'location',
  'category',
  'sku',
  'supplier',
  'reorderLevel',
  'taxRate',
  'kind',
  'notes',
  'variation',
  'handle',
] as const;
export const SALE_FIELDS = [
  'code',
  'sku',
  'title',
  'soldQty',
  'date',
  'time',
  'transaction',
  'eventType',
  'refundedQty',
] as const;

/** A dry run reports one of these in `missingInput`. An import answers 400 with it. */
export const MISSING_INPUT_CODES = [
  'columns_required',
  'quantity_column_required',
  'sale_date_required',
  'date_order_required',
] as const;
export type MissingInputCode = (typeof MISSING_INPUT_CODES)[number];

const fieldSchema = z.enum([...PRODUCT_FIELDS, ...SALE_FIELDS]).meta({ id: 'ImportField' });
const decimalSeparatorSchema = z.enum(['.', ',']);
const mappingSchema = z
  .partialRecord(fieldSchema, z.array(z.int().min(0)).max(20))
  .describe('The zero-based column indexes of each field. An empty array means no column.');

const fileOptionsSchema = z.strictObject({
  mapping: mappingSchema.optional(),
  encoding: z
    .string()
    .refine((encoding): boolean => iconv.encodingExists(encoding), 'must be a known encoding')
    .optional(),
  decimalSeparator: decimalSeparatorSchema.optional().describe('Decides numbers such as 1.234.'),
});
export type FileOptions = z.output<typeof fileOptionsSchema>;

export const productOptionsSchema = fileOptionsSchema
  .extend({
    pricesIncludeTax: z.boolean().optional().describe('Applies to retail prices, not to costs.'),
    overwriteStock: z.boolean().optional().describe('Also sets onHand of existing products.'),
  })
  .meta({ id: 'ProductImportOptions' });
export type ProductOptions = z.output<typeof productOptionsSchema>;

export const salesOptionsSchema = fileOptionsSchema
  .extend({
    dateOrder: z.enum(DATE_ORDERS).optional().describe('Decides dates such as 01/02/2030.'),
    saleDate: z.iso.date().optional().describe('The date of every row, if the file has no dates.'),
  })
  .meta({ id: 'SalesImportOptions' });
export type SalesOptions = z.output<typeof salesOptionsSchema>;

const rowErrorSchema = z
  .object({
    rowNumber: z.int(),
    errorCode: z.enum(ROW_ERROR_CODES),
    label: z.string().describe("The row's title, code or SKU."),
    cells: z.array(z.string()),
    field: fieldSchema.optional(),
    value: z.string().optional(),
    firstRowNumber: z.int().optional(),
  })
  .meta({ id: 'ImportRowError' });
export type ReportedRowError = z.output<typeof rowErrorSchema>;

const reportSchema = z.object({
  encoding: z.string().nullable().describe('Null for an XLSX file.'),
  decimalSeparator: decimalSeparatorSchema.nullable(),
  columns: z.array(z.object({ header: z.string(), sampleValue: z.string() })),
  mapping: mappingSchema,
  rowCount: z.int(),
  missingInput: z.enum(MISSING_INPUT_CODES).nullable(),
  rowErrors: z.array(rowErrorSchema),
});
export type FileReport = z.output<typeof reportSchema>;

const productRowSchema = z.object({ rowNumber: z.int(), title: z.string() });
const sampleRowSchema = productRowSchema.extend({
  kind: z.enum(['book', 'merchandise']),
  code: z.string(),
});

export const productReportSchema = reportSchema
  .extend({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    noPriceCount: z.int(),
    generatedCodeCount: z.int(),
    restoredCount: z.int().describe('Archived products that the file brings back.'),
    shortenedAuthorCount: z.int(),
    keptStockCount: z.int().describe('Rows whose quantity only overwriteStock would apply.'),
    roundedPrices: z
      .array(productRowSchema.extend({ filePrice: z.int(), resultingPrice: z.int() }))
      .describe('Tax-inclusive prices that no net price reproduces.'),
    sampleRows: z.array(
      sampleRowSchema.extend({
        author: z.string().nullable(),
        retailPrice: z.int(),
        onHand: z.int(),
      }),
    ),
  })
  .meta({ id: 'ProductImportReport' });
export type ProductReport = z.output<typeof productReportSchema>;

export const salesReportSchema = reportSchema
  .extend({
    hasDates: z.boolean(),
    dateOrder: z.enum(DATE_ORDERS).nullable(),
    isFirstImport: z.boolean(),
    postedCount: z.int().describe('Rows that post a stock movement.'),
    alreadyImportedCount: z.int(),
    offsetCount: z.int().describe('Rows covered by sales or collections recorded that day.'),
    ignoredCount: z.int().describe('Voided rows and rows with a quantity of 0.'),
    beforeCountCount: z.int().describe('Posted rows that a later count already reflects.'),
    soldQty: z.int(),
    refundedQty: z.int(),
    recountRows: z
      .array(productRowSchema.extend({ productId: z.guid() }))
      .describe('Rows with no time of day whose product was counted that day. They post nothing.'),
    sampleRows: z.array(sampleRowSchema.extend({ saleDate: z.iso.date(), qty: z.int() })),
  })
  .meta({ id: 'SalesImportReport' });
export type SalesReport = z.output<typeof salesReportSchema>;
