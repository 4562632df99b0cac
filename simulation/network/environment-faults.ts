import { hashSecret } from '../../apps/server/src/secrets';
import { createDirectClient } from '../support/accounts';
import type { WeightedOptions } from '../support/random';
import type { Client, Simulation } from '../support/simulation';
import { sendToServer } from './server-requests';

type EnvironmentFault = (simulation: Simulation, client: Client) => Promise<void> | void;

const changeLinkCondition: EnvironmentFault = ({ random }, { link }) => {
  link.condition = random.pickWeighted([
    [5, 'normal'],
    [2, 'offline'],
    [2, 'slow'],
    [1, 'serverOutage'],
  ]);
};

/** Stops the app between two cycles, or while a request is in transit. */
const stopWaitingApp: EnvironmentFault = async ({ delayedRequests }, { phone, link }) => {
  if (link.exchange) {
    delayedRequests.push(link.exchange.request);
    await link.deliverTimeout();
  }
  await phone.restartApp();
};

const expireSession: EnvironmentFault = async ({ backend }, { phone }) => {
  await backend.pool.query('UPDATE sessions SET expires_at = $1 WHERE token_hash = $2', [
    backend.clock.getTimestamp(),
    hashSecret(phone.account.token),
  ]);
};

const expireCursors: EnvironmentFault = async ({ backend, random, journal }) => {
  // Every phone downloads the store again, so this fault becomes rarer as the store grows.
  if (random.pickBoolean(1_000 / journal.entries.size)) await backend.runCommand('sync reset');
};

const changeRole: EnvironmentFault = async (
  { backend, random, isSubscriptionActive },
  { phone },
) => {
  const { owner, serverUrls } = backend;
  if (!isSubscriptionActive || phone.account.memberId === owner.memberId) return;
  await createDirectClient(serverUrls[0], owner.token).PATCH('/members/{id}', {
    params: { path: { id: phone.account.memberId } },
    body: { role: random.pickItem(['admin', 'staff']) },
  });
};

const changeSubscription: EnvironmentFault = (simulation) =>
  setSubscription(simulation, simulation.random.pickBoolean(0.85));

export async function setSubscription(simulation: Simulation, isActive: boolean): Promise<void> {
  if (simulation.isSubscriptionActive === isActive) return;
  simulation.isSubscriptionActive = isActive;
  const { owner, runCommand } = simulation.backend;
  const status = isActive ? 'active' : 'inactive';
  await runCommand(`subscription set --store ${owner.storeId} --status ${status}`);
}

export async function sendDelayedRequests(simulation: Simulation): Promise<void> {
  for (const request of simulation.delayedRequests.splice(0)) {
    await sendToServer(simulation, request);
  }
}

export const ENVIRONMENT_FAULTS: WeightedOptions<EnvironmentFault> = [
  [12, changeLinkCondition],
  [6, sendDelayedRequests],
  [8, changeSubscription],
  [2, stopWaitingApp],
  [1, expireSession],
  [1, expireCursors],
  [2, changeRole],
];
