import type { OutboxItem } from '@spineout/logic';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { sumBy } from '@/features/orders/quantities';
import { describePurchaseOrder } from '@/features/purchase-orders/change-describers';
import type {
  DescriptionContext,
  ItemDescribers,
  Remedy,
} from '@/features/sync-status/change-description';
import { buildRepeatedReceipt } from './repeat-receipt';

type ReceiptItem = Extract<OutboxItem, { table: 'receipts' }>;

async function listRemedies(
  { executor, t }: DescriptionContext,
  item: ReceiptItem,
): Promise<Remedy[]> {
  const receipt = await buildRepeatedReceipt(executor, item);
  if (!receipt) return [];
  const label = t(
    receipt.payload.poId ? 'orders.changes.confirmReceipt' : 'orders.changes.receiveWithoutOrder',
  );
  return [{ label, mutations: [receipt] }];
}

export const receiptItemDescribers = {
  'receipts.insert': {
    async describeItems(context, [item], errorCode) {
      const { poId, lines } = item.payload;
      const count = sumBy(lines, (line) => line.qty);
      const order = poId ? await describePurchaseOrder(context, poId) : null;
      return {
        icon: PackageCheck,
        title: context.t('orders.changes.received', { count }),
        subject: order?.subject ?? context.t('common.titleCount', { count: lines.length }),
        remedies: errorCode === null ? [] : await listRemedies(context, item),
      };
    },
  },
} satisfies Partial<ItemDescribers>;
