import { timestampSchema, type Store, type SubscriptionStatus } from '@spineout/logic';
import { sql } from 'drizzle-orm';
import { addDays } from '../../clock';
import type { QueryExecutor } from '../../database/connection';
import { runStoreTransaction } from '../../database/store-transaction';
import type { Dependencies } from '../../dependencies';

export interface SubscriptionChange {
  /** Defaults to active, so that a renewal needs only `endsAt`. */
  status?: SubscriptionStatus;
  /** A timestamp, or a date that means the end of that day in the store's time zone. */
  endsAt?: string;
}

export function setSubscription(
  { database, config }: Pick<Dependencies, 'database' | 'config'>,
  storeId: string,
  { status = 'active', endsAt }: SubscriptionChange,
): Promise<Store> {
  return runStoreTransaction(database, storeId, async ({ transaction, unitOfWork }) => {
    const storedRow = await unitOfWork.findRow('stores', storeId);
    if (!storedRow) throw new Error(`no store has id ${storeId}`);

    const store = { ...storedRow, subscriptionStatus: status };
    if (endsAt) {
      store.subscriptionEndsAt = await resolveEndTimestamp(transaction, endsAt, store.timeZone);
      store.graceEndsAt = addDays(store.subscriptionEndsAt, config.graceDays);
      if (!timestampSchema.safeParse(store.graceEndsAt).success) {
        throw new RangeError(
          `endsAt plus GRACE_DAYS must be before the year 10000, received ${endsAt}`,
        );
      }
    }
    unitOfWork.putRow('stores', store);
    return store;
  });
}

async function resolveEndTimestamp(
  executor: QueryExecutor,
  endsAt: string,
  timeZone: string,
): Promise<string> {
  if (endsAt.includes('T')) return new Date(endsAt).toISOString();
  const { rows } = await executor.execute(
    sql`select (${endsAt}::date + time '23:59:59.999') at time zone ${timeZone} as end_of_day`,
  );
  return new Date(String(rows[0]?.end_of_day)).toISOString();
}
