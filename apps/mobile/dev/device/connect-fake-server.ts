import type { Services } from '@/platform/services';
import { createFakeServer } from '../fake-server';
import type { DeviceStore } from './device-store';

/** Creates a fake server that follows the controls in `store`, and returns its `fetch`. */
export function connectFakeServer(store: DeviceStore): Services['fetch'] {
  const fakeServer = createFakeServer();
  store.subscribe(({ subscriptionStatus, forcedFailure }, previousState) => {
    fakeServer.setFailure(forcedFailure);
    if (subscriptionStatus !== previousState.subscriptionStatus) {
      fakeServer.setSubscriptionStatus(subscriptionStatus);
    }
  });
  return fakeServer.fetch;
}
