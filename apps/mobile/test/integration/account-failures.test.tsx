import { screen } from '@testing-library/react-native';
import { createErrorResponse, defineFakeRoute } from '../../dev/fake-server';
import { fillFields, openSettings } from '../support/account-actions';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/render-app';

const REQUEST_TIMEOUT_MS = 15_000;

// `prepareRequest` leads to the screen on which pressing `buttonName` requests `path`.
const PUBLIC_REQUESTS = [
  {
    path: '/auth/login',
    buttonName: 'Sign in',
    prepareRequest: () => fillFields({ 'E-mail': 'owner@store.example', Password: 'password' }),
  },
  {
    path: '/auth/register',
    buttonName: 'Create store',
    async prepareRequest() {
      await pressButton('Create a store');
      await fillFields({
        'Store name': 'Books',
        'Your name': 'Owner',
        'E-mail': 'owner@store.example',
        Password: 'password',
      });
    },
  },
  {
    path: '/auth/invite/accept',
    buttonName: 'Join store',
    async prepareRequest() {
      await pressButton('I have a code');
      await fillFields({
        'Invite code': 'CODE',
        'Your name': 'Member',
        'E-mail': 'member@store.example',
        Password: 'password',
      });
    },
  },
  {
    path: '/auth/sign-in-code/accept',
    buttonName: 'Save and sign in',
    async prepareRequest() {
      await pressButton('Forgot password?');
      await fillFields({ 'Sign-in code': 'CODE', 'New password': 'password' });
    },
  },
].map((request) => ({ ...request, role: null }));

const AUTHENTICATED_REQUESTS = [
  {
    path: '/auth/password',
    buttonName: 'Save new password',
    async prepareRequest() {
      await openSettings('Change password');
      await fillFields({ 'Current password': 'password', 'New password': 'new-password' });
    },
  },
  { path: '/invites', buttonName: 'Staff', prepareRequest: () => openSettings() },
  {
    path: '/invites',
    buttonName: 'Create invite code',
    prepareRequest: () => openSettings('Staff', 'Invite someone'),
  },
  {
    path: '/invites/{id}',
    buttonName: 'Revoke invite',
    prepareRequest: () => openSettings('Staff', 'Revoke'),
  },
  { path: '/members', buttonName: /Bookseller/, prepareRequest: () => openSettings('Staff') },
  {
    path: '/members/{id}',
    buttonName: 'Deactivate',
    prepareRequest: () => openSettings('Staff', /Bookseller/, 'Deactivate'),
  },
  {
    path: '/members/{id}',
    buttonName: 'Reactivate',
    prepareRequest: () => openSettings('Staff', /Bookseller/, 'Deactivate', 'Deactivate'),
  },
  {
    path: '/members/{id}',
    buttonName: 'Change role',
    async prepareRequest() {
      await openSettings('Staff', /Bookseller/);
      await pressControl('radio', /^Administrator/);
    },
  },
  {
    path: '/members/{id}/sign-in-code',
    buttonName: 'Create sign-in code',
    prepareRequest: () => openSettings('Staff', /Bookseller/, /^Sign-in code/),
  },
  { path: '/me', buttonName: 'Check again', prepareRequest: () => openSettings(/^Subscription/) },
  { path: '/me', buttonName: 'How to renew', prepareRequest: () => openSettings(/^Subscription/) },
  {
    path: '/store/deletion-request',
    buttonName: 'Request deletion',
    prepareRequest: fillDeletionForm,
  },
  {
    path: '/store/deletion-request',
    buttonName: 'Keep this store',
    async prepareRequest() {
      await fillDeletionForm();
      await pressButton('Request deletion');
    },
  },
].map((request) => ({ ...request, role: 'admin' }));

async function fillDeletionForm() {
  await openSettings('Delete store');
  await fillFields({ Password: 'password' });
}

async function sendFailingRequest({ role, path, buttonName, prepareRequest }, failure) {
  const { server } = await renderApp({ role });
  await prepareRequest();
  server.setFailure(failure, path);
  await pressButton(buttonName);
}

describe.each([...PUBLIC_REQUESTS, ...AUTHENTICATED_REQUESTS])(
  '$path from $buttonName',
  (request) => {
    it('reports a timeout after 15 s', async () => {
      await sendFailingRequest(request, 'timeout');

      await advanceTime(REQUEST_TIMEOUT_MS);

      expect(screen.getByText(/^The connection is too slow/)).toBeOnTheScreen();
    });

    it.each([
      ['unreachable', /^Connection needed/],
      ['serverError', /^The server is having trouble/],
    ])('reports %s', async (failure, expectedMessage) => {
      await sendFailingRequest(request, failure);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
  },
);

it.each(PUBLIC_REQUESTS)('reports a 429 for $path', async (request) => {
  await sendFailingRequest(request, 'rateLimited');

  expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
});

describe.each(AUTHENTICATED_REQUESTS)('refusal of $path from $buttonName', (request) => {
  it('shows the role message for a 403', async () => {
    await sendFailingRequest(request, 'forbidden');

    expect(screen.getByText(/^Only an administrator can do this/)).toBeOnTheScreen();
  });

  it('returns to Sign in for a 401', async () => {
    await sendFailingRequest(request, 'unauthenticated');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it.each([
  ['Create store', 'email_taken', 'E-mail', /^This e-mail already has an account/],
  ['Join store', 'email_taken', 'E-mail', /^This e-mail already has an account/],
  ['Join store', 'invalid_code', 'Invite code', /^This code is mistyped/],
  ['Save and sign in', 'invalid_code', 'Sign-in code', /^This code is mistyped/],
  ['Save new password', 'invalid_password', 'Current password', /^That isn’t your current/],
  ['Request deletion', 'invalid_password', 'Password', /^That isn’t your current/],
])('after %s shows %s beside %s', async (buttonName, errorCode, label, expectedMessage) => {
  const { role, path, prepareRequest } = [...PUBLIC_REQUESTS, ...AUTHENTICATED_REQUESTS].find(
    (request) => request.buttonName === buttonName,
  );
  const { server } = await renderApp({ role });
  await prepareRequest();
  server.overrideRoute(defineFakeRoute('post', path, () => createErrorResponse(400, errorCode)));

  await pressButton(buttonName);

  expect(screen.getByHintText(expectedMessage)).toHaveAccessibleName(label);
});
