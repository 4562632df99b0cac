import { DrizzleQueryError } from 'drizzle-orm';
import { parseArgs } from 'node:util';
import type { Command, CommandContext } from '../../cli/command';
import { runTransaction } from '../../database/transaction';
import { readFeed } from './read-feed';
import { writeCatalog, type FeedSummary } from './write-catalog';

const PROGRESS_INTERVAL_RECORD_COUNT = 100_000;

export const catalogCommands: Command[] = [
  {
    name: 'catalog import',
    usage: '[--encoding <name>] <file>...',
    description:
      'Adds ONIX 2.1 and 3.0 feeds, spreadsheets and Open Library dumps to the book lookup.\nA file may be gzipped. Each file is imported completely or not at all.',
    async run(context, args) {
      const options = { encoding: { type: 'string' } } as const;
      const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
      if (positionals.length === 0) throw new Error('at least one <file> is required');
      for (const path of positionals) await importFile(context, path, values.encoding);
    },
  },
];

async function importFile(
  { database, output }: CommandContext,
  path: string,
  encoding: string | undefined,
): Promise<void> {
  function reportProgress(recordCount: number): void {
    if (recordCount % PROGRESS_INTERVAL_RECORD_COUNT === 0)
      output.log(`${path}: ${recordCount} records read`);
  }

  try {
    const summary = await runTransaction(database, async (transaction) =>
      writeCatalog(transaction, await readFeed(path, encoding), reportProgress),
    );
    output.log(`${path}: ${formatSummary(summary)}`);
  } catch (error) {
    // The message of a DrizzleQueryError contains a whole batch of records.
    const reason = error instanceof DrizzleQueryError ? error.cause : error;
    const message = reason instanceof Error ? reason.message : String(reason);
    throw new Error(`${path} was not imported: ${message}`, { cause: error });
  }
}

function formatSummary({ bookCount, authorCount, skippedCountsByReason }: FeedSummary): string {
  const parts = [`books ${bookCount}`];
  if (authorCount > 0) parts.push(`authors ${authorCount}`);
  for (const [reason, count] of skippedCountsByReason) parts.push(`skipped ${count} (${reason})`);
  return parts.join(', ');
}
