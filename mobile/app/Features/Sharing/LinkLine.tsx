import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { useIsBookingSuspended } from '@Features/Booking/useIsBookingSuspended';
import type { ReactElement } from 'react';

import type { MessageDraft } from './hooks/useMessageDraft';
import { StatusLine } from './StatusLine';

const TEXT = SLOT_MESSAGE_TEXT.link;

export function LinkLine({ draft }: { draft: MessageDraft }): ReactElement | null {
  const isSuspended = useIsBookingSuspended();
  if (isSuspended && (draft.includesLink || draft.hasEarlierLink))
    return <StatusLine icon="link-variant-off" color="warning" text={TEXT.suspended} />;
  if (draft.includesLink) return <StatusLine icon="link-variant" text={TEXT.included} />;
  if (draft.hasEarlierLink) return <StatusLine icon="link-variant" text={TEXT.earlier} />;
  if (!draft.settings.addsLink) return null;
  return <StatusLine icon="link-variant-off" color="warning" text={TEXT.omitted} />;
}
