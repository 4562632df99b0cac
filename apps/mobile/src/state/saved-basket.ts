import type { SettingsStorage } from '@/platform/services';

/** A member's unrecorded sale or refund. It refers to products by id and holds none of their data. */
export interface SavedBasket {
  mode: 'sale' | 'refund';
  lines: { productId: string; qty: number; movementId: string }[];
}

function getStorageKey(memberId: string): string {
  return `basket/${memberId}`;
}

export async function loadBasket(
  storage: SettingsStorage,
  memberId: string,
): Promise<SavedBasket | null> {
  const json = await storage.getItem(getStorageKey(memberId));
  return json === null ? null : (JSON.parse(json) as SavedBasket);
}

export function saveBasket(
  storage: SettingsStorage,
  memberId: string,
  basket: SavedBasket,
): Promise<void> {
  return storage.setItem(getStorageKey(memberId), JSON.stringify(basket));
}

export function deleteBasket(storage: SettingsStorage, memberId: string): Promise<void> {
  return storage.removeItem(getStorageKey(memberId));
}
