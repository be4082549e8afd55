import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@Types/services';

export function createConnectivity(): Connectivity {
  // Sync itself shows whether the API is reachable; NetInfo's own probe would contact Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
