import { calculateGrossPrice } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineRow } from '@/features/orders/LineRow';
import type { LabelLine } from './label-lines';

interface LabelLineRowProps {
  line: LabelLine;
  includesTax: boolean;
  onStep: (delta: number) => void;
}

export function LabelLineRow({ line, includesTax, onStep }: LabelLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const { title, qty, retailPrice, taxRate } = line;
  const price = includesTax ? calculateGrossPrice(retailPrice, taxRate) : retailPrice;
  return (
    <LineRow
      product={line}
      trailing={<Stepper subject={title} valueText={formatCount(qty)} onStep={onStep} />}
    >
      <Text variant="secondary" color={price === 0 ? 'warning' : 'textSecondary'}>
        {price === 0 ? t('products.noPrice') : formatMoney(price)}
      </Text>
    </LineRow>
  );
}
