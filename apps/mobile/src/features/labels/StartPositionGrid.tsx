import type { LabelSheet } from '@spineout/logic';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Text, Touchable, VStack } from '@/components';
import { createThemedStyles, radii, sizes } from '@/theme';

interface StartPositionGridProps {
  sheet: LabelSheet;
  startIndex: number;
  onSelect: (startIndex: number) => void;
}

export function formatLabelPosition(
  t: TFunction,
  { columnCount }: LabelSheet,
  index: number,
): string {
  return t('labels.position', {
    row: Math.floor(index / columnCount) + 1,
    column: (index % columnCount) + 1,
  });
}

/** A map of `sheet`, in which the labels before `startIndex` appear as peeled off. */
export function StartPositionGrid({
  sheet,
  startIndex,
  onSelect,
}: StartPositionGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  function renderCell(index: number): ReactNode {
    const isSelected = index === startIndex;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatLabelPosition(t, sheet, index)}
        onPress={() => onSelect(index)}
        style={[styles.cell, index < startIndex && styles.used, isSelected && styles.selected]}
      >
        <Text variant="amount" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {index + 1}
        </Text>
      </Touchable>
    );
  }

  return (
    <VStack role="radiogroup" gap="xs">
      {Array.from({ length: sheet.rowCount }, (_row, rowIndex) => (
        <HStack key={rowIndex} gap="xs">
          {Array.from({ length: sheet.columnCount }, (_cell, columnIndex) =>
            renderCell(rowIndex * sheet.columnCount + columnIndex),
          )}
        </HStack>
      ))}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  used: { borderStyle: 'dashed', backgroundColor: colors.transparent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
