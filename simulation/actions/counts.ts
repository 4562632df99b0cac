import {
  calculateCountedTotal,
  reviewCount,
  UnitOfWork,
  type ApplyOptions,
  type Count,
  type CountLine,
} from '@spineout/logic';
import { buildCountInsert } from '@spineout/logic/dev/sample-counts';
import { createRowReader } from '@/database/row-reader';
import {
  buildIncrement,
  buildMoveToScope,
  buildRecounts,
  buildStatusUpdate,
} from '@/features/counts/count-mutations';
import type { WeightedOptions } from '../support/random';
import {
  executeMutation,
  executeMutations,
  pickProduct,
  pickRow,
  requireFewerRows,
  requirePrecondition,
  runOnlineOperation,
  type Action,
  type ActionContext,
} from './action-context';
import { LOCATIONS } from './products';

const LINE_DURATION_MS = 200_000;
const IS_UNFINISHED = "status IN ('open', 'review')";

function pickLine(context: ActionContext, count: Count, condition = 'true'): Promise<CountLine> {
  return pickRow(context, 'count_lines', `countId = ? AND ${condition}`, [count.id]);
}

/** Returns the key of a line of an open count, and the copies on its shelf that it lacks. */
async function pickOpenLine(context: ActionContext) {
  const count = await pickRow(context, 'counts', "status = 'open'");
  // Members finish one title before the next, and rarely return to it.
  const recentTime = new Date(context.backend.clock.timeMs - LINE_DURATION_MS).toISOString();
  const isInProgress = `(firstScannedAt IS NULL OR firstScannedAt > '${recentTime}')`;
  const condition = context.random.pickBoolean(0.95) ? isInProgress : 'true';
  const { countId, productId, counted } = await pickLine(context, count, condition);
  const uncountedQty = context.shelves.getShelf(productId).qty - counted;
  return { lineKey: { countId, productId }, uncountedQty };
}

const startCount: Action = async (context) => {
  await requireFewerRows(context, 2, 'counts', IS_UNFINISHED);
  const scopeLocation = context.random.pickItem([null, ...LOCATIONS]);
  await executeMutation(context, buildCountInsert({ scopeLocation }));
};

const scanCopy: Action = async (context) => {
  const { lineKey, uncountedQty } = await pickOpenLine(context);
  requirePrecondition(uncountedQty > 0);
  await executeMutation(context, buildIncrement({ ...lineKey, increment: 1 }));
};

const scanRemainingCopies: Action = async (context) => {
  const { lineKey, uncountedQty } = await pickOpenLine(context);
  const buildScan = () => buildIncrement({ ...lineKey, increment: 1 });
  await executeMutations(context, Array.from({ length: uncountedQty }, buildScan));
};

const setCountedQty: Action = async (context) => {
  const { lineKey, uncountedQty } = await pickOpenLine(context);
  await executeMutation(context, buildIncrement({ ...lineKey, increment: uncountedQty }));
};

const undoScan: Action = async (context) => {
  const { lineKey } = await pickOpenLine(context);
  const scan = await executeMutation(context, buildIncrement({ ...lineKey, increment: 1 }));
  const undo = { ...lineKey, increment: -1, entryDelta: -1, occurredAt: scan.createdAt };
  await executeMutation(context, buildIncrement(undo));
};

/** Scans a product that may be new or from another location, and sometimes moves it here. */
const scanAnyProduct: Action = async (context) => {
  const count = await pickRow(context, 'counts', "status = 'open'");
  const { id: productId, location } = await pickProduct(context);
  await executeMutation(context, buildIncrement({ countId: count.id, productId, increment: 1 }));
  if (count.scopeLocation !== null && context.random.pickBoolean()) {
    await executeMutation(context, buildMoveToScope(count, productId, location));
  }
};

const addCopiesInReview: Action = async (context) => {
  const count = await pickRow(context, 'counts', IS_UNFINISHED);
  const { countId, productId, lastScannedAt } = await pickLine(context, count);
  const addition = { increment: 1, entryDelta: 0, occurredAt: lastScannedAt ?? undefined };
  await executeMutation(context, buildIncrement({ countId, productId, ...addition }));
};

const recountLine: Action = async (context) => {
  const count = await pickRow(context, 'counts', IS_UNFINISHED);
  const { productId } = await pickLine(context, count, 'entryCount > 0');
  await executeMutations(context, buildRecounts(count, [productId]));
};

const toggleExclusion: Action = async (context) => {
  const count = await pickRow(context, 'counts', IS_UNFINISHED);
  const { countId, productId, isExcluded } = await pickLine(context, count);
  const payload = { countId, productId, isExcluded: !isExcluded };
  await executeMutation(context, { table: 'count_exclusions', op: 'update', payload });
};

const toggleReview: Action = async (context) => {
  const count = await pickRow(context, 'counts', IS_UNFINISHED);
  const status = count.status === 'open' ? 'review' : 'open';
  await executeMutation(context, buildStatusUpdate(count, status));
};

const discardCount: Action = async (context) => {
  const count = await pickRow(context, 'counts', "status = 'review'");
  await executeMutation(context, buildStatusUpdate(count, 'discarded'));
};

const applyCount: Action = async (context) => {
  const { random, phone, applyOptionsByCountId } = context;
  const count = await pickRow(context, 'counts', "status = 'review'");
  const reviews = await phone.database.read((executor) =>
    reviewCount(new UnitOfWork(createRowReader(executor)), count),
  );
  const body: ApplyOptions = {
    zeroUncounted: random.pickBoolean(0.3),
    snapshotBaseline: random.pickBoolean(0.8) ? 'first_scan' : 'count_start',
    expectedCountedTotal: calculateCountedTotal(reviews),
  };
  await runOnlineOperation(context, (api) =>
    api.POST('/counts/{id}/apply', { params: { path: { id: count.id } }, body }),
  );
  if (!applyOptionsByCountId.has(count.id)) applyOptionsByCountId.set(count.id, body);
};

export const countActions: WeightedOptions<Action> = [
  [6, startCount],
  [50, scanCopy],
  [15, scanRemainingCopies],
  [5, setCountedQty],
  [1, undoScan],
  [1, scanAnyProduct],
  [1, addCopiesInReview],
  [3, recountLine],
  [1, toggleExclusion],
  [3, toggleReview],
  [1, discardCount],
  [15, applyCount],
];
