import { v7 as uuidV7 } from 'uuid';
import type { Mutation, SupplierReturnStatus } from '../src';

type Insert<Table> = Extract<Mutation, { table: Table; op: 'insert' }>;

export function buildReturnInsert(supplierId: string): Insert<'supplier_returns'> {
  return { table: 'supplier_returns', op: 'insert', payload: { id: uuidV7(), supplierId } };
}

export function buildReturnLineInsert(
  returnId: string,
  productId: string,
  { qty = 2, unitCost = 700 } = {},
): Insert<'return_lines'> {
  const payload = { id: uuidV7(), returnId, productId, qty, unitCost };
  return { table: 'return_lines', op: 'insert', payload };
}

export function buildReturnConfirmation(
  returnId: string,
  expectedLines: { id: string; qty: number }[],
): Mutation {
  return { table: 'return_confirmations', op: 'insert', payload: { returnId, expectedLines } };
}

export function buildReturnStatusUpdate(id: string, status: SupplierReturnStatus): Mutation {
  return { table: 'supplier_returns', op: 'update', payload: { id, changes: { status } } };
}
