import { calculateReturnCredit } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { OrderHeading } from '@/features/orders/OrderHeading';
import { sumBy } from '@/features/orders/quantities';
import { formatReturnDate } from './return-display';
import type { ReturnDetail } from './return-queries';

const STEPS = ['draft', 'confirmed', 'credited'] as const;

export function ReturnHeader({ supplierReturn }: { supplierReturn: ReturnDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDate, formatMoney } = useFormatters();
  const { supplier, status, reference, lines } = supplierReturn;
  return (
    <>
      <OrderHeading
        title={supplier.name}
        subtitle={joinDetails(
          status === 'cancelled' && t('returns.statuses.cancelled'),
          formatReturnDate(t, supplierReturn, formatDate),
          reference && t('returns.referenceValue', { reference }),
        )}
        stepLabels={STEPS.map((step) => t(`returns.steps.${step}`))}
        stepIndex={STEPS.findIndex((step) => step === status)}
      />
      <FigureRow
        figures={[
          { label: t('reports.copies'), value: formatCount(sumBy(lines, (line) => line.qty)) },
          { label: t('returns.expectedCredit'), value: formatMoney(calculateReturnCredit(lines)) },
        ]}
      />
    </>
  );
}
