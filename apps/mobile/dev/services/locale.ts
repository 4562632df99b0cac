import { getWeekStartByRegion } from 'weekstart';
import type { DeviceLocale } from '@/platform/services';

// Browsers do not expose a region's currency.
const CURRENCIES_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  JP: 'JPY',
};

export function getDeviceLocale(languageTag: string): DeviceLocale {
  const { region = 'US' } = new Intl.Locale(languageTag).maximize();
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1.5);
  return {
    languageTag,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: CURRENCIES_BY_REGION[region] ?? 'USD',
    decimalSeparator: numberParts.find((part) => part.type === 'decimal')?.value ?? '.',
    weekStartsOn: getWeekStartByRegion(region),
  };
}
