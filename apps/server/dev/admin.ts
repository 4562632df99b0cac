import { runCommandLine } from '../src/cli/command-line';
import { systemClock } from '../src/clock';
import { runMain } from '../src/run-main';
import { devEnvironment } from './environment';

await runMain(() =>
  runCommandLine(process.argv.slice(2), {
    environment: devEnvironment,
    clock: systemClock,
    output: console,
  }),
);
