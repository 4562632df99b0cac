import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon, Text, Touchable } from '@/components';
import { useFloatingBarOffset } from '@/features/home/useTabBarInset';
import { createThemedStyles, radii, sizes, spacing, useColors } from '@/theme';
import { HOME_TABS, type TabBarProps } from './tab-bar';

/** The iOS tab bar: a capsule with a round Scan button beside it. */
export function FloatingTabBar({ activeTabName, onTabPress, onScanPress }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useFloatingBarOffset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <BottomFade />
      <View role="tablist" style={styles.capsule}>
        {HOME_TABS.map(({ name, icon }) => {
          const isActive = name === activeTabName;
          const color = isActive ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => onTabPress(name)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon source={icon} size={22} color={color} />
              <Text variant="tabLabel" color={color} allowFontScaling={false} numberOfLines={1}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {onScanPress && (
        <View style={styles.scanShadow}>
          <Touchable aria-label={t('common.scan')} onPress={onScanPress} style={styles.scanButton}>
            <Icon source={ScanBarcode} size={26} color="onAccent" />
          </Touchable>
        </View>
      )}
    </View>
  );
}

/** Fades out the content that scrolls behind the bar. */
function BottomFade(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tab-bar-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tab-bar-fade)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  capsule: {
    flex: 1,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  activeTab: { backgroundColor: colors.accentTonal },
  scanShadow: { borderRadius: radii.round, boxShadow: `0 8px 22px ${colors.accentShadow}` },
  scanButton: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
