import { inArray } from 'drizzle-orm';
import { users } from '../../src/database/schema';
import { runTransaction } from '../../src/database/transaction';
import { DEMO_EMAILS, seedAccounts } from './accounts';
import { seedCatalog } from './catalog';
import { seedCounts } from './counts';
import { seedOrders } from './orders';
import { seedProducts } from './products';
import { seedReturns } from './returns';
import type { SeedContext } from './seed-context';
import { seedStock } from './stock';

/** Creates the demo data in one transaction, unless a demo login exists. */
export async function seedDemoData(context: SeedContext): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const isDemoUser = inArray(users.email, Object.values(DEMO_EMAILS));
    if ((await transaction.$count(users, isDemoUser)) > 0) return;

    const store = await seedAccounts({ ...context, database: transaction });
    await seedCatalog(store);
    await seedProducts(store);
    await seedStock(store);
    await seedOrders(store);
    await seedReturns(store);
    await seedCounts(store);
  });
}
