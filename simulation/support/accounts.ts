import type { Role } from '@spineout/logic';
import { createApiClient, getResponseData, type ApiClient } from '@/api/api-client';

const PASSWORD = 'simulation-password';
// Long enough that a busy machine cannot change the course of a seed.
export const REQUEST_TIMEOUT_MS = 120_000;

export interface Account {
  memberId: string;
  storeId: string;
  email: string;
  token: string;
}

/** Creates a client whose requests have no simulated faults. */
export function createDirectClient(apiUrl: string, token?: string): ApiClient {
  return createApiClient({ apiUrl, fetch }, { token, timeoutMs: REQUEST_TIMEOUT_MS });
}

export async function registerStore(apiUrl: string): Promise<Account> {
  const body = {
    ...buildCredentials('owner'),
    storeName: 'Simulated store',
    currency: 'USD',
    defaultTaxRate: '0.1',
  };
  const api = createDirectClient(apiUrl);
  const { token } = await getResponseData(api.POST('/auth/register', { body }));
  return loadAccount(apiUrl, token);
}

export async function inviteMember(
  apiUrl: string,
  owner: Account,
  displayName: string,
  role: Role,
): Promise<Account> {
  const api = createDirectClient(apiUrl, owner.token);
  const { inviteCode } = await getResponseData(api.POST('/invites', { body: { role } }));
  const body = { ...buildCredentials(displayName), inviteCode };
  const { token } = await getResponseData(api.POST('/auth/invite/accept', { body }));
  return loadAccount(apiUrl, token);
}

export async function signIn(apiUrl: string, account: Account): Promise<Account> {
  const body = { email: account.email, password: PASSWORD };
  const { token } = await getResponseData(createDirectClient(apiUrl).POST('/auth/login', { body }));
  return { ...account, token };
}

function buildCredentials(displayName: string) {
  return { displayName, email: `${displayName}@store.example`, password: PASSWORD };
}

async function loadAccount(apiUrl: string, token: string): Promise<Account> {
  const { member, email } = await getResponseData(createDirectClient(apiUrl, token).GET('/me'));
  return { memberId: member.id, storeId: member.storeId, email, token };
}
