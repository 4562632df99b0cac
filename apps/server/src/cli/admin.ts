import { systemClock } from '../clock';
import { runMain } from '../run-main';
import { runCommandLine } from './command-line';

await runMain(() =>
  runCommandLine(process.argv.slice(2), {
    environment: process.env,
    clock: systemClock,
    output: console,
  }),
);
