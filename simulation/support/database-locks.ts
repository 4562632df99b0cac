import { vi } from 'vitest';
import type { Backend } from './backend';

const POLL_OPTIONS = { interval: 2, timeout: 120_000 };

/** Runs `operation` while another transaction holds the lock that `lockStatement` takes. */
export async function runWithLock<Result>(
  { pool }: Backend,
  lockStatement: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN; ${lockStatement}`);
    return await operation();
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

/** Starts `sendRequest`, and resolves when it has finished or one more query waits for a lock. */
export async function runUntilBlocked<Result>(
  backend: Backend,
  sendRequest: () => Promise<Result>,
): Promise<{ completion: Promise<Result> }> {
  const previousCount = await countBlockedQueries(backend);
  let isFinished = false;
  const completion = sendRequest().finally(() => (isFinished = true));
  await vi.waitUntil(
    async () => isFinished || (await countBlockedQueries(backend)) > previousCount,
    POLL_OPTIONS,
  );
  return { completion };
}

async function countBlockedQueries({ pool }: Backend): Promise<number> {
  const { rows } = await pool.query(
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}
