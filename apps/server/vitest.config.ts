import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The linked logic package must use the server's copies of its dependencies.
  resolve: { dedupe: ['papaparse', 'uuid', 'zod'] },
  test: {
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/file-setup.ts',
    restoreMocks: true,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
