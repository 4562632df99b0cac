import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, type ColorName } from '@/theme';
import { Icon, type IconSource } from './Icon';

const ICON_SIZES = { small: 17, medium: 22, large: 28 };

interface IconTileProps {
  icon: IconSource;
  size?: keyof typeof ICON_SIZES;
  /** `accentText` also selects the tonal background. */
  color?: ColorName;
}

export function IconTile({
  icon,
  size = 'small',
  color = 'textSecondary',
}: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[size], color === 'accentText' && styles.tonal]}>
      <Icon source={icon} size={ICON_SIZES[size]} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.track },
  tonal: { backgroundColor: colors.accentTonal },
  small: { width: 32, height: 32, borderRadius: radii.tile },
  medium: { width: 48, height: 48, borderRadius: radii.field },
  large: { width: 64, height: 64, borderRadius: radii.card },
}));
