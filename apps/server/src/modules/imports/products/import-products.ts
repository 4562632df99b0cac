import type { SessionContext } from '../../../http/route';
import { hasColumn } from '../../../spreadsheet/columns';
import { readSpreadsheet } from '../../../spreadsheet/read-spreadsheet';
import type { BookLookup, CatalogBook } from '../../catalog/book-lookup';
import { createFileReport, describeRowError } from '../file-report';
import { readStore } from '../../stores/read-store';
import { runImport, type ImportRequest } from '../run-import';
import type { FileReport, ProductOptions, ProductReport } from '../schemas';
import { importProductRow } from './import-product-row';
import { ProductMatcher } from './product-matcher';
import { createProductReader, parseProductRows, type ProductRow } from './product-rows';
import { createSupplierResolver } from './supplier-resolver';

export async function importProducts(
  session: SessionContext,
  { file, options, isDryRun }: ImportRequest<ProductOptions>,
): Promise<ProductReport> {
  const store = await readStore(session);
  const reader = createProductReader(await readSpreadsheet(file, options.encoding), options, store);
  const missingInput = hasColumn(reader.mapping, 'code', 'sku', 'title')
    ? null
    : 'columns_required';
  const report = createProductReport(createFileReport(reader, missingInput));
  const rows = parseProductRows(reader, report, store);
  const booksByIsbn = await findUntitledBooks(session.bookLookup, rows);

  return runImport(session, { isDryRun, missingInput }, async (context) => {
    const products = await context.unitOfWork.findRows('products', 'storeId', store.id);
    const matcher = new ProductMatcher(products, rows);
    const resolveSupplierId = await createSupplierResolver(context);
    const productImport = {
      context,
      store,
      options,
      matcher,
      booksByIsbn,
      resolveSupplierId,
      report,
    };
    for (const row of rows) {
      try {
        await importProductRow(productImport, row);
      } catch (error) {
        report.rowErrors.push(describeRowError(reader, row.source, error));
      }
    }
    return report;
  });
}

async function findUntitledBooks(
  bookLookup: BookLookup,
  rows: ProductRow[],
): Promise<Map<string, CatalogBook>> {
  const isbns = rows.flatMap(({ code, values }) =>
    code && values.title === null ? code.code : [],
  );
  const books = await bookLookup.findBooks(isbns);
  return new Map(books.map((book) => [book.isbn, book]));
}

function createProductReport(fileReport: FileReport): ProductReport {
  return {
    ...fileReport,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    noPriceCount: 0,
    generatedCodeCount: 0,
    restoredCount: 0,
    shortenedAuthorCount: 0,
    keptStockCount: 0,
    roundedPrices: [],
    sampleRows: [],
  };
}
