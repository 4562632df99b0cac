import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { SetupError } from './setup-error';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    ],
  };
}

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const name of CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new SetupError(
    'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
  );
}
