import type { Product } from '../entities/product';
import { deriveId } from '../mutations/derive-id';
import { requireRow } from '../mutations/guards';
import type { BatchContext } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import { requireProduct } from '../products/product-lookup';
import { isSameLocation } from '../text/location';
import type { Count, CountLine } from './tables';

export const UNCOUNTED_FIELDS = {
  counted: 0,
  entryCount: 0,
  memberIds: [],
  firstScannedAt: null,
  lastScannedAt: null,
} satisfies Partial<CountLine>;

export function getCountLineId(countId: string, productId: string): string {
  return deriveId('count_line', countId, productId);
}

/** A finished count and its lines never change again. */
export function isCountFinished({ status }: Pick<Count, 'status'>): boolean {
  return status === 'applied' || status === 'discarded';
}

export function isInCountLocation(
  { scopeLocation }: Pick<Count, 'scopeLocation'>,
  { location }: Pick<Product, 'location'>,
): boolean {
  return scopeLocation === null || isSameLocation(scopeLocation, location);
}

export function isInCountScope(count: Count, product: Product): boolean {
  return !product.archived && isInCountLocation(count, product);
}

export async function requireUnfinishedCount(
  context: BatchContext,
  countId: string,
): Promise<Count> {
  const count = await requireRow(context, 'counts', countId);
  if (isCountFinished(count)) {
    throw new MutationError('count_finished', `count ${countId} has status ${count.status}`);
  }
  return count;
}

/** Returns an uncounted line whose `expected` is the stock as of the count's `createdAt`. */
export async function buildCountLine(
  { unitOfWork }: BatchContext,
  count: Count,
  product: Product,
): Promise<CountLine> {
  const laterMovements = await unitOfWork.findMovementsAfter(product.id, count.createdAt);
  return {
    id: getCountLineId(count.id, product.id),
    countId: count.id,
    productId: product.id,
    expected: laterMovements.reduce((qty, movement) => qty - movement.delta, product.onHand),
    ...UNCOUNTED_FIELDS,
    resetAt: null,
    isExcluded: false,
    updatedAt: count.createdAt,
    outcome: null,
    variance: null,
    unitCost: null,
    movedSinceQty: null,
    resultingOnHand: null,
  };
}

/** Returns the line of `productId`, which may be an alias. The caller writes a new line. */
export async function findOrBuildCountLine(
  context: BatchContext,
  count: Count,
  productId: string,
): Promise<CountLine> {
  const { unitOfWork } = context;
  const line = await unitOfWork.findRow('count_lines', getCountLineId(count.id, productId));
  if (line) return line;

  const product = await requireProduct(context, productId);
  const aliasedLine = await unitOfWork.findRow('count_lines', getCountLineId(count.id, product.id));
  return aliasedLine ?? buildCountLine(context, count, product);
}
