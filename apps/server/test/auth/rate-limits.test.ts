import { expect, it } from 'vitest';
import {
  buildAccount,
  buildRegistration,
  getOutcome,
  PASSWORD,
  signIn,
  startTestServer,
  startTestStore,
} from '../support';

/** Sends `requestCount` requests in sequence and returns the last response. */
async function repeatRequest(requestCount, sendRequest) {
  for (let index = 1; index < requestCount; index++) await sendRequest(index);
  return sendRequest(requestCount);
}

it.each([
  [4, '200'],
  [5, '429 rate_limited'],
])(
  'after %i failed sign-ins, answers the correct password with %s',
  async (failureCount, expected) => {
    const { server, admin } = await startTestStore();

    await repeatRequest(failureCount, () => signIn(server, admin.email, 'wrong-password'));

    expect(getOutcome(await signIn(server, admin.email))).toBe(expected);
  },
);

it('sends Retry-After in seconds', async () => {
  const server = await startTestServer();

  const response = await repeatRequest(6, () => signIn(server, 'unknown@store.example'));

  expect(Number(response.headers['retry-after'])).toSatisfy(
    (seconds) => seconds > 15 && seconds <= 15 * 60,
  );
});

it('does not count successful sign-ins', async () => {
  const { server, admin } = await startTestStore();

  expect(getOutcome(await repeatRequest(21, () => signIn(server, admin.email)))).toBe('200');
});

it('limits one address to 20 failures across accounts', async () => {
  const server = await startTestServer();

  const response = await repeatRequest(21, (index) => signIn(server, `${index}@store.example`));

  expect(getOutcome(response)).toBe('429 rate_limited');
});

it.each([
  ['/auth/invite/accept', 6, buildAccount({ inviteCode: 'WRONG' })],
  ['/auth/sign-in-code/accept', 21, { signInCode: 'WRONG', newPassword: PASSWORD }],
  ['/auth/password', 6, { currentPassword: 'wrong', newPassword: PASSWORD }],
  ['/store/deletion-request', 6, { password: 'wrong' }],
])('limits failures of %s at attempt %i', async (path, attemptCount, body) => {
  const { admin } = await startTestStore();

  const response = await repeatRequest(attemptCount, () => admin.client.post(path).send(body));

  expect(getOutcome(response)).toBe('429 rate_limited');
});

it.each([
  ['0', '429 rate_limited'],
  ['1', '200'],
])(
  'with TRUSTED_PROXY_COUNT %s, answers a registration from a second forwarded address with %s',
  async (proxyCount, expected) => {
    const variables = { REGISTRATIONS_PER_HOUR: '1', TRUSTED_PROXY_COUNT: proxyCount };
    const server = await startTestServer({ variables });

    const response = await repeatRequest(2, (index) =>
      server.client
        .post('/auth/register')
        .set('X-Forwarded-For', `192.0.2.${index}`)
        .send(buildRegistration()),
    );

    expect(getOutcome(response)).toBe(expected);
  },
);
