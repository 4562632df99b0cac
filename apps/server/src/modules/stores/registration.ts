import type { Member } from '@spineout/logic';
import { randomUUID } from 'node:crypto';
import { addDays } from '../../clock';
import type { Config } from '../../config';
import type { QueryExecutor } from '../../database/connection';
import { stores } from '../../database/schema';
import { runStoreTransaction } from '../../database/store-transaction';
import { runTransaction } from '../../database/transaction';
import { createAccount } from '../auth/accounts';
import type { RegisterRequest } from './schemas';

/** Creates a store with a trial subscription, and returns its administrator. */
export async function registerStore(
  { database, config, now }: { database: QueryExecutor; config: Config; now: string },
  { storeName, currency, defaultTaxRate, timeZone = 'UTC', ...account }: RegisterRequest,
): Promise<Member> {
  const storeId = randomUUID();
  const subscriptionEndsAt = addDays(now, config.trialDays);

  return runTransaction(database, async (transaction) => {
    await transaction.insert(stores).values({
      id: storeId,
      name: storeName,
      currency,
      defaultTaxRate,
      timeZone,
      subscriptionStatus: 'active',
      subscriptionEndsAt,
      graceEndsAt: addDays(subscriptionEndsAt, config.graceDays),
      updatedAt: now,
    });
    return runStoreTransaction(transaction, storeId, (storeTransaction) =>
      createAccount(storeTransaction, { ...account, storeId, role: 'admin' }),
    );
  });
}
