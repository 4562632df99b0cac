import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import type { SheetProps } from './SheetPanel';

export interface SheetController {
  open: () => void;
  close: () => void;
  /** Spread onto a sheet component. */
  props: SheetProps;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return { open, close, props: { isOpen, onClose: close } };
}
