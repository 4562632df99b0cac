import { MAX_LINE_QTY } from '@spineout/logic';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack, Stepper, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineRow } from '@/features/orders/LineRow';
import { type CustomerHold, formatHolds } from './customer-holds';
import { calculateRemainingQty, type DraftLine } from './receipt-draft';

interface DraftLineRowProps {
  line: DraftLine;
  holds: CustomerHold[];
  hasOrder: boolean;
  onStep: (delta: number) => void;
  onPress: () => void;
}

interface LineStatus {
  text: string;
  color: 'textSecondary' | 'success' | 'warning';
}

export function describeLineStatus(t: TFunction, line: DraftLine, hasOrder: boolean): LineStatus {
  const remainingQty = calculateRemainingQty(line);
  if (!hasOrder) {
    return { text: t('common.copyCount', { count: line.scannedQty }), color: 'textSecondary' };
  }
  if (line.purchaseLineId === null) {
    return { text: t('orders.receiving.notOrdered'), color: 'warning' };
  }
  if (remainingQty < 0) {
    return { text: t('orders.receiving.extraCount', { count: -remainingQty }), color: 'warning' };
  }
  if (remainingQty === 0) return { text: t('orders.receiving.complete'), color: 'success' };
  return {
    text: t('orders.receiving.toComeCount', { count: remainingQty }),
    color: 'textSecondary',
  };
}

export function DraftLineRow({
  line,
  holds,
  hasOrder,
  onStep,
  onPress,
}: DraftLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const status = describeLineStatus(t, line, hasOrder);
  const received = line.qtyReceived + line.scannedQty;
  const isOrdered = line.purchaseLineId !== null;
  const valueText = isOrdered
    ? t('orders.receiving.lineProgress', { received, ordered: line.qtyOrdered })
    : formatCount(received);

  return (
    <LineRow
      product={line}
      onPress={onPress}
      trailing={
        <Stepper
          subject={line.title}
          valueText={valueText}
          canDecrement={line.scannedQty > 0}
          canIncrement={line.scannedQty < MAX_LINE_QTY}
          onStep={onStep}
        />
      }
    >
      <VStack gap="xs">
        <VStack>
          {holds.length > 0 && (
            <Text variant="secondary" color="warning">
              {formatHolds(t, holds)}
            </Text>
          )}
          <Text variant="secondary" color={status.color}>
            {status.text}
          </Text>
        </VStack>
        {isOrdered && (
          <ProgressTrack
            fraction={Math.min(1, received / line.qtyOrdered)}
            label={valueText}
            color={received >= line.qtyOrdered ? 'successFill' : 'accent'}
          />
        )}
      </VStack>
    </LineRow>
  );
}
