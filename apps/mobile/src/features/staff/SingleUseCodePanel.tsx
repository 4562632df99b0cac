import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, VStack } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useServices } from '@/platform/ServicesContext';
import { createThemedStyles, fontFamilies, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

interface SingleUseCodePanelProps {
  code: string;
  expiresAt: string;
  instructions: string;
  shareText: string;
}

/** The content of a sheet that shows a new invite code or sign-in code. */
export function SingleUseCodePanel({
  code,
  expiresAt,
  instructions,
  shareText,
}: SingleUseCodePanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareSheet } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const shareCode = useAction(() => shareSheet.shareText(shareText));
  return (
    <>
      <VStack gap="sm" style={styles.panel}>
        <Text
          selectable
          variant="figure"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('staff.code.validity', { date: formatDate(expiresAt), time: formatTime(expiresAt) })}
        </Text>
      </VStack>
      <Text color="textSecondary">{instructions}</Text>
      <Button label={t('staff.code.share')} icon={Share} onPress={shareCode.run} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.group,
    backgroundColor: colors.accentTonal,
  },
  code: { fontFamily: fontFamilies.monoMedium },
}));
