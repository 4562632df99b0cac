import type { OutboxItem } from '@spineout/logic';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { v7 as uuidV7 } from 'uuid';
import { selectRows } from '@/database/row-reader';
import { describePurchaseOrder } from '@/features/purchase-orders/change-describers';
import type {
  DescriptionContext,
  ItemDescribers,
  Remedy,
} from '@/features/sync-status/change-description';

type ReceiptItem = Extract<OutboxItem, { table: 'receipts' }>;

/** Receives the copies again: on top of the other phone's receipt, or else without an order. */
async function buildRemedy(
  { executor, t }: DescriptionContext,
  item: ReceiptItem,
  errorCode: string,
): Promise<Remedy> {
  const occurredAt = item.payload.occurredAt ?? item.createdAt;
  const payload = { ...item.payload, id: uuidV7(), occurredAt, allowOverReceipt: true };

  if (errorCode !== 'receipt_conflict') {
    const lines = payload.lines.map((line) => ({ ...line, purchaseLineId: null }));
    return {
      label: t('orders.changes.receiveWithoutOrder'),
      mutations: [{ table: 'receipts', op: 'insert', payload: { ...payload, poId: null, lines } }],
    };
  }

  const orderLines = await selectRows(executor, 'purchase_lines', 'WHERE poId = ?', [
    payload.poId ?? null,
  ]);
  const lines = payload.lines.map((line) => ({
    ...line,
    previousQtyReceived: orderLines.find(({ id }) => id === line.purchaseLineId)?.qtyReceived,
  }));
  return {
    label: t('orders.changes.confirmReceipt'),
    mutations: [{ table: 'receipts', op: 'insert', payload: { ...payload, lines } }],
  };
}

export const receiptItemDescribers = {
  'receipts.insert': {
    async describeItems(context, [item], errorCode) {
      const { poId, lines } = item.payload;
      const count = lines.reduce((sum, line) => sum + line.qty, 0);
      const order = poId ? await describePurchaseOrder(context, poId) : null;
      return {
        icon: PackageCheck,
        title: context.t('orders.changes.received', { count }),
        subject: order?.subject ?? context.t('common.titleCount', { count: lines.length }),
        remedies: errorCode === null ? [] : [await buildRemedy(context, item, errorCode)],
      };
    },
  },
} satisfies Partial<ItemDescribers>;
