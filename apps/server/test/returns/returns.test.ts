import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { buildItem, pullRow, pushItems, startTestStore } from '../support';
import { createReturnLine } from '../support/returns';

it('reduces onHand once for two concurrent confirmations', async () => {
  const { admin } = await startTestStore();
  const { id, qty, returnId, productId } = await createReturnLine(admin);
  const pushConfirmation = () =>
    pushItems(admin, [
      buildItem('return_confirmations', 'insert', { returnId, expectedLines: [{ id, qty }] }),
    ]);

  await Promise.all([pushConfirmation(), pushConfirmation()]);

  expect((await pullRow(admin, 'products', productId)).onHand).toBe(3);
});

it.each([
  ['en', 'INV-204'],
  ['en', 'Credit before tax $14.00'],
  ['ja', '返品伝票（下書き）'],
])('for language %s, prints "%s" on the return note', async (language, expectedText) => {
  const { admin } = await startTestStore();
  const { returnId } = await createReturnLine(admin);

  const { body } = await admin.client
    .get(`/supplier-returns/${returnId}/pdf`)
    .query({ language })
    .expect(200);

  expect((await extractText(new Uint8Array(body))).text[0]).toContain(expectedText);
});
