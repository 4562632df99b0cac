import { buildCountInsert, buildCountScan } from '@spineout/logic/dev/sample-counts';
import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { createApiClient } from '@/api/api-client';
import { REQUEST_TIMEOUT_MS } from './accounts';
import { startBackend } from './backend';
import { startPhone } from './phone';

/** Starts a backend, and one phone that has synced a count of one product. */
export async function startCountingPhone() {
  // A process from `startServerProcess` reads the system clock, and must accept this session.
  const backend = await startBackend(Date.now());
  const [apiUrl] = backend.serverUrls;
  let targetUrl = apiUrl;

  function fetchFromTarget(request: Request): Promise<Response> {
    return fetch(request.url.replace(apiUrl, targetUrl), request);
  }

  const phone = await startPhone({
    account: backend.owner,
    createApi: (token) =>
      createApiClient({ apiUrl, fetch: fetchFromTarget }, { token, timeoutMs: REQUEST_TIMEOUT_MS }),
    getDeviceTimeMs: () => backend.clock.timeMs,
  });

  /** Runs one cycle against `serverUrl`, and returns its error or null. */
  async function runCycle(serverUrl = apiUrl): Promise<Error | null> {
    targetUrl = serverUrl;
    return (await phone.syncEngine.runCycle()).error;
  }

  const product = buildProductInsert();
  const count = buildCountInsert();
  await runCycle();
  await phone.syncEngine.replica.executeMutations([product, count]);
  await runCycle();

  return {
    backend,
    phone,
    runCycle,

    scanCopies(scanCount: number) {
      const buildScan = () => buildCountScan(count.payload.id, product.payload.id);
      return phone.syncEngine.replica.executeMutations(
        Array.from({ length: scanCount }, buildScan),
      );
    },

    async readCountState() {
      const [phoneLine] = await phone.selectRows('count_lines');
      const [serverLine] = await backend.selectRows('count_lines');
      const outboxItemCount = (await phone.readOutbox()).length;
      return { phoneQty: phoneLine?.counted, serverQty: serverLine?.counted, outboxItemCount };
    },
  };
}
