import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { joinDetails } from '@/features/format/join-details';
import { useSession } from '@/features/session/SessionContext';
import type { OutboxGroup } from './outbox-groups';

interface DiscardChangeSheetProps {
  /** The sheet is open while this is not null. */
  group: OutboxGroup | null;
  onClose: () => void;
}

export function DiscardChangeSheet({ group, onClose }: DiscardChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useSession();
  const discard = useAction(async () => {
    await syncEngine.replica.discardItems(group?.itemIds ?? []);
    onClose();
  });
  return (
    <ConfirmSheet
      isOpen={group !== null}
      onClose={onClose}
      title={t('sync.discardTitle')}
      message={t('sync.discardMessage', { change: joinDetails(group?.title, group?.subject) })}
      confirmLabel={t('sync.discard')}
      isDestructive
      onConfirm={discard.run}
    />
  );
}
