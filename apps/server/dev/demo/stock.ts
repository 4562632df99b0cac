import { deriveId, postStockMovement, type PhysicalMovement } from '@spineout/logic';
import { addDays } from '../../src/clock';
import { runMutation } from '../../src/database/store-transaction';
import { DEMO_PRODUCTS, type DemoProduct } from './products';
import { getSeededRandom } from './random';
import type { DemoStore } from './seed-context';
import { simulateStockHistory, type StockEvent } from './stock-history';

// Opening hours of the demo store, in UTC. Deliveries arrive in the hour before it opens.
const OPENING_HOUR = 15;
const OPEN_HOUR_COUNT = 8;

export async function seedStock({ database, now, admin, staff }: DemoStore): Promise<void> {
  const movements = DEMO_PRODUCTS.flatMap((product) =>
    simulateStockHistory(product).map((event, index) => buildMovement(product, event, index, now)),
  );

  await runMutation({ database, now, actor: admin }, async (context) => {
    for (const movement of movements) {
      const isByAdmin =
        movement.reason === 'manual' || getSeededRandom('actor', movement.id) < 0.35;
      const actor = isByAdmin ? admin : staff;
      await postStockMovement({ ...context, actor, createdAt: movement.occurredAt }, movement);
    }
  });
}

function buildMovement(
  product: DemoProduct,
  { daysAgo, delta, reason, note }: StockEvent,
  eventIndex: number,
  now: string,
): PhysicalMovement {
  const id = deriveId('demo_movement', product.id, String(eventIndex));
  const random = getSeededRandom('hour', id);
  const hour =
    reason === 'receive' ? OPENING_HOUR - random : OPENING_HOUR + random * OPEN_HOUR_COUNT;
  const occurredAt = addDays(now.slice(0, 10), hour / 24 - daysAgo);
  return { id, productId: product.id, delta, reason, refId: null, note: note ?? null, occurredAt };
}
