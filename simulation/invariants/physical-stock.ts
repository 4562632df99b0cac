import type { Count } from '@spineout/logic';
import { expect } from 'vitest';
import { sumBy } from '@/features/orders/quantities';
import type { Observation, Shelf } from '../support/shelves';
import { countEvent, type Simulation } from '../support/simulation';
import { createAliasResolver, indexById } from './server-rows';

/** Compares each product's `onHand` with its shelf. Call it once for each round. */
export async function checkPhysicalStock(
  simulation: Simulation,
  roundStartTime: string,
): Promise<void> {
  const { backend, shelves } = simulation;
  const resolveAlias = createAliasResolver(await backend.selectRows('product_aliases'));
  const countObservations: Observation[] = [];
  for (const count of await backend.selectRows('counts', 'WHERE applied_at >= $1', [
    roundStartTime,
  ])) {
    countObservations.push(...(await addCountObservations(simulation, count, resolveAlias)));
  }

  const productsById = indexById(await backend.selectRows('products'));
  for (const [productId, shelf] of shelves.mapProductsToShelves(resolveAlias)) {
    const product = productsById.get(productId);
    const observation = findConclusiveObservation(shelf);
    if (!product || !observation) continue;

    const expectedOnHand = shelf.qty + calculateHumanError(shelf, observation);
    const message = `onHand of ${productId}, against its shelf since ${observation.startTime}`;
    expect(product.onHand, message).toBe(expectedOnHand);
    if (countObservations.includes(observation))
      countEvent(simulation, 'check.countLineAgainstShelf');
  }
}

/**
 * Returns the latest recorded observation, unless copies moved or another observation ended while
 * it was made. Then no record tells which of its scans saw the shelf before the change.
 */
function findConclusiveObservation({ observations, movements }: Shelf): Observation | undefined {
  const [latest, previous] = observations
    .filter((observation) => observation.isRecorded())
    .sort((left, right) => Date.parse(right.endTime) - Date.parse(left.endTime));
  if (!latest || (previous && previous.endTime >= latest.startTime)) return undefined;
  const hasMoved = movements.some(({ time }) => time >= latest.startTime && time <= latest.endTime);
  return hasMoved ? undefined : latest;
}

/**
 * Returns the difference from the shelf that the members' own entries cause: copies that they
 * miscounted, and later movements that they never entered, or discarded in the sync panel.
 */
function calculateHumanError({ movements }: Shelf, observation: Observation): number {
  const earlierMovements = movements.filter(({ time }) => time < observation.startTime);
  const unrecordedMovements = movements.filter(
    ({ time, isRecorded }) => time > observation.endTime && !isRecorded(),
  );
  const miscountedQty = observation.qty - sumBy(earlierMovements, ({ delta }) => delta);
  return miscountedQty - sumBy(unrecordedMovements, ({ delta }) => delta);
}

/** Takes the quantities and times from the journal, and from the server only each line's outcome. */
async function addCountObservations(
  { backend, journal, shelves, applyOptionsByCountId }: Simulation,
  count: Count,
  resolveAlias: (id: string) => string,
): Promise<Observation[]> {
  const isMeasuredFromStart =
    applyOptionsByCountId.get(count.id)?.snapshotBaseline === 'count_start';
  const countScans = journal.acceptedItems
    .filter((item) => item.table === 'count_lines')
    .filter(({ payload }) => payload.countId === count.id)
    .map(({ payload, createdAt }) => ({ ...payload, time: payload.occurredAt ?? createdAt }));

  const observations: Observation[] = [];
  for (const line of await backend.selectRows('count_lines', 'WHERE count_id = $1', [count.id])) {
    const { productId, outcome, resetAt, firstScannedAt } = line;
    const isScanned =
      outcome === 'counted' || (outcome === 'superseded' && firstScannedAt !== null);
    if (!isScanned && outcome !== 'zeroed') continue;

    const scans = countScans.filter(
      (scan) =>
        isScanned && resolveAlias(scan.productId) === productId && scan.time >= (resetAt ?? ''),
    );
    const times = scans.map((scan) => scan.time);
    if (!isScanned || isMeasuredFromStart) times.push(count.createdAt);
    const observation = {
      startTime: times.reduce((min, time) => (time < min ? time : min)),
      endTime: times.reduce((max, time) => (time > max ? time : max)),
      qty: sumBy(scans, (scan) => scan.increment),
      isRecorded: () => true,
    };
    shelves.getShelf(productId).observations.push(observation);
    observations.push(observation);
  }
  return observations;
}
