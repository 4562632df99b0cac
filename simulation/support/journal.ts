import assert from 'node:assert/strict';
import type { OutboxItem } from '@spineout/logic';
import type { PushResult } from '../../apps/server/src/modules/sync/schemas';

export interface JournalEntry {
  item: OutboxItem;
  /** The server's answer, whether or not it reached the phone. */
  result?: PushResult;
  /** The error code with which the sync panel showed the item. */
  shownErrorCode?: string | null;
  /** True if the user discarded the item before the phone had an answer. */
  isDiscardedUnanswered?: boolean;
  /** The items that the user queued in place of this one. */
  remedyItems?: OutboxItem[];
}

/** Every outbox item that a phone queued, recorded outside the phones and the database. */
export class Journal {
  readonly entries = new Map<string, JournalEntry>();
  /** In the order in which the server accepted them. */
  readonly acceptedItems: OutboxItem[] = [];

  addItems(items: OutboxItem[]): void {
    for (const item of items) this.entries.set(item.id, { item });
  }

  getEntry(itemId: string): JournalEntry {
    const entry = this.entries.get(itemId);
    assert(entry, `item ${itemId} exists, but no successful action queued it`);
    return entry;
  }

  /** Keeps each item's first result. */
  addResults(results: PushResult[]): void {
    for (const result of results) {
      const entry = this.getEntry(result.id);
      if (entry.result) continue;
      entry.result = result;
      if (this.isAccepted(result.id)) this.acceptedItems.push(entry.item);
    }
  }

  isAccepted(itemId: string): boolean {
    const { result } = this.getEntry(itemId);
    return result !== undefined && result.status !== 'rejected';
  }

  isAcceptedOrRemedied(itemId: string): boolean {
    const { remedyItems = [] } = this.getEntry(itemId);
    return this.isAccepted(itemId) || remedyItems.some(({ id }) => this.isAcceptedOrRemedied(id));
  }
}
