import { COUNT_TABLES } from './count-tables';
import { ORDER_TABLES } from './order-tables';
import { RETURN_TABLES } from './return-tables';
import { SALES_VIEW } from './sales-view';
import { STOCK_TABLES } from './stock-tables';
import { SYNC_TABLES } from './sync-tables';

/**
 * The statements of each schema version, in order. Append a version; never edit a released one.
 * Columns have the names of the row fields. Synced tables have no constraint except the primary
 * key, because a rebase passes through states that would violate one.
 */
export const MIGRATIONS: string[][] = [
  [
    ...SYNC_TABLES,
    ...STOCK_TABLES,
    ...COUNT_TABLES,
    ...ORDER_TABLES,
    ...RETURN_TABLES,
    ...SALES_VIEW,
  ],
];
