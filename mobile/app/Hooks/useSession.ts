import type { Client } from '@Store/client';
import type { AuthState } from '@Store/store';

import { useAppSelector } from './useAppSelector';
import { useClient } from './useClient';

export function useSession(): AuthState & Pick<Client, 'signIn' | 'signOut'> {
  const { signIn, signOut } = useClient();
  return { ...useAppSelector((state) => state.auth), signIn, signOut };
}
