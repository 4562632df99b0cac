import {
  buildProductSearchText,
  getLocationKey,
  isLowStock,
  type Product,
  type Row,
  type TableName,
} from '@spineout/logic';
import type { SqlValue } from '@/platform/database-driver';

/** A column that lets SQL filter by a rule of packages/logic without restating it. */
export interface DerivedColumn<Table extends TableName> {
  name: string;
  sourceFields: string[];
  deriveValue: (row: Row<Table>) => SqlValue;
}

/** The compiler rejects a `deriveValue` that needs a field outside `sourceFields`. */
function defineProductColumn<Field extends keyof Product>(
  name: string,
  sourceFields: Field[],
  deriveValue: (product: Pick<Product, NoInfer<Field>>) => SqlValue,
): DerivedColumn<'products'> {
  return { name, sourceFields, deriveValue };
}

export const DERIVED_COLUMNS: { [Table in TableName]?: DerivedColumn<Table>[] } = {
  products: [
    defineProductColumn(
      'searchText',
      ['title', 'author', 'publisher', 'code'],
      buildProductSearchText,
    ),
    defineProductColumn('locationKey', ['location'], ({ location }) => getLocationKey(location)),
    defineProductColumn('isLowStock', ['onHand', 'reorderLevel'], (product) =>
      Number(isLowStock(product)),
    ),
  ],
};
