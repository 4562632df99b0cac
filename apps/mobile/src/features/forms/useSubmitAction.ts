import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/features/errors/error-message';
import { useAction, type Action } from '@/features/errors/useAction';

/**
 * Validates `form` and submits it, for a `SubmitButton`. A server error whose code is in
 * `fieldsByErrorCode` shows beside that field, and any other above the button.
 */
export function useSubmitAction<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitOutput: (output: Output) => Promise<unknown>,
  fieldsByErrorCode: Record<string, FieldPath<Values>> = {},
): Action<[]> {
  const { t } = useTranslation();
  return useAction(async () => {
    try {
      await form.handleSubmit(submitOutput)();
    } catch (error) {
      const field = error instanceof ApiError && fieldsByErrorCode[error.code];
      if (!field) throw error;
      form.setError(field, { message: getErrorMessage(t, error) }, { shouldFocus: true });
    }
  }, 'inline');
}
