import { createNumberFormatters } from '@/features/format/number-formatters';

describe('number formatters', () => {
  it.each([
    ['en-US', 'USD', 123456, '$1,234.56'],
    ['en-US', 'JPY', 7018, '¥7,018'],
    ['en-US', 'KWD', 1250, 'KWD\u00a01.250'],
    ['de-DE', 'EUR', 999, '9,99\u00a0€'],
    ['en-US', 'USD', -1260, '−\u2060$12.60'],
  ])('in %s formats %s %d as %s', (languageTag, currency, amount, expectedText) => {
    expect(createNumberFormatters(languageTag, currency, '.').formatMoney(amount)).toBe(
      expectedText,
    );
  });

  it("formats an input with the locale's decimal separator and no grouping", () => {
    expect(createNumberFormatters('de-DE', 'EUR', ',').formatMoneyInput(123456)).toBe('1234,56');
  });
});
