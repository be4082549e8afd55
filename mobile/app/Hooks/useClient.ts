import { ClientContext, useRequiredContext } from '@Contexts/appContexts';
import type { Client } from '@Store/client';

export function useClient(): Client {
  return useRequiredContext(ClientContext);
}
