import type { TableChanges } from '@spineout/logic';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from './connection';

/** Numbers the purchase orders that `changes` inserted. The store lock prevents duplicates. */
export async function assignOrderNumbers(
  transaction: QueryExecutor,
  storeId: string,
  changes: TableChanges[],
): Promise<void> {
  const orders = changes.find(({ table }) => table === 'purchase_orders')?.insertedRows ?? [];
  if (orders.length === 0) return;

  const ids = sql`${sql.param(orders.map((order) => order.id))}::uuid[]`;
  await transaction.execute(sql`
    update purchase_orders
    set number = array_position(${ids}, id) + (
      select coalesce(max(number), 0) from purchase_orders where store_id = ${storeId} and number > 0
    )
    where store_id = ${storeId} and id = any(${ids})`);
}
