import type { InputFieldProps } from '@/components';

export const EMAIL_INPUT_PROPS: Partial<InputFieldProps> = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const SINGLE_USE_CODE_INPUT_PROPS: Partial<InputFieldProps> = {
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
};
