import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** A form that `schema` validates and converts, with error messages in the user's words. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(t, issue) }),
  });
}

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null) return t('validation.required');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    return t(issue.origin === 'string' ? 'validation.minLength' : 'validation.minValue', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.maxValue', { limit });
  }
  return t('validation.invalid');
}
