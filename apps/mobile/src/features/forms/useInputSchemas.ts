import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAccount } from '@/features/session/AccountContext';
import { useServices } from '@/platform/ServicesContext';
import {
  createIntegerInputSchema,
  createPriceInputSchema,
  createRateInputSchema,
} from './input-schemas';

export interface InputSchemas {
  price: z.ZodType<number, string>;
  rate: z.ZodType<string, string>;
  createInteger: (
    valueSchema: z.ZodType<number, number>,
    emptyValue?: number,
  ) => z.ZodType<number, string>;
}

/** The schemas of `input-schemas.ts` for the phone's locale and the store's currency. */
export function useInputSchemas(): InputSchemas {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().locale;
  const { currency } = useAccount().store;
  return useMemo(
    () => ({
      price: createPriceInputSchema(t, decimalSeparator, currency),
      rate: createRateInputSchema(t, decimalSeparator),
      createInteger: (valueSchema, emptyValue) =>
        createIntegerInputSchema(t, decimalSeparator, valueSchema, emptyValue),
    }),
    [t, decimalSeparator, currency],
  );
}
