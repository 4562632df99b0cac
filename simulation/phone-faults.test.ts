import { describe, expect, it } from 'vitest';
import { createDirectClient } from './support/accounts';
import { startHttpServer } from './support/backend';
import { startCountingPhone } from './support/counting-phone';
import type { Phone } from './support/phone';

/** SQLite fails a write that needs more pages with SQLITE_FULL, as it does on a full disk. */
function setMaxPageCount({ database }: Phone, pageCount: number) {
  return database.read((executor) => executor.execute(`PRAGMA max_page_count = ${pageCount}`));
}

function startHtmlProxy(status: number) {
  return startHttpServer((_request, response) => {
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>');
  });
}

describe('a full disk', () => {
  it('fails a write and stores no part of it', async () => {
    const { phone, scanCopies, readCountState } = await startCountingPhone();
    await scanCopies(1);
    await setMaxPageCount(phone, 1);

    await expect(scanCopies(500)).rejects.toThrow('database or disk is full');

    expect(await readCountState()).toEqual({ phoneQty: 1, serverQty: 0, outboxItemCount: 1 });
  });

  it('permits writes again once there is space', async () => {
    const { phone, runCycle, scanCopies, readCountState } = await startCountingPhone();
    await setMaxPageCount(phone, 1);
    await Promise.allSettled([scanCopies(500)]);
    await setMaxPageCount(phone, 1_000_000);

    await scanCopies(500);
    await runCycle();

    expect(await readCountState()).toEqual({ phoneQty: 500, serverQty: 500, outboxItemCount: 0 });
  });
});

it.each([
  ['fails', false],
  ['stops the app', true],
])('counts a scan once whichever storage step of its sync %s', async (_title, isProcessStopped) => {
  const { phone, runCycle, scanCopies, readCountState } = await startCountingPhone();

  let hasFailed = true;
  for (let stepIndex = 0; hasFailed; stepIndex++) {
    await scanCopies(1);
    hasFailed = await phone.storage.runWithFault({ stepIndex, isProcessStopped }, runCycle);
    if (isProcessStopped) await phone.restartApp();
    await runCycle();

    const scanCount = stepIndex + 1;
    expect(await readCountState()).toEqual({
      phoneQty: scanCount,
      serverQty: scanCount,
      outboxItemCount: 0,
    });
  }
});

describe('a proxy or captive portal that answers with HTML', () => {
  it.each([
    [200, 'unreachable'],
    [401, 'unreachable'],
    [403, 'unreachable'],
    [502, 'server_error'],
    [511, 'unreachable'],
  ])('is reported for status %d as %s', async (status, code) => {
    const api = createDirectClient(await startHtmlProxy(status));

    await expect(api.GET('/sync')).rejects.toMatchObject({ code });
  });

  it('leaves the scans for a later cycle to send', async () => {
    const { runCycle, scanCopies, readCountState } = await startCountingPhone();
    const proxyUrl = await startHtmlProxy(200);
    await runCycle(proxyUrl);
    await scanCopies(3);
    await runCycle(proxyUrl);

    await runCycle();

    expect(await readCountState()).toEqual({ phoneQty: 3, serverQty: 3, outboxItemCount: 0 });
  });
});
