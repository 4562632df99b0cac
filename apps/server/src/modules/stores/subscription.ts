import { timestampSchema, type Store, type SubscriptionStatus } from '@spineout/logic';
import { DateTime } from 'luxon';
import { addDays } from '../../clock';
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
  return runStoreTransaction(database, storeId, async ({ unitOfWork }) => {
    const storedRow = await unitOfWork.findRow('stores', storeId);
    if (!storedRow) throw new Error(`no store has id ${storeId}`);

    const store = { ...storedRow, subscriptionStatus: status };
    if (endsAt) {
      store.subscriptionEndsAt = resolveEndTimestamp(endsAt, store.timeZone);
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

function resolveEndTimestamp(endsAt: string, timeZone: string): string {
  const time = DateTime.fromISO(endsAt, { zone: timeZone });
  return (endsAt.includes('T') ? time : time.endOf('day')).toJSDate().toISOString();
}
