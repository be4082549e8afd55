import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@Types/services';
import { AppState } from 'react-native';

export function createConnectivity(): Connectivity {
  // Sync itself shows whether the API is reachable; NetInfo's own probe would contact Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happens in the background, and a stale "offline" would stop sync.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
