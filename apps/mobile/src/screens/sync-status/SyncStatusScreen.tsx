import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, PageScrollView, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { AttentionSection } from '@/features/sync-status/AttentionSection';
import { DiscardChangeSheet } from '@/features/sync-status/DiscardChangeSheet';
import { OfflineGuide } from '@/features/sync-status/OfflineGuide';
import type { OutboxGroup } from '@/features/sync-status/outbox-groups';
import { ReplacedEditsSection } from '@/features/sync-status/ReplacedEditsSection';
import { SyncSummaryCard } from '@/features/sync-status/SyncSummaryCard';
import { useSyncEntries } from '@/features/sync-status/useSyncEntries';
import { useSyncState } from '@/features/sync-status/useSyncState';
import { WaitingSection } from '@/features/sync-status/WaitingSection';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { requireSync } = useSession();
  const state = useSyncState();
  const entriesQuery = useSyncEntries();
  const [groupToDiscard, setGroupToDiscard] = useState<OutboxGroup | null>(null);
  const sync = useAction(requireSync);

  return (
    <Page>
      <TopBar title={t('sync.title')} />
      <PageScrollView
        footer={
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t(state.isOnline && !state.lastError ? 'sync.syncNow' : 'sync.tryNow')}
            isBusy={sync.isBusy}
            onPress={sync.run}
          />
        }
      >
        <SyncSummaryCard state={state} />
        <QueryContent query={entriesQuery}>
          {({ rejected, pending, replacedEdits }) => (
            <>
              <AttentionSection
                flaggedCount={state.flaggedCount}
                rejected={rejected}
                onDiscard={setGroupToDiscard}
              />
              <WaitingSection pending={pending} onDiscard={setGroupToDiscard} />
              <ReplacedEditsSection edits={replacedEdits} />
              {state.pendingCount + state.rejectedCount === 0 && <OfflineGuide />}
            </>
          )}
        </QueryContent>
      </PageScrollView>
      <DiscardChangeSheet group={groupToDiscard} onClose={() => setGroupToDiscard(null)} />
    </Page>
  );
}
