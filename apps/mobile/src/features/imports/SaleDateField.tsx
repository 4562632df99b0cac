import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, PickerRow, RowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import type { SalesOptions, SalesReport } from './import-api';

const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;

interface SaleDateFieldProps {
  report: SalesReport;
  options: SalesOptions;
  onChange: (changes: SalesOptions) => void;
}

/** Asks for the date if the file has none, or for the order of ambiguous dates. */
export function SaleDateField({ report, options, onChange }: SaleDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (!report.hasDates) {
    return (
      <DateField
        label={t('imports.sales.saleDate')}
        emptyLabel={t('imports.sales.noSaleDate')}
        value={options.saleDate ?? null}
        valueText={options.saleDate ? formatDate(options.saleDate) : null}
        onChange={(saleDate) => onChange({ saleDate: saleDate ?? undefined })}
      />
    );
  }
  const isOrderDetected = report.dateOrder !== null && options.dateOrder === undefined;
  if (isOrderDetected) return null;
  return (
    <RowGroup>
      <PickerRow
        title={t('imports.sales.dateOrder')}
        options={DATE_ORDERS.map((value) => ({
          value,
          label: t(`imports.sales.dateOrders.${value}`),
        }))}
        value={options.dateOrder}
        placeholder={t('imports.sales.chooseDateOrder')}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
    </RowGroup>
  );
}
