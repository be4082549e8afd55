import {
  buildWidgetTimeline,
  getDateRangeInterval,
  getDayInterval,
  getEntryAt,
  getTimelineEnd,
  getUser,
  getWorkDate,
  getWorkDay,
  getWorkPeriodOnDate,
  listDates,
  listScheduleItems,
  type RecordSet,
  toLocalDate,
  type User,
  WIDGET_SNAPSHOT_VERSION,
  type WidgetEntry,
  type WidgetSnapshot,
} from '@daylark/core';
import { getAgendaPriority, isAgendaItem } from '@Utils/agendaItems';

import { createPromptEntry, toWidgetEntry } from './widgetEntries';
import { addSessionLabel } from './widgetItems';

/** Tomorrow evening's entry looks one day further. */
const LOADED_DAY_COUNT = 3;

/** Bounds the payload for the watch. A longer timeline becomes out of date earlier. */
const MAX_ENTRY_COUNT = 100;

export const SIGNED_OUT_SNAPSHOT: WidgetSnapshot = {
  version: WIDGET_SNAPSHOT_VERSION,
  userId: null,
  isLiveActivityEnabled: false,
  entries: [createPromptEntry('signedOut', 0)],
};

/** The ends of working hours and of days, when the wording changes although no item does. */
function listDayBoundaries(user: User, now: number): number[] {
  const { timeZone } = user;
  return listDates(getWorkDate(now, user), LOADED_DAY_COUNT).flatMap((date) => [
    getWorkPeriodOnDate(getWorkDay(date, user)).end,
    getDayInterval(date, timeZone).end,
  ]);
}

function omitRepeatedEntries(entries: WidgetEntry[]): WidgetEntry[] {
  const keys = entries.map(({ start, ...content }) => JSON.stringify(content));
  return entries.filter((_entry, index) => keys[index] !== keys[index - 1]);
}

export function buildWidgetSnapshot(
  records: RecordSet,
  { now, isLiveActivityEnabled }: { now: number; isLiveActivityEnabled: boolean },
): WidgetSnapshot {
  const user = getUser(records);
  const { timeZone } = user;
  const range = getDateRangeInterval(toLocalDate(now, timeZone), LOADED_DAY_COUNT, timeZone);
  // Hidden busy time is kept, or a widget would call it free.
  const items = listScheduleItems(records, range)
    .filter((item) => (item.visible || item.busy) && isAgendaItem(item))
    .map((item) => addSessionLabel(records, item));
  const timeline = buildWidgetTimeline({ now, timeZone, items, getPriority: getAgendaPriority });
  const timelineEnd = getTimelineEnd(now, timeZone);
  const startTimes = [
    ...new Set([...timeline.map(({ start }) => start), ...listDayBoundaries(user, now)]),
  ]
    .filter((time) => time >= now && time < timelineEnd)
    .sort((first, second) => first - second);
  const entries = startTimes
    .slice(0, MAX_ENTRY_COUNT)
    .map((start) => toWidgetEntry({ ...getEntryAt(timeline, start), start }, items, user));

  return {
    version: WIDGET_SNAPSHOT_VERSION,
    userId: user.id,
    isLiveActivityEnabled,
    entries: [
      ...omitRepeatedEntries(entries),
      createPromptEntry('outdated', startTimes[MAX_ENTRY_COUNT] ?? timelineEnd),
    ],
  };
}
