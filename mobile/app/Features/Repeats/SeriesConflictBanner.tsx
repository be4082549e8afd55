import { Banner } from '@Components/Banner';
import { REPEAT_TEXT } from '@Constants/Text/repeats';
import { type EventFields, findSeriesConflicts, formatDate, getSeriesHorizon } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

type SeriesConflictBannerProps = {
  firstTimes: Pick<EventFields, 'start' | 'end' | 'allDay'>;
  rule: string;
  eventId?: string;
};

/** Warns of the conflicts that a new series has after its first occurrence. */
export function SeriesConflictBanner({
  firstTimes: { start, end, allDay },
  rule,
  eventId,
}: SeriesConflictBannerProps): ReactElement | null {
  const records = useRecords();
  const user = useUser();
  const maxDate = getSeriesHorizon(useNow());
  // Deferred, since a daily rule checks a year of dates.
  const series = useDeferredValue(
    useMemo(() => ({ start, end, allDay, rule }), [start, end, allDay, rule]),
    null,
  );
  const [conflict, ...others] = useMemo(
    () =>
      series
        ? findSeriesConflicts(records, series, {
            rule: series.rule,
            maxDate,
            ignoredEventId: eventId,
          })
        : [],
    [records, series, maxDate, eventId],
  );
  if (!conflict) return null;
  const date = formatDate(conflict.date, user);
  return (
    <Banner tone="warning" text={REPEAT_TEXT.conflict(conflict.item.title, date, others.length)} />
  );
}
