import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './stack';
import type { TestStore } from './test-store';

/** Runs the operator's `subscription set` command for `store` with `options`. */
export async function setSubscription(store: TestStore, ...options: string[]) {
  const profile = await store.admin.sendRequest('GET', '/me');
  await promisify(execFile)(
    'npm',
    ['run', 'dev:admin', '--', 'subscription', 'set', '--store', profile.store.id, ...options],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL } },
  );
}
