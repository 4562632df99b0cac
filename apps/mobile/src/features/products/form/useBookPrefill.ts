import { parseProductCode } from '@spineout/logic';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useBookLookup, type BookRecord } from '../useBookLookup';
import type { ProductForm } from './product-form-schema';

const PREFILLED_FIELDS = ['title', 'author', 'publisher', 'category'] as const;

export type PrefillStatus = 'none' | 'loading' | 'found';

/** Looks up the form's ISBN, and fills the fields that the user has not typed in. */
export function useBookPrefill(form: ProductForm, isEnabled: boolean): PrefillStatus {
  const { control, getValues, setValue } = form;
  const parsedCode = parseProductCode(useWatch({ control, name: 'code' }));
  const { book, isLoading } = useBookLookup(
    isEnabled && parsedCode.isValid ? parsedCode.code : null,
  );
  const previousBookRef = useRef<BookRecord | null>(null);

  useEffect(() => {
    for (const field of PREFILLED_FIELDS) {
      const isUntouched = getValues(field) === (previousBookRef.current?.[field] ?? '');
      if (isUntouched) setValue(field, book?.[field] ?? '', { shouldValidate: book !== null });
    }
    previousBookRef.current = book;
  }, [book, getValues, setValue]);

  if (book) return 'found';
  return isLoading ? 'loading' : 'none';
}
