import { screen } from '@testing-library/react-native';
import { buildArchivedUpdate } from '@/features/products/product-mutations';
import { sortByListPosition } from '../support/list-order';
import {
  buildStockedProduct,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

function renderStock() {
  const archivedProduct = buildStockedProduct({ title: 'Old atlas' });
  const products = [
    buildStockedProduct({
      title: 'Jane Eyre',
      author: 'Charlotte Brontë',
      onHand: 1,
      reorderLevel: 2,
      location: 'Classics',
    }),
    buildStockedProduct({ title: 'Dracula', onHand: 6, location: 'Window' }),
    buildStockedProduct({ title: 'Tote bag', kind: 'merchandise', onHand: 24, location: 'window' }),
    archivedProduct,
  ];
  return renderApp({
    mutations: [
      ...products.flatMap((product) => product.mutations),
      buildArchivedUpdate(archivedProduct.id, true),
    ],
  });
}

function getListedTitles() {
  return sortByListPosition(screen.queryAllByLabelText(/ on hand/)).map(
    (row) => row.props.accessibilityLabel.split(',')[0],
  );
}

describe('Stock list', () => {
  it('shows the empty state in a store with no products', async () => {
    await renderApp();

    expect(screen.getByText('No products yet – scan or add one.')).toBeOnTheScreen();
  });

  it('lists active products by title', async () => {
    await renderStock();

    expect(getListedTitles()).toEqual(['Dracula', 'Jane Eyre', 'Tote bag']);
  });

  it('searches without regard to accents', async () => {
    await renderStock();

    await fillField('Title, author or code', 'bronte');

    expect(getListedTitles()).toEqual(['Jane Eyre']);
  });

  it.each(['%', '_', "' OR 1=1 --"])('searches for %s as literal text', async (text) => {
    await renderStock();

    await fillField('Title, author or code', text);

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it.each([
    ['Low stock', ['Jane Eyre']],
    ['Books', ['Dracula', 'Jane Eyre']],
    ['Merchandise', ['Tote bag']],
    ['Archived', ['Old atlas']],
  ])('filters by %s', async (filter, expectedTitles) => {
    await renderStock();

    await pressControl('checkbox', filter);

    expect(getListedTitles()).toEqual(expectedTitles);
  });

  it('filters by location regardless of case', async () => {
    await renderStock();

    await pressButton('Location');
    await pressControl('radio', 'Window');

    expect(getListedTitles()).toEqual(['Dracula', 'Tote bag']);
  });

  it('lists every location after Clear location', async () => {
    await renderStock();
    await pressButton('Location');
    await pressControl('radio', 'Window');

    await pressButton('Clear location');

    expect(getListedTitles()).toEqual(['Dracula', 'Jane Eyre', 'Tote bag']);
  });

  it('sorts by onHand', async () => {
    await renderStock();

    await pressButton('Sort by');
    await pressControl('radio', 'Most on hand');

    expect(getListedTitles()).toEqual(['Tote bag', 'Dracula', 'Jane Eyre']);
  });
});
