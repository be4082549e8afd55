import { Banner } from '@Components/Banner';
import { EVENT_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { findConflicts, getEventInterval } from '@daylark/core';
import { formatItemTime } from '@Features/Events/formatScheduleItem';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useMemo } from 'react';

import type { EventTimes } from '../eventTimes';

type ConflictBannerProps = { eventId: string; times: EventTimes };

/** A warning only: an overlapping event can still be saved. */
export function ConflictBanner({ eventId, times }: ConflictBannerProps): ReactElement | null {
  const records = useRecords();
  const user = useUser();
  const { start, end } = getEventInterval(times, user.timeZone);
  const [conflict, ...others] = useMemo(
    () => (start < end ? findConflicts(records, { start, end }, { ignoredEventId: eventId }) : []),
    [records, start, end, eventId],
  );
  if (!conflict) return null;
  const text = TEXT.conflict(conflict.title, formatItemTime(conflict, user), others.length);
  return <Banner tone="warning" text={text} />;
}
