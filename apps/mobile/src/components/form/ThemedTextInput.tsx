import { useContext, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  ColorSchemeContext,
  createThemedStyles,
  MAX_FONT_SCALE,
  textStyles,
  useColors,
} from '@/theme';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input without a frame. Its container draws the border and the focus state. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useContext(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accentText}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...textStyles.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
