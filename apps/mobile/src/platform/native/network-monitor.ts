import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check polls a third-party URL. Sync requests detect an unreachable server.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not prevent a sync attempt.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
