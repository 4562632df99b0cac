import { screen } from '@testing-library/react-native';
import { getFigureValue } from '../support/figures';
import { renderOrders } from '../support/orders';
import { fillField, pressButton } from '../support/render-app';

/** Opens a draft for 5 of Emma at $7.00 and 10% tax. */
async function openDraft() {
  const orders = await renderOrders();
  await pressButton(/^Harbor/);
  return orders;
}

async function saveLineField(label: string, text: string) {
  await pressButton(/^Emma/);
  await fillField(label, text);
  await pressButton('Save line');
}

describe('line editor', () => {
  it('saves the unit cost', async () => {
    const { listServerRows } = await openDraft();

    await saveLineField('Unit cost', '8.40');

    expect(listServerRows('purchase_lines')).toMatchObject([{ unitCost: 840 }]);
  });

  it('saves the tax percentage as a rate', async () => {
    const { listServerRows } = await openDraft();

    await saveLineField('Tax rate', '8.875');

    expect(listServerRows('purchase_lines')).toMatchObject([{ taxRate: '0.08875' }]);
  });

  it('shows the new unit cost on the line', async () => {
    await openDraft();

    await saveLineField('Unit cost', '8.40');

    expect(screen.getByText('$8.40 each · $42.00')).toBeOnTheScreen();
  });
});

describe('totals', () => {
  function getTotals() {
    return {
      subtotal: getFigureValue('Subtotal'),
      tax: getFigureValue('Tax'),
      total: getFigureValue('Total'),
    };
  }

  it('shows the subtotal, tax and total', async () => {
    await openDraft();

    expect(getTotals()).toEqual({ subtotal: '$35.00', tax: '$3.50', total: '$38.50' });
  });

  it('updates offline after a stepper press', async () => {
    const { setOnline } = await openDraft();
    await setOnline(false);

    await pressButton('One more: Emma');

    expect(getTotals()).toEqual({ subtotal: '$42.00', tax: '$4.20', total: '$46.20' });
  });

  it.each([
    ['Unit cost', '8.00', { subtotal: '$40.00', tax: '$4.00', total: '$44.00' }],
    ['Tax rate', '8.875', { subtotal: '$35.00', tax: '$3.11', total: '$38.11' }],
  ])('updates after "%s" is set to %s', async (label, text, expectedTotals) => {
    await openDraft();

    await saveLineField(label, text);

    expect(getTotals()).toEqual(expectedTotals);
  });
});
