import type { ReactNode } from 'react';
import { Page } from '@/components';
import { FormattersProvider } from '@/features/format/FormattersProvider';
import { AccountContext } from '@/features/session/AccountContext';
import { useAccountQuery } from '@/features/session/useAccountQuery';
import { FirstSyncScreen } from '@/screens/system/FirstSyncScreen';
import { RecoveryScreen } from '@/screens/system/RecoveryScreen';
import { StoreNavigator } from './StoreNavigator';

/** Shows the first sync's progress until the store is on the phone. */
export function SignedInRouter(): ReactNode {
  const { data: account, isPending, isLoadingError, refetch } = useAccountQuery();
  if (isPending) return <Page />;
  if (isLoadingError) return <RecoveryScreen cause="storage" onRetry={() => void refetch()} />;
  if (!account) return <FirstSyncScreen />;

  return (
    <AccountContext value={account}>
      <FormattersProvider>
        <StoreNavigator />
      </FormattersProvider>
    </AccountContext>
  );
}
