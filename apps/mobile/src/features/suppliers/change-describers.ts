import Truck from 'lucide-react-native/icons/truck';
import { selectRowById, selectRows } from '@/database/row-reader';
import type {
  ChangeDescription,
  DescriptionContext,
  FieldDescription,
  ItemDescribers,
  RowDescribers,
} from '@/features/sync-status/change-description';

async function describeSupplierChange(
  { executor, t }: DescriptionContext,
  supplierId: string,
  title: string,
): Promise<ChangeDescription> {
  const supplier = await selectRowById(executor, 'suppliers', supplierId);
  return { icon: Truck, title, subject: supplier?.name ?? t('sync.deletedSubject') };
}

/** Describes a `supplierId` field, whose values are shown as supplier names. */
export async function describeSupplierField({
  executor,
  t,
}: DescriptionContext): Promise<FieldDescription> {
  const suppliers = await selectRows(executor, 'suppliers');
  return {
    label: t('orders.suppliers.supplier'),
    formatValue: (id) =>
      suppliers.find((supplier) => supplier.id === id)?.name ?? t('sync.deletedSubject'),
  };
}

export const supplierItemDescribers = {
  'suppliers.insert': {
    describeItems: ({ t }, [{ payload }]) =>
      Promise.resolve({
        icon: Truck,
        title: t('orders.changes.supplierAdded'),
        subject: payload.name,
      }),
  },
  'suppliers.update': {
    describeItems: (context, [{ payload }]) =>
      describeSupplierChange(context, payload.id, context.t('orders.changes.supplierEdited')),
  },
  'suppliers.delete': {
    describeItems: (context, [{ payload }]) =>
      describeSupplierChange(context, payload.id, context.t('orders.changes.supplierDeleted')),
  },
} satisfies Partial<ItemDescribers>;

export const supplierRowDescribers: RowDescribers = {
  suppliers: {
    describeRow: ({ t, formatters }, supplier) => ({
      subject: supplier.name,
      fields: {
        name: { label: t('orders.suppliers.fields.name') },
        leadDays: { label: t('orders.suppliers.fields.leadDays') },
        accountNumber: { label: t('orders.suppliers.fields.accountNumber') },
        contactNote: { label: t('orders.suppliers.fields.contactNote') },
        discountRate: {
          label: t('orders.suppliers.fields.discountRate'),
          formatValue: (rate) => formatters.formatRate(String(rate)),
        },
      },
    }),
  },
};
