import { mutationHandlers } from '@spineout/logic';
import { expect, it, onTestFailed, vi } from 'vitest';
import { ACTIONS_PER_ROUND, runRounds } from './run-simulation';
import { startSimulation, type Simulation } from './support/simulation';

vi.mock('uuid', async (importOriginal) => {
  const { generateSequentialId } = await import('./support/sequential-ids');
  return { ...(await importOriginal<object>()), v7: generateSequentialId };
});

const { SIMULATION_SEEDS = '2,3,4', SIMULATION_ACTION_COUNT } = process.env;
const seeds = SIMULATION_SEEDS.split(',').map(Number);
const actionCount = Number(SIMULATION_ACTION_COUNT ?? 500);
const roundCount = Math.ceil(actionCount / ACTIONS_PER_ROUND);

const ROUND_TIMEOUT_MS = 100_000;
const MAX_COVERAGE_ROUND_COUNT = 20;

const REQUIRED_EVENT_NAMES = [
  'check.countLineAgainstShelf',
  'fault.answerWithGatewayError.afterServer',
  'fault.duplicateRequest.afterServer',
  'fault.expireSession',
  'fault.failStorage',
  'fault.losePackets.afterServer',
  'fault.losePackets.beforeServer',
  'fault.stopApp',
  'fault.timeOutOffline',
  'fault.timeOutOnSlowLink',
  'sync.concurrentPushes',
];

/** Returns the handlers without an accepted item, and the required events that have not occurred. */
function listCoverageGaps({ journal, eventCounts }: Simulation) {
  const usedNames = new Set(journal.acceptedItems.map(({ table, op }) => `${table}.${op}`));
  const handlerNames = mutationHandlers.map(({ table, op }) => `${table}.${op}`);
  return [
    ...handlerNames.filter((name) => !usedNames.has(name)),
    ...REQUIRED_EVENT_NAMES.filter((name) => !eventCounts[name]),
  ];
}

it.each(seeds)(
  `keeps every invariant through ${actionCount} actions with seed %d`,
  { timeout: roundCount * ROUND_TIMEOUT_MS },
  async (seed) => {
    onTestFailed(() => {
      const variables = `SIMULATION_SEEDS=${seed} SIMULATION_ACTION_COUNT=${actionCount}`;
      console.error(`Reproduce with: ${variables} npm run simulate`);
    });
    const simulation = await startSimulation(seed);

    await runRounds(simulation, roundCount).finally(() => {
      if (SIMULATION_ACTION_COUNT)
        console.log(Object.fromEntries(Object.entries(simulation.eventCounts).sort()));
    });

    expect(simulation.eventCounts['check.round']).toBe(roundCount);
  },
);

it(
  'covers every mutation handler and required event',
  { timeout: MAX_COVERAGE_ROUND_COUNT * ROUND_TIMEOUT_MS },
  async () => {
    const simulation = await startSimulation(1);

    for (let roundIndex = 0; roundIndex < MAX_COVERAGE_ROUND_COUNT; roundIndex++) {
      if (listCoverageGaps(simulation).length > 0) await runRounds(simulation, 1);
    }

    expect(listCoverageGaps(simulation)).toEqual([]);
  },
);

it('repeats the same events for the same seed', async () => {
  const firstRun = await startSimulation(5);
  await runRounds(firstRun, 1);

  const secondRun = await startSimulation(5);
  await runRounds(secondRun, 1);

  expect(secondRun.eventCounts).toEqual(firstRun.eventCounts);
});
