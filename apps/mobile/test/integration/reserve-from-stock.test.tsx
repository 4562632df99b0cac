import { buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { screen } from '@testing-library/react-native';
import { openCustomerOrder, renderOrders } from '../support/orders';
import { pressButton } from '../support/render-app';

/** Opens an order for 2 of Emma, which was placed before its stock was corrected to `onHand`. */
async function openOrderAfterStockCorrection(onHand: number) {
  const orders = await renderOrders({ customerQty: 2 });
  await orders.setOnline(false);
  await orders.server.store.applyMutations([buildStockLevelInsert(orders.emma.id, onHand)]);
  await orders.setOnline(true);
  await openCustomerOrder();
  return orders;
}

it('has no Reserve from stock button while no copy is available', async () => {
  await renderOrders({ customerQty: 2 });

  await openCustomerOrder();

  expect(screen.queryByRole('button', { name: 'Reserve from stock' })).toBeNull();
});

it.each([
  [1, 1],
  [3, 2],
])('with %i on hand, reserves %i of 2 ordered copies', async (onHand, expectedQty) => {
  const { listServerRows } = await openOrderAfterStockCorrection(onHand);

  await pressButton('Reserve from stock');

  expect(listServerRows('customer_order_lines')).toMatchObject([{ reserved: expectedQty }]);
});

it('makes the order ready offline when every copy is reserved', async () => {
  const { setOnline } = await openOrderAfterStockCorrection(2);
  await setOnline(false);

  await pressButton('Reserve from stock');

  expect(screen.getByText('Everything is here.')).toBeOnTheScreen();
});
