import {
  customerItemDescribers,
  customerRowDescribers,
} from '@/features/customer-orders/change-describers';
import {
  purchaseItemDescribers,
  purchaseRowDescribers,
} from '@/features/purchase-orders/change-describers';
import { receiptItemDescribers } from '@/features/receiving/change-describers';
import {
  supplierItemDescribers,
  supplierRowDescribers,
} from '@/features/suppliers/change-describers';

export const orderItemDescribers = {
  ...supplierItemDescribers,
  ...purchaseItemDescribers,
  ...receiptItemDescribers,
  ...customerItemDescribers,
};

export const orderRowDescribers = {
  ...supplierRowDescribers,
  ...purchaseRowDescribers,
  ...customerRowDescribers,
};
