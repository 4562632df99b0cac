export const ORDER_TABLES = [
  `CREATE TABLE suppliers (
    id TEXT PRIMARY KEY, storeId TEXT, name TEXT, contactNote TEXT, leadDays INTEGER,
    accountNumber TEXT, discountRate TEXT, archived INTEGER, updatedAt TEXT
  )`,

  `CREATE TABLE customer_orders (
    id TEXT PRIMARY KEY, storeId TEXT, customerLabel TEXT, contactNote TEXT, status TEXT,
    deposit INTEGER, dueDate TEXT, createdAt TEXT, updatedAt TEXT
  )`,

  `CREATE TABLE customer_order_lines (
    id TEXT PRIMARY KEY, orderId TEXT, productId TEXT, qty INTEGER, unitPrice INTEGER,
    taxRate TEXT, reserved INTEGER, reservedAt TEXT, createdAt TEXT, updatedAt TEXT
  )`,
  'CREATE INDEX customer_order_lines_order ON customer_order_lines (orderId)',
  'CREATE INDEX customer_order_lines_product ON customer_order_lines (productId)',

  `CREATE TABLE purchase_orders (
    id TEXT PRIMARY KEY, storeId TEXT, supplierId TEXT, number INTEGER, status TEXT, note TEXT,
    createdBy TEXT, createdAt TEXT, sentAt TEXT, updatedAt TEXT
  )`,

  `CREATE TABLE purchase_lines (
    id TEXT PRIMARY KEY, poId TEXT, productId TEXT, qtyOrdered INTEGER, qtyReceived INTEGER,
    unitCost INTEGER, taxRate TEXT, customerOrderLineId TEXT, createdAt TEXT, updatedAt TEXT
  )`,
  'CREATE INDEX purchase_lines_order ON purchase_lines (poId)',
  'CREATE INDEX purchase_lines_product ON purchase_lines (productId)',
  `CREATE INDEX purchase_lines_customer_line ON purchase_lines (customerOrderLineId)
   WHERE customerOrderLineId IS NOT NULL`,

  `CREATE TABLE receipts (
    id TEXT PRIMARY KEY, poId TEXT, supplierId TEXT, invoiceNumber TEXT, memberId TEXT,
    occurredAt TEXT, createdAt TEXT
  )`,

  `CREATE TABLE receipt_lines (
    id TEXT PRIMARY KEY, receiptId TEXT, productId TEXT, purchaseLineId TEXT, qty INTEGER,
    unitCost INTEGER
  )`,
  'CREATE INDEX receipt_lines_receipt ON receipt_lines (receiptId)',
  'CREATE INDEX receipt_lines_product ON receipt_lines (productId)',

  // The unconfirmed scans of a delivery, which are not synced. Undo deletes one actionId.
  `CREATE TABLE receipt_scans (
    sequence INTEGER PRIMARY KEY, receiptId TEXT NOT NULL, actionId TEXT NOT NULL, poId TEXT,
    productId TEXT NOT NULL, purchaseLineId TEXT, delta INTEGER NOT NULL, unitCost INTEGER,
    previousQtyReceived INTEGER NOT NULL, scannedAt TEXT NOT NULL
  )`,
];
