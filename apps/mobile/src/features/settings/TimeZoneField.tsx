import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, PickerSheet, useSheet } from '@/components';
import { useServices } from '@/platform/ServicesContext';
import { buildTimeZoneOptions, getTimeZoneCity } from './time-zones';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
  errorMessage?: string;
}

export function TimeZoneField({ value, onChange, errorMessage }: TimeZoneFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const sheet = useSheet();
  const deviceTimeZone = useServices().locale.timeZone;
  const options = useMemo(
    () => buildTimeZoneOptions([value, deviceTimeZone], i18n),
    [value, deviceTimeZone, i18n],
  );
  return (
    <>
      <PickerField
        label={t('settings.store.timeZone')}
        hint={t('settings.store.timeZoneHint')}
        valueText={getTimeZoneCity(value, i18n.language)}
        errorMessage={errorMessage}
        onPress={sheet.open}
      />
      <PickerSheet
        {...sheet.props}
        title={t('settings.store.timeZone')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
