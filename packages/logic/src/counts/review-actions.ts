import { z } from 'zod';
import { idSchema } from '../entities/fields';
import { defineHandler } from '../mutations/define-handler';
import { requireAdmin } from '../mutations/guards';
import {
  findOrBuildCountLine,
  getCountLineId,
  requireUnfinishedCount,
  UNCOUNTED_FIELDS,
} from './count-rows';

const lineKeySchema = z.object({ countId: idSchema, productId: idSchema });

/** Resets a line to not counted. */
export const insertRecount = defineHandler({
  table: 'count_recounts',
  op: 'insert',
  payloadSchema: lineKeySchema,

  async preload(unitOfWork, payloads) {
    const lineIds = payloads.map(({ countId, productId }) => getCountLineId(countId, productId));
    await unitOfWork.preloadRows('count_lines', 'id', lineIds);
  },

  async apply(context, { countId, productId }) {
    requireAdmin(context, 'recounting a line');
    const count = await requireUnfinishedCount(context, countId);
    context.unitOfWork.putRow('count_lines', {
      ...(await findOrBuildCountLine(context, count, productId)),
      ...UNCOUNTED_FIELDS,
      isExcluded: false,
      resetAt: context.createdAt,
      updatedAt: context.createdAt,
    });
  },
});

/** Excludes a line from Apply, or includes it again. */
export const updateExclusion = defineHandler({
  table: 'count_exclusions',
  op: 'update',
  payloadSchema: lineKeySchema.extend({ isExcluded: z.boolean() }),

  async apply(context, { countId, productId, isExcluded }) {
    requireAdmin(context, 'excluding a line');
    const count = await requireUnfinishedCount(context, countId);
    const line = await findOrBuildCountLine(context, count, productId);
    context.unitOfWork.putRow('count_lines', { ...line, isExcluded, updatedAt: context.createdAt });
  },
});
