import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStores } from '@/state/AppStoresContext';

/** Keeps toasts above the bottom `height` of the window while the calling screen is focused. */
export function useToastAnchor(height: number): void {
  const { toastStore } = useAppStores();
  useFocusEffect(
    useCallback(() => toastStore.getState().addAnchor({ height }), [toastStore, height]),
  );
}
