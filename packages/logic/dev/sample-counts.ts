import { v7 as uuidV7 } from 'uuid';
import type { Mutation } from '../src';

type CountInsert = Extract<Mutation, { table: 'counts'; op: 'insert' }>;
type CountScan = Extract<Mutation, { table: 'count_lines' }>;

export function buildCountInsert(overrides: Partial<CountInsert['payload']> = {}): CountInsert {
  return {
    table: 'counts',
    op: 'insert',
    payload: { id: uuidV7(), name: 'Year-end count', ...overrides },
  };
}

export function buildCountScan(
  countId: string,
  productId: string,
  overrides: Partial<CountScan['payload']> = {},
): CountScan {
  return {
    table: 'count_lines',
    op: 'update',
    payload: { countId, productId, increment: 1, ...overrides },
  };
}

export function buildCountStatusUpdate(
  id: string,
  status: 'open' | 'review' | 'discarded',
): Mutation {
  return { table: 'counts', op: 'update', payload: { id, changes: { status } } };
}
