import { SALES_WINDOW_DAYS } from '@spineout/logic';
import { startOfToday } from 'date-fns/startOfToday';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, useSheet } from '@/components';
import type { SqlExecutor } from '@/database/local-database';
import { useShareCsv } from '@/features/documents/share-hooks';
import { useAction } from '@/features/errors/useAction';
import { getRecentPeriod, listProductSales, listWeeklySales } from '@/features/sales/sales-queries';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { listCountDifferences } from './count-differences';
import {
  type CsvContext,
  formatCountDifferencesCsv,
  formatProductSalesCsv,
  formatStockedProductsCsv,
  formatUnsoldProductsCsv,
  formatWeeklySalesCsv,
} from './report-csv';
import { listStockedProducts } from './stock-value';
import { DEFAULT_UNSOLD_MONTH_COUNT, listUnsoldProducts } from './unsold-stock';

interface ReportExport {
  name: 'value' | 'sales' | 'bestSellers' | 'unsold' | 'counts';
  fileName: string;
  readCsv: (context: CsvContext, executor: SqlExecutor, today: Date) => Promise<string>;
}

const REPORT_EXPORTS: ReportExport[] = [
  {
    name: 'value',
    fileName: 'stock-value.csv',
    readCsv: async (context, executor) =>
      formatStockedProductsCsv(context, await listStockedProducts(executor)),
  },
  {
    name: 'sales',
    fileName: 'weekly-sales.csv',
    readCsv: async (context, executor, today) =>
      formatWeeklySalesCsv(context, await listWeeklySales(executor, today)),
  },
  {
    name: 'bestSellers',
    fileName: 'best-sellers.csv',
    readCsv: async (context, executor, today) =>
      formatProductSalesCsv(
        context,
        await listProductSales(executor, getRecentPeriod(today, SALES_WINDOW_DAYS)),
      ),
  },
  {
    name: 'unsold',
    fileName: 'unsold-stock.csv',
    readCsv: async (context, executor, today) =>
      formatUnsoldProductsCsv(
        context,
        await listUnsoldProducts(executor, today, DEFAULT_UNSOLD_MONTH_COUNT),
      ),
  },
  {
    name: 'counts',
    fileName: 'count-differences.csv',
    readCsv: async (context, executor, today) =>
      formatCountDifferencesCsv(context, await listCountDifferences(executor, today)),
  },
];

/** Exports any report for the period that the overview shows. */
export function ExportMenu(): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { database } = useSession();
  const menu = useSheet();
  const shareCsv = useShareCsv();
  const exportReport = useAction(async ({ fileName, readCsv }: ReportExport) => {
    const content = await database.read((executor) =>
      readCsv({ t, currency }, executor, startOfToday()),
    );
    shareCsv.run(fileName, content);
  });

  return (
    <>
      <IconButton icon={Share} label={t('reports.export')} onPress={menu.open} />
      <MenuSheet
        {...menu.props}
        title={t('reports.export')}
        actions={REPORT_EXPORTS.map((report) => ({
          label: t(`reports.${report.name}.title`),
          icon: FileSpreadsheet,
          onPress: () => exportReport.run(report),
        }))}
      />
    </>
  );
}
