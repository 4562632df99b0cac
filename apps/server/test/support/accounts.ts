import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from './test-server';

export const PASSWORD = 'test-password';

export type TestMember = Awaited<ReturnType<typeof loadMember>>;

export function buildAccount(overrides = {}) {
  return {
    displayName: 'Member',
    email: `${randomUUID()}@store.example`,
    password: PASSWORD,
    ...overrides,
  };
}

export function buildRegistration(overrides = {}) {
  return buildAccount({
    storeName: 'Test store',
    currency: 'USD',
    defaultTaxRate: '0.1',
    ...overrides,
  });
}

/** Starts a server that has one store. */
export async function startTestStore(registrationOverrides = {}) {
  const server = await startTestServer();
  return { server, admin: await registerTestStore(server, registrationOverrides) };
}

/** Registers a store and returns its administrator. */
export async function registerTestStore(server: TestServer, overrides = {}) {
  const { body } = await server.client
    .post('/auth/register')
    .send(buildRegistration(overrides))
    .expect(200);
  return loadMember(server, body.token);
}

export async function createInvite(admin: TestMember, role = 'staff') {
  const { body } = await admin.client.post('/invites').send({ role }).expect(200);
  return body;
}

export function acceptInvite(server: TestServer, inviteCode: string, overrides = {}) {
  return server.client.post('/auth/invite/accept').send({ inviteCode, ...buildAccount(overrides) });
}

export async function addMember(server: TestServer, admin: TestMember, role = 'staff') {
  const { inviteCode } = await createInvite(admin, role);
  const { body } = await acceptInvite(server, inviteCode).expect(200);
  return loadMember(server, body.token);
}

export function signIn(server: TestServer, email: string, password = PASSWORD) {
  return server.client.post('/auth/login').send({ email, password });
}

/** Returns the member row of `token`, with its `email` and a supertest `client`. */
export async function loadMember(server: TestServer, token: string) {
  const client = server.createClient(token);
  const { body } = await client.get('/me').expect(200);
  return { ...body.member, email: body.email, token, client };
}
