import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, TitledRowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { LineRow } from '@/features/orders/LineRow';
import type { SalesReport } from './import-api';
import { OutcomeCard } from './OutcomeCard';
import { RowListSection } from './RowListSection';

const NOTE_COUNTS = [
  'soldQty',
  'refundedQty',
  'offsetCount',
  'beforeCountCount',
  'ignoredCount',
] as const;

interface SectionProps {
  report: SalesReport;
}

export function SalesOutcomes({ report }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OutcomeCard
      outcomes={[
        { label: t('imports.sales.posted'), count: report.postedCount, color: 'success' },
        {
          label: t('imports.sales.known'),
          count: report.alreadyImportedCount + report.offsetCount,
        },
        { label: t('imports.sales.recount'), count: report.recountRows.length, color: 'warning' },
        { label: t('imports.leftOut'), count: report.rowErrors.length, color: 'error' },
      ]}
      notes={NOTE_COUNTS.filter((name) => report[name] > 0).map((name) =>
        t(`imports.sales.${name}`, { count: report[name] }),
      )}
    />
  );
}

export function SalesSamples({ report }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatCountDelta } = useFormatters();
  if (report.sampleRows.length === 0) return null;
  return (
    <TitledRowGroup title={t('imports.sales.sampleRows')}>
      {report.sampleRows.map((row) => (
        <LineRow
          key={row.rowNumber}
          product={row}
          trailing={<Text variant="smallFigure">{formatCountDelta(-row.qty)}</Text>}
        >
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              t(row.qty > 0 ? 'sales.sale.label' : 'sales.refund.label'),
              formatDate(row.saleDate),
            )}
          </Text>
        </LineRow>
      ))}
    </TitledRowGroup>
  );
}

export function RecountSection({ report }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowListSection
      title={t('imports.sales.recountRows')}
      rows={report.recountRows}
      describeRow={({ title }) => ({ title, subtitle: t('imports.sales.recountReason') })}
      onRowPress={({ productId }) => navigation.navigate('ProductDetail', { productId })}
    />
  );
}
