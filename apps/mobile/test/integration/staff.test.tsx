import { screen } from '@testing-library/react-native';
import { MEMBER_IDS } from '../../dev/fake-server';
import {
  getRequestBodies,
  openSettings,
  pressButtons,
  renderAppWithUnsentSale,
  setOnline,
} from '../support/account-actions';
import { pressButton, pressControl, renderApp } from '../support/render-app';

function getStaffMember(server) {
  return server.store.database.getRow('members', MEMBER_IDS.staff);
}

it('creates an invite with the selected role', async () => {
  const { server } = await renderApp();
  await openSettings('Staff', 'Invite someone');
  await pressControl('radio', /^Administrator/);

  await pressButton('Create invite code');

  expect(getRequestBodies(server, 'post', '/invites')).toEqual([{ role: 'admin' }]);
});

it('shares an invite code with instructions', async () => {
  const { services } = await renderApp();
  await openSettings('Staff', 'Invite someone', 'Create invite code');

  await pressButton('Share code');

  expect(services.shareSheet.sharedTexts).toEqual([
    'Join Sample Books on Spineout. Open the app, tap “I have a code” and enter K7QM-2XHD-9RTB',
  ]);
});

it('revokes an invite after confirmation', async () => {
  const { server } = await renderApp();
  await openSettings('Staff');

  await pressButtons('Revoke', 'Revoke invite');

  expect(getRequestBodies(server, 'delete', '/invites/{id}')).toHaveLength(1);
});

it('changes a role after confirmation', async () => {
  const { server } = await renderApp();
  await openSettings('Staff', /Bookseller/);

  await pressControl('radio', /^Administrator/);
  await pressButton('Change role');

  expect(getStaffMember(server).role).toBe('admin');
});

it('deactivates a member while the subscription is inactive and the outbox is not empty', async () => {
  const { server, services } = await renderAppWithUnsentSale();
  server.setSubscriptionStatus('inactive');
  await setOnline(services, true);
  await pressButton('View saved data');

  await openSettings('Staff', /Bookseller/, 'Deactivate', 'Deactivate');

  expect(getStaffMember(server).active).toBe(false);
});

it('reactivates a deactivated member', async () => {
  const { server } = await renderApp();
  await openSettings('Staff', /Bookseller/, 'Deactivate', 'Deactivate');

  await pressButton('Reactivate');

  expect(getStaffMember(server).active).toBe(true);
});

it('shows a new sign-in code', async () => {
  await renderApp();
  await openSettings('Staff', /Bookseller/, /^Sign-in code/);

  await pressButton('Create sign-in code');

  expect(screen.getByText('W4NP-8CZE-3GYA')).toBeOnTheScreen();
});

it('has no Deactivate button for the signed-in member', async () => {
  await renderApp();

  await openSettings('Staff', /Store manager/);

  expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
});

it('lists members offline', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);

  await openSettings('Staff');

  expect(screen.getByText('Bookseller')).toBeOnTheScreen();
});

it('shows staff no management control', async () => {
  await renderApp({ role: 'staff' });

  await openSettings('Staff');

  expect(screen.queryAllByRole('button', { name: /Invite|Revoke|Store manager/ })).toEqual([]);
});
