import { ServicesContext, useRequiredContext } from '@Contexts/appContexts';
import type { Services } from '@Types/services';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
