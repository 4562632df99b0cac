import type { Count } from '@spineout/logic';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { formatCsvDate } from '@/features/documents/csv-formats';
import { useShareCsv } from '@/features/documents/share-hooks';
import { useAction } from '@/features/errors/useAction';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { readCountCsv } from './count-csv';

/** Shares every line of `count` as CSV. Only an administrator may see variances. */
export function CountExportButton({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, store } = useAccount();
  const { database } = useSession();
  const shareCsv = useShareCsv();
  const exportCount = useAction(async () => {
    const content = await database.read((executor) =>
      readCountCsv({ t, currency: store.currency }, executor, count),
    );
    const fileName = `count-${formatCsvDate(count.createdAt)}.csv`;
    shareCsv.run(fileName, content);
  });

  if (!isAdmin || count.status === 'discarded') return null;
  return <IconButton icon={Share} label={t('reports.export')} onPress={exportCount.run} />;
}
