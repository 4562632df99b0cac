import { getCurrencies } from 'react-native-localize';
import { getDeviceLocale } from '@/platform/native/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }],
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
  });
});

it('defaults to USD when the region has no currency', () => {
  jest.mocked(getCurrencies).mockReturnValueOnce([]);

  expect(getDeviceLocale().currency).toBe('USD');
});
