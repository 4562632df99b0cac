import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createApiClient, type ApiClient } from '@/api/api-client';
import type { CycleResult, SyncEngine } from '@/sync/sync-engine';

export interface HttpRequest {
  method: string;
  url: URL;
  headers: Headers;
  body?: string;
}

export interface HttpResponse {
  status: number;
  contentType: string;
  body: string;
}

/** A request that a phone waits for. `response` is set once a server has answered. */
export interface Exchange {
  request: HttpRequest;
  response?: HttpResponse;
}

interface PendingFetch {
  request: Request;
  resolve: (response: Response) => void;
  reject: (error: unknown) => void;
}

/**
 * One phone's connection. It suspends the sync cycle at each request, so that the seed decides what
 * happens to the request and what else happens meanwhile. Each asynchronous method resolves when
 * the cycle has sent its next request or has ended.
 */
export class Link {
  condition: 'normal' | 'offline' | 'slow' | 'serverOutage' = 'normal';
  /** Null while no cycle runs. */
  exchange: Exchange | null = null;
  /** Null until the latest cycle has ended. */
  cycleResult: CycleResult | null = null;
  /** True if the latest cycle has received a 403. */
  isPushRefused = false;
  private pendingFetch: PendingFetch | null = null;
  private notifySuspended = (): void => {};

  createApi(token: string): ApiClient {
    // The client aborts each request at once, and the link ignores that until `deliverTimeout`. A
    // timeout therefore depends on the seed and not on elapsed time.
    return createApiClient(
      { apiUrl: 'http://127.0.0.1', fetch: (request) => this.suspendRequest(request) },
      { token, timeoutMs: 0 },
    );
  }

  startCycle(syncEngine: SyncEngine): Promise<void> {
    this.cycleResult = null;
    this.isPushRefused = false;
    return this.runUntilSuspended(async () => {
      this.cycleResult = await syncEngine.runCycle();
      this.notifySuspended();
    });
  }

  deliverResponse({ status, contentType, body }: HttpResponse): Promise<void> {
    const { resolve } = this.takePendingFetch();
    if (status === 403) this.isPushRefused = true;
    const response = new Response(body, { status, headers: { 'Content-Type': contentType } });
    return this.runUntilSuspended(() => resolve(response));
  }

  async deliverTimeout(): Promise<void> {
    const { request, reject } = this.takePendingFetch();
    if (!request.signal.aborted) await once(request.signal, 'abort');
    return this.runUntilSuspended(() => reject(request.signal.reason));
  }

  private async suspendRequest(request: Request): Promise<Response> {
    const { method, url, headers } = request;
    const body = method === 'GET' ? undefined : await request.text();
    return new Promise((resolve, reject) => {
      this.exchange = { request: { method, url: new URL(url), headers, body } };
      this.pendingFetch = { request, resolve, reject };
      this.notifySuspended();
    });
  }

  private takePendingFetch(): PendingFetch {
    const { pendingFetch } = this;
    assert(pendingFetch, 'link has no pending request');
    this.pendingFetch = null;
    this.exchange = null;
    return pendingFetch;
  }

  private runUntilSuspended(resumeCycle: () => unknown): Promise<void> {
    return new Promise((resolve) => {
      this.notifySuspended = resolve;
      resumeCycle();
    });
  }
}
