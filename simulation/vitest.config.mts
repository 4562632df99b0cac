import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('../apps/mobile/src', import.meta.url)) },
    // The app, the server and the logic package run in one process and must share these packages.
    dedupe: ['uuid', 'zod'],
  },
  test: {
    globalSetup: '../apps/server/test/support/global-setup.ts',
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
