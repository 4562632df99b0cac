import type { Row, TableName } from '../entities/tables';
import type { BatchContext } from './mutation-context';
import { MutationError } from './mutation-error';

export function requireAdmin({ actor }: BatchContext, action: string): void {
  if (actor.role !== 'admin') {
    throw new MutationError('forbidden', `${action} requires role admin, received ${actor.role}`);
  }
}

export async function requireRow<Table extends TableName>(
  { unitOfWork }: BatchContext,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await unitOfWork.findRow(table, id);
  if (!row) throw new MutationError('not_found', `${table} has no row with id ${id}`);
  return row;
}

export async function requireUnusedId(
  { unitOfWork }: BatchContext,
  table: TableName,
  id: string,
): Promise<void> {
  if (await unitOfWork.findRow(table, id)) {
    throw new MutationError('duplicate_id', `${table} already has a row with id ${id}`);
  }
}
