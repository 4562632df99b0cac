import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { SqlExecutor } from '@/database/local-database';
import { selectRowById } from '@/database/row-reader';
import { findProductById } from '@/features/products/product-queries';
import { useSession } from '@/features/session/SessionContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { SettingsStorage } from '@/platform/services';
import { useServices } from '@/platform/ServicesContext';
import { loadBasket, saveBasket } from '@/state/saved-basket';
import { mergeSaleLines, type SaleLine, type SaleMode } from './sale-lines';

const BASKET_QUERY_KEY = ['basket'];

/** The member's unrecorded sale or refund, which outlives the Sell screen and the app's process. */
export interface Basket {
  mode: SaleMode;
  lines: SaleLine[];
}

export const EMPTY_BASKET: Basket = { mode: 'sale', lines: [] };

type BasketUpdate = (basket: Basket) => Basket | Promise<Basket>;

const updateMutex = new Mutex();

export function useBasket(): UseQueryResult<Basket> {
  const { settingsStorage } = useServices();
  const { memberId } = useSession();
  return useLocalQuery({
    queryKey: BASKET_QUERY_KEY,
    tables: ['products', 'product_aliases'],
    read: (executor) => readBasket(executor, settingsStorage, memberId),
  });
}

/** Updates run one after another, so each of several rapid scans reads the previous result. */
export function useUpdateBasket(): (update: BasketUpdate) => Promise<void> {
  const { settingsStorage } = useServices();
  const { database, memberId } = useSession();
  const queryClient = useQueryClient();
  return (update) =>
    updateMutex.runExclusive(async () => {
      const basket = await database.read((executor) =>
        readBasket(executor, settingsStorage, memberId),
      );
      const { mode, lines } = await update(basket);
      await saveBasket(settingsStorage, memberId, {
        mode,
        lines: lines.map(({ id, qty, movementId }) => ({ productId: id, qty, movementId })),
      });
      void queryClient.invalidateQueries({ queryKey: BASKET_QUERY_KEY });
    });
}

/** Omits lines whose movement exists: the app can stop between recording and saving the basket. */
async function readBasket(
  executor: SqlExecutor,
  storage: SettingsStorage,
  memberId: string,
): Promise<Basket> {
  const savedBasket = await loadBasket(storage, memberId);
  if (!savedBasket) return EMPTY_BASKET;

  const lines: SaleLine[] = [];
  for (const { productId, qty, movementId } of savedBasket.lines) {
    const product = await findProductById(executor, productId);
    const movement = await selectRowById(executor, 'stock_movements', movementId);
    if (product && !movement) lines.push({ ...product, qty, movementId });
  }
  return { mode: savedBasket.mode, lines: mergeSaleLines(lines) };
}
