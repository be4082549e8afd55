import type { AxiosInstance } from 'axios';

import { useClient } from './useClient';

/** For calls that need an answer now. Anything that can wait for a connection is an edit. */
export function useApiClient(): AxiosInstance {
  return useClient().api;
}
