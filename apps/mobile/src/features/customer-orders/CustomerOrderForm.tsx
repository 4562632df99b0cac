import { type CustomerOrder, customerOrderSchema } from '@spineout/logic';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, FormInput, PageScrollView } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { useAccount } from '@/features/session/AccountContext';

export type CustomerOrderValues = Pick<
  CustomerOrder,
  'customerLabel' | 'contactNote' | 'deposit' | 'dueDate'
>;

interface CustomerOrderFormProps extends PropsWithChildren {
  initialValues: CustomerOrderValues;
  submitLabel: string;
  saveValues: (values: CustomerOrderValues) => Promise<unknown>;
  /** Leaves the screen after `saveValues` has succeeded. */
  onSaved: () => void;
}

/** `children` precede the fields. */
export function CustomerOrderForm({
  initialValues,
  submitLabel,
  saveValues,
  onSaved,
  children,
}: CustomerOrderFormProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { formatDate, formatMoneyInput } = useFormatters();
  const { price } = useInputSchemas();
  const form = useSchemaForm(
    customerOrderSchema
      .pick({ customerLabel: true, contactNote: true, dueDate: true })
      .extend({ deposit: price }),
    {
      customerLabel: initialValues.customerLabel,
      contactNote: initialValues.contactNote ?? '',
      deposit: formatMoneyInput(initialValues.deposit),
      dueDate: initialValues.dueDate,
    },
  );
  const { value: dueDate, onChange: setDueDate } = useController({
    control: form.control,
    name: 'dueDate',
  }).field;
  const { allowNavigation, promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction(
    form.handleSubmit(async (values) => {
      await saveValues(values);
      allowNavigation();
      onSaved();
    }),
  );

  return (
    <PageScrollView footer={<Button label={submitLabel} isBusy={save.isBusy} onPress={save.run} />}>
      {children}
      <FormInput
        form={form}
        name="customerLabel"
        nextName="contactNote"
        label={t('orders.customer.fields.customerLabel')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormInput
        form={form}
        name="contactNote"
        label={t('orders.customer.fields.contactNote')}
        placeholder={t('orders.customer.contactPlaceholder')}
        multiline
      />
      <FormInput
        form={form}
        name="deposit"
        label={t('orders.customer.fields.deposit')}
        unit={currency}
        inputMode="decimal"
      />
      <DateField
        label={t('orders.customer.fields.dueDate')}
        emptyLabel={t('orders.customer.noDueDate')}
        value={dueDate}
        valueText={dueDate && formatDate(dueDate)}
        onChange={setDueDate}
      />
      {promptSheet}
    </PageScrollView>
  );
}
