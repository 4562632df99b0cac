import { useNavigation } from '@react-navigation/native';
import { calculateAvailableQty, MAX_LINE_QTY } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineRow } from '@/features/orders/LineRow';
import type { SaleLine, SaleMode } from './sale-lines';

interface SaleLineRowProps {
  line: SaleLine;
  mode: SaleMode;
  onStep: (delta: number) => void;
}

export function SaleLineRow({ line, mode, onStep }: SaleLineRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount, formatMoney } = useFormatters();
  const exceedsAvailableQty = mode === 'sale' && line.qty > calculateAvailableQty(line);
  const stockWarning =
    line.onHand > 0 ? t('sales.stockWarning', { qty: line.onHand }) : t('sales.noStockWarning');
  return (
    <LineRow
      product={line}
      onPress={() => navigation.navigate('ProductDetail', { productId: line.id, isInBasket: true })}
      trailing={
        <Stepper
          subject={line.title}
          valueText={formatCount(line.qty)}
          canIncrement={line.qty < MAX_LINE_QTY}
          onStep={onStep}
        />
      }
    >
      {line.retailPrice === 0 ? (
        <Text variant="secondary" color="warning">
          {t('products.noPrice')}
        </Text>
      ) : (
        <Text variant="amount" color="textSecondary">
          {formatMoney(line.retailPrice)}
        </Text>
      )}
      {exceedsAvailableQty && (
        <Text variant="secondary" color="warning">
          {line.reserved > 0 ? t('sales.reservedWarning') : stockWarning}
        </Text>
      )}
    </LineRow>
  );
}
