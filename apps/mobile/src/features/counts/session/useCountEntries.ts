import { useState } from 'react';
import { useSession } from '@/features/session/SessionContext';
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

/** Records this phone's entries in a count, and undoes them newest first. */
export function useCountEntries(countId: string): CountEntries {
  const { executeMutations } = useSession();
  const [entries, setEntries] = useState<CountEntry[]>([]);
  const [lastAction, setLastAction] = useState<LastAction | null>(null);

  return {
    lastAction,
    canUndo: entries.length > 0,

    async addEntry(productId, increment, kind) {
      const items = await executeMutations([buildIncrement({ countId, productId, increment })]);
      const newEntries = items.map((item) => ({
        productId,
        increment,
        occurredAt: item.createdAt,
      }));
      setEntries((previousEntries) => previousEntries.concat(newEntries));
      setLastAction({ productId, kind });
    },

    async undoEntry() {
      const entry = entries.at(-1);
      if (!entry) return;
      // The entry leaves the stack first, so that one which a recount has reset cannot block it.
      setEntries((previousEntries) => previousEntries.filter((other) => other !== entry));
      await executeMutations([
        buildIncrement({ ...entry, countId, increment: -entry.increment, entryDelta: -1 }),
      ]);
      setLastAction({ productId: entry.productId, kind: 'undo' });
    },
  };
}
