import { useNavigation, useRoute } from '@react-navigation/native';
import { isCountFinished, type Count } from '@spineout/logic';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Diff from 'lucide-react-native/icons/diff';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton, MenuSheet, useSheet, type MenuAction } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import { buildStatusUpdate } from './count-mutations';
import { useCountNavigation } from './useCountNavigation';

/** The administrator's top bar button that closes, reopens or discards a count. */
export function CountMenu({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReviewScreen = useRoute().name === 'CountReview';
  const { isAdmin, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const showToast = useShowToast();
  const menuSheet = useSheet();
  const discardSheet = useSheet();
  const { replaceScreen, changeStatus } = useCountNavigation(count);
  const discard = useAction(async () => {
    await executeMutations([buildStatusUpdate(count, 'discarded')]);
    navigation.goBack();
    showToast({ message: t('counts.actions.discarded') });
  }, 'inline');
  if (!isAdmin || isReadOnly || isCountFinished(count)) return null;

  const isOpen = count.status === 'open';
  const actions: MenuAction[] = [
    {
      label: t('counts.actions.close'),
      description: t('counts.actions.closeHint'),
      icon: ClipboardCheck,
      isHidden: !isOpen,
      onPress: () => changeStatus.run('review'),
    },
    {
      label: t(isOpen ? 'counts.actions.preview' : 'counts.actions.openReview'),
      icon: Diff,
      isHidden: isReviewScreen,
      onPress: () => replaceScreen('CountReview'),
    },
    {
      label: t(isOpen ? 'counts.actions.resume' : 'counts.actions.reopen'),
      icon: ScanBarcode,
      isHidden: !isReviewScreen,
      onPress: () => changeStatus.run('open'),
    },
    {
      label: t('counts.actions.discard'),
      icon: Trash2,
      isDestructive: true,
      onPress: discardSheet.open,
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={menuSheet.open} />
      <MenuSheet {...menuSheet.props} title={count.name} actions={actions} />
      <ConfirmSheet
        {...discardSheet.props}
        title={t('counts.actions.discardTitle')}
        message={t('counts.actions.discardMessage', { name: count.name })}
        confirmLabel={t('counts.actions.discard')}
        isDestructive
        isBusy={discard.isBusy}
        errorMessage={discard.errorMessage}
        onConfirm={discard.run}
      />
    </>
  );
}
