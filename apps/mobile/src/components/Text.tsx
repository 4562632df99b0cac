import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, textStyles, useColors, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // This strategy avoids a last line of one word or one Japanese character.
      lineBreakStrategyIOS="standard"
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
