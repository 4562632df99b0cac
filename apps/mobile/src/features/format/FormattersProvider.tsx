import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/features/session/AccountContext';
import { useServices } from '@/platform/ServicesContext';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';

export type Formatters = NumberFormatters & DateFormatters;

const FormattersContext = createContext<Formatters | null>(null);

/** Shares one set of formatters, because constructing an `Intl` format is slow. */
export function FormattersProvider({ children }: PropsWithChildren): ReactNode {
  const { t, i18n } = useTranslation();
  const { languageTag, decimalSeparator } = useServices().locale;
  const { currency } = useAccount().store;
  const formatters = useMemo(
    () => ({
      // Amounts follow the device, like its keypad. Dates contain words, so they follow the texts.
      ...createNumberFormatters(languageTag, currency, decimalSeparator),
      ...createDateFormatters(i18n.language, t),
    }),
    [languageTag, currency, decimalSeparator, i18n.language, t],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersProvider');
  return formatters;
}
