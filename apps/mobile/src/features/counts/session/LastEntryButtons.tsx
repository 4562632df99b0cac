import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components';
import { getErrorMessage } from '@/features/errors/error-message';
import { useAction } from '@/features/errors/useAction';
import { useServices } from '@/platform/ServicesContext';
import { useShowToast } from '@/state/AppStoresContext';
import type { CountEntries } from './useCountEntries';

interface LastEntryButtonsProps {
  productId: string;
  entries: CountEntries;
}

export function LastEntryButtons({ productId, entries }: LastEntryButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { scanFeedback } = useServices();
  const showToast = useShowToast();
  const undo = useAction(entries.undoEntry);

  // Unlike useAction, this accepts a press while the previous one is still being saved.
  function addOneMore(): void {
    entries.addEntry(productId, 1, 'scan').then(
      () => scanFeedback.playHaptic('success'),
      (error: unknown) => showToast({ tone: 'error', message: getErrorMessage(t, error) }),
    );
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={!entries.canUndo}
        onPress={undo.run}
      />
      <Button icon={Plus} label={t('counts.session.oneMore')} onPress={addOneMore} />
    </ButtonRow>
  );
}
