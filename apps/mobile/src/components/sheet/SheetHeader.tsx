import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/platform/ServicesContext';
import { createThemedStyles, durationsMs, radii, spacing } from '@/theme';
import { IconButton } from '../IconButton';
import { HStack } from '../Stack';
import { Text } from '../Text';

interface SheetHeaderProps {
  title: string;
  isTopSheet: boolean;
  onClose: () => void;
}

/** The title takes the screen reader's focus each time its sheet becomes the top one. */
export function SheetHeader({ title, isTopSheet, onClose }: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    if (!isTopSheet) return;
    // The title is outside the window until the sheet has entered.
    const timer = setTimeout(() => {
      if (titleRef.current) screenReader.moveFocus(titleRef.current);
    }, durationsMs.sheetEnter);
    return () => clearTimeout(timer);
  }, [isTopSheet, screenReader]);

  return (
    <>
      <View style={styles.handle} />
      <HStack gap="sm" style={styles.header}>
        <View ref={titleRef} accessible role="heading" style={styles.title}>
          <Text variant="figure" numberOfLines={3}>
            {title}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon={X}
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
        />
      </HStack>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    alignItems: 'flex-start',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
}));
