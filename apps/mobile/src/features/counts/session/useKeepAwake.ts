import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/platform/ServicesContext';

/** Keeps the display on while the screen has the focus. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
