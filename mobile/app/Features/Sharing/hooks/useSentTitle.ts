import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useServices } from '@Hooks/useServices';

import type { SendMethod } from '../types';

const TEXT = SLOT_MESSAGE_TEXT.sent;

/** The title claims a send only where the platform has reported one. */
export function useSentTitle(): (method: SendMethod) => string {
  const isOnline = useIsOnline();
  const { share } = useServices();
  return (method) => {
    if (method === 'share' && !share.reportsOutcome()) return TEXT.unreportedTitle;
    return (isOnline ? TEXT.titles : TEXT.offlineTitles)[method];
  };
}
