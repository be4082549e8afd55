import { NowContext, useRequiredContext } from '@Contexts/appContexts';

/** Epoch milliseconds, updated at the start of each minute and on return to the foreground. */
export function useNow(): number {
  return useRequiredContext(NowContext);
}
