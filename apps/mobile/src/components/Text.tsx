import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { preventJapaneseBreaks } from '@/i18n/line-breaks';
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
  children,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  // Copying selectable text would also copy the word joiners.
  const text = typeof children === 'string' && !textProps.selectable ? children : undefined;
  const displayedText = text && preventJapaneseBreaks(text);
  return (
    <NativeText
      // A screen reader receives the text without the inserted word joiners.
      aria-label={displayedText === text ? undefined : text}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // This strategy avoids a last line of one word or one Japanese character.
      lineBreakStrategyIOS="standard"
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {displayedText ?? children}
    </NativeText>
  );
}
