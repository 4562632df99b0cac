import { unwrapQueryError } from './database/errors';

/** Runs an entry point. A failure prints its message without a stack trace and exits with 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(unwrapQueryError(error).message);
    process.exit(1);
  }
}
