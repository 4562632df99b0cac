import { useTranslation } from 'react-i18next';
import { useAccount } from '@/features/session/AccountContext';
import { getLanguage, type Language } from '@/i18n/languages';

/** The currencies of the countries that print on US Letter. */
const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export interface DocumentOptions {
  paperSize: 'A4' | 'LETTER';
  language: Language;
}

/** Returns the options with which the server renders a PDF. */
export function useDocumentOptions(): DocumentOptions {
  const { i18n } = useTranslation();
  const { currency } = useAccount().store;
  return {
    paperSize: LETTER_PAPER_CURRENCIES.includes(currency) ? 'LETTER' : 'A4',
    language: getLanguage(i18n.language),
  };
}
