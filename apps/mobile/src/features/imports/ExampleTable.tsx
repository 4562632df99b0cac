import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack, Text, TitledRowGroup } from '@/components';
import { spacing } from '@/theme';

const ROW_NAMES = ['header', 'first', 'second'] as const;

/** A miniature of a file that can be imported. */
export function ExampleTable({ kind }: { kind: 'products' | 'sales' }): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledRowGroup title={t('imports.example.title')}>
      {ROW_NAMES.map((rowName) => {
        const color = rowName === 'header' ? 'accentText' : 'textSecondary';
        return (
          <HStack key={rowName} accessible gap="sm" style={styles.row}>
            <Text variant="code" color={color} numberOfLines={1} style={styles.codeCell}>
              {t(`imports.example.${rowName}.code`)}
            </Text>
            <Text variant="code" color={color} numberOfLines={1} style={styles.titleCell}>
              {t(`imports.example.${rowName}.title`)}
            </Text>
            <Text variant="code" color={color} align="right" style={styles.qtyCell}>
              {t(`imports.example.${rowName}.${kind}`)}
            </Text>
          </HStack>
        );
      })}
    </TitledRowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // The widths are in proportion to the longest text of each column.
  codeCell: { flex: 13 },
  titleCell: { flex: 7 },
  qtyCell: { flex: 4 },
});
