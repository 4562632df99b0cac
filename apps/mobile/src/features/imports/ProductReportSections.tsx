import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, TitledRowGroup, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineRow } from '@/features/orders/LineRow';
import { hasColumn, type ProductReport } from './import-api';
import { OutcomeCard } from './OutcomeCard';
import { RowListSection } from './RowListSection';

const NOTE_COUNTS = [
  'noPriceCount',
  'generatedCodeCount',
  'restoredCount',
  'shortenedAuthorCount',
  'keptStockCount',
] as const;

interface SectionProps {
  report: ProductReport;
}

export function ProductOutcomes({ report }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const notes: string[] = NOTE_COUNTS.filter((name) => report[name] > 0).map((name) =>
    t(`imports.products.${name}`, { count: report[name] }),
  );
  if (report.createdCount > 0 && !hasColumn(report, 'onHand')) {
    notes.push(t('imports.products.noQuantities'));
  }
  return (
    <OutcomeCard
      outcomes={[
        { label: t('imports.products.created'), count: report.createdCount, color: 'success' },
        { label: t('imports.products.updated'), count: report.updatedCount, color: 'info' },
        { label: t('imports.products.unchanged'), count: report.unchangedCount },
        { label: t('imports.leftOut'), count: report.rowErrors.length, color: 'error' },
      ]}
      notes={notes}
    />
  );
}

export function ProductSamples({ report }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatCount } = useFormatters();
  if (report.sampleRows.length === 0) return null;
  return (
    <TitledRowGroup title={t('imports.products.sampleRows')}>
      {report.sampleRows.map((row) => (
        <LineRow
          key={row.rowNumber}
          product={row}
          trailing={
            <VStack>
              <Text variant="amount" align="right">
                {row.retailPrice === 0 ? t('products.noPrice') : formatMoney(row.retailPrice)}
              </Text>
              <Text variant="secondary" color="textSecondary" align="right">
                {t('stock.onHandCount', { qty: formatCount(row.onHand) })}
              </Text>
            </VStack>
          }
        >
          {row.author !== null && (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {row.author}
            </Text>
          )}
          <Text variant="code" color="textSecondary">
            {row.code}
          </Text>
        </LineRow>
      ))}
    </TitledRowGroup>
  );
}

export function RoundedPricesSection({ report }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <RowListSection
      title={t('imports.products.roundedPrices')}
      rows={report.roundedPrices}
      describeRow={({ title, filePrice, resultingPrice }) => ({
        title,
        subtitle: t('imports.products.roundedPrice', {
          filePrice: formatMoney(filePrice),
          resultingPrice: formatMoney(resultingPrice),
        }),
      })}
    />
  );
}
