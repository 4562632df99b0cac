import assert from 'node:assert/strict';
import type { Mutation, OutboxItem, Product, Row, Supplier, TableName } from '@spineout/logic';
import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { MutationBuilder } from '@/features/session/derived-mutations';
import { runReliableCycle } from '../network/sync-steps';
import { createDirectClient } from '../support/accounts';
import type { Client, Simulation } from '../support/simulation';

/** The items of one action are 1 ms apart. */
const MAX_TIMESTAMP_ERROR_MS = 1_000;

export type ActionContext = Simulation & Client;

/** Something that a member does, based on what the member's phone shows. */
export type Action = (context: ActionContext) => Promise<unknown>;

export class UnavailableActionError extends Error {}

/** Ends an action that the phone's rows, the shelf or the connection do not permit. */
export function requirePrecondition(condition: unknown): asserts condition {
  if (!condition) throw new UnavailableActionError();
}

export function pickCandidate<Item>({ random }: ActionContext, candidates: readonly Item[]): Item {
  requirePrecondition(candidates.length > 0);
  return random.pickItem(candidates);
}

export async function pickRow<Table extends TableName>(
  context: ActionContext,
  table: Table,
  condition = 'true',
  parameters: string[] = [],
): Promise<Row<Table>> {
  const rows = await context.phone.selectRows(table, `WHERE ${condition} ORDER BY id`, parameters);
  return pickCandidate(context, rows);
}

export function pickProduct(context: ActionContext): Promise<Product> {
  return pickRow(context, 'products', 'NOT archived');
}

export function pickSupplier(context: ActionContext): Promise<Supplier> {
  return pickRow(context, 'suppliers', 'NOT archived');
}

/** Keeps the open work small, so that several phones often change the same row. */
export async function requireFewerRows(
  { phone }: ActionContext,
  rowCountLimit: number,
  table: TableName,
  condition: string,
): Promise<void> {
  const rows = await phone.selectRows(table, `WHERE ${condition}`);
  requirePrecondition(rows.length < rowCountLimit);
}

export function requireCopies(
  { shelves }: ActionContext,
  lines: { productId: string; qty: number }[],
): void {
  for (const { productId } of lines) {
    const shelf = shelves.getShelf(productId);
    const shelfLines = lines.filter((line) => shelves.getShelf(line.productId) === shelf);
    requirePrecondition(shelfLines.reduce((sum, line) => sum + line.qty, 0) <= shelf.qty);
  }
}

/** Moves physical copies, which the server knows of if it accepts `item` or a remedy for it. */
export function moveCopies(
  { shelves, journal }: ActionContext,
  item: OutboxItem,
  productId: string,
  delta: number,
): void {
  const isRecorded = (): boolean => journal.isAcceptedOrRemedied(item.id);
  shelves.moveCopies({ productId, time: item.createdAt, delta, isRecorded });
}

export async function executeMutations(
  { phone, journal, backend }: ActionContext,
  mutations: Mutation[],
  replacedItemIds?: string[],
): Promise<OutboxItem[]> {
  requirePrecondition(mutations.length > 0);
  const items = await phone.syncEngine.replica.executeMutations(mutations, replacedItemIds);
  for (const { id, createdAt } of items) {
    const errorMs = Date.parse(createdAt) - backend.clock.timeMs;
    assert(Math.abs(errorMs) < MAX_TIMESTAMP_ERROR_MS, `createdAt of ${id} is ${errorMs} ms off`);
  }
  journal.addItems(items);
  return items;
}

export async function executeMutation(
  context: ActionContext,
  mutation: Mutation,
): Promise<OutboxItem> {
  const [item] = await executeMutations(context, [mutation]);
  assert(item);
  return item;
}

export async function executeBuiltMutations(
  context: ActionContext,
  buildMutations: MutationBuilder,
): Promise<void> {
  await executeMutations(context, await context.phone.database.read(buildMutations));
}

/**
 * Syncs and then sends a request, as the app does for an operation that needs a connection. The
 * request is sometimes sent twice, as it is after a lost response.
 */
export async function runOnlineOperation<Result>(
  context: ActionContext,
  sendRequest: (api: ApiClient) => Promise<Result>,
): Promise<Result> {
  const { random, backend, phone, link } = context;
  requirePrecondition(link.condition === 'normal' && (await runReliableCycle(context, context)));
  const api = createDirectClient(random.pickItem(backend.serverUrls), phone.account.token);
  try {
    const result = await sendRequest(api);
    if (random.pickBoolean()) await sendRequest(api);
    return result;
  } catch (error) {
    const isRefused = error instanceof ApiError && [403, 404, 409].includes(error.status ?? 0);
    throw isRefused ? new UnavailableActionError() : error;
  }
}
