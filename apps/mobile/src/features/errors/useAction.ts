import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/state/AppStoresContext';
import { getErrorMessage } from './error-message';

export interface Action<Arguments extends unknown[]> {
  /** Ignores calls while an earlier one is running, which protects against double taps. */
  run: (...actionArguments: Arguments) => void;
  isBusy: boolean;
  /** The last failure in the user's words. */
  errorMessage: string | null;
}

/** Runs a user's action. A failure shows as a toast, unless the caller shows it `inline`. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): Action<Arguments> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runExclusively(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await perform(...actionArguments);
    } catch (error) {
      const message = getErrorMessage(t, error);
      setErrorMessage(message);
      if (errorDisplay === 'toast') showToast({ tone: 'error', message });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    run: (...actionArguments) => void runExclusively(actionArguments),
    isBusy,
    errorMessage,
  };
}
