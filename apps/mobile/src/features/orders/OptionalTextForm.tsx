import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormInput, type InputFieldProps } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { createTextInputSchema } from '@/features/forms/input-schemas';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';

interface OptionalTextFormProps extends InputFieldProps {
  storedText: string | null;
  schema: z.ZodType<string | null, string | null>;
  /** `initialText` is what the form opened with, so that a concurrent edit becomes a conflict. */
  onSave: (text: string | null, initialText: string | null) => Promise<void>;
}

/** The content of a sheet that edits one optional text field of an order or a return. */
export function OptionalTextForm({
  storedText,
  schema,
  onSave,
  ...inputProps
}: OptionalTextFormProps): ReactNode {
  const { t } = useTranslation();
  const [initialText] = useState(storedText);
  const form = useSchemaForm(z.object({ text: createTextInputSchema(schema) }), {
    text: initialText ?? '',
  });
  const save = useAction(
    form.handleSubmit(({ text }) => onSave(text, initialText)),
    'inline',
  );
  return (
    <>
      <FormInput {...inputProps} form={form} name="text" autoFocus />
      <SubmitButton label={t('common.saveChanges')} action={save} />
    </>
  );
}
