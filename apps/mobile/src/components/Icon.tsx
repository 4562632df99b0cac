import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it provides the accessible name. */
export const Icon = memo(function Icon({
  source: Glyph,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
});
