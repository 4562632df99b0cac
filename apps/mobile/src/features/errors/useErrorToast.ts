import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/state/AppStoresContext';
import { getErrorMessage } from './error-message';

/** Returns a function that shows a failure. Unlike `useAction`, it suits calls that may overlap. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (error) => showToast({ tone: 'error', message: getErrorMessage(t, error) });
}
