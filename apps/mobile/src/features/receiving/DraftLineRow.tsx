import { MAX_LINE_QTY } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack, Stepper, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineRow } from '@/features/orders/LineRow';
import { type CustomerHold, formatHolds } from './customer-holds';
import { describeLineStatus } from './line-status';
import type { DraftLine } from './receipt-draft';

interface DraftLineRowProps {
  line: DraftLine;
  holds: CustomerHold[];
  hasOrder: boolean;
  onStep: (delta: number) => void;
  onPress: () => void;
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
