import Store from 'lucide-react-native/icons/store';
import { selectRowById } from '@/database/row-reader';
import type { ItemDescribers, RowDescribers } from '@/features/sync-status/change-description';

export const settingsItemDescribers = {
  'stores.update': {
    async describeItems({ executor, t }, [{ payload }]) {
      const store = await selectRowById(executor, 'stores', payload.id);
      return { icon: Store, title: t('sync.changes.storeEdited'), subject: store?.name ?? '' };
    },
  },
} satisfies Partial<ItemDescribers>;

export const settingsRowDescribers: RowDescribers = {
  stores: {
    describeRow: ({ t, formatters }, store) => ({
      subject: store.name,
      fields: {
        name: { label: t('settings.store.name') },
        currency: { label: t('common.currency') },
        timeZone: { label: t('settings.store.timeZone') },
        salesSource: {
          label: t('imports.settings.salesSource'),
          formatValue: (source) =>
            t(`imports.settings.salesSources.${source === 'files' ? 'files' : 'app'}`),
        },
        defaultTaxRate: {
          label: t('settings.store.defaultTaxRate'),
          formatValue: (rate) => formatters.formatRate(String(rate)),
        },
      },
    }),
  },
};
