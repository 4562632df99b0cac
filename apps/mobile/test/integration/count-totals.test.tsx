import { openCount } from '../support/count-fixtures';
import { getFigureValue } from '../support/figures';
import { pressButton, pressControl } from '../support/render-app';

describe.each([
  ['Missing', '−\u2060$12.00'],
  ['Extra', '+$5.00'],
  ['Net', '−\u2060$7.00'],
])('%s, for 2 copies short at $6.00 and 1 over at $5.00', (label, expectedAmount) => {
  function openReview() {
    return openCount({ status: 'review', countedQtys: { emma: 8, dracula: 5 } });
  }

  it('shows its amount in Count review', async () => {
    await openReview();

    expect(getFigureValue(label)).toBe(expectedAmount);
  });

  it('keeps its amount in Count record', async () => {
    await openReview();

    await pressButton('Apply');
    await pressButton('Apply to stock');

    expect(getFigureValue(label)).toBe(expectedAmount);
  });
});

it('adds uncounted stock to Missing when Zero uncounted is checked', async () => {
  await openCount({ status: 'review', countedQtys: { emma: 8 } });

  await pressControl('checkbox', /^Zero uncounted/);

  expect(getFigureValue('Missing')).toBe('−\u2060$32.00');
});
