import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack, Icon, Text, TONE_ICONS, VStack } from '@/components';
import { radii, spacing, useColors, type StatusTone } from '@/theme';

export interface ScanResult {
  tone: StatusTone;
  title: string;
  details: string;
}

/** The result of the last scan. Its height is constant, so that the lines below it do not move. */
export function ScanResultRow({ result }: { result: ScanResult | null }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const backgroundColor = result ? colors[`${result.tone}Fill`] : colors.track;
  const color = result ? 'onStatusFill' : 'textSecondary';
  return (
    <HStack accessible role="alert" gap="md" style={[styles.row, { backgroundColor }]}>
      <Icon source={result ? TONE_ICONS[result.tone] : ScanBarcode} size={18} color={color} />
      <VStack isFlexible>
        <Text variant="rowTitle" color={color} numberOfLines={1}>
          {result?.title ?? t('orders.lines.scanReady')}
        </Text>
        <Text variant="secondary" color={color} numberOfLines={1}>
          {result?.details ?? t('orders.lines.scanHint')}
        </Text>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.group },
});
