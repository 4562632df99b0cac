import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useStore } from 'zustand';
import { hasApiErrorCode } from '@/api/api-error';
import type { IconSource } from '@/components';
import { useSession } from '@/features/session/SessionContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { readOutboxSummary, type OutboxSummary } from '@/sync/outbox';
import type { SyncStatus } from '@/sync/sync-engine';
import type { ColorName } from '@/theme';

export type SyncStateName =
  'synced' | 'syncing' | 'offline' | 'delayed' | 'paused' | 'needsAttention';

export interface SyncState extends SyncStatus, OutboxSummary {
  name: SyncStateName;
}

export const SYNC_STATE_ICONS: Record<SyncStateName, { icon: IconSource; color: ColorName }> = {
  synced: { icon: CloudCheck, color: 'textSecondary' },
  syncing: { icon: CloudUpload, color: 'info' },
  offline: { icon: CloudOff, color: 'warning' },
  delayed: { icon: CloudAlert, color: 'warning' },
  paused: { icon: CloudOff, color: 'warning' },
  needsAttention: { icon: CloudAlert, color: 'error' },
};

const EMPTY_SUMMARY: OutboxSummary = {
  pendingCount: 0,
  flaggedCount: 0,
  acknowledgedCount: 0,
  rejectedCount: 0,
};

export function useSyncState(): SyncState {
  const status = useStore(useSession().syncEngine.status);
  const { data: summary = EMPTY_SUMMARY } = useLocalQuery({
    queryKey: ['outboxSummary'],
    tables: ['outbox_items'],
    read: readOutboxSummary,
  });
  return { ...status, ...summary, name: getSyncStateName(status, summary) };
}

function getSyncStateName(
  { isOnline, lastError }: SyncStatus,
  summary: OutboxSummary,
): SyncStateName {
  if (summary.flaggedCount + summary.rejectedCount > 0) return 'needsAttention';
  if (!isOnline || hasApiErrorCode(lastError, 'unreachable')) return 'offline';
  if (hasApiErrorCode(lastError, 'subscription_inactive')) return 'paused';
  if (lastError) return 'delayed';
  return summary.pendingCount + summary.acknowledgedCount > 0 ? 'syncing' : 'synced';
}
