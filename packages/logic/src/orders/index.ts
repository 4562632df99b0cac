import { customerLineHandlers } from './customer-orders/line-handlers';
import { customerOrderHandlers } from './customer-orders/order-handlers';
import { insertCustomerPickup } from './customer-orders/insert-pickup';
import { purchaseLineHandlers } from './purchase-orders/line-handlers';
import { purchaseOrderHandlers } from './purchase-orders/order-handlers';
import { insertReceipt } from './receiving/insert-receipt';
import { supplierHandlers } from './supplier-handlers';

export * from '../entities/customer-order';
export * from '../entities/purchase-order';
export * from '../entities/receipt';
export * from '../entities/supplier';
export { deriveRemainderOrderId } from './customer-orders/remainder';
export * from './customer-orders/rules';
export * from './purchase-orders/approve';
export * from './purchase-orders/rules';
export * from './reorder';
export * from './row-order';

export const orderHandlers = [
  ...supplierHandlers,
  ...purchaseOrderHandlers,
  ...purchaseLineHandlers,
  insertReceipt,
  ...customerOrderHandlers,
  ...customerLineHandlers,
  insertCustomerPickup,
];
