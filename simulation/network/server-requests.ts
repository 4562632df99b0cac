import assert from 'node:assert/strict';
import { checkItemsUnapplied } from '../invariants/double-counting';
import { runUntilBlocked, runWithLock } from '../support/database-locks';
import type { Simulation } from '../support/simulation';
import type { Exchange, HttpRequest, HttpResponse } from './link';

export function isPush({ url }: HttpRequest): boolean {
  return url.pathname === '/sync/push';
}

/** Sends `request` to a server instance, and records the results of a push in the journal. */
export async function sendToServer(
  simulation: Simulation,
  request: HttpRequest,
  serverUrl = simulation.random.pickItem(simulation.backend.serverUrls),
): Promise<HttpResponse> {
  const { url, ...options } = request;
  const response = await fetch(serverUrl + url.pathname + url.search, options);
  const { status } = response;
  const body = await response.text();
  assert(status < 500 && status !== 400, `${url.pathname} answered ${status}: ${body}`);
  if (response.ok && isPush(request)) simulation.journal.addResults(JSON.parse(body).results);
  if (status === 403 && request.body)
    checkItemsUnapplied(simulation, JSON.parse(request.body).items);
  return { status, contentType: 'application/json', body };
}

/**
 * Runs two pushes in overlapping transactions, one on each instance. Both queue behind a lock on
 * the store row, which makes their order reproducible.
 */
export async function sendConcurrently(
  simulation: Simulation,
  exchanges: [Exchange, Exchange],
): Promise<void> {
  const { backend } = simulation;
  const completions: Promise<void>[] = [];
  await runWithLock(backend, 'SELECT FROM stores FOR NO KEY UPDATE', async () => {
    for (const [index, exchange] of exchanges.entries()) {
      const serverUrl = backend.serverUrls[index];
      const { completion } = await runUntilBlocked(backend, async () => {
        exchange.response = await sendToServer(simulation, exchange.request, serverUrl);
      });
      completions.push(completion);
    }
  });
  await Promise.all(completions);
}
