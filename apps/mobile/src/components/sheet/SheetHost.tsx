import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Portal } from 'react-native-paper';
import { VStack } from '../Stack';

/** In opening order, so the last id belongs to the top sheet. */
const OpenSheetIdsContext = createContext<string[]>([]);
const RegisterSheetContext = createContext<((sheetId: string) => () => void) | null>(null);

/** Hosts one screen's sheets, and hides that screen from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback((sheetId: string) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <OpenSheetIdsContext value={openSheetIds}>
        <Portal.Host>
          <VStack isFlexible collapsable={false} aria-hidden={openSheetIds.length > 0}>
            {children}
          </VStack>
        </Portal.Host>
      </OpenSheetIdsContext>
    </RegisterSheetContext>
  );
}

/** Returns the sheet's id, which is registered with the host while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): string {
  const sheetId = useId();
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(
    () => (isOpen ? registerSheet?.(sheetId) : undefined),
    [isOpen, registerSheet, sheetId],
  );
  return sheetId;
}

export function useIsSheetOpen(): boolean {
  return useContext(OpenSheetIdsContext).length > 0;
}

export function useIsTopSheet(sheetId: string): boolean {
  return useContext(OpenSheetIdsContext).at(-1) === sheetId;
}
