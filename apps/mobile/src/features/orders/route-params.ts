import type { LabelSource } from '@/features/labels/label-lines';
import type { CustomerHold } from '@/features/receiving/customer-holds';

export type OrderRouteParams = {
  Suppliers: undefined;
  SupplierEdit: { supplierId: string } | undefined;
  PurchaseOrder: { orderId: string };
  /** A null `orderId` receives a delivery that has no purchase order. */
  Receiving: { orderId: string | null };
  ReceiptResult: {
    receiptId: string;
    receivedQty: number;
    remainingQty: number;
    holds: CustomerHold[];
  };
  CustomerOrder: { orderId: string };
  CustomerOrderCreate: { productId: string } | undefined;
  CustomerOrderEdit: { orderId: string };
  Reorder: undefined;
  SupplierReturns: undefined;
  SupplierReturn: { returnId: string };
  Labels: LabelSource;
};
