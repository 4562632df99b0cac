import { isInCountLocation, type Count } from '@spineout/logic';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProductCover, Text, Touchable, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { spacing } from '@/theme';
import { formatMisplacement } from '../count-display';
import type { SessionLine } from './session-queries';
import type { LastAction } from './entry-store';

// A longer quantity is set smaller, to leave room for the title.
const MAX_MAIN_FIGURE_LENGTH = 2;

interface LastEntrySummaryProps {
  count: Count;
  line: SessionLine;
  kind: LastAction['kind'];
  isShortWindow: boolean;
  onSetQuantity: (line: SessionLine) => void;
}

export const LastEntrySummary = memo(function LastEntrySummary({
  count,
  line,
  kind,
  isShortWindow,
  onSetQuantity,
}: LastEntrySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isMisplaced = !isInCountLocation(count, line);
  const qty = formatCount(line.counted);
  return (
    <Touchable
      aria-label={t('counts.session.lastEntryLabel', { title: line.title, qty })}
      onPress={() => onSetQuantity(line)}
      onLongPress={() => onSetQuantity(line)}
      style={styles.entry}
    >
      <ProductCover product={line} size={isShortWindow ? 'row' : 'medium'} />
      <VStack isFlexible>
        <Text variant="caption" color={kind === 'undo' ? 'warning' : 'success'}>
          {t(`counts.session.entryKinds.${kind}`)}
        </Text>
        <Text variant="figure" numberOfLines={isShortWindow ? 1 : 2}>
          {line.title}
        </Text>
        <Text
          variant="secondary"
          color={isMisplaced ? 'warning' : 'textSecondary'}
          numberOfLines={1}
        >
          {isMisplaced ? formatMisplacement(t, line.location) : t('counts.session.setHint')}
        </Text>
      </VStack>
      <Text variant={qty.length > MAX_MAIN_FIGURE_LENGTH ? 'detailTitle' : 'mainFigure'}>
        {qty}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
