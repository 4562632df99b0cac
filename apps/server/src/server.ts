import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app';
import type { Dependencies } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than a proxy's idle timeout, so that a proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Listens until SIGINT or SIGTERM, then finishes open requests and closes the database pool. */
export async function startServer(dependencies: Dependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  server.listen(config.port, config.host);
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'server listening');

  function stopServer(signal: NodeJS.Signals): void {
    if (!server.listening) return;
    logger.info({ signal }, 'server stopping');
    server.close(() => void database.$client.end());
    // A connection with an open request becomes idle later, and would delay the close.
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
}
