import {
  calculateGrossPrice,
  calculateNetPrice,
  recordStockLevel,
  type MutationContext,
  type Product,
  type Store,
} from '@spineout/logic';
import { isDeepStrictEqual } from 'node:util';
import { v7 as uuidV7 } from 'uuid';
import { normalizeSpacing } from '../../../spreadsheet/field-reader';
import { RowError } from '../../../spreadsheet/row-error';
import type { CatalogBook } from '../../catalog/book-lookup';
import { SAMPLE_ROW_COUNT } from '../file-report';
import type { ProductOptions, ProductReport } from '../schemas';
import type { ProductMatcher } from './product-matcher';
import type { ProductRow } from './product-rows';
import type { SupplierResolver } from './supplier-resolver';

export interface ProductImport {
  context: MutationContext;
  store: Store;
  options: ProductOptions;
  matcher: ProductMatcher;
  booksByIsbn: Map<string, CatalogBook>;
  resolveSupplierId: SupplierResolver;
  report: ProductReport;
}

/** Creates or updates the product of `row`, and counts the outcome in the report. */
export async function importProductRow(
  productImport: ProductImport,
  row: ProductRow,
): Promise<void> {
  const { context, options, matcher, report } = productImport;
  const storedProduct = matcher.findProduct(row);
  const baseProduct = storedProduct ?? buildNewProduct(productImport, row);
  matcher.requireUniqueRow(row, storedProduct);

  // No RowError occurs below this line, so a failed row writes nothing.
  const product = mergeRow(productImport, baseProduct, row);
  const hasFieldChanges = !isDeepStrictEqual(product, storedProduct);
  if (hasFieldChanges)
    context.unitOfWork.putRow('products', { ...product, updatedAt: context.now });

  const qty = row.onHand ?? product.onHand;
  const hasNewQty = row.onHand !== null && row.onHand !== storedProduct?.onHand;
  const isStockSet = hasNewQty && (!storedProduct || options.overwriteStock === true);
  if (isStockSet) {
    await recordStockLevel(context, {
      productId: product.id,
      qty,
      observedAt: context.now,
      reason: 'manual',
      refId: null,
      note: null,
    });
  }

  if (!storedProduct) report.createdCount++;
  else if (hasFieldChanges || isStockSet) report.updatedCount++;
  else report.unchangedCount++;
  if (!storedProduct && !row.code) report.generatedCodeCount++;
  if (storedProduct?.archived) report.restoredCount++;
  if (hasNewQty && !isStockSet) report.keptStockCount++;
  reportProduct(productImport, row, product, isStockSet ? qty : product.onHand);
}

function buildNewProduct(
  { context, store, matcher, booksByIsbn }: ProductImport,
  row: ProductRow,
): Product {
  const book = row.code && booksByIsbn.get(row.code.code);
  const title = row.values.title ?? book?.title;
  if (title === undefined) throw new RowError('missing_title');

  return {
    id: uuidV7(),
    storeId: store.id,
    kind: row.hasIsbn ? 'book' : 'merchandise',
    code: row.code?.code ?? matcher.generateUnusedCode(),
    sku: null,
    title,
    author: book?.author ?? null,
    publisher: book?.publisher ?? null,
    category: book?.category ?? null,
    location: null,
    retailPrice: 0,
    costPrice: 0,
    taxRate: store.defaultTaxRate,
    onHand: 0,
    reserved: 0,
    reorderLevel: 0,
    supplierId: null,
    notes: null,
    archived: false,
    lastCountedAt: null,
    createdAt: context.now,
    updatedAt: context.now,
  };
}

/** Returns `product` with the values of `row`. An empty cell erases nothing. */
function mergeRow(
  { options, resolveSupplierId }: ProductImport,
  product: Product,
  row: ProductRow,
): Product {
  const presentValues = Object.entries(row.values).filter(([field, value]) => {
    const storedValue = product[field as keyof Product];
    return (
      value !== null &&
      !(typeof storedValue === 'string' && normalizeSpacing(storedValue) === value)
    );
  });
  const merged: Product = { ...product, ...Object.fromEntries(presentValues), archived: false };
  if (row.code && !row.code.lookupCodes.includes(product.code)) merged.code = row.code.code;
  if (row.supplierName !== null) merged.supplierId = resolveSupplierId(row.supplierName);
  if (options.pricesIncludeTax && row.values.retailPrice !== null) {
    merged.retailPrice = calculateNetPrice(row.values.retailPrice, merged.taxRate);
  }
  return merged;
}

function reportProduct(
  { options, report }: ProductImport,
  row: ProductRow,
  product: Product,
  onHand: number,
): void {
  const { rowNumber } = row.source;
  const { kind, code, title, author, retailPrice, taxRate } = product;
  if (row.isAuthorShortened) report.shortenedAuthorCount++;
  if (retailPrice === 0) report.noPriceCount++;
  if (report.sampleRows.length < SAMPLE_ROW_COUNT) {
    report.sampleRows.push({ rowNumber, kind, code, title, author, retailPrice, onHand });
  }

  const filePrice = row.values.retailPrice;
  if (!options.pricesIncludeTax || filePrice === null) return;
  const resultingPrice = calculateGrossPrice(retailPrice, taxRate);
  if (resultingPrice !== filePrice)
    report.roundedPrices.push({ rowNumber, title, filePrice, resultingPrice });
}
