import type { InputFieldProps } from '@/components';

export const EMAIL_INPUT_PROPS: Partial<InputFieldProps> = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};
