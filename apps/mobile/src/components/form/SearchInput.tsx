import { MAX_TEXT_LENGTH } from '@spineout/logic';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, sizes, spacing, useIsNarrowWindow } from '@/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { HStack } from '../Stack';
import { ThemedTextInput } from './ThemedTextInput';

interface SearchInputProps {
  /** Also the accessible name. A narrow window, which would clip it, shows "Search". */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

export function SearchInput({
  placeholder,
  onFocusChange,
  trailing,
  ...inputProps
}: SearchInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <HStack style={[styles.frame, isFocused && styles.focused]}>
      <Icon source={Search} size={19} color="textSecondary" />
      <ThemedTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isNarrowWindow ? t('common.search') : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_TEXT_LENGTH}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  input: { paddingHorizontal: spacing.sm },
}));
