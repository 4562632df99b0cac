import type { CustomerOrder, PurchaseOrder } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';
import { CLOSED_CUSTOMER_STATUSES } from '@/features/customer-orders/customer-order-queries';
import { CLOSED_PURCHASE_STATUSES } from '@/features/purchase-orders/purchase-order-queries';

export interface ProductOrders {
  purchaseOrders: (Pick<PurchaseOrder, 'id' | 'number' | 'status'> & {
    supplierName: string;
    outstandingQty: number;
  })[];
  customerOrders: (Pick<CustomerOrder, 'id' | 'customerLabel'> & {
    qty: number;
    reserved: number;
  })[];
}

/** Returns the open orders that include the product. */
export async function listProductOrders(
  executor: SqlExecutor,
  productId: string,
): Promise<ProductOrders> {
  return {
    purchaseOrders: await selectAll(
      executor,
      `SELECT parent.id, number, status, suppliers.name AS supplierName,
              sum(qtyOrdered - qtyReceived) AS outstandingQty
       FROM purchase_lines AS line
       JOIN purchase_orders AS parent ON parent.id = line.poId
       JOIN suppliers ON suppliers.id = parent.supplierId
       WHERE productId = ? AND qtyReceived < qtyOrdered AND status NOT IN ${CLOSED_PURCHASE_STATUSES}
       GROUP BY parent.id ORDER BY parent.createdAt`,
      [productId],
    ),
    customerOrders: await selectAll(
      executor,
      `SELECT parent.id, customerLabel, sum(qty) AS qty, sum(reserved) AS reserved
       FROM customer_order_lines AS line JOIN customer_orders AS parent ON parent.id = line.orderId
       WHERE productId = ? AND status NOT IN ${CLOSED_CUSTOMER_STATUSES}
       GROUP BY parent.id ORDER BY parent.createdAt`,
      [productId],
    ),
  };
}
