import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '@/components';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useServices } from '@/platform/ServicesContext';
import type { EntryStore } from './entry-store';

/** Both buttons accept a press while the previous one is being saved, which useAction would drop. */
export const LastEntryButtons = memo(function LastEntryButtons({
  entryStore,
}: {
  entryStore: EntryStore;
}): ReactNode {
  const { t } = useTranslation();
  const { scanFeedback } = useServices();
  const showError = useErrorToast();
  const canUndo = useStore(entryStore, (state) => state.canUndo);

  function addOneMore(): void {
    const { lastAction, addEntry } = entryStore.getState();
    if (!lastAction) return;
    addEntry(lastAction.productId, 1, 'scan').then(
      () => scanFeedback.playHaptic('success'),
      showError,
    );
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={() => void entryStore.getState().undoEntry().catch(showError)}
      />
      <Button icon={Plus} label={t('counts.session.oneMore')} onPress={addOneMore} />
    </ButtonRow>
  );
});
