import { CURRENCY_CODES } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, PickerSheet, useSheet, type PickerOption } from '@/components';

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
  errorMessage?: string;
}

export function CurrencyField({ value, onChange, errorMessage }: CurrencyFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const sheet = useSheet();
  const [options, setOptions] = useState<PickerOption<string>[]>([]);

  function openPicker(): void {
    const codes = [value, ...CURRENCY_CODES.filter((code) => code !== value)];
    setOptions(
      codes.map((code) => ({
        value: code,
        label: code,
        description: getCurrencyName(code, i18n.language),
      })),
    );
    sheet.open();
  }

  return (
    <>
      <PickerField
        label={t('common.currency')}
        valueText={value}
        errorMessage={errorMessage}
        onPress={openPicker}
      />
      <PickerSheet
        {...sheet.props}
        title={t('common.currency')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

// Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount.
function getCurrencyName(currency: string, language: string): string {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
  });
  return format
    .format(0)
    .replace(/0[.,0]*/, '')
    .trim();
}
