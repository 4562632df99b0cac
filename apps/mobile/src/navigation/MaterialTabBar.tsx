import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable, useToastAnchor } from '@/components';
import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useIsShortWindow,
} from '@/theme';
import { HOME_TABS, type TabBarProps } from './tab-bar';

const BAR_HEIGHT = 72;
const SCAN_BUTTON_SIZE = 56;

/**
 * The Android tab bar: a Material 3 navigation bar with an extended Scan button above it. In a short
 * window the button is inside the bar, where it covers no content.
 */
export function MaterialTabBar({ activeTabName, onTabPress, onScanPress }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      {onScanPress && !isShortWindow && <ExtendedScanButton onPress={onScanPress} />}
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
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
                <Text
                  variant="tabLabel"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {onScanPress && isShortWindow && (
          <Touchable
            aria-label={t('common.scan')}
            onPress={onScanPress}
            style={[styles.scanButton, styles.dockedScanButton]}
          >
            <Icon source={ScanBarcode} size={24} color="onAccent" />
          </Touchable>
        )}
      </View>
    </>
  );
}

function ExtendedScanButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + BAR_HEIGHT + spacing.lg;
  useToastAnchor(bottom + SCAN_BUTTON_SIZE);
  return (
    <View style={[styles.scanShadow, { bottom }]}>
      <Touchable onPress={onPress} style={[styles.scanButton, styles.extendedScanButton]}>
        <Icon source={ScanBarcode} size={22} color="onAccent" />
        <Text variant="button" color="onAccent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('common.scan')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: {
    flex: 1,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  indicator: {
    width: 64,
    maxWidth: '88%',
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
    justifyContent: 'center',
    height: SCAN_BUTTON_SIZE,
    borderRadius: radii.button,
    backgroundColor: colors.accent,
  },
  extendedScanButton: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  dockedScanButton: { width: SCAN_BUTTON_SIZE, margin: spacing.sm, marginLeft: 0 },
}));
