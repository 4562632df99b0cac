import { MAX_LINE_QTY, SALES_WINDOW_DAYS } from '@spineout/logic';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineRow } from '@/features/orders/LineRow';
import type { Suggestion } from './reorder-queries';

interface SuggestionRowProps {
  suggestion: Suggestion;
  qty: number;
  onStep: (delta: number) => void;
  onPress: () => void;
}

export function SuggestionRow({ suggestion, qty, onStep, onPress }: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { title, onOrderQty, uncoveredQty } = suggestion;
  // Customers receive the copies that are already on order first.
  const customerQty = uncoveredQty - onOrderQty;
  return (
    <LineRow
      product={suggestion}
      onPress={onPress}
      trailing={
        <Stepper
          subject={title}
          valueText={formatCount(qty)}
          canDecrement={qty > 0}
          canIncrement={qty < MAX_LINE_QTY}
          onStep={onStep}
        />
      }
    >
      <Text variant="secondary" color="textSecondary">
        {formatReason(t, suggestion)}
      </Text>
      {onOrderQty > 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('reorder.onOrder', { qty: onOrderQty })}
        </Text>
      )}
      {customerQty > 0 && (
        <Text variant="secondary" color="accentText">
          {t('reorder.forCustomers', { qty: customerQty })}
        </Text>
      )}
      {qty === 0 && (
        <Text variant="secondary" color="warning">
          {t('reorder.skipped')}
        </Text>
      )}
    </LineRow>
  );
}

function formatReason(t: TFunction, suggestion: Suggestion): string {
  const { soldQty, reorderLevel } = suggestion;
  const availableQty = Math.max(0, suggestion.availableQty);
  if (soldQty > 0)
    return t('reorder.soldAndLeft', { soldQty, dayCount: SALES_WINDOW_DAYS, availableQty });
  if (reorderLevel > 0) return t('reorder.atReorderLevel', { availableQty, reorderLevel });
  return t('reorder.left', { availableQty });
}
