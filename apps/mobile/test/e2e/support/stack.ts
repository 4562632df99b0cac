import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { createTemporaryDatabase } from './database';
import { startHttpProcess } from './http-process';
import { SetupError } from './setup-error';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../..');
export const SERVER_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../server');

/** Starts the real server on a temporary database, and the preview's production build. */
export async function startStack() {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new SetupError('The server\'s packages are missing. Run "npm ci --prefix apps/server".');
  }
  const PORT = process.env.PORT ?? String(await getPort());
  const PREVIEW_PORT = process.env.PREVIEW_PORT ?? String(await getPort());
  const apiUrl = `http://localhost:${PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;

  const database = await createTemporaryDatabase();
  const cleanupCallbacks = [database.dropDatabase];

  async function startServer() {
    const stopServer = await startHttpProcess({
      directory: SERVER_DIRECTORY,
      script: 'dev',
      environment: { PORT, DATABASE_URL: database.url, REGISTRATIONS_PER_HOUR: '100000' },
      readinessUrl: `${apiUrl}/health`,
    });
    cleanupCallbacks.unshift(stopServer);
  }

  async function startPreview() {
    await promisify(execFile)('npm', ['run', 'preview:build'], { cwd: MOBILE_DIRECTORY });
    const stopPreview = await startHttpProcess({
      directory: MOBILE_DIRECTORY,
      script: 'preview:serve',
      environment: { PORT, PREVIEW_PORT },
      readinessUrl: previewUrl,
    });
    cleanupCallbacks.unshift(stopPreview);
  }

  async function stopStack() {
    for (const cleanUp of cleanupCallbacks) await cleanUp();
  }

  const results = await Promise.allSettled([startServer(), startPreview()]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await stopStack();
    throw failure.reason;
  }
  return { apiUrl, previewUrl, databaseUrl: database.url, stopStack };
}
