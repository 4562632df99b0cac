import { formatCsv, type CsvCell } from '@spineout/logic';
import type { TFunction } from 'i18next';
import { formatCsvAmount, formatCsvDate } from '@/features/documents/csv-formats';
import type { ProductSales, WeekSales } from '@/features/sales/sales-queries';
import type { CountDifferences } from './count-differences';
import {
  calculateCostAmount,
  type StockedProduct,
  type ValueGroup,
  type ValueGrouping,
} from './stock-value';
import type { UnsoldProduct } from './unsold-stock';

export interface CsvContext {
  t: TFunction;
  currency: string;
}

export function formatValueGroupsCsv(
  { t, currency }: CsvContext,
  { grouping, groups }: { grouping: ValueGrouping; groups: ValueGroup[] },
): string {
  return formatCsv([
    [
      t(`products.fields.${grouping}`),
      t('reports.titles'),
      t('reports.copies'),
      t('reports.atCost'),
      t('reports.atRetail'),
      t('common.currency'),
    ],
    ...groups.map((group) => [
      group.name ?? t(`reports.value.unnamed.${grouping}`),
      group.titleCount,
      group.copyCount,
      formatCsvAmount(group.costAmount, currency),
      formatCsvAmount(group.retailAmount, currency),
      currency,
    ]),
  ]);
}

export function formatStockedProductsCsv(
  { t, currency }: CsvContext,
  products: StockedProduct[],
): string {
  const rows = products.map((product) => buildStockRow(product, currency));
  return formatCsv([buildStockHeader(t), ...rows]);
}

export function formatUnsoldProductsCsv(
  { t, currency }: CsvContext,
  products: UnsoldProduct[],
): string {
  const rows = products.map((product) => [
    ...buildStockRow(product, currency),
    formatCsvDate(product.lastSoldAt),
  ]);
  return formatCsv([[...buildStockHeader(t), t('reports.unsold.lastSoldColumn')], ...rows]);
}

export function formatWeeklySalesCsv({ t }: CsvContext, weeks: WeekSales[]): string {
  return formatCsv([
    [t('reports.sales.weekColumn'), t('reports.sales.title')],
    ...weeks.map((week) => [formatCsvDate(week.startsAt), week.soldQty]),
  ]);
}

export function formatProductSalesCsv({ t }: CsvContext, products: ProductSales[]): string {
  const fields = ['code', 'title', 'author', 'category', 'onHand'] as const;
  return formatCsv([
    [...fields.map((field) => t(`products.fields.${field}`)), t('reports.sales.title')],
    ...products.map((product) => [...fields.map((field) => product[field]), product.soldQty]),
  ]);
}

export function formatCountDifferencesCsv(
  { t, currency }: CsvContext,
  counts: CountDifferences[],
): string {
  const header = [
    t('reports.counts.countColumn'),
    t('reports.counts.dateColumn'),
    t('products.fields.code'),
    t('products.fields.title'),
    t('reports.counts.varianceColumn'),
    t('orders.lines.unitCost'),
    t('reports.atCost'),
    t('common.currency'),
  ];
  const rows = counts.flatMap(({ name, appliedAt, lines }) =>
    lines.map(({ code, title, variance, unitCost }) => [
      name,
      formatCsvDate(appliedAt),
      code,
      title,
      variance,
      formatCsvAmount(unitCost, currency),
      formatCsvAmount(variance * unitCost, currency),
      currency,
    ]),
  );
  return formatCsv([header, ...rows]);
}

const STOCK_FIELDS = ['code', 'title', 'category', 'location', 'onHand'] as const;

function buildStockHeader(t: TFunction): string[] {
  const fieldLabels = STOCK_FIELDS.map((field) => t(`products.fields.${field}`));
  return [...fieldLabels, t('reports.atCost'), t('reports.atRetail'), t('common.currency')];
}

function buildStockRow(product: StockedProduct, currency: string): CsvCell[] {
  return [
    ...STOCK_FIELDS.map((field) => product[field]),
    formatCsvAmount(calculateCostAmount(product), currency),
    formatCsvAmount(product.onHand * product.retailPrice, currency),
    currency,
  ];
}
