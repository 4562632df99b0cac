import { z } from 'zod';
import { nullableTextSchema } from '../entities/fields';
import { defineHandler } from '../mutations/define-handler';
import { updatePayloadSchema } from '../mutations/field-update';
import { requireAdmin, requireRow, requireUnusedId } from '../mutations/guards';
import type { BatchContext } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import { isSameLocation } from '../text/location';
import {
  buildCountLine,
  isCountFinished,
  isInCountScope,
  requireUnfinishedCount,
} from './count-rows';
import { countSchema, type Count } from './tables';

/** Starts a count, with one line for each product in its scope. */
export const insertCount = defineHandler({
  table: 'counts',
  op: 'insert',
  payloadSchema: countSchema
    .pick({ id: true, name: true })
    .extend({ scopeLocation: nullableTextSchema.default(null) }),

  async apply(context, payload) {
    const { unitOfWork, actor, createdAt } = context;
    requireAdmin(context, 'starting a count');
    await requireUnusedId(context, 'counts', payload.id);
    await requireUnusedScope(context, payload.scopeLocation);

    const count: Count = {
      ...payload,
      storeId: actor.storeId,
      status: 'open',
      startedBy: actor.id,
      appliedAt: null,
      varianceAmount: null,
      createdAt,
      updatedAt: createdAt,
    };
    unitOfWork.putRow('counts', count);
    for (const product of await unitOfWork.findRows('products', 'storeId', actor.storeId)) {
      if (!isInCountScope(count, product)) continue;
      unitOfWork.putRow('count_lines', await buildCountLine(context, count, product));
    }
  },
});

/** Closes a count for review, reopens it or discards it. Only `applyCount` sets `applied`. */
export const updateCount = defineHandler({
  table: 'counts',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({
    changes: z.strictObject({ status: countSchema.shape.status.exclude(['applied']) }),
  }),

  async apply(context, { id, changes: { status } }) {
    requireAdmin(context, 'changing the status of a count');
    if ((await requireRow(context, 'counts', id)).status === status) return;

    const count = await requireUnfinishedCount(context, id);
    context.unitOfWork.putRow('counts', { ...count, status, updatedAt: context.createdAt });
  },
});

async function requireUnusedScope(
  { unitOfWork, actor }: BatchContext,
  scopeLocation: string | null,
): Promise<void> {
  for (const count of await unitOfWork.findRows('counts', 'storeId', actor.storeId)) {
    if (isCountFinished(count) || !isSameLocation(count.scopeLocation, scopeLocation)) continue;
    throw new MutationError(
      'count_scope_in_use',
      `count ${count.id} has the same scopeLocation and status ${count.status}`,
    );
  }
}
