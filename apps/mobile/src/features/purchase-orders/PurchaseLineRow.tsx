import { MAX_LINE_QTY } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Stepper, Text } from '@/components';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { LineRow } from '@/features/orders/LineRow';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { buildPurchaseLineStep } from './purchase-order-mutations';
import type { PurchaseLineDetail } from './purchase-order-queries';

interface PurchaseLineRowProps {
  line: PurchaseLineDetail;
  isEditable: boolean;
  /** True once the order was sent, which shows the received quantity. */
  isSent: boolean;
  onPress: () => void;
}

export function PurchaseLineRow({
  line,
  isEditable,
  isSent,
  onPress,
}: PurchaseLineRowProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const { formatCount, formatMoney } = useFormatters();
  const { qtyOrdered, qtyReceived, unitCost } = line;

  function stepQty(delta: number): void {
    executeDerivedMutations(session, (executor) =>
      buildPurchaseLineStep(executor, line.id, delta),
    ).catch(showError);
  }

  const stepper = (
    <Stepper
      subject={line.title}
      valueText={formatCount(qtyOrdered)}
      canDecrement={qtyOrdered > 1}
      canIncrement={qtyOrdered < MAX_LINE_QTY}
      onStep={stepQty}
    />
  );

  function renderPill(): ReactNode {
    if (!isSent) return <Pill label={t('common.copyCount', { count: qtyOrdered })} />;
    return (
      <Pill
        label={t('orders.receiving.lineProgress', { received: qtyReceived, ordered: qtyOrdered })}
        tone={qtyReceived >= qtyOrdered ? 'success' : 'neutral'}
      />
    );
  }

  return (
    <LineRow
      product={line}
      status={!isEditable && renderPill()}
      trailing={isEditable && stepper}
      onPress={onPress}
    >
      <Text variant="secondary" color={unitCost === 0 ? 'warning' : 'textSecondary'}>
        {unitCost === 0
          ? t('orders.purchase.noCost')
          : joinDetails(
              t('orders.purchase.costEach', { cost: formatMoney(unitCost) }),
              formatMoney(unitCost * qtyOrdered),
            )}
      </Text>
      {line.customerLabel !== null && (
        <Text variant="secondary" color="accentText" numberOfLines={1}>
          {t('orders.purchase.forCustomer', { customer: line.customerLabel })}
        </Text>
      )}
    </LineRow>
  );
}
