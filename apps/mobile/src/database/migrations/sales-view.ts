export const SALES_VIEW = [
  // The one definition of a sale. Refunds and undos have a negative qty, so every sum is net.
  `CREATE VIEW sales AS
   SELECT productId, occurredAt, -delta AS qty FROM stock_movements
   WHERE reason IN ('sale_adjust', 'customer_pickup') AND NOT isCorrection`,

  // The last three columns cover the view, so that a sum reads no table row.
  `CREATE INDEX stock_movements_product
   ON stock_movements (productId, occurredAt, reason, isCorrection, delta)`,
  'CREATE INDEX stock_movements_time ON stock_movements (occurredAt, reason, isCorrection, delta)',
];
