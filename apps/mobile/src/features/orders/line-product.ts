import type { Product } from '@spineout/logic';

/** The product columns that every line query joins. */
export type LineProduct = Pick<Product, 'kind' | 'code' | 'title'>;
export const LINE_PRODUCT_COLUMNS = 'product.kind, product.code, product.title';

/** An order's card shows the covers of this many lines. */
export const MAX_COVER_COUNT = 4;
