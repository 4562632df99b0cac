import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type SheetProps } from '@/components';
import { useSession } from '@/features/session/SessionContext';
import { useSyncState } from '@/features/sync-status/useSyncState';
import { useAppStores } from '@/state/AppStoresContext';

export function SignOutSheet(sheetProps: SheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { sessionManager } = useAppStores();
  const { pendingCount } = useSyncState();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('auth.signOutPrompt.title')}
      message={
        pendingCount > 0
          ? t('auth.signOutPrompt.unsentMessage', { count: pendingCount })
          : t('auth.signOutPrompt.message')
      }
      confirmLabel={t('auth.signOut')}
      onConfirm={() => void sessionManager.signOut(session)}
    />
  );
}
