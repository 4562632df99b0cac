import type { NetworkMonitor } from '@/platform/services';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
