import { customerOrderLineSchema, customerOrderSchema } from '../entities/customer-order';
import { purchaseLineSchema, purchaseOrderSchema } from '../entities/purchase-order';
import { receiptLineSchema, receiptSchema } from '../entities/receipt';
import { supplierSchema } from '../entities/supplier';

export const orderTableSchemas = {
  suppliers: supplierSchema,
  customer_orders: customerOrderSchema,
  customer_order_lines: customerOrderLineSchema,
  purchase_orders: purchaseOrderSchema,
  purchase_lines: purchaseLineSchema,
  receipts: receiptSchema,
  receipt_lines: receiptLineSchema,
};

export const ORDER_PRODUCT_REFERENCE_TABLES = ['purchase_lines', 'customer_order_lines'] as const;
