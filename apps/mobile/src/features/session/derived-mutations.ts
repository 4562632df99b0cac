import type { Mutation } from '@spineout/logic';
import { Mutex } from 'async-mutex';
import type { SqlExecutor } from '@/database/local-database';
import type { Session } from '@/state/session';

const derivationMutex = new Mutex();

export type MutationBuilder = (executor: SqlExecutor) => Promise<Mutation[]>;

/**
 * Executes mutations that are built from current rows. Calls run one after another, so that rapid
 * scans and taps each read the result of the previous one.
 */
export function executeDerivedMutations(
  session: Pick<Session, 'database' | 'executeMutations'>,
  buildMutations: MutationBuilder,
): Promise<void> {
  return derivationMutex.runExclusive(async () => {
    const mutations = await session.database.read(buildMutations);
    if (mutations.length > 0) await session.executeMutations(mutations);
  });
}
