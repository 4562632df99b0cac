import { addDays } from '../../src/clock';
import { acceptInvite, createInvite } from '../../src/modules/invites/invites';
import { registerStore } from '../../src/modules/stores/registration';
import { DEMO_TAX_RATE, STORE_AGE_DAYS, type DemoStore, type SeedContext } from './seed-context';

export const DEMO_PASSWORD = 'spineout-demo';
export const DEMO_EMAILS = {
  admin: 'admin@spineout.example',
  staff: 'staff@spineout.example',
  yenAdmin: 'yen@spineout.example',
};

const REMAINING_SUBSCRIPTION_DAYS = 365;

/** Creates both demo stores, and returns the one that the other seed files fill. */
export async function seedAccounts(context: SeedContext): Promise<DemoStore> {
  const registrationContext = {
    database: context.database,
    config: { ...context.config, trialDays: STORE_AGE_DAYS + REMAINING_SUBSCRIPTION_DAYS },
    now: addDays(context.now, -STORE_AGE_DAYS),
  };
  const manager = { displayName: 'Store manager', password: DEMO_PASSWORD };

  await registerStore(registrationContext, {
    ...manager,
    email: DEMO_EMAILS.yenAdmin,
    storeName: '駅前書店',
    currency: 'JPY',
    defaultTaxRate: '0.1',
    timeZone: 'Asia/Tokyo',
  });

  const admin = await registerStore(registrationContext, {
    ...manager,
    email: DEMO_EMAILS.admin,
    storeName: 'Corner Books',
    currency: 'USD',
    defaultTaxRate: DEMO_TAX_RATE,
    timeZone: 'America/New_York',
  });
  const { inviteCode } = await createInvite({ ...context, actor: admin }, 'staff');
  const staff = await acceptInvite(context, {
    inviteCode,
    displayName: 'Bookseller',
    email: DEMO_EMAILS.staff,
    password: DEMO_PASSWORD,
  });
  return { ...context, admin, staff };
}
