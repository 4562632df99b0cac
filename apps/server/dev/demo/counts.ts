import {
  applyCount,
  deriveId,
  type CountLine,
  type CountStatus,
  type Mutation,
} from '@spineout/logic';
import { eq } from 'drizzle-orm';
import { addDays } from '../../src/clock';
import { createRowReader } from '../../src/database/row-reader';
import { members } from '../../src/database/schema';
import { runMutation } from '../../src/database/store-transaction';
import { getSeededRandom } from './random';
import { applyMutations, type DemoStore } from './seed-context';

interface DemoCount {
  name: string;
  scopeLocation: string | null;
  status: CountStatus;
  daysAgo: number;
  countedFraction: number;
  /** The probability that a counted line differs from its `expected`. */
  varianceProbability: number;
  /** The probability that such a line is short, as opposed to over. */
  shortageProbability?: number;
}

const MINUTES_PER_DAY = 24 * 60;

const DEMO_COUNTS: DemoCount[] = [
  {
    name: 'Cards and gifts',
    scopeLocation: 'Counter',
    status: 'discarded',
    daysAgo: 98,
    countedFraction: 0.3,
    varianceProbability: 0,
  },
  {
    name: 'Annual count',
    scopeLocation: null,
    status: 'applied',
    daysAgo: 64,
    countedFraction: 1,
    varianceProbability: 0.08,
  },
  {
    name: 'Picture books',
    scopeLocation: "Children's corner",
    status: 'applied',
    daysAgo: 21,
    countedFraction: 1,
    varianceProbability: 0.2,
  },
  {
    name: 'Front of shop',
    scopeLocation: 'Front table',
    status: 'review',
    daysAgo: 2,
    countedFraction: 0.85,
    varianceProbability: 0.7,
    shortageProbability: 0.4,
  },
  {
    name: 'Classics recount',
    scopeLocation: 'Classics',
    status: 'open',
    daysAgo: 0.03,
    countedFraction: 0.65,
    varianceProbability: 0.15,
  },
];

export async function seedCounts(store: DemoStore): Promise<void> {
  for (const demoCount of DEMO_COUNTS) await seedCount(store, demoCount);
  await store.database
    .update(members)
    .set({ lastSyncedAt: store.now })
    .where(eq(members.id, store.staff.id));
}

async function seedCount(store: DemoStore, demoCount: DemoCount): Promise<void> {
  const { database, admin, staff } = store;
  const { name, scopeLocation, status, daysAgo } = demoCount;
  const id = deriveId('demo_count', name);
  const startedAt = addDays(store.now, -daysAgo);
  const scannedAt = addDays(startedAt, 10 / MINUTES_PER_DAY);
  const closedAt = addDays(startedAt, 30 / MINUTES_PER_DAY);

  await applyMutations(store, { actor: admin, createdAt: startedAt }, [
    { table: 'counts', op: 'insert', payload: { id, name, scopeLocation } },
  ]);
  const rowReader = createRowReader(database, admin.storeId);
  const lines = await rowReader.readRows('count_lines', 'countId', [id]);
  const products = await rowReader.readRows('products', 'storeId', [admin.storeId]);
  // A variance on these products could make stock negative or release a demo reservation.
  const scarceProductIds = products
    .filter(({ onHand, reserved }) => onHand - reserved < 2)
    .map((product) => product.id);
  const scans = lines.flatMap((line) =>
    buildScans(demoCount, line, !scarceProductIds.includes(line.productId)),
  );
  await applyMutations(store, { actor: staff, createdAt: scannedAt }, scans);

  if (status === 'applied') {
    await runMutation({ database, actor: admin, now: closedAt }, (context) =>
      applyCount(context, id, { zeroUncounted: false, snapshotBaseline: 'first_scan' }),
    );
  } else {
    await applyMutations(store, { actor: admin, createdAt: closedAt }, [
      { table: 'counts', op: 'update', payload: { id, changes: { status } } },
    ]);
  }
}

function buildScans(
  { countedFraction, varianceProbability, shortageProbability = 0.7 }: DemoCount,
  { id, countId, productId, expected }: CountLine,
  canHaveVariance: boolean,
): Mutation[] {
  if (getSeededRandom('isCounted', id) >= countedFraction) return [];
  const hasVariance = canHaveVariance && getSeededRandom('hasVariance', id) < varianceProbability;
  const variance = getSeededRandom('variance', id) < shortageProbability ? -1 : 1;
  const increment = Math.max(0, hasVariance ? expected + variance : expected);
  return [{ table: 'count_lines', op: 'update', payload: { countId, productId, increment } }];
}
