export const STOCK_TABLES = [
  `CREATE TABLE stores (
    id TEXT PRIMARY KEY, name TEXT, currency TEXT, defaultTaxRate TEXT, timeZone TEXT,
    subscriptionStatus TEXT, subscriptionEndsAt TEXT, graceEndsAt TEXT, purgeAt TEXT,
    salesSource TEXT, updatedAt TEXT
  )`,

  `CREATE TABLE members (
    id TEXT PRIMARY KEY, storeId TEXT, userId TEXT, role TEXT, displayName TEXT, active INTEGER
  )`,

  `CREATE TABLE products (
    id TEXT PRIMARY KEY, storeId TEXT, kind TEXT, code TEXT, title TEXT, author TEXT,
    publisher TEXT, category TEXT, location TEXT, retailPrice INTEGER, costPrice INTEGER,
    taxRate TEXT, onHand INTEGER, reorderLevel INTEGER, notes TEXT, archived INTEGER,
    reserved INTEGER, supplierId TEXT, lastCountedAt TEXT, createdAt TEXT, updatedAt TEXT,
    sku TEXT, searchText TEXT, locationKey TEXT, isLowStock INTEGER
  )`,
  'CREATE INDEX products_code ON products (code, archived, updatedAt DESC)',
  'CREATE INDEX products_search ON products (searchText, archived)',

  'CREATE TABLE product_aliases (id TEXT PRIMARY KEY, productId TEXT)',

  `CREATE TABLE edit_conflicts (
    id TEXT PRIMARY KEY, kind TEXT, tableName TEXT, rowId TEXT, field TEXT, fieldValues TEXT,
    memberId TEXT, createdAt TEXT
  )`,

  `CREATE TABLE stock_movements (
    id TEXT PRIMARY KEY, productId TEXT, delta INTEGER, reason TEXT, refId TEXT, memberId TEXT,
    note TEXT, isCorrection INTEGER, occurredAt TEXT, createdAt TEXT
  )`,
];
