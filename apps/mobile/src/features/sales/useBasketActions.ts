import type { Product } from '@spineout/logic';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import { useAction, type Action } from '@/features/errors/useAction';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useFormatters } from '@/features/format/FormattersProvider';
import { changeLineQty } from '@/features/orders/quantities';
import { useRecordMovements } from '@/features/stock/useRecordMovements';
import { useShowToast } from '@/state/AppStoresContext';
import { EMPTY_BASKET, useUpdateBasket, type Basket } from './basket-hooks';
import {
  calculateSaleTotals,
  countSaleItems,
  mergeSaleLines,
  type SaleLine,
  type SaleMode,
} from './sale-lines';

interface BasketActions {
  /** Resolves when the copy is saved. */
  addProduct: (product: Product) => Promise<void>;
  changeQty: (line: SaleLine, delta: number) => void;
  changeMode: (mode: SaleMode) => void;
  /** Empties the basket, and offers to restore `clearedBasket`. */
  clearBasket: (clearedBasket: Basket) => void;
  recordBasket: Action<[]>;
}

export function useBasketActions(): BasketActions {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const showError = useErrorToast();
  const updateBasket = useUpdateBasket();
  const recordMovements = useRecordMovements();

  function updateLines(getLines: (lines: SaleLine[]) => SaleLine[]): Promise<void> {
    return updateBasket(({ mode, lines }) => ({ mode, lines: getLines(lines) }));
  }

  /** Keeps the lines added since only if their mode is the same, so no sale becomes a refund. */
  function restoreBasket({ mode, lines }: Basket): Promise<void> {
    return updateBasket((basket) => ({
      mode,
      lines: basket.mode === mode ? mergeSaleLines([...lines, ...basket.lines]) : lines,
    }));
  }

  const clearBasket = useAction(async (clearedBasket: Basket) => {
    await updateLines(() => []);
    showToast({
      message: t('sales.cleared'),
      action: {
        label: t('common.undo'),
        onPress: () => void restoreBasket(clearedBasket).catch(showError),
      },
    });
  });

  async function recordLines({ mode, lines }: Basket): Promise<Basket> {
    if (lines.length === 0) return EMPTY_BASKET;
    const total = formatMoney(calculateSaleTotals(lines).total);
    await recordMovements(
      lines.map(({ id, qty, movementId }) => ({
        id: movementId,
        productId: id,
        delta: mode === 'sale' ? -qty : qty,
        reason: 'sale_adjust',
      })),
      t(`sales.${mode}.done`, { count: countSaleItems(lines), total }),
    );
    return EMPTY_BASKET;
  }

  return {
    addProduct: (product) =>
      updateLines((lines) =>
        mergeSaleLines([{ ...product, qty: 1, movementId: uuidV7() }, ...lines]),
      ),
    changeQty: (line, delta) =>
      void updateLines((lines) => changeLineQty(lines, line.id, delta)).catch(showError),
    changeMode: (mode) => void updateBasket(({ lines }) => ({ mode, lines })).catch(showError),
    clearBasket: clearBasket.run,
    recordBasket: useAction(() => updateBasket(recordLines)),
  };
}
