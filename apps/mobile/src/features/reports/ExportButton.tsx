import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useShareCsv } from '@/features/documents/share-hooks';
import { useAccount } from '@/features/session/AccountContext';
import type { CsvContext } from './report-csv';

interface ExportButtonProps<Data> {
  fileName: string;
  data: Data | undefined;
  formatData: (context: CsvContext, data: Data) => string;
}

export function ExportButton<Data>({
  fileName,
  data,
  formatData,
}: ExportButtonProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const shareCsv = useShareCsv();
  if (data === undefined || (Array.isArray(data) && data.length === 0)) return null;
  return (
    <IconButton
      icon={Share}
      label={t('reports.export')}
      onPress={() => shareCsv.run(fileName, formatData({ t, currency }, data))}
    />
  );
}
