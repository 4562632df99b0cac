import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_ITEM_COUNT } from '@spineout/logic';
import { z } from 'zod';
import { getResponseData, type ApiClient } from '@/api/api-client';
import { hasApiErrorCode } from '@/api/api-error';
import type { LocalDatabase } from '@/database/local-database';
import { AdaptiveSize } from './adaptive-size';
import {
  acknowledgeOutboxItems,
  readOutboxEntries,
  recordFailedAttempt,
  type OutboxEntry,
} from './outbox';

// One UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_BATCH_JSON_LENGTH = Math.floor(MAX_PUSH_BYTE_COUNT / 3);

const pushResponseSchema = z.object({ results: z.array(z.unknown()).min(1) });

export class OutboxPusher {
  private readonly batchSize = new AdaptiveSize(1, MAX_PUSH_ITEM_COUNT);

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: ApiClient,
  ) {}

  /** Sends batches, oldest first, until at least `itemCount` pending items are acknowledged. */
  async pushItems(itemCount: number): Promise<void> {
    let acknowledgedCount = 0;
    while (acknowledgedCount < itemCount) {
      const batch = await this.readBatch();
      if (batch.length === 0) return;
      acknowledgedCount += await this.sendBatch(batch);
    }
  }

  private async readBatch(): Promise<OutboxEntry[]> {
    const entries = await this.database.read((executor) =>
      readOutboxEntries(executor, ['pending'], this.batchSize.value),
    );
    const batch: OutboxEntry[] = [];
    let jsonLength = 0;
    for (const entry of entries) {
      jsonLength += JSON.stringify(entry.item).length;
      if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
      batch.push(entry);
    }
    return batch;
  }

  /** Returns the number of entries in `batch` that the server answered. */
  private async sendBatch(batch: OutboxEntry[]): Promise<number> {
    const items = batch.map((entry) => entry.item);
    try {
      const call = this.api.POST('/sync/push', { body: { items } });
      const { results } = await getResponseData(call, pushResponseSchema);
      await this.database.write((transaction) =>
        acknowledgeOutboxItems(transaction, batch, results),
      );
      this.batchSize.increase();
      return results.length;
    } catch (error) {
      if (hasApiErrorCode(error, 'timeout', 'payload_too_large')) {
        this.batchSize.decrease(items.length);
      }
      if (hasApiErrorCode(error, 'server_error')) {
        const itemIds = items.map((item) => item.id);
        await this.database.write((transaction) => recordFailedAttempt(transaction, itemIds));
      }
      throw error;
    }
  }
}
