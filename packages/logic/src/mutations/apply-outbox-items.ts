import { z } from 'zod';
import { idSchema, timestampSchema } from '../entities/fields';
import type { UnitOfWork } from '../unit-of-work/unit-of-work';
import type { HandlerOutcome, MutationHandler } from './define-handler';
import { findHandler } from './handlers';
import { clampToNow, type BatchContext } from './mutation-context';
import { MutationError } from './mutation-error';

export type ItemResult = { status: HandlerOutcome } | { status: 'rejected'; error: MutationError };

interface ParsedItem {
  id: string;
  createdAt: string;
  handler: MutationHandler;
  payload: unknown;
}

const envelopeSchema = z.object({
  id: idSchema,
  table: z.string().regex(/^\w{1,63}$/),
  op: z.enum(['insert', 'update', 'delete']),
  payload: z.unknown(),
  createdAt: timestampSchema,
});

/**
 * Validates and runs `items` in order, and returns one result per item. A rejected item buffers no
 * write. Any error other than `MutationError`, such as a failed read, propagates.
 */
export async function applyOutboxItems(
  context: BatchContext,
  items: readonly unknown[],
): Promise<ItemResult[]> {
  const parsedItems = items.map(parseItem);
  await preloadItemRows(context.unitOfWork, parsedItems);

  const results: ItemResult[] = [];
  for (const item of parsedItems) {
    if (item instanceof MutationError) results.push({ status: 'rejected', error: item });
    else results.push(await applyItem(context, item));
  }
  return results;
}

function parseItem(item: unknown): ParsedItem | MutationError {
  const envelope = envelopeSchema.safeParse(item);
  if (!envelope.success) return createValidationError(envelope.error, 'item');

  const { id, table, op, createdAt } = envelope.data;
  const handler = findHandler(table, op);
  if (!handler) return new MutationError('invalid_item', `table ${table} has no ${op} handler`);

  const payload = handler.payloadSchema.safeParse(envelope.data.payload);
  if (!payload.success) return createValidationError(payload.error, 'payload');
  return { id, createdAt, handler, payload: payload.data };
}

function createValidationError(error: z.ZodError, rootName: string): MutationError {
  const [issue] = error.issues;
  const fieldPath = [rootName, ...(issue?.path ?? [])].join('.');
  return new MutationError('invalid_item', `${fieldPath}: ${issue?.message}`);
}

async function preloadItemRows(
  unitOfWork: UnitOfWork,
  items: (ParsedItem | MutationError)[],
): Promise<void> {
  const payloadsByHandler = new Map<MutationHandler, unknown[]>();
  for (const item of items) {
    if (item instanceof MutationError) continue;
    const payloads = payloadsByHandler.get(item.handler) ?? [];
    payloads.push(item.payload);
    payloadsByHandler.set(item.handler, payloads);
  }
  for (const [handler, payloads] of payloadsByHandler) {
    await handler.preload?.(unitOfWork, payloads);
  }
}

async function applyItem(batchContext: BatchContext, item: ParsedItem): Promise<ItemResult> {
  const { unitOfWork, actor, now } = batchContext;
  const createdAt = clampToNow(batchContext, item.createdAt);
  const context = { unitOfWork, actor, now, itemId: item.id, createdAt };
  try {
    const outcome = await unitOfWork.runAtomically(() => item.handler.apply(context, item.payload));
    return { status: outcome ?? 'applied' };
  } catch (error) {
    if (error instanceof MutationError) return { status: 'rejected', error };
    throw error;
  }
}
