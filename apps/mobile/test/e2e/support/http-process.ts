import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { SetupError } from './setup-error';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 100;

interface HttpProcessOptions {
  directory: string;
  script: string;
  environment: Record<string, string>;
  readinessUrl: string;
}

/** Runs an npm script until `readinessUrl` responds. Returns the function that stops it. */
export async function startHttpProcess({
  directory,
  script,
  environment,
  readinessUrl,
}: HttpProcessOptions): Promise<() => Promise<void>> {
  if (await isResponding(readinessUrl)) {
    throw new SetupError(`${readinessUrl} is already in use. Unset PORT and PREVIEW_PORT.`);
  }

  // `detached` creates a process group, so that one signal also reaches npm's child processes.
  const child = spawn('npm', ['run', '--silent', script], {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  const exitEvent = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function killProcessGroup() {
    if (child.pid !== undefined && isRunning()) process.kill(-child.pid, 'SIGKILL');
  }
  process.once('exit', killProcessGroup);

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(readinessUrl))) {
    if (!isRunning() || Date.now() > deadline) {
      killProcessGroup();
      throw new Error(`"npm run ${script}" in ${directory} did not serve ${readinessUrl}`);
    }
    await delay(POLL_INTERVAL_MS);
  }

  return async () => {
    killProcessGroup();
    await exitEvent;
  };
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
