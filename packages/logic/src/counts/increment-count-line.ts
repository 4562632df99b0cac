import { z } from 'zod';
import { idSchema, timestampSchema } from '../entities/fields';
import { MAX_STOCK_QTY } from '../limits';
import { defineHandler } from '../mutations/define-handler';
import { resolveOccurredAt } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import {
  findOrBuildCountLine,
  getCountLineId,
  requireUnfinishedCount,
  UNCOUNTED_FIELDS,
} from './count-rows';
import type { CountLine } from './tables';

/** Records a scan, a typed quantity or an undo as an increment, so that phones' entries add up. */
export const incrementCountLine = defineHandler({
  table: 'count_lines',
  op: 'update',
  payloadSchema: z.object({
    countId: idSchema,
    productId: idSchema,
    increment: z.int().min(-MAX_STOCK_QTY).max(MAX_STOCK_QTY),
    /** −1 for an undo, and 0 for copies that are added in review. */
    entryDelta: z.int().min(-1).max(1).default(1),
    occurredAt: timestampSchema.optional(),
  }),

  async preload(unitOfWork, payloads) {
    const lineIds = payloads.map(({ countId, productId }) => getCountLineId(countId, productId));
    await unitOfWork.preloadRows('count_lines', 'id', lineIds);

    // A product is read only to create its line.
    const productIds = new Set(payloads.map((payload) => payload.productId));
    for (const lineId of lineIds) {
      const line = await unitOfWork.findRow('count_lines', lineId);
      if (line) productIds.delete(line.productId);
    }
    await unitOfWork.preloadRows('products', 'id', [...productIds]);
  },

  async apply(context, payload) {
    const count = await requireUnfinishedCount(context, payload.countId);
    const line = await findOrBuildCountLine(context, count, payload.productId);
    const occurredAt = resolveOccurredAt(context, payload.occurredAt);
    if (line.resetAt !== null && occurredAt < line.resetAt) {
      throw new MutationError(
        'count_line_reset',
        `occurredAt ${occurredAt} is earlier than resetAt ${line.resetAt}`,
      );
    }

    const counted = line.counted + payload.increment;
    if (counted < 0 || counted > MAX_STOCK_QTY) {
      throw new MutationError(
        'counted_out_of_range',
        `counted must be from 0 to ${MAX_STOCK_QTY}, but increment makes it ${counted}`,
      );
    }

    const entryCount = Math.max(0, line.entryCount + payload.entryDelta);
    const isCounted = entryCount > 0 || counted > 0;
    const { id: memberId } = context.actor;
    const isNewMember = payload.entryDelta > 0 && !line.memberIds.includes(memberId);
    const memberIds = isNewMember ? [...line.memberIds, memberId] : line.memberIds;
    const changes = isCounted
      ? { counted, entryCount, memberIds, ...mergeScanTimes(line, occurredAt) }
      : UNCOUNTED_FIELDS;
    context.unitOfWork.putRow('count_lines', { ...line, ...changes, updatedAt: context.createdAt });
  },
});

function mergeScanTimes(
  { firstScannedAt, lastScannedAt }: CountLine,
  occurredAt: string,
): Pick<CountLine, 'firstScannedAt' | 'lastScannedAt'> {
  return {
    firstScannedAt:
      firstScannedAt !== null && firstScannedAt < occurredAt ? firstScannedAt : occurredAt,
    lastScannedAt:
      lastScannedAt !== null && lastScannedAt > occurredAt ? lastScannedAt : occurredAt,
  };
}
