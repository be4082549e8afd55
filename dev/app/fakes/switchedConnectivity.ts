import type { Connectivity } from '@Types/services';
import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { Observable } from '../state/observable';

/**
 * Reports `connectivity`, except that there is no connection while `isOffline` is set. A change in
 * one of `syncTriggers` repeats the report, which makes the app sync.
 */
export function createSwitchedConnectivity(
  connectivity: Connectivity,
  isOffline: Observable<boolean>,
  syncTriggers: Pick<Observable<unknown>, 'subscribe'>[],
): Connectivity {
  return {
    subscribe(listener) {
      let isDeviceConnected = true;
      const reportState = (): void => listener(isDeviceConnected && !isOffline.getValue());
      const subscriptions = [
        ...[isOffline, ...syncTriggers].map(({ subscribe }) => subscribe(reportState)),
        connectivity.subscribe((isConnected) => {
          isDeviceConnected = isConnected;
          reportState();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Fails each request that starts while `isOffline` is set, as a phone without a network does. */
export function createSwitchedAdapter(isOffline: Observable<boolean>): AxiosAdapter {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  return (config) =>
    isOffline.getValue()
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
      : sendRequest(config);
}
