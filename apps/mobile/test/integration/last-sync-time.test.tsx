import { screen } from '@testing-library/react-native';
import { openSettings, setOnline } from '../support/account-actions';
import { renderApp } from '../support/render-app';

/** Syncs on January 16 at 12:00, then opens the sync panel offline at `timestamp`. */
async function openOfflinePanelAt(timestamp: string) {
  const { services } = await renderApp();
  await setOnline(services, false);
  jest.setSystemTime(new Date(timestamp));
  await openSettings(/^Sync status/);
  return { services };
}

it('opens the sync panel from Settings', async () => {
  await renderApp();

  await openSettings(/^Sync status/);

  expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});

it.each([
  ['2030-01-16T15:30:00Z', 'Last synced: Today, 12:00 PM'],
  ['2030-01-17T09:00:00Z', 'Last synced: Yesterday, 12:00 PM'],
  ['2030-01-19T09:00:00Z', 'Last synced: Jan 16'],
])('when still offline at %s, shows "%s"', async (timestamp, expectedText) => {
  await openOfflinePanelAt(timestamp);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('updates the last sync time when the connection returns', async () => {
  const { services } = await openOfflinePanelAt('2030-01-16T15:30:00Z');

  await setOnline(services, true);

  expect(screen.getByText('Last synced: Today, 3:30 PM')).toBeOnTheScreen();
});
