import { z } from 'zod';
import { fieldValueSchema, type EditConflict, type FieldValue } from '../entities/edit-conflict';
import { idSchema } from '../entities/fields';
import type { TableName } from '../entities/tables';
import type { HandlerOutcome } from './define-handler';
import { deriveId } from './derive-id';
import type { MutationContext } from './mutation-context';

type FieldValues = Record<string, FieldValue | undefined>;

export interface FieldUpdate<Changes> {
  id: string;
  changes: Changes;
  /** The value that the member saw for each field in `changes`. */
  previousValues: Record<string, FieldValue>;
}

export const deletePayloadSchema = z.object({ id: idSchema });

/** Extend this with `changes`: a strict object whose fields are all optional. */
export const updatePayloadSchema = z.object({
  id: idSchema,
  previousValues: z.record(z.string(), fieldValueSchema).default({}),
});

/** Builds an update payload from the entries of `values` that differ from `row`. */
export function buildFieldUpdate<Values extends FieldValues>(
  row: { id: string } & Record<keyof NoInfer<Values>, FieldValue>,
  values: Values,
): FieldUpdate<Partial<Values>> {
  const update: FieldUpdate<Partial<Values>> = { id: row.id, changes: {}, previousValues: {} };
  for (const field in values) {
    const previousValue: FieldValue = row[field];
    if (values[field] === undefined || values[field] === previousValue) continue;
    update.changes[field] = values[field];
    update.previousValues[field] = previousValue;
  }
  return update;
}

/**
 * Merges `update` into `storedRow` field by field. Where a concurrent edit changed the same field,
 * the later write wins and the losing value is logged. The caller validates and writes `row`.
 */
export function mergeFieldUpdate<EditableRow extends FieldValues & { updatedAt: string }>(
  context: MutationContext,
  tableName: TableName,
  storedRow: EditableRow,
  update: FieldUpdate<Partial<NoInfer<EditableRow>>>,
): { row: EditableRow; outcome: HandlerOutcome } {
  const isLatestWrite = context.createdAt >= storedRow.updatedAt;
  const changes: FieldValues = update.changes;
  const acceptedChanges: FieldValues = {};
  let outcome: HandlerOutcome = 'applied';

  for (const [field, newValue] of Object.entries(changes)) {
    const storedValue = storedRow[field] ?? null;
    if (newValue === undefined || newValue === storedValue) continue;

    const hasConflict = storedValue !== (update.previousValues[field] ?? null);
    if (!hasConflict || isLatestWrite) acceptedChanges[field] = newValue;
    if (!hasConflict) continue;

    outcome = 'conflict';
    logEditConflict(context, {
      kind: 'concurrent_edit',
      tableName,
      rowId: update.id,
      field,
      fieldValues: isLatestWrite
        ? { losing: storedValue, winning: newValue }
        : { losing: newValue, winning: storedValue },
    });
  }

  if (Object.keys(acceptedChanges).length === 0) return { row: storedRow, outcome };
  const updatedAt = isLatestWrite ? context.createdAt : storedRow.updatedAt;
  return { row: { ...storedRow, ...acceptedChanges, updatedAt }, outcome };
}

export function logEditConflict(
  context: MutationContext,
  conflict: Omit<EditConflict, 'id' | 'memberId' | 'createdAt'>,
): void {
  context.unitOfWork.putRow('edit_conflicts', {
    id: deriveId('edit_conflict', context.itemId, conflict.rowId, conflict.field),
    ...conflict,
    memberId: context.actor.id,
    createdAt: context.createdAt,
  });
}
