import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Portal } from 'react-native-paper';
import { VStack } from '../Stack';

const OpenSheetCountContext = createContext(0);
const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Hosts one screen's sheets, and hides that screen from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <OpenSheetCountContext value={openSheetCount}>
        <Portal.Host>
          <VStack isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
            {children}
          </VStack>
        </Portal.Host>
      </OpenSheetCountContext>
    </RegisterSheetContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => (isOpen ? registerSheet?.() : undefined), [isOpen, registerSheet]);
}

export function useIsSheetOpen(): boolean {
  return useContext(OpenSheetCountContext) > 0;
}
