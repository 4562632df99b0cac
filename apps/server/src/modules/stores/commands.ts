import {
  getEffectiveSubscriptionStatus,
  idSchema,
  subscriptionStatusSchema,
  timestampSchema,
} from '@spineout/logic';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { parseOptions, type Command, type CommandContext } from '../../cli/command';
import { members, stores, users } from '../../database/schema';
import { purgeDueStores } from './purge';
import { setSubscription } from './subscription';

const subscriptionOptionsSchema = z.object({
  store: idSchema,
  status: subscriptionStatusSchema.optional(),
  'ends-at': z
    .string()
    .refine(
      (text) => z.union([z.iso.date(), timestampSchema]).safeParse(text).success && text >= '1970',
      'must be a date (YYYY-MM-DD) or an ISO 8601 timestamp',
    )
    .optional(),
});

export const storeCommands: Command[] = [
  {
    name: 'store list',
    description: 'Lists every store with its administrators and effective subscription status.',
    run: runStoreList,
  },
  {
    name: 'store purge',
    description: 'Erases every store whose deletion request is due. The server does this hourly.',
    run: runStorePurge,
  },
  {
    name: 'subscription set',
    usage: '--store <id> [--status active|grace|inactive] [--ends-at <date>]',
    description:
      "Changes a subscription. --ends-at without --status also sets the status to active.\n<date> is YYYY-MM-DD (the end of that day in the store's time zone) or a timestamp.",
    run: runSubscriptionSet,
  },
];

async function runStoreList(
  { database, now, output }: CommandContext,
  args: string[],
): Promise<void> {
  parseOptions(args, z.object({}));
  const rows = await database
    .select({ store: stores, adminEmails: sql<string>`string_agg(${users.email}, ', ')` })
    .from(stores)
    .innerJoin(
      members,
      and(eq(members.storeId, stores.id), eq(members.role, 'admin'), members.active),
    )
    .innerJoin(users, eq(users.id, members.userId))
    .groupBy(stores.id)
    .orderBy(stores.name);
  if (rows.length === 0) return output.log('No store is registered.');

  output.table(
    rows.map(({ store, adminEmails }) => ({
      id: store.id,
      name: store.name,
      administrators: adminEmails,
      status: getEffectiveSubscriptionStatus(store, now),
      endsAt: store.subscriptionEndsAt,
      purgeAt: store.purgeAt,
    })),
  );
}

async function runStorePurge(
  { database, now, output }: CommandContext,
  args: string[],
): Promise<void> {
  parseOptions(args, z.object({}));
  const storeIds = await purgeDueStores(database, now);
  output.log([`Stores purged: ${storeIds.length}`, ...storeIds].join('\n'));
}

async function runSubscriptionSet(context: CommandContext, args: string[]): Promise<void> {
  const options = parseOptions(args, subscriptionOptionsSchema);
  const { store: storeId, status, 'ends-at': endsAt } = options;
  if (!status && !endsAt) throw new Error('--status or --ends-at is required');

  const store = await setSubscription(context, storeId, { status, endsAt });
  const effectiveStatus = getEffectiveSubscriptionStatus(store, context.now);
  context.output.log(
    `Effective status: ${effectiveStatus} (stored ${store.subscriptionStatus}, ends ${store.subscriptionEndsAt}, grace ends ${store.graceEndsAt})`,
  );
}
