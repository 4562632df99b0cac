import { StackActions, useNavigation } from '@react-navigation/native';
import type { Count } from '@spineout/logic';
import { useAction, type Action } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { buildStatusUpdate } from './count-mutations';

interface CountNavigation {
  replaceScreen: (routeName: 'CountSession' | 'CountReview') => void;
  /** Sets the status, then shows the screen that belongs to it. */
  changeStatus: Action<[status: 'open' | 'review']>;
}

/** Switches screens by replacing, because a covered review would read every line after each scan. */
export function useCountNavigation(count: Count): CountNavigation {
  const navigation = useNavigation();
  const { executeMutations } = useSession();

  function replaceScreen(routeName: 'CountSession' | 'CountReview'): void {
    navigation.dispatch(StackActions.replace(routeName, { countId: count.id }));
  }

  const changeStatus = useAction(async (status: 'open' | 'review') => {
    if (status !== count.status) await executeMutations([buildStatusUpdate(count, status)]);
    replaceScreen(status === 'open' ? 'CountSession' : 'CountReview');
  });
  return { replaceScreen, changeStatus };
}
