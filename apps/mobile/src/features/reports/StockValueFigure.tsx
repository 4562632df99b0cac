import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { MainFigure } from './MainFigure';
import type { StockValue } from './stock-value';

interface StockValueFigureProps {
  value: Pick<StockValue, 'copyCount' | 'costAmount' | 'retailAmount'>;
  onPress?: () => void;
}

export function StockValueFigure({ value, onPress }: StockValueFigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <MainFigure
      caption={t('reports.value.caption')}
      value={formatMoney(value.costAmount)}
      details={joinDetails(
        t('common.copyCount', { count: value.copyCount }),
        t('reports.amountAtRetail', { amount: formatMoney(value.retailAmount) }),
      )}
      onPress={onPress}
    />
  );
}
