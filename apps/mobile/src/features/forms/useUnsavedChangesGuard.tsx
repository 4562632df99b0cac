import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '@/components';

interface UnsavedChangesGuard {
  /** Call after saving, before navigating away. */
  allowNavigation: () => void;
  /** Render this once in the screen. */
  promptSheet: ReactNode;
}

/** Asks before a screen with unsaved changes is left. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNavigationAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isNavigationAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    allowNavigation: () => {
      isNavigationAllowedRef.current = true;
    },
    promptSheet: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t('common.unsavedChanges.title')}
        message={t('common.unsavedChanges.message')}
        confirmLabel={t('common.unsavedChanges.discard')}
        cancelLabel={t('common.unsavedChanges.keepEditing')}
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
  };
}
