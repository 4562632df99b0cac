import { CommonActions } from '@react-navigation/native';
import type { FieldValue } from '@spineout/logic';
import Archive from 'lucide-react-native/icons/archive';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { IconSource } from '@/components';
import { findProductById } from '@/features/products/product-queries';
import { describeSupplierField } from '@/features/suppliers/change-describers';
import type {
  ChangeDescription,
  DescriptionContext,
  ItemDescribers,
  RowDescribers,
} from '@/features/sync-status/change-description';
import { getMovementKind } from './movement-history';
import { MOVEMENT_ICONS } from './MovementRow';

async function describeProductChange(
  { executor, t }: DescriptionContext,
  productId: string,
  icon: IconSource,
  title: string,
): Promise<ChangeDescription> {
  const product = await findProductById(executor, productId);
  if (!product) return { icon, title, subject: t('sync.deletedProduct') };
  const navigationAction = CommonActions.navigate('ProductDetail', { productId });
  return {
    icon,
    title,
    subject: product.title,
    remedies: [{ label: t('sync.openProduct'), navigationAction }],
  };
}

export const stockItemDescribers = {
  'products.insert': {
    describeItems: ({ t }, [{ payload }]) =>
      Promise.resolve({
        icon: BookPlus,
        title: t('sync.changes.productAdded'),
        subject: payload.title,
      }),
  },
  'products.update': {
    describeItems(context, [{ payload }]) {
      const { archived } = payload.changes;
      if (archived === undefined) {
        return describeProductChange(
          context,
          payload.id,
          Pencil,
          context.t('sync.changes.productEdited'),
        );
      }
      const title = context.t(
        archived ? 'sync.changes.productArchived' : 'sync.changes.productRestored',
      );
      return describeProductChange(context, payload.id, Archive, title);
    },
  },
  'products.delete': {
    describeItems: (context, [{ payload }]) =>
      describeProductChange(context, payload.id, Trash2, context.t('sync.changes.productDeleted')),
  },
  'stock_movements.insert': {
    describeItems(context, [{ payload }]) {
      const { t, formatters } = context;
      const kind = getMovementKind({
        ...payload,
        isCorrection: 0,
        isReversal: payload.refId ? 1 : 0,
      });
      const title = t('sync.changes.movement', {
        kind: t(`stock.movements.${kind}`),
        qty: formatters.formatCount(Math.abs(payload.delta)),
      });
      return describeProductChange(context, payload.productId, MOVEMENT_ICONS[kind], title);
    },
  },
  'stock_levels.insert': {
    describeItems: (context, [{ payload }]) =>
      describeProductChange(
        context,
        payload.productId,
        Pencil,
        context.t('stock.adjust.set.done', { count: payload.qty }),
      ),
  },
} satisfies Partial<ItemDescribers>;

export const stockRowDescribers: RowDescribers = {
  products: {
    async describeRow(context, product) {
      const { t, formatters } = context;
      const formatPrice = (price: FieldValue): string => formatters.formatMoney(Number(price));
      return {
        subject: product.title,
        fields: {
          kind: {
            label: t('products.fields.kind'),
            formatValue: (kind) =>
              t(kind === 'book' ? 'products.kinds.book' : 'products.kinds.merchandise'),
          },
          code: { label: t('products.fields.code') },
          sku: { label: t('products.fields.sku') },
          title: { label: t('products.fields.title') },
          author: { label: t('products.fields.author') },
          publisher: { label: t('products.fields.publisher') },
          category: { label: t('products.fields.category') },
          location: { label: t('products.fields.location') },
          retailPrice: { label: t('products.fields.retailPrice'), formatValue: formatPrice },
          costPrice: { label: t('products.fields.costPrice'), formatValue: formatPrice },
          taxRate: {
            label: t('products.fields.taxRate'),
            formatValue: (rate) => formatters.formatRate(String(rate)),
          },
          reorderLevel: { label: t('products.fields.reorderLevel') },
          supplierId: await describeSupplierField(context),
          notes: { label: t('products.fields.notes') },
        },
      };
    },
  },
};
