import type { Product } from '../entities/product';
import type { StockMovement } from '../entities/stock-movement';
import { deriveId } from '../mutations/derive-id';
import type { MutationContext } from '../mutations/mutation-context';
import { releaseNewestReservations } from '../orders/customer-orders/reservations';
import { requireProduct } from '../products/product-lookup';
import type { UnitOfWork } from '../unit-of-work/unit-of-work';

// Only this module changes `onHand`. Its results do not depend on the order in which phones sync.

export type PhysicalMovement = Omit<StockMovement, 'memberId' | 'isCorrection' | 'createdAt'>;

export interface StockObservation {
  productId: string;
  qty: number;
  observedAt: string;
  reason: 'count_adjust' | 'manual';
  refId: string | null;
  note: string | null;
}

export interface StockLevelEffect {
  /** True if a later observation exists, in which case this one changes nothing. */
  isSuperseded: boolean;
  /** The net copies that came or went after `observedAt`. */
  movedSinceQty: number;
  resultingOnHand: number;
  correctionDelta: number;
}

/** Returns true if the product's latest stock level was observed after `occurredAt`. */
export function isReflectedInStockLevel(
  product: Product,
  occurredAt: string,
): product is Product & { lastCountedAt: string } {
  return product.lastCountedAt !== null && occurredAt < product.lastCountedAt;
}

/** Records copies that came or went. */
export async function postStockMovement(
  context: MutationContext,
  movement: PhysicalMovement,
): Promise<void> {
  const product = await requireProduct(context, movement.productId);
  insertMovement(context, { isCorrection: false, ...movement, productId: product.id });

  if (!isReflectedInStockLevel(product, movement.occurredAt)) {
    await saveOnHand(context, { ...product, onHand: product.onHand + movement.delta });
    return;
  }

  // The quantity observed at lastCountedAt already reflects this movement.
  insertMovement(context, {
    id: deriveId('late_movement_correction', movement.id),
    productId: product.id,
    delta: -movement.delta,
    reason: 'count_adjust',
    refId: movement.id,
    note: null,
    isCorrection: true,
    occurredAt: product.lastCountedAt,
  });
}

/** Records a quantity that was observed at `observedAt`, keeping the movements since then. */
export async function recordStockLevel(
  context: MutationContext,
  { productId, qty, observedAt, reason, refId, note }: StockObservation,
): Promise<StockLevelEffect> {
  const product = await requireProduct(context, productId);
  const effect = await calculateStockLevelEffect(context.unitOfWork, product, qty, observedAt);
  if (effect.isSuperseded) return effect;

  if (effect.correctionDelta !== 0) {
    insertMovement(context, {
      id: deriveId('stock_level_correction', context.itemId, product.id),
      productId: product.id,
      delta: effect.correctionDelta,
      reason,
      refId,
      note,
      isCorrection: true,
      occurredAt: observedAt,
    });
  }
  await saveOnHand(context, {
    ...product,
    onHand: effect.resultingOnHand,
    lastCountedAt: observedAt,
  });
  return effect;
}

/** Returns what `recordStockLevel` would do for `qty` at `observedAt`, without writing. */
export async function calculateStockLevelEffect(
  unitOfWork: UnitOfWork,
  product: Product,
  qty: number,
  observedAt: string,
): Promise<StockLevelEffect> {
  const movements = await findPhysicalMovementsAfter(unitOfWork, product.id, observedAt);
  const movedSinceQty = movements.reduce((sum, movement) => sum + movement.delta, 0);
  const isSuperseded = product.lastCountedAt !== null && observedAt < product.lastCountedAt;
  const resultingOnHand = isSuperseded ? product.onHand : qty + movedSinceQty;
  const correctionDelta = resultingOnHand - product.onHand;
  return { isSuperseded, movedSinceQty, resultingOnHand, correctionDelta };
}

/** Returns the product's movements that occurred after `timestamp`, without corrections. */
export async function findPhysicalMovementsAfter(
  unitOfWork: UnitOfWork,
  productId: string,
  timestamp: string,
): Promise<StockMovement[]> {
  const movements = await unitOfWork.findMovementsAfter(productId, timestamp);
  return movements.filter((movement) => !movement.isCorrection);
}

/** Writes `product`, and releases the reservations that its `onHand` no longer covers. */
async function saveOnHand(context: MutationContext, product: Product): Promise<void> {
  context.unitOfWork.putRow('products', product);
  const excessQty = product.reserved - Math.max(0, product.onHand);
  if (excessQty > 0) await releaseNewestReservations(context, product.id, excessQty);
}

function insertMovement(
  context: MutationContext,
  movement: Omit<StockMovement, 'memberId' | 'createdAt'>,
): void {
  // V8 copies an object several times faster if no new property follows the spread.
  context.unitOfWork.putRow('stock_movements', {
    memberId: context.actor.id,
    createdAt: context.createdAt,
    ...movement,
  });
}
