import { TABLE_NAMES, type EditConflict, type FieldValue, type Mutation } from '@spineout/logic';
import { selectRowById, selectRows } from '@/database/row-reader';
import type { DescriptionContext } from './change-description';
import { ROW_DESCRIBERS } from './describers';

const MAX_EDIT_COUNT = 30;

export interface ReplacedEdit extends Pick<EditConflict, 'id' | 'kind' | 'createdAt'> {
  subject: string;
  fieldLabel: string;
  losingText: string;
  winningText: string;
  /** Null if the row already has the losing value. */
  restoration: Mutation | null;
}

/** Returns the latest logged conflicts whose rows still exist, newest first. */
export async function listReplacedEdits(context: DescriptionContext): Promise<ReplacedEdit[]> {
  const conflicts = await selectRows(
    context.executor,
    'edit_conflicts',
    'ORDER BY createdAt DESC, field LIMIT ?',
    [MAX_EDIT_COUNT],
  );
  const edits: ReplacedEdit[] = [];
  for (const conflict of conflicts) {
    const edit = await describeConflict(context, conflict);
    if (edit) edits.push(edit);
  }
  return edits;
}

async function describeConflict(
  context: DescriptionContext,
  { id, kind, createdAt, tableName, rowId, field, fieldValues }: EditConflict,
): Promise<ReplacedEdit | null> {
  const table = TABLE_NAMES.find((name) => name === tableName);
  const row = table && (await selectRowById(context.executor, table, rowId));
  const description = row && (await ROW_DESCRIBERS[tableName]?.describeRow(context, row));
  const fieldDescription = description?.fields[field];
  if (!row || !fieldDescription) return null;

  const { label, formatValue = String } = fieldDescription;
  const formatText = (value: FieldValue): string =>
    value === null ? context.t('sync.conflicts.emptyValue') : formatValue(value);

  // Every table that logs conflicts has an update handler with this payload shape.
  const currentValues: Record<string, unknown> = row;
  const payload = {
    id: rowId,
    changes: { [field]: fieldValues.losing },
    previousValues: { [field]: currentValues[field] },
  };
  const isRestored = currentValues[field] === fieldValues.losing;

  return {
    id,
    kind,
    createdAt,
    subject: description.subject,
    fieldLabel: label,
    losingText: formatText(fieldValues.losing),
    winningText: formatText(fieldValues.winning),
    restoration: isRestored ? null : ({ table, op: 'update', payload } as Mutation),
  };
}
