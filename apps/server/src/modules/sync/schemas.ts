import {
  idSchema,
  MAX_PULL_ROW_COUNT,
  MAX_PUSH_ITEM_COUNT,
  mutationHandlers,
  TABLE_NAMES,
  timestampSchema,
} from '@spineout/logic';
import { z } from 'zod';
import { formatComponentName, rowSchemas } from '../../http/component-schemas';

export const pullQuerySchema = z.object({
  since: z.string().optional().describe('The previous `cursor`. Omit it for a first sync.'),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_ROW_COUNT).default(MAX_PULL_ROW_COUNT),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

const changesShape: Record<string, z.ZodType<unknown[] | undefined>> = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, z.array(rowSchemas[table]).optional()]),
);

const deletionSchema = z
  .object({ table: z.enum(TABLE_NAMES).meta({ id: 'TableName' }), id: idSchema })
  .meta({ id: 'Deletion' });

export const pullResponseSchema = z
  .object({
    changes: z.object(changesShape).meta({ id: 'Changes' }),
    deletions: z.array(deletionSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
    isCurrent: z
      .boolean()
      .describe('With this page, the client has one consistent store version, except old history.'),
    totalRowCount: z
      .int()
      .optional()
      .describe('On the first page of a first sync: the number of rows until `isCurrent`.'),
    serverTime: timestampSchema,
  })
  .meta({
    id: 'PullResponse',
    description: 'Apply pages in order, and within a page `deletions` before `changes`.',
  });
export type PullResponse = z.output<typeof pullResponseSchema>;

/** Requires only the id, so that any other defect rejects one item and not the batch. */
export const pushRequestSchema = z.object({ items: z.array(z.looseObject({ id: idSchema })) });

const envelopeSchema = z.object({
  id: idSchema,
  table: z.string(),
  op: z.string(),
  payload: z.unknown(),
  createdAt: timestampSchema,
});

const handlerItemSchemas = mutationHandlers.map(({ table, op, payloadSchema }) =>
  envelopeSchema
    .extend({ table: z.literal(table), op: z.literal(op), payload: payloadSchema })
    .meta({ id: formatComponentName(`${table}_${op}_item`) }),
);

const unrecognizedItemSchema = envelopeSchema.meta({
  id: 'UnrecognizedItem',
  description: 'An item that matches no handler is rejected alone, with `invalid_item`.',
});

const outboxItemSchema = z
  .union([...handlerItemSchemas, unrecognizedItemSchema])
  .meta({ id: 'OutboxItem' });

export const documentedPushRequestSchema = z
  .object({ items: z.array(outboxItemSchema).max(MAX_PUSH_ITEM_COUNT) })
  .meta({ id: 'PushRequest' });

const pushResultSchema = z
  .object({
    id: idSchema,
    status: z.enum(['applied', 'conflict', 'rejected']),
    errorCode: z.string().optional(),
    errorMessage: z.string().optional(),
  })
  .meta({ id: 'PushResult' });
export type PushResult = z.output<typeof pushResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) }).meta({
  id: 'PushResponse',
  description:
    'While the subscription is inactive, only items that were already processed have a result.',
});
