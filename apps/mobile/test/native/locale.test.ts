import { getCountry, getCurrencies } from 'react-native-localize';
import { getDeviceLocale } from '@/platform/native/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }],
  getCountry: jest.fn(() => 'DE'),
  getTimeZone: () => 'Europe/Berlin',
  getCurrencies: jest.fn(() => ['EUR', 'GBP']),
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
}));

it('returns the settings of the first preferred locale', () => {
  expect(getDeviceLocale()).toEqual({
    languageTag: 'de-DE',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    decimalSeparator: ',',
    weekStartsOn: 1,
  });
});

it('defaults to USD when the region has no currency', () => {
  jest.mocked(getCurrencies).mockReturnValueOnce([]);

  expect(getDeviceLocale().currency).toBe('USD');
});

it.each([
  ['US', 0],
  ['JP', 0],
  ['GB', 1],
  ['EG', 6],
])('starts the week in region %s on day %i', (region, expectedDay) => {
  jest.mocked(getCountry).mockReturnValueOnce(region);

  expect(getDeviceLocale().weekStartsOn).toBe(expectedDay);
});
