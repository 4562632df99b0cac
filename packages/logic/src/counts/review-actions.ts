import { z } from 'zod';
import { idSchema } from '../entities/fields';
import { defineHandler } from '../mutations/define-handler';
import { requireAdmin } from '../mutations/guards';
import { MutationError } from '../mutations/mutation-error';
import {
  findOrBuildCountLine,
  getCountLineId,
  requireUnfinishedCount,
  UNCOUNTED_FIELDS,
} from './count-rows';

const lineKeySchema = z.object({ countId: idSchema, productId: idSchema });

/** Removes a line's scans from before the item's `createdAt`. It never removes a later scan. */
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
    const line = await findOrBuildCountLine(context, count, productId);
    const resetAt = context.createdAt;
    if (line.resetAt !== null && line.resetAt > resetAt) return;

    // A line stores only the sum of its scans, so earlier and later ones cannot be separated.
    const hasEarlierScans = line.firstScannedAt !== null && line.firstScannedAt < resetAt;
    const hasLaterScans = line.lastScannedAt !== null && line.lastScannedAt > resetAt;
    if (hasEarlierScans && hasLaterScans) {
      throw new MutationError(
        'recount_outdated',
        `lastScannedAt ${line.lastScannedAt} is later than createdAt ${resetAt}`,
      );
    }
    context.unitOfWork.putRow('count_lines', {
      ...line,
      ...(hasLaterScans ? {} : UNCOUNTED_FIELDS),
      isExcluded: false,
      resetAt,
      updatedAt: resetAt,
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
