import type { OutboxItem } from '@spineout/logic';
import { expect } from 'vitest';
import type { Simulation } from '../support/simulation';

/**
 * Checks `pendingItems` that a phone replays after a pull. If the server had applied one, the pull
 * would bring its effect, and the screen would show that effect twice.
 */
export function checkItemsUnapplied({ journal }: Simulation, pendingItems: OutboxItem[]): void {
  const appliedItems = pendingItems.filter((item) => journal.isAccepted(item.id));
  expect(appliedItems, 'applied items that are pending during a pull').toEqual([]);
}
