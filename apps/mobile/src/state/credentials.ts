import type { Services } from '@/platform/services';

const IDENTITY_KEY = 'session-identity';

interface Identity {
  memberId: string;
  email: string;
}

export interface Credentials extends Identity {
  token: string;
}

export async function loadCredentials(services: Services): Promise<Credentials | null> {
  const token = await services.tokenStorage.getToken();
  const identityJson = await services.settingsStorage.getItem(IDENTITY_KEY);
  // The iOS keychain outlives an uninstall, so a token can exist without an identity.
  if (token === null || identityJson === null) return null;
  return { token, ...(JSON.parse(identityJson) as Identity) };
}

export async function saveCredentials(
  services: Services,
  { token, ...identity }: Credentials,
): Promise<void> {
  // In this order, an interruption cannot pair one member's token with another member's database.
  await services.settingsStorage.removeItem(IDENTITY_KEY);
  await services.tokenStorage.setToken(token);
  await services.settingsStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
}

export async function clearCredentials(services: Services): Promise<void> {
  await services.settingsStorage.removeItem(IDENTITY_KEY);
  await services.tokenStorage.clearToken();
}
