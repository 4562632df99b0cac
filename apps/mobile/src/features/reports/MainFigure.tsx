import type { ReactNode } from 'react';
import { Text, VStack } from '@/components';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';

/** The longest value that fits a 320-point window in the `mainFigure` style. */
const MAX_MAIN_FIGURE_LENGTH = 10;

interface MainFigureProps {
  caption: string;
  value: string;
  details: string;
}

export function MainFigure({ caption, value, details }: MainFigureProps): ReactNode {
  return (
    <VStack>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      <Text
        variant={value.length > MAX_MAIN_FIGURE_LENGTH ? 'screenTitle' : 'mainFigure'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {details}
      </Text>
    </VStack>
  );
}
