import {
  type DraftConflict,
  type DraftEventTimes,
  findConflicts,
  getEventInterval,
  getUser,
  listHolds,
  MINUTE_MS,
  toInstantRange,
} from '@daylark/core';

import { TEXT } from '../text.ts';
import type { ResolutionContext } from './resolution.ts';

const MAX_CONFLICT_COUNT = 20;

/** What stands in the way of an event at `times`. */
export function checkEventTimes(
  { records, now }: ResolutionContext,
  times: DraftEventTimes,
  ignoredEventId?: string,
): { conflicts: DraftConflict[]; notices: string[] } {
  const range = getEventInterval(times, getUser(records).timeZone);
  const conflicts = findConflicts(records, range, { ignoredEventId })
    .slice(0, MAX_CONFLICT_COUNT)
    .map((item) => {
      const { start, end } = item.event ?? toInstantRange(item);
      return { id: item.id, title: item.title, start, end, allDay: item.allDay };
    });
  const notices: string[] = [];
  if ((times.allDay ? range.end : range.start + MINUTE_MS) <= now) notices.push(TEXT.pastTime);
  if (listHolds(records, { range, now }).length > 0) notices.push(TEXT.heldTime);
  return { conflicts, notices };
}
