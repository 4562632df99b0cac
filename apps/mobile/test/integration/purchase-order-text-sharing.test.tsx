import { pressButtons, renderOrders } from '../support/orders';
import { fillField } from '../support/render-app';

it('shares an order as plain text offline', async () => {
  const { services, setOnline } = await renderOrders({ status: 'approved' });
  await setOnline(false);

  await pressButtons(/^Harbor/, 'Share', /^Plain text/);

  expect(services.shareSheet.sharedTexts).toEqual([
    'Order 38 from Sample Books\nTo: Harbor Book Supply\n\n5 × 9780141439587 Emma\n\nTotal with tax: $38.50',
  ]);
});

it("includes the store's account number with the supplier", async () => {
  const { services } = await renderOrders({ status: 'approved' });
  await pressButtons('Suppliers', /^Harbor/);
  await fillField('Account number', 'HB-1');
  await pressButtons('Save supplier', 'Back');

  await pressButtons(/^Harbor/, 'Share', /^Plain text/);

  expect(services.shareSheet.sharedTexts[0]).toContain('\nAccount: HB-1\n');
});
