import type { Product, ValidProductCode } from '@spineout/logic';

/** Returns one key for `texts` that differ only in case, width or spacing. */
export function getMatchKey(...texts: (string | null)[]): string {
  return texts.join('\0').normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** Finds a store's products by code or SKU. An active product precedes an archived one. */
export class ProductIndex {
  /** In a repeatable order, with the preferred product for any key last. */
  readonly products: Product[];
  private readonly productsByCode = new Map<string, Product>();
  private readonly productsBySku = new Map<string, Product>();

  constructor(products: Product[]) {
    this.products = products.toSorted(
      (first, second) =>
        Number(second.archived) - Number(first.archived) || (first.id < second.id ? -1 : 1),
    );
    for (const product of this.products) {
      this.productsByCode.set(product.code, product);
      if (product.sku !== null) this.productsBySku.set(getMatchKey(product.sku), product);
    }
  }

  findByCode({ lookupCodes }: Pick<ValidProductCode, 'lookupCodes'>): Product | undefined {
    return lookupCodes.flatMap((code) => this.productsByCode.get(code) ?? [])[0];
  }

  findBySku(sku: string | null): Product | undefined {
    return sku === null ? undefined : this.productsBySku.get(getMatchKey(sku));
  }
}
