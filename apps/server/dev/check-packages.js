// Runs before `dev` and `test`, so it must import no package.
import { existsSync } from 'node:fs';
import process from 'node:process';

if (!existsSync(`${import.meta.dirname}/../node_modules/tsx`)) {
  process.stderr.write("The server's packages are missing. Run: npm ci --prefix apps/server\n");
  process.exit(1);
}
