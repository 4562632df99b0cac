import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAppStores } from '@/state/AppStoresContext';
import { durationsMs } from '@/theme';
import { useSheetRegistration } from './SheetHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useAndroidBackButton } from './useAndroidBackButton';

/**
 * A modal sheet. `children` mount each time it opens, so state kept in them starts anew. Keep the
 * state of a text input in `children`: props reach a portal one render late, which moves the caret.
 */
export function BottomSheet(props: SheetPanelProps): ReactNode {
  const { isOpen, onClose } = props;
  const { toastStore } = useAppStores();
  const sheetId = useSheetRegistration(isOpen);
  useAndroidBackButton(isOpen, onClose);

  // The props of the last open render stay on screen during the exit animation.
  const [visibleProps, setVisibleProps] = useState<SheetPanelProps | null>(null);
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (isOpen && visibleProps !== props) setVisibleProps(props);
  if (isOpen !== opening.isOpen) setOpening({ isOpen, count: opening.count + Number(isOpen) });

  const isClosing = !isOpen && visibleProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setVisibleProps(null), durationsMs.sheetExit);
    return () => clearTimeout(timer);
  }, [isClosing]);

  useEffect(() => {
    if (!isOpen) return;
    toastStore.getState().dismissToast();
    return () => Keyboard.dismiss();
  }, [isOpen, toastStore]);

  if (!visibleProps) return null;
  return (
    <Portal>
      <SheetPanel key={opening.count} {...visibleProps} isOpen={isOpen} sheetId={sheetId} />
    </Portal>
  );
}
