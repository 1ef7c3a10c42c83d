import { configure, refresh } from '@react-native-community/netinfo';

export function createConnectivity() {
  // The default reachability check sends requests to a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return {
    /** An unknown state (`isConnected: null`) counts as online: the request itself will tell. */
    isOnline: async () => (await refresh()).isConnected !== false,
  };
}
