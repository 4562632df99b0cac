import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useServices } from '@/platform/ServicesContext';
import type { CountEntries } from './useCountEntries';

interface LastEntryButtonsProps {
  productId: string;
  entries: CountEntries;
}

/** Both buttons accept a press while the previous one is being saved, which useAction would drop. */
export function LastEntryButtons({ productId, entries }: LastEntryButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { scanFeedback } = useServices();
  const showError = useErrorToast();

  function addOneMore(): void {
    entries
      .addEntry(productId, 1, 'scan')
      .then(() => scanFeedback.playHaptic('success'), showError);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={!entries.canUndo}
        onPress={() => void entries.undoEntry().catch(showError)}
      />
      <Button icon={Plus} label={t('counts.session.oneMore')} onPress={addOneMore} />
    </ButtonRow>
  );
}
