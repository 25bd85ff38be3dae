import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from './types';

export function createConnectivity(apiUrl: string): ConnectivityService {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    // Android's own check tests the internet, not the server, and fails on a local network.
    useNativeReachability: false,
  });
  // A suspended app misses network changes, and a reachability check that was in flight fails on resume.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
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
