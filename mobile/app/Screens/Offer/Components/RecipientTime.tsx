import { OFFERS_TEXT } from '@Constants/Text/offers';
import {
  formatDate,
  formatTimeRange,
  getTimeZoneCity,
  type Interval,
  toLocalDate,
} from '@daylark/core';
import { StatusLine } from '@Features/Sharing/StatusLine';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

type RecipientTimeProps = { slot: Interval; timeZone: string | null };

/** `slot` in the recipient's zone, which is how their answer usually names it. */
export function RecipientTime({ slot, timeZone }: RecipientTimeProps): ReactElement | null {
  const user = useUser();
  if (!timeZone || timeZone === user.timeZone) return null;
  const date = toLocalDate(slot.start, timeZone);
  const range = formatTimeRange(slot, { timeZone, clockFormat: user.clockFormat });
  const time =
    date === toLocalDate(slot.start, user.timeZone) ? range : `${formatDate(date, user)}, ${range}`;
  return (
    <StatusLine
      icon="earth"
      text={OFFERS_TEXT.option.recipientTime(time, getTimeZoneCity(timeZone))}
    />
  );
}
