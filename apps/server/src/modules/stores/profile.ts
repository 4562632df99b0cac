import { requireRow, UnitOfWork } from '@spineout/logic';
import { createRowReader } from '../../database/row-reader';
import type { SessionContext } from '../../http/route';
import { requireUser } from '../auth/accounts';
import type { Profile } from './schemas';

export async function getProfile(context: SessionContext): Promise<Profile> {
  const { database, config, actor, now, subscriptionStatus } = context;
  const unitOfWork = new UnitOfWork(createRowReader(database, actor.storeId));
  const member = await requireRow({ unitOfWork, actor, now }, 'members', actor.id);
  const store = await requireRow({ unitOfWork, actor, now }, 'stores', actor.storeId);
  const { email } = await requireUser(database, actor);
  return {
    member,
    store: { ...store, subscriptionStatus },
    email,
    renewalInstructions: config.renewalInstructions,
    renewalUrl: config.renewalUrl,
    serverTime: now,
  };
}
