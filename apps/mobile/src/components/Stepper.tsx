import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes } from '@/theme';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names what is counted, for screen readers. */
  subject: string;
  valueText: string;
  /** Receives −1 or 1, so that rapid presses never act on a stale value. */
  onStep: (delta: number) => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
}

export function Stepper({
  subject,
  valueText,
  onStep,
  canDecrement = true,
  canIncrement = true,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <HStack style={styles.stepper}>
      <IconButton
        variant="plain"
        icon={Minus}
        label={t('common.decrease', { subject })}
        isDisabled={!canDecrement}
        onPress={() => onStep(-1)}
      />
      <Text
        variant="amount"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </Text>
      <IconButton
        variant="plain"
        icon={Plus}
        label={t('common.increase', { subject })}
        isDisabled={!canIncrement}
        onPress={() => onStep(1)}
      />
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  // The value overlaps the buttons' padding, which keeps full touch targets in a narrow control.
  value: { minWidth: 18, marginHorizontal: -7, pointerEvents: 'none' },
}));
