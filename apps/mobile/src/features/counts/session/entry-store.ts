import { createStore, type StoreApi } from 'zustand';
import type { Session } from '@/state/session';
import { buildIncrement } from '../count-mutations';

interface CountEntry {
  productId: string;
  increment: number;
  occurredAt: string;
}

export interface LastAction {
  productId: string;
  kind: 'scan' | 'quantity' | 'undo';
}

export interface CountEntries {
  lastAction: LastAction | null;
  canUndo: boolean;
  addEntry: (productId: string, increment: number, kind: 'scan' | 'quantity') => Promise<void>;
  undoEntry: () => Promise<void>;
}

export type EntryStore = StoreApi<CountEntries>;

/** Records this phone's entries in a count, and undoes them newest first. */
export function createEntryStore({ executeMutations }: Session, countId: string): EntryStore {
  const entries: CountEntry[] = [];

  return createStore<CountEntries>((setState) => ({
    lastAction: null,
    canUndo: false,

    async addEntry(productId, increment, kind) {
      const items = await executeMutations([buildIncrement({ countId, productId, increment })]);
      const newEntries = items.map((item) => ({
        productId,
        increment,
        occurredAt: item.createdAt,
      }));
      entries.push(...newEntries);
      setState({ canUndo: true, lastAction: { productId, kind } });
    },

    async undoEntry() {
      // The entry leaves the stack first, so that one which a recount has reset cannot block it.
      const entry = entries.pop();
      if (!entry) return;
      setState({ canUndo: entries.length > 0 });
      await executeMutations([
        buildIncrement({ ...entry, countId, increment: -entry.increment, entryDelta: -1 }),
      ]);
      setState({ lastAction: { productId: entry.productId, kind: 'undo' } });
    },
  }));
}
