import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { HStack, Icon, Text, Touchable, VStack } from '@/components';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';

/** The longest value that fits a 320-point window in the `mainFigure` style. */
const MAX_MAIN_FIGURE_LENGTH = 10;

interface MainFigureProps {
  caption: string;
  value: string;
  details: string;
  onPress?: () => void;
}

export function MainFigure({ caption, value, details, onPress }: MainFigureProps): ReactNode {
  const figure = (
    <VStack>
      <HStack gap="xs">
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {onPress && <Icon source={ChevronRight} size={16} color="textSecondary" />}
      </HStack>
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
  return onPress ? <Touchable onPress={onPress}>{figure}</Touchable> : figure;
}
