import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/cli/admin.ts', 'src/cli/migrate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The logic package is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@spineout/logic'),
  logLevel: 'info',
});
