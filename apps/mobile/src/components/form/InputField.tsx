import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface InputFieldProps extends FieldProps, ThemedTextInputProps {
  /** A unit shown after the value, such as a currency code. */
  unit?: string;
  trailing?: ReactNode;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function InputField({
  label,
  hint,
  errorMessage,
  unit,
  trailing,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} isFocused={isFocused}>
      <ThemedTextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...(isPassword && passwordProps)}
        {...inputProps}
      />
      {unit !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      )}
      <View style={styles.trailing}>
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            color="textSecondary"
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.md },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  unit: { paddingRight: spacing.sm },
  trailing: { paddingRight: spacing.xs },
});
