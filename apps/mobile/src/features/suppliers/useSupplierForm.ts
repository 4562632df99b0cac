import {
  buildFieldUpdate,
  noteSchema,
  nullableTextSchema,
  requiredTextSchema,
  type Supplier,
  supplierSchema,
} from '@spineout/logic';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { v7 as uuidV7 } from 'uuid';
import { z } from 'zod';
import { selectRowById } from '@/database/row-reader';
import { type Action, useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { createTextInputSchema } from '@/features/forms/input-schemas';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSession } from '@/features/session/SessionContext';

const DEFAULT_LEAD_DAYS = 5;

type SupplierValues = Pick<
  Supplier,
  'name' | 'leadDays' | 'accountNumber' | 'discountRate' | 'contactNote'
>;
export type SupplierForm = UseFormReturn<
  Record<keyof SupplierValues, string>,
  unknown,
  SupplierValues
>;

/** A form that edits `supplier`, or creates one if it is null. */
export function useSupplierForm(
  supplier: Supplier | null,
  onSaved: (supplier: Supplier) => void,
): { form: SupplierForm; save: Action<[]> } {
  const { database, executeMutations } = useSession();
  const { formatRateInput } = useFormatters();
  const { createInteger, rate } = useInputSchemas();
  // Only fields that differ from the opened row are sent, so another phone's edits survive.
  const [initialSupplier] = useState(supplier);
  const form = useSchemaForm(
    z.object({
      name: requiredTextSchema,
      leadDays: createInteger(supplierSchema.shape.leadDays),
      accountNumber: createTextInputSchema(nullableTextSchema),
      discountRate: rate,
      contactNote: createTextInputSchema(noteSchema),
    }),
    {
      name: supplier?.name ?? '',
      leadDays: String(supplier?.leadDays ?? DEFAULT_LEAD_DAYS),
      accountNumber: supplier?.accountNumber ?? '',
      discountRate: supplier ? formatRateInput(supplier.discountRate) : '',
      contactNote: supplier?.contactNote ?? '',
    },
  );

  const save = useAction(
    form.handleSubmit(async (values) => {
      const id = initialSupplier?.id ?? uuidV7();
      await executeMutations([
        initialSupplier
          ? { table: 'suppliers', op: 'update', payload: buildFieldUpdate(initialSupplier, values) }
          : { table: 'suppliers', op: 'insert', payload: { id, ...values } },
      ]);
      const savedSupplier = await database.read((executor) =>
        selectRowById(executor, 'suppliers', id),
      );
      if (savedSupplier) onSaved(savedSupplier);
    }),
  );
  return { form, save };
}
