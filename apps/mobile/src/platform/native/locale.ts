import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';
import type { DeviceLocale } from '../services';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    timeZone: getTimeZone(),
    currency: getCurrencies()[0] ?? 'USD',
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    weekStartsOn: getWeekStartByRegion(getCountry()),
  };
}
