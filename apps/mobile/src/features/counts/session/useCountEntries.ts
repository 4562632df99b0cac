import { useRef, useState } from 'react';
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
  // A ref, so that two presses of Undo before the next render take different entries.
  const entriesRef = useRef<CountEntry[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [lastAction, setLastAction] = useState<LastAction | null>(null);

  return {
    lastAction,
    canUndo,

    async addEntry(productId, increment, kind) {
      const items = await executeMutations([buildIncrement({ countId, productId, increment })]);
      const newEntries = items.map((item) => ({
        productId,
        increment,
        occurredAt: item.createdAt,
      }));
      entriesRef.current.push(...newEntries);
      setCanUndo(true);
      setLastAction({ productId, kind });
    },

    async undoEntry() {
      // The entry leaves the stack first, so that one which a recount has reset cannot block it.
      const entry = entriesRef.current.pop();
      if (!entry) return;
      setCanUndo(entriesRef.current.length > 0);
      await executeMutations([
        buildIncrement({ ...entry, countId, increment: -entry.increment, entryDelta: -1 }),
      ]);
      setLastAction({ productId: entry.productId, kind: 'undo' });
    },
  };
}
