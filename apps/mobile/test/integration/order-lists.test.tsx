import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
} from '@spineout/logic/dev/sample-orders';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButtons, renderOrders } from '../support/orders';
import {
  advanceTime,
  buildStockedProduct,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

function queryOrderCard(name: RegExp) {
  return screen.queryByRole('button', { name });
}

describe('Purchase orders', () => {
  it.each([
    ['number and title count', 'Order 38 · 1 title'],
    ['status', 'Sent'],
    ['expected date', 'Expected Jan 19'],
    ['total', '$38.50'],
  ])("shows an order's %s under its supplier", async (_column, expectedText) => {
    await renderOrders({ status: 'sent', sentAt: '2030-01-15T12:00:00.000Z' });

    expect(within(queryOrderCard(/^Harbor/)).getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['2030-01-12T09:00:00.000Z', 'Expected Jan 16'],
    ['2030-01-11T09:00:00.000Z', 'Overdue · Expected Jan 15'],
  ])('on January 16, marks an order sent at %s with "%s"', async (sentAt, expectedText) => {
    await renderOrders({ status: 'sent', sentAt });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  describe.each(['received', 'closed', 'cancelled'])('a %s order', (status) => {
    it('is omitted by the open filter', async () => {
      await renderOrders({ status });

      expect(screen.getByText('No open purchase orders')).toBeOnTheScreen();
    });

    it('is listed by the closed filter', async () => {
      await renderOrders({ status });

      await pressButton('Show closed');

      expect(queryOrderCard(/^Harbor/)).toBeOnTheScreen();
    });
  });

  it('omits a sent order from the closed filter', async () => {
    await renderOrders({ status: 'sent' });

    await pressButton('Show closed');

    expect(screen.getByText('No closed orders')).toBeOnTheScreen();
  });
});

describe('Customer orders', () => {
  /** The book club has ordered 3 of Emma, of which 1 is in stock. The café's order is empty. */
  async function openCustomerOrders({ dueDate = '2030-01-20' } = {}) {
    const emma = buildStockedProduct({ title: 'Emma', onHand: 1 });
    const order = buildCustomerOrderInsert({ contactNote: '555-0142', dueDate });
    await renderApp({
      mutations: [
        ...emma.mutations,
        order,
        buildCustomerLineInsert(order.payload.id, emma.id, { qty: 3 }),
        buildCustomerOrderInsert({ customerLabel: 'Corner café' }),
      ],
    });
    await pressControl('tab', 'Orders');
    await pressControl('tab', 'Customer orders');
  }

  async function searchOrders(text: string) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
    await advanceTime();
  }

  async function cancelBookClubOrder() {
    await pressButtons(/^Tuesday/, 'More actions', 'Cancel order', 'Cancel order', 'Back');
  }

  it.each([
    ['quantities', '3 items · 1 reserved'],
    ['status', 'Open'],
    ['due date', 'Due Jan 20'],
    ['total', '$33.00'],
  ])("shows an order's %s under its customer", async (_column, expectedText) => {
    await openCustomerOrders();

    expect(within(queryOrderCard(/^Tuesday/)).getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['2030-01-16', 'Due Jan 16'],
    ['2030-01-15', 'Overdue · Due Jan 15'],
  ])('on January 16, marks an order due on %s with "%s"', async (dueDate, expectedText) => {
    await openCustomerOrders({ dueDate });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('omits a cancelled order from the open filter', async () => {
    await openCustomerOrders();

    await cancelBookClubOrder();

    expect(queryOrderCard(/^(Tuesday|Corner)/)).toHaveTextContent(/^Corner café/);
  });

  it('lists only the cancelled order under the closed filter', async () => {
    await openCustomerOrders();
    await cancelBookClubOrder();

    await pressButton('Show closed');

    expect(queryOrderCard(/^(Tuesday|Corner)/)).toHaveTextContent(/^Tuesday book club/);
  });

  it.each([
    ['customer', 'corner', /^Corner café/],
    ['contact note', '0142', /^Tuesday book club/],
    ['title', 'emma', /^Tuesday book club/],
  ])('finds only the order whose %s matches "%s"', async (_field, searchText, expectedText) => {
    await openCustomerOrders();

    await searchOrders(searchText);

    expect(queryOrderCard(/^(Tuesday|Corner)/)).toHaveTextContent(expectedText);
  });

  it('shows a hint when the search matches no order', async () => {
    await openCustomerOrders();

    await searchOrders('dracula');

    expect(screen.getByText('Try a name, a title or a code.')).toBeOnTheScreen();
  });
});
