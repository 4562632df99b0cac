import type { MutationContext } from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import { getMatchKey } from '../product-index';

const DEFAULT_LEAD_DAYS = 7;

/** Returns the id of the supplier called `name`, which it creates if the store has none. */
export type SupplierResolver = (name: string) => string;

export async function createSupplierResolver({
  unitOfWork,
  actor,
  createdAt,
}: MutationContext): Promise<SupplierResolver> {
  const suppliers = await unitOfWork.findRows('suppliers', 'storeId', actor.storeId);
  const idsByName = new Map<string, string>();
  for (const { id, name, archived } of suppliers) {
    if (!archived || !idsByName.has(getMatchKey(name))) idsByName.set(getMatchKey(name), id);
  }

  return (name) => {
    const existingId = idsByName.get(getMatchKey(name));
    if (existingId !== undefined) return existingId;

    const id = uuidV7();
    idsByName.set(getMatchKey(name), id);
    unitOfWork.putRow('suppliers', {
      id,
      storeId: actor.storeId,
      name,
      contactNote: null,
      leadDays: DEFAULT_LEAD_DAYS,
      accountNumber: null,
      discountRate: '0',
      archived: false,
      updatedAt: createdAt,
    });
    return id;
  };
}
