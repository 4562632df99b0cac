import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { pressButton } from '../e2e/support/actions';
import { capturePress, captureScreen, captureSection, test } from './support/fixtures';

test('sync panel', async ({ openDevice, store }) => {
  const dracula = buildProductInsert({ title: 'Dracula' });
  const emma = buildProductInsert({ title: 'Emma' });
  await store.pushItems([dracula, emma]);
  const { page, signIn, setOnline } = await openDevice();
  await signIn(store.admin);
  await pressButton(page, /^Sync:/);
  await captureScreen(page, 'sync-up-to-date', 'Up to date');
  await pressButton(page, 'Back');

  await setOnline(false);
  await pressButton(page, /^Emma/);
  await pressButton(page, 'Sell one');
  await pressButton(page, 'Back');
  await pressButton(page, /^Dracula/);
  await pressButton(page, 'Edit product');
  await page.getByLabel('Location', { exact: true }).fill('Window');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sync:/);
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'sync-offline', 'Waiting to send');

  await store.pushItems([
    { table: 'products', op: 'delete', payload: { id: emma.payload.id } },
    {
      table: 'products',
      op: 'update',
      payload: { id: dracula.payload.id, changes: { location: 'Classics A2' } },
    },
  ]);
  await setOnline(true);
  await captureScreen(page, 'sync-needs-attention', 'Replaced edits');
  await captureSection(page, 'sync-rejected-sale', 'no longer exists');
  await pressButton(page, /^Dracula/);
  await captureScreen(page, 'sync-replaced-edit', 'Kept');
  await pressButton(page, 'Close');
  await capturePress(page, 'sync-discard', 'Discard', 'dialog');
});
