import { Banner } from '@Components/Banner';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { formatTimeRange, getEventInterval, listOfferedSlots } from '@daylark/core';
import { PHASE_APPEARANCES } from '@Features/Offers/offerPhase';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useMemo } from 'react';

import type { EventTimes } from '../eventTimes';

/** Information only: an event on an offered slot can still be saved. */
export function OfferedTimeBanner({ times }: { times: EventTimes }): ReactElement | null {
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const { start, end } = getEventInterval(times, user.timeZone);
  const [slot] = useMemo(
    () => (start < end ? listOfferedSlots(records, { range: { start, end }, now }) : []),
    [records, start, end, now],
  );
  if (!slot) return null;
  const text = OFFERS_TEXT.onOffer(slot.offer.label, formatTimeRange(slot, user));
  return <Banner tone="info" icon={PHASE_APPEARANCES.awaiting.icon} text={text} />;
}
