import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { MAX_PUSH_ATTEMPTS } from '@/sync/outbox';
import { fillField, openTab, pressButton } from '../e2e/support/actions';
import { captureScreen, DEMO_ADMIN, test } from './support/fixtures';

const REQUEST_TIMEOUT_MS = 15_000;

async function openDeviceWithFailure(openDevice, failure) {
  const { page, signIn, setForcedFailure } = await openDevice({ server: 'fake' });
  await signIn(DEMO_ADMIN);
  await setForcedFailure(failure);
  return page;
}

test('timeout', async ({ openDevice }) => {
  const page = await openDeviceWithFailure(openDevice, 'timeout');
  await openTab(page, 'Settings');
  await pressButton(page, 'Staff');
  await captureScreen(page, 'failure-loading', 'Invite someone');
  await page.getByText('too slow').waitFor({ timeout: 2 * REQUEST_TIMEOUT_MS });
  await captureScreen(page, 'failure-timeout', 'too slow');
});

test('403 response', async ({ openDevice }) => {
  const page = await openDeviceWithFailure(openDevice, 'forbidden');
  await openTab(page, 'Settings');
  await pressButton(page, 'Staff');
  await pressButton(page, 'Invite someone');
  await pressButton(page, 'Create invite code');
  await captureScreen(page, 'failure-forbidden', 'Only an administrator');
});

test('401 response', async ({ openDevice }) => {
  const page = await openDeviceWithFailure(openDevice, 'unauthenticated');
  await pressButton(page, /^Sync:/);
  await pressButton(page, 'Sync now');
  await captureScreen(page, 'failure-signed-out', 'Forgot password?');
});

test('flagged change', async ({ openDevice }) => {
  const page = await openDeviceWithFailure(openDevice, 'serverError');
  await pressButton(page, 'Add product');
  await fillField(page, 'Title', 'Middlemarch');
  await pressButton(page, 'Save product');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sync:/);
  for (let attempt = 0; attempt < MAX_PUSH_ATTEMPTS; attempt++) await pressButton(page, 'Try now');
  await captureScreen(page, 'sync-flagged', 'couldn’t be sent');
});

test('render error', async ({ openDevice }) => {
  const { page, signIn } = await openDevice({ server: 'fake' });
  await signIn(DEMO_ADMIN);
  await page.evaluate(() => {
    // React logs each error that a boundary catches.
    console.error = () => undefined;
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
  });
  await pressButton(page, /^Sync:/);
  await captureScreen(page, 'recovery-render', 'This screen stopped working');
});

test('slow database', async ({ openDevice, store }) => {
  await store.pushItems([buildProductInsert()]);
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  await page.getByText('Middlemarch').waitFor();
  // The database runs in a worker, which then receives no query.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
    const { postMessage } = MessagePort.prototype;
    MessagePort.prototype.postMessage = function (message) {
      // React's scheduler posts null.
      if (message === null) postMessage.call(this, message);
    };
  });
  await pressButton(page, /^Middlemarch/);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'product-loading');
});

test('failing database', async ({ openDevice, store }) => {
  await store.pushItems([buildProductInsert()]);
  const { page, signIn, setOnline } = await openDevice();
  await signIn(store.admin);
  await page.getByText('Middlemarch').waitFor();
  await setOnline(false);
  await page.evaluate(() => {
    for (const { prototype } of [Worker, MessagePort]) {
      const { postMessage } = prototype;
      prototype.postMessage = function (message) {
        // React's scheduler posts null.
        if (message !== null) throw new Error('SQLITE_IOERR');
        postMessage.call(this, message);
      };
    }
  });
  await pressButton(page, /^Middlemarch/);
  await captureScreen(page, 'product-load-error', 'Couldn’t load this');
});
