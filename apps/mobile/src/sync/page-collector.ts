import { MAX_PULL_ROW_COUNT } from '@spineout/logic';
import { z } from 'zod';
import { getResponseData, type ApiClient } from '@/api/api-client';
import { hasApiErrorCode } from '@/api/api-error';
import { AdaptiveSize } from './adaptive-size';
import type { ChangeSet } from './change-set';
import type { SyncClock } from './sync-clock';

const MIN_PAGE_SIZE = 25;

const pageEnvelopeSchema = z.object({ cursor: z.string(), serverTime: z.iso.datetime() });

export interface PullPage extends ChangeSet {
  cursor: string;
  hasMore: boolean;
  /** True if, with this page, the phone lacks nothing except old history. */
  isCurrent: boolean;
  serverTime: string;
  totalRowCount?: number;
}

export interface CollectedPull {
  pages: PullPage[];
  lastPage: PullPage;
  /** True if the pages start from no cursor, and so replace all synced rows. */
  isFullSync: boolean;
}

export function countPageRows(pages: readonly ChangeSet[]): number {
  const rowLists = pages.flatMap((page) => [...Object.values(page.changes), page.deletions]);
  return rowLists.reduce((rowCount, rows) => rowCount + rows.length, 0);
}

/**
 * Downloads the pages of one pull. After a failure, the next call resumes at the missing page. Each
 * call ends with a new page that is current, so its result includes every earlier push.
 */
export class PageCollector {
  private readonly pageSize = new AdaptiveSize(MIN_PAGE_SIZE, MAX_PULL_ROW_COUNT);
  private pages: PullPage[] = [];
  private isCursorExpired = false;

  constructor(
    private readonly api: ApiClient,
    private readonly clock: SyncClock,
    private readonly onProgress: (fraction: number) => void,
  ) {}

  async collectPages(savedCursor: string | null): Promise<CollectedPull> {
    const startCursor = this.isCursorExpired ? null : savedCursor;
    try {
      const lastPage = await this.fetchUntilCurrent(startCursor);
      const { pages } = this;
      this.discardPages();
      return { pages, lastPage, isFullSync: startCursor === null };
    } catch (error) {
      if (hasApiErrorCode(error, 'timeout')) this.pageSize.decrease();
      const hasSentCursor = startCursor !== null || this.pages.length > 0;
      if (!hasSentCursor || !hasApiErrorCode(error, 'cursor_expired')) throw error;

      this.discardPages();
      this.isCursorExpired = true;
      return this.collectPages(null);
    }
  }

  private discardPages(): void {
    this.pages = [];
    this.isCursorExpired = false;
  }

  private async fetchUntilCurrent(startCursor: string | null): Promise<PullPage> {
    let page: PullPage;
    do {
      page = await this.fetchPage(this.pages.at(-1)?.cursor ?? startCursor);
      this.pages.push(page);
      this.pageSize.increase();

      const totalRowCount = this.pages[0]?.totalRowCount;
      if (totalRowCount) this.onProgress(Math.min(1, countPageRows(this.pages) / totalRowCount));
    } while (!page.isCurrent);
    return page;
  }

  private fetchPage(cursor: string | null): Promise<PullPage> {
    const query = { since: cursor ?? undefined, limit: this.pageSize.value };
    return this.clock.measureOffset(() =>
      getResponseData(this.api.GET('/sync', { params: { query } }), pageEnvelopeSchema),
    );
  }
}
