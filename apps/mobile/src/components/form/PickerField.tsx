import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconSource;
  onPress: () => void;
}

/** A field that shows a value and opens a sheet to change it. */
export function PickerField({
  valueText,
  placeholder = '',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={onPress}
        style={styles.button}
      >
        <Text
          variant="input"
          color={valueText === null ? 'placeholder' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon source={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  value: { flex: 1 },
});
