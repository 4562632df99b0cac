import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupRowStyle, Text, Touchable, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { RowCover } from '@/features/orders/RowCover';
import { getVarianceColor } from '../count-display';
import type { ResultEntry } from './result-entries';
import { listResultNotes } from './result-notes';

interface ResultRowProps {
  entry: ResultEntry;
  onPress?: (entry: ResultEntry) => void;
}

export function ResultRow({ entry, onPress }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCountDelta, formatMoneyDelta } = useFormatters();
  const { variance, unitCost } = entry.result;
  const content = (
    <>
      <RowCover product={entry.product} />
      <VStack isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {entry.product.title}
        </Text>
        {listResultNotes(t, entry).map(({ text, color }) => (
          <Text key={text} variant="secondary" color={color}>
            {text}
          </Text>
        ))}
      </VStack>
      {variance !== 0 && (
        <VStack>
          <Text variant="figure" color={getVarianceColor(variance)} align="right">
            {formatCountDelta(variance)}
          </Text>
          <Text variant="code" color="textSecondary" align="right">
            {unitCost === 0 ? t('counts.review.noCost') : formatMoneyDelta(variance * unitCost)}
          </Text>
        </VStack>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={groupRowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress(entry)} style={groupRowStyle}>
      {content}
    </Touchable>
  );
}
