import { deriveRemainderOrderId, TABLE_NAMES, type Row, type TableName } from '@spineout/logic';
import { expect } from 'vitest';
import type { Simulation } from '../support/simulation';
import { createAliasResolver, indexById, type ServerRows } from './server-rows';

/** The editable fields that a rule also writes, without logging a conflict. */
const RULE_WRITTEN_FIELDS = [
  // Deleting a supplier clears it.
  'products.supplierId',
  // Closing either order, or deleting the customer's line, clears it.
  'purchase_lines.customerOrderLineId',
  // A partial pickup splits both.
  'customer_orders.deposit',
  'customer_order_lines.qty',
];

/** Every item was accepted, was shown as rejected for the server's reason, or was discarded. */
export function checkItemOutcomes({ journal }: Simulation): void {
  const unresolvedEntries = [...journal.entries.values()].filter(
    ({ result, shownErrorCode, isDiscardedUnanswered }) =>
      !isDiscardedUnanswered && (!result || result.errorCode !== shownErrorCode),
  );
  expect(unresolvedEntries, 'items that were neither accepted nor shown as rejected').toEqual([]);

  const invalidEntries = [...journal.entries.values()].filter(
    ({ result }) => result?.errorCode === 'invalid_item' || result?.errorCode === 'duplicate_id',
  );
  expect(invalidEntries, 'items that were rejected without a business reason').toEqual([]);
}

/** An insert's row exists exactly if the insert was accepted and no deletion was. */
export function checkInserts({ journal }: Simulation, rows: ServerRows): void {
  const rowsById = indexAllRows(rows);
  const deletedIds = new Set(
    journal.acceptedItems.flatMap((item) => (item.op === 'delete' ? item.payload.id : [])),
  );
  const failedEntries = [...journal.entries.values()].filter(({ item, result }) => {
    if (item.op !== 'insert' || !('id' in item.payload)) return false;
    // A duplicate product is an alias, which lasts as long as the product that it refers to.
    if (item.table === 'products' && result?.status === 'conflict') return false;
    const isExpected = journal.isAccepted(item.id) && !deletedIds.has(item.payload.id);
    return rowsById.has(item.payload.id) !== isExpected;
  });
  expect(failedEntries, 'inserts whose row is missing or unexpected').toEqual([]);
}

/** An accepted value is stored, is logged as a conflict, or was replaced by a member who saw it. */
export function checkEdits({ journal }: Simulation, rows: ServerRows): void {
  const resolveAlias = createAliasResolver(rows.product_aliases);
  const rowsById: Map<string, Record<string, unknown>> = indexAllRows(rows);
  const updates = journal.acceptedItems.flatMap(({ table, payload }) =>
    'changes' in payload ? { ...payload, table, id: resolveAlias(payload.id) } : [],
  );
  const replacedValues = new Set([
    ...rows.edit_conflicts.map(
      ({ rowId, field, fieldValues }) => `${rowId} ${field} ${fieldValues.losing}`,
    ),
    ...updates.flatMap(({ id, previousValues = {} }) =>
      Object.entries(previousValues).map(([field, value]) => `${id} ${field} ${value}`),
    ),
  ]);

  const lostEdits = [];
  for (const { table, id, changes } of updates) {
    const row = rowsById.get(id);
    for (const [field, value] of Object.entries(changes)) {
      if (!row || field === 'status' || RULE_WRITTEN_FIELDS.includes(`${table}.${field}`)) continue;
      if (row[field] === value || replacedValues.has(`${id} ${field} ${value}`)) continue;
      lostEdits.push({ table, id, field, value });
    }
  }
  expect(lostEdits, 'edits that were lost without a logged conflict').toEqual([]);
}

/** Every purchase order was drafted by a member, or is the one remainder of a closed order. */
export function checkRemainderDrafts({ journal }: Simulation, rows: ServerRows): void {
  const expectedIds = new Set<string>();
  for (const item of journal.acceptedItems) {
    if (item.table !== 'purchase_orders') continue;
    if (item.op === 'insert') expectedIds.add(item.payload.id);
    else if (item.payload.remainderSupplierId)
      expectedIds.add(deriveRemainderOrderId(item.payload.id));
  }
  const orderIds = rows.purchase_orders.map((order) => order.id);
  expect(orderIds.sort(), 'purchase order ids').toEqual([...expectedIds].sort());
}

function indexAllRows(rows: ServerRows): Map<string, Row<TableName>> {
  return indexById(TABLE_NAMES.flatMap<Row<TableName>>((table) => rows[table]));
}
