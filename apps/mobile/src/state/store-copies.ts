import { getDatabaseFileName, openMemberDatabase } from '@/database/open-database';
import type { Services, SettingsStorage } from '@/platform/services';
import { deleteCheckpoint } from '@/sync/checkpoint';
import { deleteBasket } from './saved-basket';

const STORE_IDS_KEY = 'store-ids-by-member-id';

/** Records that the database of `memberId` on this phone holds a copy of `storeId`. */
export async function registerStoreCopy(
  storage: SettingsStorage,
  memberId: string,
  storeId: string,
): Promise<void> {
  const storeIds = await loadStoreIds(storage);
  await saveStoreIds(storage, storeIds.set(memberId, storeId));
}

/** Deletes the saved data of `memberId`, and of every member of the same store. */
export async function deleteStoreCopies(services: Services, memberId: string): Promise<void> {
  const storeIds = await loadStoreIds(services.settingsStorage);
  const storeId = storeIds.get(memberId);
  const storeMemberIds = [...storeIds.keys()].filter((id) => storeIds.get(id) === storeId);
  for (const id of new Set([memberId, ...storeMemberIds])) {
    await deleteMemberDatabase(services, id);
    await deleteBasket(services.settingsStorage, id);
    storeIds.delete(id);
  }
  await saveStoreIds(services.settingsStorage, storeIds);
}

async function deleteMemberDatabase(
  { databaseDriver, settingsStorage }: Services,
  memberId: string,
): Promise<void> {
  // The checkpoint's key is in the database. A database that does not open is still deleted.
  const database = await openMemberDatabase(databaseDriver, memberId).catch(() => null);
  await database?.close();
  await databaseDriver.deleteDatabase(getDatabaseFileName(memberId));
  if (database) await deleteCheckpoint(settingsStorage, database.id);
}

async function loadStoreIds(storage: SettingsStorage): Promise<Map<string, string>> {
  const json = await storage.getItem(STORE_IDS_KEY);
  return new Map(JSON.parse(json ?? '[]') as [memberId: string, storeId: string][]);
}

function saveStoreIds(storage: SettingsStorage, storeIds: Map<string, string>): Promise<void> {
  return storage.setItem(STORE_IDS_KEY, JSON.stringify([...storeIds]));
}
