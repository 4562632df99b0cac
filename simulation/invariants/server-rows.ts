import { TABLE_NAMES, type Row, type TableName } from '@spineout/logic';
import type { Backend } from '../support/backend';

export type ServerRows = { [Table in TableName]: Row<Table>[] };

export async function readServerRows(backend: Backend): Promise<ServerRows> {
  const entries = TABLE_NAMES.map(async (table) => [table, await backend.selectRows(table)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns a function that maps the id of a duplicate to its product, and any other id to itself. */
export function createAliasResolver(aliases: Row<'product_aliases'>[]): (id: string) => string {
  const productIdsByAlias = new Map(aliases.map(({ id, productId }) => [id, productId]));
  return (id) => productIdsByAlias.get(id) ?? id;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Sums of quantities by key. */
export class Totals {
  private readonly totalsByKey = new Map<unknown, number>();

  addQty(key: unknown, qty: number): void {
    this.totalsByKey.set(key, this.getTotal(key) + qty);
  }

  getTotal(key: unknown): number {
    return this.totalsByKey.get(key) ?? 0;
  }
}
