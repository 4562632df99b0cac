import { parseProductCode, type ProductCodeError, type ValidProductCode } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FilterChip, InputField, VStack } from '@/components';
import { useServices } from '@/platform/ServicesContext';

const MAX_INPUT_LENGTH = 40;
// The number pad has no X, which can be the tenth character of an ISBN-10.
const ISBN_10_BODY_PATTERN = /^\d{9}$/;

interface CodeEntryFormProps {
  submitLabel: string;
  onCode: (code: ValidProductCode) => void;
  submitVariant?: 'primary' | 'secondary';
  onFocusChange?: (isFocused: boolean) => void;
  autoFocus?: boolean;
}

export function CodeEntryForm({
  submitLabel,
  onCode,
  submitVariant,
  onFocusChange,
  autoFocus,
}: CodeEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { scanFeedback } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<ProductCodeError | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function submitText(submittedText: string): void {
    const parsedCode = parseProductCode(submittedText);
    if (!parsedCode.isValid) {
      scanFeedback.playHaptic('error');
      setError(parsedCode.error);
      return;
    }
    setText('');
    onCode(parsedCode);
  }

  return (
    <VStack gap="md">
      <InputField
        label={t('scanning.codeLabel')}
        placeholder={t('scanning.codePlaceholder')}
        errorMessage={error === null ? undefined : t(`scanning.codeErrors.${error}`)}
        autoFocus={autoFocus}
        autoComplete="off"
        inputMode="numeric"
        enterKeyHint="go"
        maxLength={MAX_INPUT_LENGTH}
        value={text}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
        onChangeText={changeText}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        trailing={
          ISBN_10_BODY_PATTERN.test(text) && (
            <FilterChip
              label={t('scanning.appendX')}
              role="button"
              onPress={() => changeText(`${text}X`)}
            />
          )
        }
      />
      <Button variant={submitVariant} label={submitLabel} onPress={() => submitText(text)} />
    </VStack>
  );
}
