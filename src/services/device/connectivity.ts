import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from './types';

export function createConnectivity(apiUrl: string): ConnectivityService {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    // Android's own check tests the internet, not the server, and fails on a local network.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      // isInternetReachable is null until the first check ends; requests need not wait for it.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
