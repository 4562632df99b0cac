import type { z } from 'zod';
import { countTableSchemas } from '../counts/tables';
import { orderTableSchemas } from '../orders/tables';
import { returnTableSchemas } from '../returns/tables';
import { editConflictSchema } from './edit-conflict';
import { memberSchema } from './member';
import { productAliasSchema, productSchema } from './product';
import { stockMovementSchema } from './stock-movement';
import { storeSchema } from './store';

/** The row schema of every synced table. A table follows the tables that it references. */
export const tableSchemas = {
  stores: storeSchema,
  members: memberSchema,
  products: productSchema,
  product_aliases: productAliasSchema,
  edit_conflicts: editConflictSchema,
  stock_movements: stockMovementSchema,
  ...countTableSchemas,
  ...orderTableSchemas,
  ...returnTableSchemas,
};

export type TableName = keyof typeof tableSchemas;
type RowByTable = { [Table in TableName]: z.infer<(typeof tableSchemas)[Table]> };
export type Row<Table extends TableName> = RowByTable[Table];
export type ColumnName<Table extends TableName> = keyof Row<Table> & string;

export const TABLE_NAMES = Object.keys(tableSchemas) as TableName[];
