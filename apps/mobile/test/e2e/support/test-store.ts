import { randomUUID } from 'node:crypto';
import { createApiSession, sendApiRequest } from './api-session';

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;

/** Registers a store. `overrides` replaces fields of the POST /auth/register body. */
export async function createTestStore(overrides: object = {}) {
  const admin = await createMember('/auth/register', {
    storeName: 'Test Books',
    currency: 'USD',
    defaultTaxRate: '0.1',
    displayName: 'Test Admin',
    ...overrides,
  });

  async function addStaffMember(displayName = 'Test Staff') {
    const { inviteCode } = await admin.sendRequest('POST', '/invites', { role: 'staff' });
    return createMember('/auth/invite/accept', { inviteCode, displayName });
  }

  return { admin, addStaffMember, pushItems: admin.pushItems, pullRows: admin.pullRows };
}

async function createMember(path: string, body: object) {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { token } = await sendApiRequest('POST', path, { ...body, ...credentials });
  return { ...credentials, ...createApiSession(token) };
}
