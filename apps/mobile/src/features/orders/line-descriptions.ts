import { findProductById } from '@/features/products/product-queries';
import type { DescriptionContext, RowDescription } from '@/features/sync-status/change-description';
import { joinDetails } from '@/features/format/join-details';
import type { FieldValue } from '@spineout/logic';

/** Describes the fields of a purchase line or a customer order line for the sync panel. */
export async function describeLineRow(
  { executor, t, formatters }: DescriptionContext,
  productId: string,
  orderName: string,
): Promise<RowDescription> {
  const product = await findProductById(executor, productId);
  const formatAmount = (amount: FieldValue): string => formatters.formatMoney(Number(amount));
  return {
    subject: joinDetails(product?.title, orderName),
    fields: {
      qty: { label: t('orders.lines.qty') },
      qtyOrdered: { label: t('orders.lines.qty') },
      reserved: { label: t('orders.product.reserved') },
      unitCost: { label: t('orders.lines.unitCost'), formatValue: formatAmount },
      unitPrice: { label: t('orders.lines.unitPrice'), formatValue: formatAmount },
      taxRate: {
        label: t('products.fields.taxRate'),
        formatValue: (rate) => formatters.formatRate(String(rate)),
      },
    },
  };
}
