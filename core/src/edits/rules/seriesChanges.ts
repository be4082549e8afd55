import {
  diffEventFields,
  type EventChanges,
  hasChanges,
  mergeEventFields,
  omitEventFields,
} from '../../records/index.ts';
import {
  getMemberRule,
  getOccurrenceId,
  reviseSeries,
  type SeriesMember,
  sliceSegmentsBefore,
  toLocalStart,
} from '../../repeats/index.ts';
import type { CalendarEvent, EventFields, SeriesScope } from '../../schemas/index.ts';
import { addDays, countDaysBetween } from '../../time/index.ts';
import type { EditContext } from '../editContext.ts';
import { setOverriddenEdit, updateOverriddenEdit } from './eventConflicts.ts';
import { patchEvent } from './events.ts';
import {
  deleteOccurrences,
  findOwnFields,
  getMaxEventDate,
  listSeriesEvents,
  saveSeries,
} from './series.ts';
import { syncTasksWithEvent } from './tasks.ts';

type SeriesChange = {
  scope: Exclude<SeriesScope, 'single'>;
  /** Has all of `start`, `end` and `allDay`, or none. */
  changes: EventChanges;
  base: EventFields | undefined;
  rule: string | undefined;
};

/**
 * Changes `event` and the other occurrences in `scope`. As for one event, a field that another
 * writer has changed for the series since `base` keeps that value, and the edit is recorded.
 */
export function changeOccurrences(
  context: EditContext,
  event: CalendarEvent,
  member: SeriesMember,
  { scope, changes, base, rule }: SeriesChange,
): void {
  const { series, date } = member;
  const merge = mergeEventFields(base ?? event, changes, event);
  const overridden = omitEventFields(merge.overridden, findOwnFields(series, event) ?? {});
  const seriesChanges = omitEventFields(
    base ? diffEventFields(base, changes) : changes,
    overridden,
  );
  const getDate = (start: string): string => toLocalStart(start, series.timeZone).firstDate;
  const { start: previousStart } = base ?? event;
  const { start = previousStart } = seriesChanges;
  const nextRule = rule === getMemberRule(member) ? undefined : rule;

  let id = event.id;
  if (nextRule || hasChanges(seriesChanges)) {
    const events = listSeriesEvents(context, series.id);
    const revised = reviseSeries(member, {
      includesEarlier: scope === 'all',
      changes: seriesChanges,
      dayOffset: countDaysBetween(getDate(previousStart), getDate(start)),
      rule: nextRule,
      maxDate: getMaxEventDate(context, series, events),
    });
    saveSeries(context, revised.series, revised.mapDate, events);
    id = getOccurrenceId(series, revised.mapDate(date));
  }

  const target = context.findRecord('event', id);
  if (!target) {
    // The new rule does not match the edited date.
    const events = context.listByField('event', 'seriesId', [series.id]);
    events.sort(
      (left, right) => Number(left.start > right.start) - Number(left.start < right.start),
    );
    context.resultId = (events.find((other) => other.start >= start) ?? events.at(-1))?.id;
    return;
  }
  context.resultId = id;
  patchEvent(context, target, merge.accepted);
  if (merge.accepted.start) syncTasksWithEvent(context, { id: event.id, start });
  const overriddenEdit = updateOverriddenEdit(event.overriddenEdit, merge);
  const isSeriesEdit = overriddenEdit && hasChanges(overridden);
  setOverriddenEdit(context, id, isSeriesEdit ? { ...overriddenEdit, scope } : overriddenEdit);
}

/** Makes `event` the last occurrence, or a single event if no other is left. */
export function stopSeries(
  context: EditContext,
  event: CalendarEvent,
  member: SeriesMember,
  scope: SeriesChange['scope'],
): void {
  const { series, date } = member;
  if (scope === 'following' && series.segments.some(({ firstDate }) => firstDate < date)) {
    const segments = sliceSegmentsBefore(series.segments, addDays(date, 1));
    return saveSeries(context, { ...series, segments });
  }
  deleteOccurrences(context, member, 'all');
  context.putRecord('event', { ...event, isRecurring: false, seriesId: null, seriesDate: null });
}
