import type { NetworkMonitor, Services } from '@/platform/services';
import type { DeviceStore } from '../device/device-store';

export function createNetworkMonitor(store: DeviceStore): NetworkMonitor {
  return {
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
      });
    },
  };
}

/** While offline, no request is sent and the response to an in-flight request is lost. */
export function createSwitchableFetch(
  store: DeviceStore,
  serverFetch: Services['fetch'],
): Services['fetch'] {
  function assertOnline(): void {
    if (!store.getState().isOnline) throw new TypeError('Network request failed');
  }

  return async (request) => {
    assertOnline();
    const response = await serverFetch(request);
    assertOnline();
    return response;
  };
}
