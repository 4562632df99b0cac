import { requireRow, UnitOfWork, type Store } from '@spineout/logic';
import { createRowReader } from '../../database/row-reader';
import type { ActorContext } from '../../database/store-transaction';

/** Reads the actor's store without locking it. */
export function readStore({ database, actor, now }: ActorContext): Promise<Store> {
  const unitOfWork = new UnitOfWork(createRowReader(database, actor.storeId));
  return requireRow({ unitOfWork, actor, now }, 'stores', actor.storeId);
}
