export const RETURN_TABLES = [
  `CREATE TABLE supplier_returns (
    id TEXT PRIMARY KEY, supplierId TEXT, status TEXT, reference TEXT, createdAt TEXT,
    confirmedAt TEXT, updatedAt TEXT
  )`,

  `CREATE TABLE return_lines (
    id TEXT PRIMARY KEY, returnId TEXT, productId TEXT, qty INTEGER, unitCost INTEGER,
    createdAt TEXT, updatedAt TEXT
  )`,
  'CREATE INDEX return_lines_return ON return_lines (returnId)',
  'CREATE INDEX return_lines_product ON return_lines (productId)',
];
