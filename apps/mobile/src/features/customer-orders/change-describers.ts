import { CommonActions } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { selectRowById } from '@/database/row-reader';
import { describeLineRow } from '@/features/orders/line-descriptions';
import type {
  ChangeDescription,
  DescriptionContext,
  ItemDescribers,
  RowDescribers,
} from '@/features/sync-status/change-description';
import { buildPickupSales } from './customer-order-mutations';

async function describeCustomerOrder(
  { executor, t }: DescriptionContext,
  orderId: string | undefined,
): Promise<Omit<ChangeDescription, 'title'>> {
  const order = orderId && (await selectRowById(executor, 'customer_orders', orderId));
  if (!order) return { icon: UserRound, subject: t('sync.deletedSubject') };
  const navigationAction = CommonActions.navigate('CustomerOrder', { orderId });
  return {
    icon: UserRound,
    subject: order.customerLabel,
    remedies: [{ label: t('orders.changes.openOrder'), navigationAction }],
  };
}

async function describeLineChange(
  context: DescriptionContext,
  lineId: string,
  title: string,
): Promise<ChangeDescription> {
  const line = await selectRowById(context.executor, 'customer_order_lines', lineId);
  return { ...(await describeCustomerOrder(context, line?.orderId)), title };
}

export const customerItemDescribers = {
  'customer_orders.insert': {
    describeItems: ({ t }, [{ payload }]) =>
      Promise.resolve({
        icon: UserRound,
        title: t('orders.changes.orderCreated'),
        subject: payload.customerLabel,
      }),
  },
  'customer_orders.update': {
    async describeItems(context, [{ payload }]) {
      const { t } = context;
      const { status } = payload.changes;
      const title = status
        ? t('orders.changes.statusChanged', { status: t(`orders.customer.statuses.${status}`) })
        : t('orders.changes.orderEdited');
      return { ...(await describeCustomerOrder(context, payload.id)), title };
    },
  },
  'customer_order_lines.insert': {
    getGroupKey: ({ payload }) => payload.orderId,
    describeItems: async (context, items) => ({
      ...(await describeCustomerOrder(context, items[0].payload.orderId)),
      title: context.t('orders.changes.linesAdded', { count: items.length }),
    }),
  },
  'customer_order_lines.update': {
    getGroupKey: ({ payload }) => payload.id,
    describeItems: (context, [{ payload }]) =>
      describeLineChange(context, payload.id, context.t('orders.changes.lineEdited')),
  },
  'customer_order_lines.delete': {
    describeItems: (context, [{ payload }]) =>
      describeLineChange(context, payload.id, context.t('orders.changes.lineRemoved')),
  },
  'reservations.insert': {
    describeItems: (context, [{ payload }]) =>
      describeLineChange(
        context,
        payload.customerOrderLineId,
        context.t('orders.changes.reserved'),
      ),
  },
  'customer_pickups.insert': {
    async describeItems(context, [item], errorCode) {
      const order = await describeCustomerOrder(context, item.payload.orderId);
      const isUnrecorded = errorCode !== null && errorCode !== 'already_collected';
      const saleRemedies = isUnrecorded
        ? [{ label: context.t('orders.changes.recordAsSale'), mutations: buildPickupSales(item) }]
        : [];
      return {
        ...order,
        title: context.t('orders.changes.collected'),
        remedies: [...saleRemedies, ...(order.remedies ?? [])],
      };
    },
  },
} satisfies Partial<ItemDescribers>;

export const customerRowDescribers: RowDescribers = {
  customer_orders: {
    describeRow: ({ t, formatters }, order) => ({
      subject: order.customerLabel,
      fields: {
        customerLabel: { label: t('orders.customer.fields.customerLabel') },
        contactNote: { label: t('orders.customer.fields.contactNote') },
        deposit: {
          label: t('orders.customer.fields.deposit'),
          formatValue: (amount) => formatters.formatMoney(Number(amount)),
        },
        dueDate: {
          label: t('orders.customer.fields.dueDate'),
          formatValue: (date) => formatters.formatDate(String(date)),
        },
      },
    }),
  },
  customer_order_lines: {
    async describeRow(context, line) {
      const { subject } = await describeCustomerOrder(context, line.orderId);
      return describeLineRow(context, line.productId, subject);
    },
  },
};
