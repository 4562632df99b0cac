import { deriveId, type Product } from '@spineout/logic';
import type { FieldReader } from '../../../spreadsheet/field-reader';
import { RowError } from '../../../spreadsheet/row-error';
import { describeRowError } from '../file-report';
import type { ProductIndex } from '../product-index';
import type { FileReport } from '../schemas';
import type { SaleRow } from './sale-rows';
import type { SaleRecord } from './sales-ledger';

export interface MatchedSale {
  row: SaleRow;
  product: Product;
  record: SaleRecord;
}

/** Matches `rows` to products by code, or else by SKU, and adds unmatched rows to `report`. */
export function matchSaleRows(
  reader: FieldReader,
  report: FileReport,
  rows: SaleRow[],
  index: ProductIndex,
): MatchedSale[] {
  const sales: MatchedSale[] = [];
  for (const row of rows) {
    const [codeProduct] = row.codes.flatMap((code) => index.findByCode(code) ?? []);
    const product = codeProduct ?? index.findBySku(row.sku);
    if (product) {
      sales.push({ row, product, record: buildSaleRecord(row, product) });
    } else {
      const error = row.codeError ?? new RowError('unmatched_product');
      report.rowErrors.push(describeRowError(reader, row.source, error));
    }
  }
  return sales;
}

function buildSaleRecord(
  { transaction, soldAt, saleDate, qty }: SaleRow,
  product: Product,
): SaleRecord {
  const isRefund = qty < 0;
  // Seconds are left out because a spreadsheet program drops them when it saves the file.
  const minute = soldAt?.slice(0, 'yyyy-mm-ddThh:mm'.length) ?? '';
  const identity = transaction === null ? ['time', minute] : ['transaction', transaction];
  return {
    id: deriveId('imported_sale', product.id, String(isRefund), ...identity),
    productId: product.id,
    saleDate,
    isRefund,
    isDailyTotal: transaction === null && soldAt === null,
    qty: Math.abs(qty),
  };
}
