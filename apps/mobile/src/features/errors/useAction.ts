import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from './error-message';
import { useErrorToast } from './useErrorToast';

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
  const showError = useErrorToast();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [lastError, setLastError] = useState<unknown>(null);

  async function runExclusively(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setLastError(null);
    try {
      await perform(...actionArguments);
    } catch (error) {
      setLastError(error);
      if (errorDisplay === 'toast') showError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    run: (...actionArguments) => void runExclusively(actionArguments),
    isBusy,
    errorMessage: lastError === null ? null : getErrorMessage(t, lastError),
  };
}
