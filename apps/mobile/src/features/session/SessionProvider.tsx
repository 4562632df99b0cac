import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Session } from '@/state/session';
import { SessionContext } from './SessionContext';
import { invalidateLocalQueries } from './useLocalQuery';

interface SessionProviderProps extends PropsWithChildren {
  session: Session;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // Without gcTime 0, a reopened form would start from a cached row that has since changed.
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });
}

/** Provides `session` with its own query cache, and keeps it syncing while mounted. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { database, syncScheduler } = session;

  useEffect(
    () => database.subscribe((changedTables) => invalidateLocalQueries(queryClient, changedTables)),
    [database, queryClient],
  );

  useEffect(() => {
    syncScheduler.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      // The background event sends the writes that wait for a timer, before the app is suspended.
      if (appState === 'active' || appState === 'background') void syncScheduler.syncNow();
    });
    return () => {
      subscription.remove();
      syncScheduler.stop();
    };
  }, [syncScheduler]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
