import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput } from '@/components';
import type { ProductForm } from './product-form-schema';

interface TitleFieldsProps {
  form: ProductForm;
  nextName: 'publisher' | 'retailPrice';
}

/** The title, and a book's author or the maker of merchandise. */
export function TitleFields({ form, nextName }: TitleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <>
      <FormInput
        form={form}
        name="title"
        nextName="author"
        label={t('products.fields.title')}
        autoCapitalize="words"
      />
      <FormInput
        form={form}
        name="author"
        nextName={nextName}
        label={t(kind === 'book' ? 'products.fields.author' : 'products.form.maker')}
        autoCapitalize="words"
      />
    </>
  );
}
