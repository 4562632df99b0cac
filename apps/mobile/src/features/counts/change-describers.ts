import { CommonActions } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { IconSource } from '@/components';
import { selectRowById } from '@/database/row-reader';
import { findProductById } from '@/features/products/product-queries';
import type {
  ChangeDescription,
  DescriptionContext,
  ItemDescribers,
  Remedy,
} from '@/features/sync-status/change-description';
import { listUnfinishedCounts } from './count-queries';
import { buildMovedScans, type ScanItem } from './move-scans';

async function describeCountChange(
  { executor, t }: DescriptionContext,
  countId: string,
  icon: IconSource,
  title: string,
): Promise<ChangeDescription> {
  const count = await selectRowById(executor, 'counts', countId);
  if (!count) {
    const rejectedReason = t('counts.changes.unstartedReason');
    return { icon, title, subject: t('counts.changes.unstartedCount'), rejectedReason };
  }
  const routeName = count.status === 'open' ? 'CountSession' : 'CountReview';
  const navigationAction = CommonActions.navigate(routeName, { countId });
  return {
    icon,
    title,
    subject: count.name,
    remedies: [{ label: t('counts.changes.openCount'), navigationAction }],
  };
}

/** Offers each unfinished count as a target, unless the scans' own count still takes scans. */
async function listMoveRemedies(
  { executor, t }: DescriptionContext,
  items: [ScanItem, ...ScanItem[]],
): Promise<Remedy[]> {
  const counts = await listUnfinishedCounts(executor);
  if (counts.some((count) => count.id === items[0].payload.countId)) return [];
  return counts.map(({ id, name }) => ({
    label: t('counts.changes.moveScans', { name }),
    mutations: buildMovedScans(items, id),
  }));
}

export const countItemDescribers = {
  'counts.insert': {
    describeItems: ({ t }, [{ payload }]) =>
      Promise.resolve({
        icon: ClipboardCheck,
        title: t('counts.changes.started'),
        subject: payload.name,
        rejectedTitle: t('counts.changes.rejectedStart', { name: payload.name }),
      }),
  },
  'counts.update': {
    describeItems(context, [{ payload }]) {
      const title = context.t(`counts.changes.statuses.${payload.changes.status}`);
      return describeCountChange(context, payload.id, ClipboardCheck, title);
    },
  },
  'count_lines.update': {
    getGroupKey: ({ payload }) => payload.countId,
    async describeItems(context, items, errorCode) {
      const { t } = context;
      const title = t('counts.changes.scans', { count: items.length });
      const change = await describeCountChange(
        context,
        items[0].payload.countId,
        ScanBarcode,
        title,
      );
      if (errorCode === null) return change;
      return {
        ...change,
        rejectedTitle: t('counts.changes.rejectedScans', {
          count: items.length,
          name: change.subject,
        }),
        remedies: [...(await listMoveRemedies(context, items)), ...(change.remedies ?? [])],
      };
    },
  },
  'count_recounts.insert': {
    getGroupKey: ({ payload }) => payload.countId,
    describeItems(context, items) {
      const title = context.t('counts.changes.recounts', { count: items.length });
      return describeCountChange(context, items[0].payload.countId, RotateCcw, title);
    },
  },
  'count_exclusions.update': {
    async describeItems(context, [{ payload }]) {
      const { executor, t } = context;
      const product = await findProductById(executor, payload.productId);
      const title = t(payload.isExcluded ? 'counts.changes.excluded' : 'counts.changes.included', {
        title: product?.title ?? t('sync.deletedProduct'),
      });
      return describeCountChange(context, payload.countId, ClipboardCheck, title);
    },
  },
} satisfies Partial<ItemDescribers>;
