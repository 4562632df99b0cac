import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { describe, expect, it } from 'vitest';
import { listRowDifferences } from './invariants/replicas';
import { readServerRows } from './invariants/server-rows';
import type { Backend } from './support/backend';
import { startCountingPhone } from './support/counting-phone';
import { runUntilBlocked, runWithLock } from './support/database-locks';
import { createBackup, dropConnections } from './support/database-operations';
import { startServerProcess } from './support/server-process';

/** Calls `injectFault` when the push has stored its results and waits to write its count line. */
async function interruptPush(
  backend: Backend,
  runCycle: () => Promise<Error | null>,
  injectFault: () => Promise<void>,
) {
  return runWithLock(backend, 'LOCK count_lines IN SHARE MODE', async () => {
    const { completion } = await runUntilBlocked(backend, runCycle);
    await injectFault();
    return completion;
  });
}

describe('a server that is killed during a push', () => {
  it('leaves the scans for another instance to apply once', async () => {
    const { backend, runCycle, scanCopies, readCountState } = await startCountingPhone();
    const { url, killProcess } = await startServerProcess(backend.databaseUrl);
    await scanCopies(3);

    const error = await interruptPush(backend, () => runCycle(url), killProcess);
    await runCycle();

    expect(error).toMatchObject({ code: 'unreachable' });
    expect(await readCountState()).toEqual({ phoneQty: 3, serverQty: 3, outboxItemCount: 0 });
  });
});

describe('dropped database connections', () => {
  it('fail a running push, whose retry applies the scans once', async () => {
    const { backend, runCycle, scanCopies, readCountState } = await startCountingPhone();
    await scanCopies(3);

    const error = await interruptPush(backend, runCycle, () =>
      dropConnections(backend.databaseUrl, "wait_event_type = 'Lock'"),
    );
    await runCycle();

    expect(error).toMatchObject({ code: 'server_error' });
    expect(await readCountState()).toEqual({ phoneQty: 3, serverQty: 3, outboxItemCount: 0 });
  });

  it('are replaced without a failed request if they were idle', async () => {
    const { backend, runCycle, scanCopies } = await startCountingPhone();
    await scanCopies(3);

    await dropConnections(backend.databaseUrl);

    expect(await runCycle()).toBeNull();
  });
});

describe('a restore from backup followed by sync reset', () => {
  it('keeps the scans of the backup and the unsent scans', async () => {
    const { backend, runCycle, scanCopies, readCountState } = await startCountingPhone();
    await scanCopies(1);
    await runCycle();
    const restoreBackup = await createBackup(backend.databaseUrl);
    await scanCopies(10);
    await runCycle();
    await scanCopies(100);

    await restoreBackup();
    await backend.runCommand('sync reset');
    await runCycle();

    expect(await readCountState()).toEqual({ phoneQty: 101, serverQty: 101, outboxItemCount: 0 });
  });

  it('removes the rows that the backup lacks from the phone', async () => {
    const { backend, phone, runCycle, scanCopies } = await startCountingPhone();
    const restoreBackup = await createBackup(backend.databaseUrl);
    await phone.syncEngine.replica.executeMutations([buildProductInsert()]);
    await runCycle();
    // Its push returns the store to the cursor's version, so only the reset expires the cursor.
    await scanCopies(1);

    await restoreBackup();
    await backend.runCommand('sync reset');
    await runCycle();

    expect(await listRowDifferences(phone, await readServerRows(backend))).toEqual([]);
  });
});
