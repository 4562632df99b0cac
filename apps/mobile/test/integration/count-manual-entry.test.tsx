import { screen } from '@testing-library/react-native';
import { openCount } from '../support/count-fixtures';
import { fillField, pressButton, pressControl, scanCode } from '../support/render-app';

describe('a Not counted row', () => {
  async function pressUncountedRow() {
    const count = await openCount();
    await pressControl('tab', 'Not counted 2');
    await pressButton('Dracula');
    return count;
  }

  it('counts 1 copy by default', async () => {
    const { dracula, getServerLine } = await pressUncountedRow();

    await pressButton('Set quantity');

    expect(getServerLine(dracula).counted).toBe(1);
  });

  it('counts the typed quantity', async () => {
    const { dracula, getServerLine } = await pressUncountedRow();

    await fillField('Copies counted', '4');
    await pressButton('Set quantity');

    expect(getServerLine(dracula).counted).toBe(4);
  });

  it.each(['4', '0'])('leaves the list when its quantity is set to %s', async (qtyText) => {
    await pressUncountedRow();

    await fillField('Copies counted', qtyText);
    await pressButton('Set quantity');

    expect(screen.getByRole('tab', { name: 'Not counted 1' })).toBeOnTheScreen();
  });
});

describe('the Set quantity control', () => {
  async function scanThirdCopy() {
    const { services, emma } = await openCount({ countedQtys: { emma: 2 } });
    await scanCode(services, emma.code);
  }

  it('has a visible hint', async () => {
    await scanThirdCopy();

    expect(screen.getByRole('button', { name: 'Set quantity: Emma, 3 counted' })).toHaveTextContent(
      /Tap to change/,
    );
  });

  it('replaces the counted quantity without a long press', async () => {
    await scanThirdCopy();

    await pressButton('Set quantity: Emma, 3 counted');
    await fillField('Copies counted', '12');
    await pressButton('Set quantity');

    expect(screen.getByRole('button', { name: 'Emma, 12 counted' })).toBeOnTheScreen();
  });
});
