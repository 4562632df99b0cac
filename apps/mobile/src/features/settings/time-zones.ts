// Hermes has no Intl.supportedValuesOf.
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import type { i18n as I18n } from 'i18next';
import type { PickerOption } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import { en } from '@/i18n/en';
import japaneseCities from '@/i18n/ja/time-zone-cities.json';
import { getLanguage, type Language } from '@/i18n/languages';

const CITIES_BY_LANGUAGE: Record<Language, Record<string, string>> = { en: {}, ja: japaneseCities };

/** Returns "New York" or "ニューヨーク" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string, languageTag: string): string {
  const name = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return CITIES_BY_LANGUAGE[getLanguage(languageTag)][name] ?? name.replace(/_/g, ' ');
}

/** Lists every time zone, starting with `preferredTimeZones`. */
export function buildTimeZoneOptions(
  preferredTimeZones: string[],
  { t, language }: I18n,
): PickerOption<string>[] {
  const timeZones = new Set([...preferredTimeZones, ...timeZoneNames]);
  return Array.from(timeZones, (timeZone) => {
    const [area = ''] = timeZone.split('/');
    const city = getTimeZoneCity(timeZone, language);
    const englishCity = getTimeZoneCity(timeZone, 'en');
    return {
      value: timeZone,
      label: city,
      description: joinDetails(
        isKnownArea(area) && t(`settings.timeZoneAreas.${area}`),
        englishCity !== city && englishCity,
      ),
    };
  });
}

function isKnownArea(area: string): area is keyof typeof en.settings.timeZoneAreas {
  return area in en.settings.timeZoneAreas;
}
