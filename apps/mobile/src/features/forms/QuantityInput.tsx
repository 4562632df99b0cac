import { parseScaledInteger } from '@spineout/logic';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput, HStack, IconButton, type InputFieldProps } from '@/components';
import { useServices } from '@/platform/ServicesContext';

interface QuantityInputProps<Values extends FieldValues, Output> extends InputFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  minQty: number;
}

/** A whole-number input with buttons, so that a small change needs no keyboard. */
export function QuantityInput<Values extends FieldValues, Output>({
  minQty,
  ...inputProps
}: QuantityInputProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().locale;
  const { field } = useController({ control: inputProps.form.control, name: inputProps.name });
  const qty = parseScaledInteger(field.value, 0, decimalSeparator) ?? 0;
  const subject = inputProps.label;

  return (
    <FormInput
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <HStack>
          <IconButton
            variant="plain"
            icon={Minus}
            label={t('common.decrease', { subject })}
            isDisabled={qty <= minQty}
            onPress={() => field.onChange(String(qty - 1))}
          />
          <IconButton
            variant="plain"
            icon={Plus}
            label={t('common.increase', { subject })}
            onPress={() => field.onChange(String(qty + 1))}
          />
        </HStack>
      }
      {...inputProps}
    />
  );
}
