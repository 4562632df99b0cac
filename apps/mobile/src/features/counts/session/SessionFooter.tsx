import type { Count } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/features/session/AccountContext';
import { CloseCountFooter } from './CloseCountFooter';
import type { EntryStore } from './entry-store';
import { LastEntryButtons } from './LastEntryButtons';
import { LastEntryPanel } from './LastEntryPanel';
import type { SessionLine } from './session-queries';

interface SessionFooterProps {
  count: Count;
  entryStore: EntryStore;
  isSearching: boolean;
  onSetQuantity: (line: SessionLine) => void;
}

/** Shows this phone's last entry or, before the first one, the administrator's next step. */
export function SessionFooter({
  count,
  entryStore,
  isSearching,
  onSetQuantity,
}: SessionFooterProps): ReactNode {
  const { isAdmin } = useAccount();
  const lastAction = useStore(entryStore, (state) => state.lastAction);
  if (!lastAction) return isAdmin && !isSearching && <CloseCountFooter count={count} />;
  return (
    <LastEntryPanel count={count} lastAction={lastAction} onSetQuantity={onSetQuantity}>
      <LastEntryButtons entryStore={entryStore} />
    </LastEntryPanel>
  );
}
