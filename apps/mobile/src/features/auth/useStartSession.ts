import { createApiClient, getResponseData, type ApiClient } from '@/api/api-client';
import { useServices } from '@/platform/ServicesContext';
import { useAppStores } from '@/state/AppStoresContext';

type TokenRequest = (api: ApiClient) => Promise<{ data?: { token: string } }>;

/** Returns a function that sends a request for a token and starts a session with it. */
export function useStartSession(): (requestToken: TokenRequest) => Promise<void> {
  const services = useServices();
  const { sessionManager } = useAppStores();
  return async (requestToken) => {
    const { token } = await getResponseData(requestToken(createApiClient(services)));
    await sessionManager.startSession(token);
  };
}
