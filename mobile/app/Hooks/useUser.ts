import { getUser, type User } from '@daylark/core';

import { useAppSelector } from './useAppSelector';

/** Only for screens behind sign-in, which mount after the user's record has loaded. */
export function useUser(): User {
  return useAppSelector((state) => getUser(state.replica.records));
}
