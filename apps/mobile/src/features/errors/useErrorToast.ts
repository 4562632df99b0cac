import { useTranslation } from 'react-i18next';
import { hasApiErrorCode } from '@/api/api-error';
import { useShowToast } from '@/state/AppStoresContext';
import { getErrorMessage } from './error-message';

/** Returns a function that shows a failure. Unlike `useAction`, it suits calls that may overlap. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (error) => {
    // These errors end the session, and Sign in explains them.
    if (hasApiErrorCode(error, 'unauthenticated', 'store_deleted')) return;
    showToast({ tone: 'error', message: getErrorMessage(t, error) });
  };
}
