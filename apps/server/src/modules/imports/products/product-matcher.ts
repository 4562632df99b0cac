import { generateInStoreCode, isInStoreCode, type Product } from '@spineout/logic';
import { RowError } from '../../../spreadsheet/row-error';
import { getMatchKey, ProductIndex } from '../product-index';
import type { ProductRow } from './product-rows';

/** Pairs the rows of one file with the store's products, at most one row per product. */
export class ProductMatcher {
  private readonly index: ProductIndex;
  private readonly fileCodes: Set<string>;
  private readonly productsByTitle = new Map<string, Product>();
  private readonly rowNumbersByIdentity = new Map<string, number>();

  constructor(products: Product[], rows: ProductRow[]) {
    this.index = new ProductIndex(products);
    this.fileCodes = new Set(rows.flatMap((row) => row.code?.lookupCodes ?? []));

    // A product that the file names by code or SKU is not matched to another row by its title.
    const fileSkus = new Set(rows.map((row) => getMatchKey(row.values.sku)));
    for (const product of this.index.products) {
      const isNamedBySku = product.sku !== null && fileSkus.has(getMatchKey(product.sku));
      if (isNamedBySku || this.fileCodes.has(product.code)) continue;
      this.productsByTitle.set(getMatchKey(product.title, product.author), product);
    }
  }

  findProduct({ code, values }: ProductRow): Product | undefined {
    const skuProduct = this.index.findBySku(values.sku);
    if (code) {
      // The till may have gained a barcode for an item that was imported without one.
      const isCodeReplaceable =
        skuProduct && isInStoreCode(skuProduct.code) && !this.fileCodes.has(skuProduct.code);
      return this.index.findByCode(code) ?? (isCodeReplaceable ? skuProduct : undefined);
    }
    if (skuProduct) return skuProduct;

    const titleProduct = this.productsByTitle.get(getMatchKey(values.title, values.author));
    const hasOtherSku = values.sku !== null && titleProduct?.sku !== null;
    return hasOtherSku ? undefined : titleProduct;
  }

  /** Throws if an earlier row has the same existing `product`, or creates the same product. */
  requireUniqueRow(row: ProductRow, product: Product | undefined): void {
    const identity = product?.id ?? getNewProductIdentity(row);
    const firstRowNumber = this.rowNumbersByIdentity.get(identity);
    if (firstRowNumber !== undefined) throw new RowError('duplicate_row', { firstRowNumber });

    const { rowNumber } = row.source;
    this.rowNumbersByIdentity.set(identity, rowNumber);
    if (row.values.sku)
      this.rowNumbersByIdentity.set(getMatchKey('sku', row.values.sku), rowNumber);
  }

  generateUnusedCode(): string {
    let code = generateInStoreCode();
    while (this.fileCodes.has(code) || this.index.findByCode({ lookupCodes: [code] })) {
      code = generateInStoreCode();
    }
    this.fileCodes.add(code);
    return code;
  }
}

function getNewProductIdentity({ code, values: { sku, title, author } }: ProductRow): string {
  if (code) return code.code;
  return sku === null ? getMatchKey('title', title, author) : getMatchKey('sku', sku);
}
