import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { buildTimeZoneOptions, getTimeZoneCity } from '@/features/settings/time-zones';
import { createI18n } from '@/i18n';

it.each([
  ['America/New_York', 'en-US', 'New York'],
  ['America/New_York', 'ja-JP', 'ニューヨーク'],
  ['Asia/Calcutta', 'ja', 'コルカタ'],
  ['UTC', 'ja', 'UTC'],
])('names %s in %s as %s', (timeZone, languageTag, expectedCity) => {
  expect(getTimeZoneCity(timeZone, languageTag)).toBe(expectedCity);
});

it('has a Japanese city for every listed time zone', () => {
  const untranslatedTimeZones = timeZoneNames.filter(
    (timeZone) => getTimeZoneCity(timeZone, 'ja') === getTimeZoneCity(timeZone, 'en'),
  );

  expect(untranslatedTimeZones).toEqual([]);
});

it.each([
  ['en', 'Asia'],
  ['ja', 'アジア · Tokyo'],
])('describes Asia/Tokyo in %s as %s', (languageTag, expectedDescription) => {
  const [option] = buildTimeZoneOptions(['Asia/Tokyo'], createI18n(languageTag));

  expect(option.description).toBe(expectedDescription);
});
