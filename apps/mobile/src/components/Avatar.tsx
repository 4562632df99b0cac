import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '@/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: 'small' | 'large';
  isMuted?: boolean;
}

/** A person's initials in a circle. It is decorative: show the name beside it. */
export function Avatar({ name, size = 'small', isMuted = false }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, styles[size], isMuted && styles.muted]}>
      <Text
        variant={size === 'large' ? 'figure' : 'label'}
        color={isMuted ? 'textSecondary' : 'accentText'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTonal,
  },
  muted: { backgroundColor: colors.track },
  small: { width: 40, height: 40 },
  large: { width: 60, height: 60 },
}));
