import { calculateAvailableQty } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Stepper, Text } from '@/components';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineRow } from '@/features/orders/LineRow';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { buildReturnLineStep } from './return-mutations';
import type { CitedReceipt, ReturnLineDetail } from './return-queries';

interface ReturnLineRowProps {
  line: ReturnLineDetail;
  receipt: CitedReceipt | undefined;
  isEditable: boolean;
  isUnavailable: boolean;
  onPress: () => void;
}

export function ReturnLineRow({
  line,
  receipt,
  isEditable,
  isUnavailable,
  onPress,
}: ReturnLineRowProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const { formatCount, formatDate } = useFormatters();
  const availableQty = Math.max(0, calculateAvailableQty(line));

  function stepQty(delta: number): void {
    executeDerivedMutations(session, (executor) =>
      buildReturnLineStep(executor, line.id, delta),
    ).catch(showError);
  }

  return (
    <LineRow
      product={line}
      onPress={onPress}
      status={!isEditable && <Pill label={t('common.copyCount', { count: line.qty })} />}
      trailing={
        isEditable && (
          <Stepper
            subject={line.title}
            valueText={formatCount(line.qty)}
            canDecrement={line.qty > 1}
            canIncrement={line.qty < availableQty}
            onStep={stepQty}
          />
        )
      }
    >
      <Text variant="secondary" color="textSecondary">
        {receipt
          ? t('returns.receivedOn', { date: formatDate(receipt.occurredAt) })
          : t('returns.noReceipt')}
      </Text>
      {!!receipt?.invoiceNumber && (
        <Text variant="secondary" color="textSecondary">
          {t('orders.purchase.invoice', { invoiceNumber: receipt.invoiceNumber })}
        </Text>
      )}
      {isUnavailable && (
        <Text variant="secondary" color="error">
          {t('returns.exceedsAvailable', { count: availableQty })}
        </Text>
      )}
    </LineRow>
  );
}
