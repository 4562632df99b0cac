import { CommonActions } from '@react-navigation/native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { selectRowById } from '@/database/row-reader';
import { describeLineRow } from '@/features/orders/line-descriptions';
import type {
  ChangeDescription,
  DescriptionContext,
  ItemDescribers,
  RowDescribers,
} from '@/features/sync-status/change-description';

async function describeReturnChange(
  { executor, t }: DescriptionContext,
  returnId: string | undefined,
  title: string,
): Promise<ChangeDescription> {
  const row = returnId && (await selectRowById(executor, 'supplier_returns', returnId));
  const supplier = row && (await selectRowById(executor, 'suppliers', row.supplierId));
  if (!supplier) return { icon: PackageMinus, title, subject: t('returns.title') };
  const navigationAction = CommonActions.navigate('SupplierReturn', { returnId });
  return {
    icon: PackageMinus,
    title,
    subject: supplier.name,
    remedies: [{ label: t('returns.changes.open'), navigationAction }],
  };
}

async function describeLineChange(
  context: DescriptionContext,
  lineId: string,
  title: string,
): Promise<ChangeDescription> {
  const line = await selectRowById(context.executor, 'return_lines', lineId);
  return describeReturnChange(context, line?.returnId, title);
}

export const returnItemDescribers = {
  'supplier_returns.insert': {
    describeItems: (context, [{ payload }]) =>
      describeReturnChange(context, payload.id, context.t('returns.changes.created')),
  },
  'supplier_returns.update': {
    describeItems: (context, [{ payload }]) =>
      describeReturnChange(context, payload.id, context.t('returns.changes.edited')),
  },
  'return_confirmations.insert': {
    describeItems: (context, [{ payload }]) =>
      describeReturnChange(context, payload.returnId, context.t('returns.changes.confirmed')),
  },
  'return_lines.insert': {
    getGroupKey: ({ payload }) => payload.returnId,
    describeItems: (context, items) =>
      describeReturnChange(
        context,
        items[0].payload.returnId,
        context.t('orders.changes.linesAdded', { count: items.length }),
      ),
  },
  'return_lines.update': {
    getGroupKey: ({ payload }) => payload.id,
    describeItems: (context, [{ payload }]) =>
      describeLineChange(context, payload.id, context.t('returns.changes.lineEdited')),
  },
  'return_lines.delete': {
    describeItems: (context, [{ payload }]) =>
      describeLineChange(context, payload.id, context.t('returns.changes.lineRemoved')),
  },
} satisfies Partial<ItemDescribers>;

export const returnRowDescribers: RowDescribers = {
  supplier_returns: {
    describeRow: ({ t }) => ({
      subject: t('returns.detailTitle'),
      fields: { reference: { label: t('returns.reference') } },
    }),
  },
  return_lines: {
    describeRow: (context, line) =>
      describeLineRow(context, line.productId, context.t('returns.detailTitle')),
  },
};
