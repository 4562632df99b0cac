import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateOrderTotals,
  formatPercent,
  formatScaledInteger,
  getCurrencyDecimalPlaces,
  MAX_LINE_QTY,
  MAX_PRICE,
  multiplyByRate,
  parsePercent,
  parseScaledInteger,
} from '../src';

describe('multiplyByRate', () => {
  it.each([
    [200, '0.0725', 15],
    [5, '0.1', 1],
    [4, '0.1', 0],
    [999_899_990_001, '0.999999', 999_898_990_101],
  ])('rounds %d × %s half up to %d', (amount, rate, expectedAmount) => {
    expect(multiplyByRate(amount, rate)).toBe(expectedAmount);
  });
});

describe('calculateOrderTotals', () => {
  const lineArbitrary = fc.record({
    qty: fc.integer({ min: 1, max: MAX_LINE_QTY }),
    unitPrice: fc.integer({ min: 0, max: MAX_PRICE }),
    taxRate: fc.integer({ min: 0, max: 1_000_000 }).map((rate) => formatScaledInteger(rate, 6)),
  });

  it('totals 3 × 1,540 and 2 × 880 at 10% as 7,018', () => {
    const totals = calculateOrderTotals([
      { qty: 3, unitPrice: 1540, taxRate: '0.1' },
      { qty: 2, unitPrice: 880, taxRate: '0.1' },
    ]);

    expect(totals).toEqual({ subtotal: 6380, tax: 638, total: 7018 });
  });

  it('rounds tax per line', () => {
    const line = { qty: 1, unitPrice: 5, taxRate: '0.1' };

    expect(calculateOrderTotals([line, line]).tax).toBe(2);
  });

  it('keeps the tax of any line within half a minor unit of the exact value', () => {
    const property = fc.property(lineArbitrary, (line) => {
      const exactScaledTax =
        BigInt(line.qty) * BigInt(line.unitPrice) * BigInt(line.taxRate.replace('.', ''));
      const roundingError = BigInt(calculateOrderTotals([line]).tax) * 1_000_000n - exactScaledTax;

      expect(roundingError > -500_000n && roundingError <= 500_000n).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('equals the exact sum of the line totals', () => {
    const property = fc.property(
      fc.array(lineArbitrary, { maxLength: 1000, size: 'max' }),
      (lines) => {
        const lineTotals = lines.map((line) => BigInt(calculateOrderTotals([line]).total));

        expect(BigInt(calculateOrderTotals(lines).total)).toBe(
          lineTotals.reduce((sum, total) => sum + total, 0n),
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('parseScaledInteger', () => {
  it.each([
    ['12.5', 2, '.', 1250],
    ['1,234.56', 2, '.', 123456],
    ['1.234,56', 2, ',', 123456],
    ['1 234,5', 2, ',', 123450],
    ['1,23,456', 0, '.', 123456],
    ['１，５４０', 0, '.', 1540],
    ['.5', 2, '.', 50],
    ['880.00', 0, '.', 880],
    ['1.250', 3, '.', 1250],
  ])(
    'parses "%s" with %d places and separator "%s" as %d',
    (text, decimalPlaces, separator, expectedValue) => {
      expect(parseScaledInteger(text, decimalPlaces, separator)).toBe(expectedValue);
    },
  );

  it.each(['', '.', 'abc', '-1', '1.234', '12,50', '0,500', '1.2.3', '1e3', '9'.repeat(20)])(
    'returns null for "%s" with 2 places and a point',
    (text) => {
      expect(parseScaledInteger(text, 2, '.')).toBeNull();
    },
  );
});

describe('percentages', () => {
  const cases = [
    ['8.875', '0.08875'],
    ['10', '0.1'],
    ['0', '0'],
    ['100', '1'],
  ];

  it.each(cases)('parses %s as the rate %s', (percent, rate) => {
    expect(parsePercent(percent, '.')).toBe(rate);
  });

  it.each(cases)('returns %s for the rate %s', (percent, rate) => {
    expect(formatPercent(rate)).toBe(percent);
  });

  it('returns null for a percentage above 100', () => {
    expect(parsePercent('100.01', '.')).toBeNull();
  });
});

describe('getCurrencyDecimalPlaces', () => {
  it.each([
    ['JPY', 0],
    ['USD', 2],
    ['KWD', 3],
  ])('maps %s to %d', (currency, expectedDecimalPlaces) => {
    expect(getCurrencyDecimalPlaces(currency)).toBe(expectedDecimalPlaces);
  });
});
