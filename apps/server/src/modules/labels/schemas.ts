import {
  countLabelsPerSheet,
  idSchema,
  LABEL_SHEETS,
  labelSheetNameSchema,
  lineQtySchema,
  MAX_LABEL_COUNT,
} from '@spineout/logic';
import { z } from 'zod';
import { documentOptionsSchema } from '../../pdf/schemas';

export const labelRequestSchema = z
  .object({
    sheetName: labelSheetNameSchema,
    startIndex: z.int().min(0).describe('The first unused label, counted from 0 across each row.'),
    language: documentOptionsSchema.shape.language,
    pricesIncludeTax: z.boolean().default(false),
    lines: z
      .array(z.object({ productId: idSchema, qty: lineQtySchema }))
      .min(1)
      .max(MAX_LABEL_COUNT),
  })
  .refine(
    ({ sheetName, startIndex }) => startIndex < countLabelsPerSheet(LABEL_SHEETS[sheetName]),
    {
      path: ['startIndex'],
      error: 'must be below the number of labels on the sheet',
    },
  )
  .refine(({ lines }) => lines.reduce((sum, line) => sum + line.qty, 0) <= MAX_LABEL_COUNT, {
    path: ['lines'],
    error: `the sum of qty must be at most ${MAX_LABEL_COUNT}`,
  })
  .meta({ id: 'LabelRequest' });
export type LabelRequest = z.infer<typeof labelRequestSchema>;
