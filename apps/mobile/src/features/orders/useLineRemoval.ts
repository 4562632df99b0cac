import type { Mutation } from '@spineout/logic';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/features/errors/useAction';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';

export interface LineRemoval {
  title: string;
  removal: Mutation;
  /** The mutations that Undo executes. */
  restoration: Mutation[];
}

/** Returns a function that removes a line and offers Undo in a toast. */
export function useLineRemoval(): (lineRemoval: LineRemoval) => void {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const showToast = useShowToast();
  const showError = useErrorToast();
  const undo = useAction((restoration: Mutation[]) => executeMutations(restoration));

  async function removeLine({ title, removal, restoration }: LineRemoval): Promise<void> {
    await executeMutations([removal]);
    showToast({
      message: t('orders.lines.removed', { title }),
      action: { label: t('common.undo'), onPress: () => undo.run(restoration) },
    });
  }

  return (lineRemoval) => void removeLine(lineRemoval).catch(showError);
}
