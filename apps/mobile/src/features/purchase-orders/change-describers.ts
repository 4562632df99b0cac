import { CommonActions } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { selectRowById } from '@/database/row-reader';
import { joinDetails } from '@/features/format/join-details';
import { describeLineRow } from '@/features/orders/line-descriptions';
import { describeSupplierField } from '@/features/suppliers/change-describers';
import type {
  ChangeDescription,
  DescriptionContext,
  ItemDescribers,
  RowDescribers,
} from '@/features/sync-status/change-description';
import { formatOrderName } from './purchase-order-display';

export async function describePurchaseOrder(
  { executor, t }: DescriptionContext,
  orderId: string | undefined,
): Promise<Omit<ChangeDescription, 'title'>> {
  const order = orderId && (await selectRowById(executor, 'purchase_orders', orderId));
  if (!order) return { icon: Package, subject: t('sync.deletedSubject') };
  const supplier = await selectRowById(executor, 'suppliers', order.supplierId);
  const navigationAction = CommonActions.navigate('PurchaseOrder', { orderId });
  return {
    icon: Package,
    subject: joinDetails(formatOrderName(t, order.number), supplier?.name),
    remedies: [{ label: t('orders.changes.openOrder'), navigationAction }],
  };
}

async function describeLineChange(
  context: DescriptionContext,
  lineId: string,
  title: string,
): Promise<ChangeDescription> {
  const line = await selectRowById(context.executor, 'purchase_lines', lineId);
  return { ...(await describePurchaseOrder(context, line?.poId)), title };
}

export const purchaseItemDescribers = {
  'purchase_orders.insert': {
    describeItems: async (context, [{ payload }]) => ({
      ...(await describePurchaseOrder(context, payload.id)),
      title: context.t('orders.changes.orderCreated'),
    }),
  },
  'purchase_orders.update': {
    async describeItems(context, [{ payload }]) {
      const { t } = context;
      const { status } = payload.changes;
      const title = status
        ? t('orders.changes.statusChanged', { status: t(`orders.purchase.statuses.${status}`) })
        : t('orders.changes.orderEdited');
      return { ...(await describePurchaseOrder(context, payload.id)), title };
    },
  },
  'purchase_lines.insert': {
    getGroupKey: ({ payload }) => payload.poId,
    describeItems: async (context, items) => ({
      ...(await describePurchaseOrder(context, items[0].payload.poId)),
      title: context.t('orders.changes.linesAdded', { count: items.length }),
    }),
  },
  'purchase_lines.update': {
    getGroupKey: ({ payload }) => payload.id,
    describeItems: (context, [{ payload }]) =>
      describeLineChange(context, payload.id, context.t('orders.changes.lineEdited')),
  },
  'purchase_lines.delete': {
    describeItems: (context, [{ payload }]) =>
      describeLineChange(context, payload.id, context.t('orders.changes.lineRemoved')),
  },
} satisfies Partial<ItemDescribers>;

export const purchaseRowDescribers: RowDescribers = {
  purchase_orders: {
    describeRow: async (context, order) => ({
      subject: formatOrderName(context.t, order.number),
      fields: {
        note: { label: context.t('orders.purchase.note') },
        supplierId: await describeSupplierField(context),
      },
    }),
  },
  purchase_lines: {
    async describeRow(context, line) {
      const { subject } = await describePurchaseOrder(context, line.poId);
      return describeLineRow(context, line.productId, subject);
    },
  },
};
