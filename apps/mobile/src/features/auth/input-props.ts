import type { InputFieldProps } from '@/components';

export const SINGLE_USE_CODE_INPUT_PROPS: Partial<InputFieldProps> = {
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
};
