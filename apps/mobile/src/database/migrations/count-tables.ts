export const COUNT_TABLES = [
  `CREATE TABLE counts (
    id TEXT PRIMARY KEY, storeId TEXT, name TEXT, scopeLocation TEXT, status TEXT, startedBy TEXT,
    appliedAt TEXT, varianceAmount INTEGER, createdAt TEXT, updatedAt TEXT
  )`,

  `CREATE TABLE count_lines (
    id TEXT PRIMARY KEY, countId TEXT, productId TEXT, expected INTEGER, counted INTEGER,
    entryCount INTEGER, memberIds TEXT, firstScannedAt TEXT, lastScannedAt TEXT, resetAt TEXT,
    isExcluded INTEGER, updatedAt TEXT, outcome TEXT, variance INTEGER, unitCost INTEGER,
    movedSinceQty INTEGER, resultingOnHand INTEGER
  )`,
  'CREATE INDEX count_lines_count ON count_lines (countId, lastScannedAt)',
  'CREATE INDEX count_lines_product ON count_lines (productId, countId)',
  'CREATE INDEX count_lines_reset ON count_lines (countId, resetAt) WHERE resetAt IS NOT NULL',
];
