import type { Period } from '@/features/sales/sales-queries';
import type { ValueGroupFilter } from './stock-value';

export type ReportRouteParams = {
  Reports: undefined;
  StockValue: undefined;
  /** Without `filter`, lists every product in stock. */
  StockValueProducts: { title: string; filter?: ValueGroupFilter };
  WeeklySales: undefined;
  BestSellers: { week: Period } | undefined;
  UnsoldStock: undefined;
  CountDifferences: undefined;
};
