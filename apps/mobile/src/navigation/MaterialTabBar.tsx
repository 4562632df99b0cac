import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '@/components';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme';
import { HOME_TABS, type TabBarProps } from './tab-bar';

const BAR_HEIGHT = 72;

/** The Android tab bar: a Material 3 navigation bar with an extended Scan button above it. */
export function MaterialTabBar({ activeTabName, onTabPress, onScanPress }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      {onScanPress && (
        <View style={[styles.scanShadow, { bottom: insets.bottom + BAR_HEIGHT + spacing.lg }]}>
          <Touchable onPress={onScanPress} style={styles.scanButton}>
            <Icon source={ScanBarcode} size={22} color="onAccent" />
            <Text variant="button" color="onAccent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t('common.scan')}
            </Text>
          </Touchable>
        </View>
      )}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {HOME_TABS.map(({ name, icon }) => {
          const isActive = name === activeTabName;
          const color = isActive ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => onTabPress(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon source={icon} size={22} color={color} />
              </View>
              <Text variant="tabLabel" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  tab: {
    flex: 1,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  activeIndicator: { backgroundColor: colors.accentTonal },
  scanShadow: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.button,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  scanButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 56,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.button,
    backgroundColor: colors.accent,
  },
}));
