import { ApiError, hasApiErrorCode } from '@/api/api-error';
import { checkItemsUnapplied } from '../invariants/double-counting';
import { signIn } from '../support/accounts';
import { InjectedStorageError } from '../support/faulty-storage';
import { countEvent, type Client, type Simulation } from '../support/simulation';
import type { Exchange } from './link';
import { answerWithGatewayError, REQUEST_FAULTS } from './request-faults';
import { isPush, sendConcurrently, sendToServer } from './server-requests';

const REQUEST_FAULT_PROBABILITY = 0.1;
const STORAGE_FAULT_PROBABILITY = 0.06;
const SMALL_PAGE_PROBABILITY = 0.3;
/** The largest body that a slow link transfers before the timeout. */
const SLOW_LINK_BYTE_COUNT = { request: 1_500, response: 20_000 };

/** Advances the client's sync by one step, which may fail. */
export async function runFaultyStep(simulation: Simulation, client: Client): Promise<void> {
  const { random } = simulation;
  if (!random.pickBoolean(STORAGE_FAULT_PROBABILITY)) {
    await runStepOnFaultyLink(simulation, client);
  } else {
    // Storing a push's results takes a few statements, and storing a pull takes dozens.
    const stepIndex = random.pickInteger(0, random.pickItem([4, 30]));
    const isProcessStopped = random.pickBoolean();
    const hasFailed = await client.phone.storage.runWithFault({ stepIndex, isProcessStopped }, () =>
      runStepOnFaultyLink(simulation, client),
    );
    if (hasFailed) countEvent(simulation, isProcessStopped ? 'fault.stopApp' : 'fault.failStorage');
    if (hasFailed && isProcessStopped) await client.phone.restartApp();
  }
  await handleCycleError(simulation, client);

  // `sendToServer` checks a refused push at the time of the refusal. A copy of the request that
  // arrives after the renewal can still apply it, which no phone can detect until its next cycle.
  const { exchange, isPushRefused } = client.link;
  if (exchange && !isPush(exchange.request) && !isPushRefused) {
    const pendingItems = (await client.phone.readOutbox(['pending'])).map((entry) => entry.item);
    checkItemsUnapplied(simulation, pendingItems);
  }
}

/** Finishes any running cycle and runs a new one, without faults. Returns true if that succeeds. */
export async function runReliableCycle(simulation: Simulation, client: Client): Promise<boolean> {
  const { link } = client;
  while (link.exchange) await runStep(simulation, client);
  await handleCycleError(simulation, client);
  do await runStep(simulation, client);
  while (link.exchange);

  const isSuccessful = link.cycleResult?.error === null;
  await handleCycleError(simulation, client);
  return isSuccessful;
}

async function runStepOnFaultyLink(simulation: Simulation, client: Client): Promise<unknown> {
  const { random } = simulation;
  const { link } = client;
  const { exchange, condition } = link;
  if (!exchange) return condition === 'offline' ? undefined : runStep(simulation, client);

  const context = { simulation, ...client, ...exchange };
  if (condition === 'offline') {
    countEvent(simulation, 'fault.timeOutOffline');
    return link.deliverTimeout();
  }
  if (condition === 'serverOutage') return answerWithGatewayError(context);
  if (condition === 'slow' && exceedsSlowLink(exchange)) {
    countEvent(simulation, 'fault.timeOutOnSlowLink');
    return link.deliverTimeout();
  }
  if (!random.pickBoolean(REQUEST_FAULT_PROBABILITY)) return runStep(simulation, client);

  const injectFault = random.pickWeighted(REQUEST_FAULTS);
  const phase = exchange.response ? 'afterServer' : 'beforeServer';
  countEvent(simulation, `fault.${injectFault.name}.${phase}`);
  return injectFault(context);
}

function exceedsSlowLink({ request, response }: Exchange): boolean {
  return response
    ? response.body.length > SLOW_LINK_BYTE_COUNT.response
    : (request.body ?? '').length > SLOW_LINK_BYTE_COUNT.request;
}

/** Starts a cycle, passes its request to a server, or passes the response to the phone. */
async function runStep(simulation: Simulation, { phone, link }: Client): Promise<void> {
  const { exchange } = link;
  if (!exchange) return link.startCycle(phone.syncEngine);
  if (exchange.response) return link.deliverResponse(exchange.response);
  return isPush(exchange.request) ? sendPush(simulation, exchange) : sendPull(simulation, exchange);
}

async function sendPush(simulation: Simulation, exchange: Exchange): Promise<void> {
  const otherPush = simulation.clients
    .map(({ link }) => link.exchange)
    .find((other) => other && other !== exchange && !other.response && isPush(other.request));
  if (otherPush) {
    countEvent(simulation, 'sync.concurrentPushes');
    await sendConcurrently(simulation, [exchange, otherPush]);
  } else {
    exchange.response = await sendToServer(simulation, exchange.request);
  }
}

async function sendPull(simulation: Simulation, exchange: Exchange): Promise<void> {
  const { random } = simulation;
  // Small pages give this small store the writes between two pages that a large store has.
  if (random.pickBoolean(SMALL_PAGE_PROBABILITY)) {
    exchange.request.url.searchParams.set('limit', String(random.pickInteger(1, 25)));
  }
  exchange.response = await sendToServer(simulation, exchange.request);
}

/** Signs in again after a 401, and throws a failure that no injected fault explains. */
async function handleCycleError({ backend }: Simulation, { phone, link }: Client): Promise<void> {
  const error = link.cycleResult?.error;
  if (!error) return;
  link.cycleResult = null;
  if (!(error instanceof ApiError || error instanceof InjectedStorageError)) throw error;

  if (hasApiErrorCode(error, 'unauthenticated')) {
    phone.account = await signIn(backend.serverUrls[0], phone.account);
    await phone.restartApp();
  }
}
