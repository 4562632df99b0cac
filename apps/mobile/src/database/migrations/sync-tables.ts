export const SYNC_TABLES = [
  'CREATE TABLE database_identity (id TEXT NOT NULL)',
  'INSERT INTO database_identity (id) VALUES (hex(randomblob(16)))',

  `CREATE TABLE outbox_items (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    tableName TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    errorCode TEXT
  )`,
  `CREATE INDEX outbox_items_sent ON outbox_items (state, attempts)
   WHERE state <> 'pending' OR attempts > 0`,

  'CREATE TABLE undo_log (sequence INTEGER PRIMARY KEY, changeSet TEXT NOT NULL)',
];
