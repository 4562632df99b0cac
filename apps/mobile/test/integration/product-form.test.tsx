import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildStockedProduct,
  fillField,
  pressButton,
  renderApp,
} from '../support/render-app';

const CATALOG_ISBN = '9780306406157';

async function openCreateForm(mutations = []) {
  const app = await renderApp({ mutations });
  await pressButton('Add product');
  return { ...app, getCreatedProduct: () => app.server.store.database.listRows('products').at(-1) };
}

async function openEditForm({ role = 'admin', ...fields } = {}) {
  const product = buildStockedProduct({ title: 'Emma', ...fields });
  const app = await renderApp({ role, mutations: product.mutations });
  await pressButton(/^Emma/);
  await pressButton('Edit product');
  return {
    ...app,
    product,
    getServerProduct: () => app.server.store.database.findRow('products', product.id),
  };
}

describe('product creation', () => {
  it('converts prices and the tax rate from text', async () => {
    const { getCreatedProduct } = await openCreateForm();
    await fillField('Title', 'Emma');
    await fillField('Retail price', '１２.５');
    await fillField('Tax rate', '8.875');

    await pressButton('Save product');

    expect(getCreatedProduct()).toMatchObject({
      retailPrice: 1250,
      costPrice: 0,
      taxRate: '0.08875',
    });
  });

  it('generates an in-store code when the code is empty', async () => {
    const { getCreatedProduct } = await openCreateForm();
    await fillField('Title', 'Bookmark');

    await pressButton('Save product');

    expect(getCreatedProduct().code).toMatch(/^20\d{11}$/);
  });

  it('reuses the spelling of an existing location', async () => {
    const { getCreatedProduct } = await openCreateForm(
      buildStockedProduct({ location: 'Window' }).mutations,
    );
    await fillField('Title', 'Emma');
    await fillField('Location', ' window ');

    await pressButton('Save product');

    expect(getCreatedProduct().location).toBe('Window');
  });

  it('names the product that already has the code', async () => {
    await openCreateForm(buildStockedProduct({ code: '96385074', title: 'Notebook' }).mutations);
    await fillField('Code', '96385074');
    await fillField('Title', 'Pencil');

    await pressButton('Save product');

    expect(screen.getByText('“Notebook” already has this code.')).toBeOnTheScreen();
  });

  it.each([
    ['Title', ' ', 'Fill in this field.'],
    ['Title', 'x'.repeat(501), 'Use 500 characters or fewer.'],
    ['Retail price', '12,50', 'Enter an amount like 12.50.'],
    ['Retail price', '1000000', 'Enter 999999.99 or less.'],
    ['Tax rate', '101', 'Enter a percentage from 0 to 100.'],
    ['On hand', '1.5', 'Enter a whole number.'],
  ])('explains an invalid %s (case %#)', async (label, text, expectedMessage) => {
    await openCreateForm();
    await fillField(label, text);

    await pressButton('Save product');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('prefills only the fields that the user has not typed in', async () => {
    const { getCreatedProduct } = await openCreateForm();
    await fillField('Title', 'My title');

    await fillField('Code', CATALOG_ISBN);
    await pressButton('Save product');

    expect(getCreatedProduct()).toMatchObject({ title: 'My title', author: 'A. Writer' });
  });

  it('stops waiting for the lookup after 3 s', async () => {
    const { server } = await openCreateForm();
    server.setFailure('timeout', '/lookup/isbn/{isbn}');
    await fillField('Code', CATALOG_ISBN);
    const hint = screen.getByText('Looking up this book…');

    await advanceTime(3000);

    expect(hint).not.toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openCreateForm();
    await fillField('Title', 'Emma');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('product editing', () => {
  it('does not revert a field that another phone changed while the form was open', async () => {
    const { server, product, getServerProduct } = await openEditForm();
    await server.store.applyMutations([
      {
        table: 'products',
        op: 'update',
        payload: { id: product.id, changes: { notes: 'Signed' } },
      },
    ]);
    await advanceTime(30_000);

    await fillField('Location', 'Window');
    await pressButton('Save changes');

    expect(getServerProduct()).toMatchObject({ notes: 'Signed', location: 'Window' });
  });

  it('records a changed onHand as a stock level', async () => {
    const { getServerProduct } = await openEditForm({ onHand: 3 });

    await fillField('On hand', '8');
    await pressButton('Save changes');

    expect(getServerProduct().onHand).toBe(8);
  });

  it('shows staff only the location and notes fields', async () => {
    await openEditForm({ role: 'staff' });

    expect(screen.getAllByDisplayValue(/.*/).map((input) => input.props['aria-label'])).toEqual([
      'Location',
      'Notes',
    ]);
  });

  it('deletes a product that has no history', async () => {
    const { getServerProduct } = await openEditForm();

    await pressButton('Delete product');
    await pressButton('Delete');

    expect(getServerProduct()).toBeUndefined();
  });

  it('offers no deletion for a product that has history', async () => {
    await openEditForm({ onHand: 3 });

    expect(screen.queryByText('Delete product')).toBeNull();
  });

  it('archives a product', async () => {
    const { getServerProduct } = await openEditForm({ onHand: 3 });

    await pressButton('Archive product');

    expect(getServerProduct().archived).toBe(true);
  });
});
