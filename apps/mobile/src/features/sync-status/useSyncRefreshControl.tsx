import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { useColors } from '@/theme';

/** Returns a list's `refreshControl`, which runs a sync cycle. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { syncScheduler } = useSession();
  const sync = useAction(() => syncScheduler.syncNow());
  return (
    <RefreshControl
      refreshing={sync.isBusy}
      onRefresh={sync.run}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
