import { buildFieldUpdate, type SalesSource } from '@spineout/logic';
import { useAction, type Action } from '@/features/errors/useAction';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';

export function useChangeSalesSource(): Action<[SalesSource]> {
  const { store } = useAccount();
  const { executeMutations } = useSession();
  return useAction(async (salesSource: SalesSource) => {
    if (salesSource === store.salesSource) return;
    const payload = buildFieldUpdate(store, { salesSource });
    await executeMutations([{ table: 'stores', op: 'update', payload }]);
  });
}
