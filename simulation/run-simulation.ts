import assert from 'node:assert/strict';
import { ACTION_DURATION_MS, attemptRandomAction } from './actions';
import { resolveRejection } from './actions/sync-panel';
import {
  checkEdits,
  checkInserts,
  checkItemOutcomes,
  checkRemainderDrafts,
} from './invariants/item-outcomes';
import { checkPhysicalStock } from './invariants/physical-stock';
import {
  checkCountedQty,
  checkMovements,
  checkOnHand,
  checkReceivedQty,
  checkReservations,
} from './invariants/quantities';
import { checkReplicas } from './invariants/replicas';
import { readServerRows } from './invariants/server-rows';
import {
  ENVIRONMENT_FAULTS,
  sendDelayedRequests,
  setSubscription,
} from './network/environment-faults';
import { runFaultyStep, runReliableCycle } from './network/sync-steps';
import { countEvent, type Client, type Simulation } from './support/simulation';

export const ACTIONS_PER_ROUND = 250;
/** Per attempted action. Each round picks one, so that batches are small in some and large in others. */
const SYNC_STEP_PROBABILITIES = [0.04, 0.1, 0.35];
/** Per sync step. */
const ENVIRONMENT_FAULT_PROBABILITY = 0.12;
/** A long run checks all rows only this often, because that check reads the whole history. */
const MAX_FULL_CHECK_COUNT = 20;
const MAX_RECOVERY_CYCLE_COUNT = 1_000;

/** Runs rounds of actions under faults. After each, the network recovers and the checks run. */
export async function runRounds(simulation: Simulation, roundCount: number): Promise<void> {
  const fullCheckInterval = Math.ceil(roundCount / MAX_FULL_CHECK_COUNT);
  await recoverNetwork(simulation);
  for (let roundNumber = 1; roundNumber <= roundCount; roundNumber++) {
    const roundStartTime = simulation.backend.clock.getTimestamp();
    await performActions(simulation);
    await recoverNetwork(simulation);
    if (roundNumber % fullCheckInterval === 0 || roundNumber === roundCount) {
      await checkAllRows(simulation);
    }
    await checkPhysicalStock(simulation, roundStartTime);
    countEvent(simulation, 'check.round');
  }
}

async function performActions(simulation: Simulation): Promise<void> {
  const { random, clients } = simulation;
  const syncStepProbability = random.pickItem(SYNC_STEP_PROBABILITIES);
  let actionCount = 0;
  while (actionCount < ACTIONS_PER_ROUND) {
    if (await attemptRandomAction(simulation)) actionCount += 1;
    if (!random.pickBoolean(syncStepProbability)) continue;

    await runFaultyStep(simulation, random.pickItem(clients));
    if (random.pickBoolean(ENVIRONMENT_FAULT_PROBABILITY)) {
      const injectFault = random.pickWeighted(ENVIRONMENT_FAULTS);
      countEvent(simulation, `fault.${injectFault.name}`);
      await injectFault(simulation, random.pickItem(clients));
    }
  }
}

async function recoverNetwork(simulation: Simulation): Promise<void> {
  await sendDelayedRequests(simulation);
  await setSubscription(simulation, true);
  for (const { link } of simulation.clients) link.condition = 'normal';
  // The first pass sends every phone's items, and the second brings them to every other phone.
  for (const client of [...simulation.clients, ...simulation.clients]) {
    await syncUntilIdle(simulation, client);
  }
}

/** Syncs until the phone has all history and its member has resolved every rejection. */
async function syncUntilIdle(simulation: Simulation, client: Client): Promise<void> {
  for (let cycleCount = 0; cycleCount < MAX_RECOVERY_CYCLE_COUNT; cycleCount++) {
    const isSuccessful = await runReliableCycle(simulation, client);
    const rejectedEntries = await client.phone.readOutbox(['rejected']);
    if (isSuccessful && !client.link.cycleResult?.hasMore && rejectedEntries.length === 0) return;

    for (const entry of rejectedEntries) {
      await resolveRejection({ ...simulation, ...client }, entry);
      simulation.backend.clock.timeMs += ACTION_DURATION_MS;
    }
  }
  assert.fail(`${client.phone.account.email} is not idle after ${MAX_RECOVERY_CYCLE_COUNT} cycles`);
}

async function checkAllRows(simulation: Simulation): Promise<void> {
  const rows = await readServerRows(simulation.backend);
  checkOnHand(rows);
  checkMovements(simulation, rows);
  checkCountedQty(simulation, rows);
  checkReceivedQty(simulation, rows);
  checkReservations(rows);
  checkItemOutcomes(simulation);
  checkInserts(simulation, rows);
  checkEdits(simulation, rows);
  checkRemainderDrafts(simulation, rows);
  await checkReplicas(simulation, rows);
}
