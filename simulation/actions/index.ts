import { MutationError } from '@spineout/logic';
import { countEvent, type Simulation } from '../support/simulation';
import { UnavailableActionError } from './action-context';
import { countActions } from './counts';
import { customerOrderActions } from './customer-orders';
import { importActions } from './imports';
import { productActions } from './products';
import { purchaseOrderActions } from './purchase-orders';
import { receiptActions } from './receipts';
import { settingsActions } from './settings';
import { stockActions } from './stock';
import { supplierReturnActions } from './supplier-returns';
import { syncPanelActions } from './sync-panel';

const ACTIONS = [
  ...productActions,
  ...stockActions,
  ...countActions,
  ...settingsActions,
  ...purchaseOrderActions,
  ...receiptActions,
  ...customerOrderActions,
  ...supplierReturnActions,
  ...importActions,
  ...syncPanelActions,
];

export const ACTION_DURATION_MS = 5_000;

/** Returns false if the action was not possible on the chosen phone. */
export async function attemptRandomAction(simulation: Simulation): Promise<boolean> {
  const { random, clients, backend } = simulation;
  const performAction = random.pickWeighted(ACTIONS);
  try {
    await performAction({ ...simulation, ...random.pickItem(clients) });
    countEvent(simulation, `action.${performAction.name}`);
    return true;
  } catch (error) {
    const isRefusedByRule = error instanceof MutationError && error.code !== 'invalid_item';
    if (isRefusedByRule || error instanceof UnavailableActionError) return false;
    throw error;
  } finally {
    backend.clock.timeMs += ACTION_DURATION_MS;
  }
}
