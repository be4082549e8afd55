import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { getHoldExpiry, type Interval } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { formatHoldExpiry } from './formatHoldExpiry';
import { StatusLine } from './StatusLine';

type HoldLineProps = { selectedSlots: readonly Interval[]; holdsSlots: boolean };

const TEXT = SLOT_MESSAGE_TEXT.hold;

export function HoldLine({ selectedSlots, holdsSlots }: HoldLineProps): ReactElement {
  const user = useUser();
  const now = useNow();
  if (selectedSlots.length === 0)
    return <StatusLine icon="gesture-tap" text={SLOT_MESSAGE_TEXT.noSelection} />;
  if (!holdsSlots) {
    return (
      <StatusLine icon="lock-open-variant-outline" text={TEXT.formatOff(selectedSlots.length)} />
    );
  }
  const expiry = formatHoldExpiry(getHoldExpiry(now, user), selectedSlots, user);
  return <StatusLine icon="lock-clock" text={TEXT.formatOn(selectedSlots.length, expiry)} />;
}
