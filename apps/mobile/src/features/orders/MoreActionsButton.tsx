import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, useSheet, type MenuAction } from '@/components';

interface MoreActionsButtonProps {
  title: string;
  actions: MenuAction[];
}

/** A top bar button that opens a menu of `actions`, or runs the only visible one. */
export function MoreActionsButton({ title, actions }: MoreActionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const menu = useSheet();
  const [firstAction, secondAction] = actions.filter((action) => !action.isHidden);
  if (firstAction && !secondAction) {
    const { icon, label, onPress } = firstAction;
    return <IconButton icon={icon} label={label} onPress={onPress} />;
  }
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={menu.open} />
      <MenuSheet {...menu.props} title={title} actions={actions} />
    </>
  );
}
