import { useIsFocused } from '@react-navigation/native';
import { isIsbn } from '@spineout/logic';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonRow, Card, Text, useAndroidBackButton } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import { ProductHeading } from '@/features/products/ProductHeading';
import { useBookLookup } from '@/features/products/useBookLookup';
import { radii, spacing } from '@/theme';

interface UnknownCodeCardProps {
  code: string;
  onCreate: () => void;
  onDismiss: () => void;
  /** Omitted when there is no camera, because dismissing then returns to the code field. */
  onTypeCode?: () => void;
}

export function UnknownCodeCard({
  code,
  onCreate,
  onDismiss,
  onTypeCode,
}: UnknownCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { book, isLoading } = useBookLookup(code);
  const kind = isIsbn(code) ? 'book' : 'merchandise';
  const title = book?.title ?? t(`scanning.unknownTitles.${kind}`);
  const details = isLoading
    ? t('products.form.codeHints.loading')
    : joinDetails(book?.author, book?.publisher);

  useEffect(() => AccessibilityInfo.announceForAccessibility(t('scanning.unknownCode')), [code, t]);
  useAndroidBackButton(useIsFocused(), onDismiss);

  return (
    <Card style={[styles.card, { paddingBottom: Math.max(spacing.gutter, insets.bottom) }]}>
      <Text variant="caption" color="textSecondary">
        {t('scanning.unknownCode')}
      </Text>
      <ProductHeading product={{ kind, code, title }} details={details} />
      <Button icon={Plus} label={t('products.create')} onPress={onCreate} />
      {onTypeCode ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={KeyboardIcon}
            label={t('scanning.typeCode')}
            onPress={onTypeCode}
          />
          <Button variant="secondary" label={t('scanning.scanAgain')} onPress={onDismiss} />
        </ButtonRow>
      ) : (
        <Button variant="secondary" label={t('scanning.typeAnotherCode')} onPress={onDismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.sm, padding: spacing.gutter, borderRadius: radii.sheet },
});
