import { formatCsv } from '@spineout/logic';
import type { ProductReport, SalesReport } from '@/features/imports/import-api';
import { defineFakeRoute } from './fake-route';

const SAMPLE_ROW = {
  rowNumber: 2,
  kind: 'book',
  code: '9780306406157',
  title: 'Sample Title',
} as const;

const FILE_REPORT = {
  encoding: 'UTF-8',
  decimalSeparator: null,
  columns: [
    { header: 'ISBN', sampleValue: SAMPLE_ROW.code },
    { header: 'Title', sampleValue: SAMPLE_ROW.title },
    { header: 'Qty', sampleValue: '2' },
  ],
  rowCount: 2,
  missingInput: null,
  rowErrors: [
    {
      rowNumber: 3,
      errorCode: 'invalid_check_digit',
      field: 'code',
      value: '9780000000001',
      label: 'Misprint',
      cells: ['9780000000001', 'Misprint', '1'],
    },
  ],
} satisfies Partial<ProductReport>;

export const PRODUCT_REPORT: ProductReport = {
  ...FILE_REPORT,
  mapping: { code: [0], title: [1], retailPrice: [], onHand: [2] },
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  noPriceCount: 1,
  generatedCodeCount: 0,
  restoredCount: 0,
  shortenedAuthorCount: 0,
  keptStockCount: 0,
  roundedPrices: [],
  sampleRows: [{ ...SAMPLE_ROW, author: null, retailPrice: 0, onHand: 2 }],
};

export const SALES_REPORT: SalesReport = {
  ...FILE_REPORT,
  mapping: { code: [0], title: [1], soldQty: [2] },
  hasDates: true,
  dateOrder: 'year_first',
  isFirstImport: true,
  postedCount: 1,
  alreadyImportedCount: 0,
  offsetCount: 0,
  ignoredCount: 0,
  beforeCountCount: 0,
  soldQty: 2,
  refundedQty: 0,
  recountRows: [],
  sampleRows: [{ ...SAMPLE_ROW, saleDate: '2025-01-06', qty: 2 }],
};

export const importRoutes = [
  defineFakeRoute('post', '/imports/products', () => PRODUCT_REPORT),
  defineFakeRoute('post', '/imports/sales', () => SALES_REPORT),
  defineFakeRoute('get', '/exports/{name}', () => {
    const csv = formatCsv([
      ['Code', 'Title'],
      [SAMPLE_ROW.code, SAMPLE_ROW.title],
    ]);
    return new Response(csv, { headers: { 'Content-Type': 'text/csv' } });
  }),
];
