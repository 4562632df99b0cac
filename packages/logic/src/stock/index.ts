import { insertStockLevel } from './insert-stock-level';
import { insertStockMovement } from './insert-stock-movement';

export * from './low-stock';
export * from './stock-ledger';

export const stockHandlers = [insertStockMovement, insertStockLevel];
