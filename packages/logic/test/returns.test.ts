import { expect, it } from 'vitest';
import {
  buildReturnConfirmation,
  buildReturnInsert,
  buildReturnLineInsert,
  buildReturnStatusUpdate,
} from '../dev/sample-returns';
import { buildStockLevelInsert } from '../dev/sample-rows';
import { findCitedReceipt } from '../src';
import { createOrderStore } from './support/orders';
import { buildTimestamp } from './support/test-store';

/** Returns a store with 5 copies on hand and a draft return of 2. */
async function createReturnStore() {
  const store = await createOrderStore({ onHand: 5 });
  const insert = buildReturnInsert(store.supplierId);
  const returnId = insert.payload.id;
  await store.applyMutation(insert);
  const lineInsert = buildReturnLineInsert(returnId, store.productId);
  await store.applyMutation(lineInsert);
  const line = lineInsert.payload;
  return { store, returnId, line, confirmation: buildReturnConfirmation(returnId, [line]) };
}

it('reduces onHand once for two confirmations', async () => {
  const { store, confirmation } = await createReturnStore();

  await store.applyMutation(confirmation);
  await store.applyMutation(confirmation);

  expect(store.getProduct().onHand).toBe(3);
});

it('rejects a confirmation that includes a reserved copy', async () => {
  const { store, confirmation } = await createReturnStore();
  await store.createCustomerLine({ qty: 4 });

  expect(await store.getOutcome(confirmation)).toBe('return_exceeds_available');
});

it('checks the sum of two lines for one product against the available copies', async () => {
  const { store, returnId, line } = await createReturnStore();
  const lineInsert = buildReturnLineInsert(returnId, store.productId, { qty: 4 });
  await store.applyMutation(lineInsert);
  const confirmation = buildReturnConfirmation(returnId, [line, lineInsert.payload]);

  expect(await store.getOutcome(confirmation)).toBe('return_exceeds_available');
});

it("rejects a confirmation if a line's qty differs", async () => {
  const { store, returnId, line } = await createReturnStore();
  const confirmation = buildReturnConfirmation(returnId, [{ id: line.id, qty: 1 }]);

  expect(await store.getOutcome(confirmation)).toBe('return_changed');
});

it('rejects a confirmation if another product replaced a line with the same qty', async () => {
  const { store, returnId, line, confirmation } = await createReturnStore();
  const otherProduct = await store.createProduct({ onHand: 5 });
  await store.applyMutation({ table: 'return_lines', op: 'delete', payload: { id: line.id } });
  await store.applyMutation(buildReturnLineInsert(returnId, otherProduct.id));

  expect(await store.getOutcome(confirmation)).toBe('return_changed');
});

it('keeps a later stock level when an earlier confirmation syncs', async () => {
  const { store, confirmation } = await createReturnStore();
  await store.applyMutation(buildStockLevelInsert(store.productId, 0), {
    createdAt: buildTimestamp('12:00'),
  });

  await store.applyMutation(confirmation, { createdAt: buildTimestamp('09:00') });

  expect(store.getProduct().onHand).toBe(0);
});

it('rejects a new line on a confirmed return', async () => {
  const { store, returnId, confirmation } = await createReturnStore();
  await store.applyMutation(confirmation);

  expect(await store.getOutcome(buildReturnLineInsert(returnId, store.productId))).toBe(
    'return_locked',
  );
});

it('rejects an update from draft to confirmed', async () => {
  const { store, returnId } = await createReturnStore();

  expect(await store.getOutcome(buildReturnStatusUpdate(returnId, 'confirmed'))).toBe(
    'return_locked',
  );
});

it.each([
  ['admin', 'credited', 'applied'],
  ['staff', 'credited', 'forbidden'],
  ['admin', 'cancelled', 'return_locked'],
])(
  'answers %s changing a confirmed return to %s with %s',
  async (role, status, expectedOutcome) => {
    const { store, returnId, confirmation } = await createReturnStore();
    await store.applyMutation(confirmation);

    expect(await store.getOutcome(buildReturnStatusUpdate(returnId, status), { role })).toBe(
      expectedOutcome,
    );
  },
);

it.each([
  ['from another supplier', { supplierId: 'other', occurredAt: '2026-05-01' }],
  ['after the confirmation', { supplierId: 'harbor', occurredAt: '2026-07-01' }],
])('does not cite a receipt %s', (_description, laterReceipt) => {
  const receipts = [{ supplierId: 'harbor', occurredAt: '2026-01-01' }, laterReceipt];

  const receipt = findCitedReceipt({ supplierId: 'harbor', confirmedAt: '2026-06-01' }, receipts);

  expect(receipt.occurredAt).toBe('2026-01-01');
});
