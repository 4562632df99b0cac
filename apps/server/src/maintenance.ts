import { lte } from 'drizzle-orm';
import { invites, signInCodes } from './database/schema';
import type { Dependencies } from './dependencies';
import { purgeDueStores } from './modules/stores/purge';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

export function scheduleMaintenance(dependencies: Dependencies): void {
  const logError = (error: unknown): void =>
    dependencies.logger.error({ error }, 'maintenance failed');
  setInterval(
    () => void runMaintenance(dependencies).catch(logError),
    MAINTENANCE_INTERVAL_MS,
  ).unref();
}

/**
 * Safe to run on several instances at once. Expired sessions are kept: if their store is purged,
 * their tokens must still answer `store_deleted`.
 */
export async function runMaintenance({ database, clock, logger }: Dependencies): Promise<void> {
  const now = clock.getTimestamp();
  await database.delete(invites).where(lte(invites.expiresAt, now));
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  for (const storeId of await purgeDueStores(database, now)) {
    logger.info({ storeId }, 'store purged');
  }
}
