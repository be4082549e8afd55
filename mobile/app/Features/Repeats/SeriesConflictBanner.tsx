import { Banner } from '@Components/Banner';
import { REPEAT_TEXT } from '@Constants/Text/repeats';
import {
  diffEventFields,
  type EventFields,
  findRevisionConflicts,
  findSeriesConflicts,
  findSeriesMember,
  formatDate,
  getMemberRule,
  getSeriesHorizon,
  hasChanges,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

type SeriesConflictBannerProps = {
  /** A new series' first occurrence, or the edited occurrence of a stored one. */
  firstTimes: Pick<EventFields, 'start' | 'end' | 'allDay'>;
  rule: string;
  eventId?: string;
};

/** Warns of the conflicts that a busy series would have on its other dates. */
export function SeriesConflictBanner({
  firstTimes: { start, end, allDay },
  rule,
  eventId,
}: SeriesConflictBannerProps): ReactElement | null {
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  // Deferred, since a daily rule checks a year of dates.
  const series = useDeferredValue(
    useMemo(() => ({ times: { start, end, allDay }, rule }), [start, end, allDay, rule]),
    null,
  );
  const event = records.event.get(eventId ?? '');
  const [conflict, ...others] = useMemo(() => {
    if (!series) return [];
    const member = findSeriesMember(records, event);
    if (!event || !member) {
      const options = {
        rule: series.rule,
        maxDate: getSeriesHorizon(now),
        ignoredEventId: eventId,
      };
      return findSeriesConflicts(records, series.times, options);
    }
    const changes = {
      ...diffEventFields(event, { ...series.times, busy: true }),
      ...(series.rule !== getMemberRule(member) && { recurrence: series.rule }),
    };
    return hasChanges(changes) ? findRevisionConflicts(records, event, changes, now) : [];
  }, [records, series, now, event, eventId]);
  if (!conflict) return null;
  const text = REPEAT_TEXT.conflict(
    conflict.item.title,
    formatDate(conflict.date, user),
    others.length,
  );
  return (
    <Banner
      tone="warning"
      text={event?.seriesId ? REPEAT_TEXT.formatRevisionConflict(text) : text}
    />
  );
}
