import type { Clock, Connectivity } from '@Types/services';

import type { Observable } from '../state/observable';

/** Reports `connectivity`, except that there is no connection while `isOffline` is set. */
export function createSwitchedConnectivity(
  connectivity: Connectivity,
  isOffline: Observable<boolean>,
  clock: Clock,
): Connectivity {
  return {
    subscribe(listener) {
      let isDeviceConnected = true;
      const reportState = (): void => listener(isDeviceConnected && !isOffline.getValue());
      const subscriptions = [
        isOffline.subscribe(reportState),
        // A report makes the app sync, which fetches the results of the jobs that a clock change ran.
        clock.subscribe(reportState),
        connectivity.subscribe((isConnected) => {
          isDeviceConnected = isConnected;
          reportState();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
