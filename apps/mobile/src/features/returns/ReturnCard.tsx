import { useNavigation } from '@react-navigation/native';
import { calculateReturnCredit, type SupplierReturnStatus } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PillTone } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { OrderCard } from '@/features/orders/OrderCard';
import { sumBy } from '@/features/orders/quantities';
import { formatReturnDate } from './return-display';
import type { ReturnSummary } from './return-queries';

const STATUS_TONES: Record<SupplierReturnStatus, PillTone> = {
  draft: 'neutral',
  confirmed: 'warning',
  credited: 'success',
  cancelled: 'neutral',
};

export function ReturnCard({ supplierReturn }: { supplierReturn: ReturnSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { id: returnId, supplierName, status, lines } = supplierReturn;
  return (
    <OrderCard
      title={supplierName}
      details={joinDetails(
        formatReturnDate(t, supplierReturn, formatDate),
        t('common.copyCount', { count: sumBy(lines, (line) => line.qty) }),
      )}
      status={{ label: t(`returns.statuses.${status}`), tone: STATUS_TONES[status] }}
      deadline={null}
      lines={lines}
      total={calculateReturnCredit(lines)}
      onPress={() => navigation.navigate('SupplierReturn', { returnId })}
    />
  );
}
