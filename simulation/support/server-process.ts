import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

/** Runs the server's production entry point in a process of its own, until the test ends. */
export async function startServerProcess(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: new URL('../../apps/server', import.meta.url),
    env: { DATABASE_URL: databaseUrl, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');

  async function killProcess(): Promise<void> {
    child.kill('SIGKILL');
    await exitEvent;
  }
  onTestFinished(killProcess);

  for await (const logLine of createInterface(child.stdout)) {
    const { address } = JSON.parse(logLine) as { address?: AddressInfo };
    if (address) return { url: `http://127.0.0.1:${address.port}`, killProcess };
  }
  throw new Error('server process exited before it logged its address');
}
