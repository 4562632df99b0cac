import type { Mutation } from '@spineout/logic';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';

interface MovementRequest {
  /** Generated if omitted. */
  id?: string;
  productId: string;
  delta: number;
  reason: 'sale_adjust' | 'manual';
  note?: string | null;
}

/** Returns a function that records movements and confirms them in a toast with Undo. */
export function useRecordMovements(): (
  requests: MovementRequest[],
  message: string,
) => Promise<void> {
  const { t } = useTranslation();
  const { executeMutations, syncEngine } = useSession();
  const showToast = useShowToast();
  const undo = useAction((reversals: Mutation[]) => executeMutations(reversals));

  return async (requests, message) => {
    const occurredAt = syncEngine.clock.createTimestamp();
    const payloads = requests.map((request) => ({ id: uuidV7(), ...request, occurredAt }));
    await executeMutations(
      payloads.map((payload) => ({ table: 'stock_movements', op: 'insert', payload })),
    );

    // A reversal keeps occurredAt, so no count can fall between it and the original.
    const reversals = payloads.map((payload): Mutation => ({
      table: 'stock_movements',
      op: 'insert',
      payload: { ...payload, id: uuidV7(), delta: -payload.delta, refId: payload.id, note: null },
    }));
    showToast({ message, action: { label: t('common.undo'), onPress: () => undo.run(reversals) } });
  };
}
