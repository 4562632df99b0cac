import { isInCountLocation, type Count } from '@spineout/logic';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonRow, ProductCover, Text, Touchable, VStack } from '@/components';
import { getErrorMessage } from '@/features/errors/error-message';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { useServices } from '@/platform/ServicesContext';
import { useShowToast } from '@/state/AppStoresContext';
import { createThemedStyles, radii, SHORT_WINDOW_HEIGHT, sizes, spacing } from '@/theme';
import { formatMisplacement } from '../count-display';
import { findSessionLine, type SessionLine } from './session-queries';
import type { CountEntries, LastAction } from './useCountEntries';

interface LastEntryPanelProps {
  count: Count;
  lastAction: LastAction;
  entries: CountEntries;
  onSetQuantity: (line: SessionLine) => void;
}

/** Shows the product that this phone counted last, with Undo and One more. */
export function LastEntryPanel({
  count,
  lastAction: { productId, kind },
  entries,
  onSetQuantity,
}: LastEntryPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { scanFeedback } = useServices();
  const showToast = useShowToast();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const undo = useAction(entries.undoEntry);
  const { data: line } = useLocalQuery({
    queryKey: ['sessionLine', count.id, productId],
    tables: ['count_lines', 'products'],
    read: (executor) => findSessionLine(executor, count.id, productId),
    keepsPreviousData: true,
  });
  if (!line) return null;

  // Unlike useAction, this accepts a press while the previous one is still being saved.
  function addOneMore(): void {
    entries.addEntry(productId, 1, 'scan').then(
      () => scanFeedback.playHaptic('success'),
      (error: unknown) => showToast({ tone: 'error', message: getErrorMessage(t, error) }),
    );
  }

  const isMisplaced = !isInCountLocation(count, line);
  const qty = formatCount(line.counted);
  return (
    <VStack gap={isShortWindow ? 'sm' : 'md'} style={[styles.panel, { paddingBottom }]}>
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
        <Text variant="mainFigure">{qty}</Text>
      </Touchable>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('common.undo')}
          isDisabled={!entries.canUndo}
          onPress={undo.run}
        />
        <Button icon={Plus} label={t('counts.session.oneMore')} onPress={addOneMore} />
      </ButtonRow>
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
