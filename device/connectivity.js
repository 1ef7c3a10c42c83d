import { configure, refresh } from '@react-native-community/netinfo';

export function createConnectivity() {
  // The default reachability check sends requests to a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return {
    /** An unknown state (`isConnected: null`) counts as online, so the request is attempted. */
    isOnline: async () => (await refresh()).isConnected !== false,
  };
}
