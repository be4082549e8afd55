import { selectIsOnline } from '@Store/selectors';

import { useAppSelector } from './useAppSelector';

/** False when the device has no network or the latest sync got no response. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
