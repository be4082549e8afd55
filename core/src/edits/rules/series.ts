import {
  computeChecksum,
  diffEventFields,
  type EventChanges,
  getUser,
  hasEventFields,
  pickEventFields,
} from '../../records/index.ts';
import {
  applyRuleToSegments,
  type DateMapper,
  getMemberFields,
  getOccurrenceId,
  getRevisedFields,
  getSeriesLastDate,
  listSegmentDates,
  type SeriesMember,
  sliceSegmentsBefore,
  toLocalStart,
  toSegmentTimes,
} from '../../repeats/index.ts';
import {
  type CalendarEvent,
  DomainError,
  type EventSeries,
  INPUT_LIMITS,
  type SeriesScope,
} from '../../schemas/index.ts';
import { addMonths, DAY_MIN, type LocalDate, toLocalDate } from '../../time/index.ts';
import { getBuiltInCalendar } from '../defaults.ts';
import type { EditContext } from '../editContext.ts';
import { createAppEvent } from './events.ts';

/** The date up to which every series has its events at `now`. */
export function getSeriesHorizon(now: number): LocalDate {
  return addMonths(toLocalDate(now, 'UTC'), INPUT_LIMITS.syncMonthsAhead);
}

/** Covers what a user can change, in an order that does not depend on how it was stored. */
export function computeSeriesChecksum(series: EventSeries | undefined): string {
  const segments = series?.segments.map((segment) => Object.entries(segment).sort());
  return computeChecksum([segments, series?.excludedDates]);
}

/** The fields of `event` that were changed alone; undefined if there is none. */
export function findOwnFields(series: EventSeries, event: CalendarEvent): EventChanges | undefined {
  const seriesFields = getMemberFields({ series, date: event.seriesDate ?? series.originDate });
  if (hasEventFields(event, seriesFields)) return undefined;
  return diffEventFields(seriesFields, pickEventFields(event));
}

function assertWithinLimits({ segments }: EventSeries, newEventCount: number): void {
  const { occurrencesPerEdit, occurrenceDays, segmentsPerSeries } = INPUT_LIMITS;
  const refuse = (field: string, message: string): never => {
    throw new DomainError('invalid_input', `${field}: ${message}`, field);
  };
  if (newEventCount > occurrencesPerEdit) {
    refuse('start', `A repeat can add at most ${occurrencesPerEdit} events. Start it later.`);
  }
  if (segments.some(({ durationMin }) => durationMin > occurrenceDays * DAY_MIN)) {
    refuse('end', `A repeating event can last at most ${occurrenceDays} days.`);
  }
  if (segments.length > segmentsPerSeries) {
    refuse('scope', `“This and following” can split a repeat at most ${segmentsPerSeries} ways.`);
  }
}

/** A series that is not stored has no events, which spares a new one the scan. */
export function listSeriesEvents(context: EditContext, id: string): CalendarEvent[] {
  return context.findRecord('eventSeries', id)
    ? context.listByField('event', 'seriesId', [id])
    : [];
}

/** The last date that needs an event. It never precedes one of `events` or a segment's start. */
export function getMaxEventDate(
  context: EditContext,
  series: EventSeries,
  events: readonly CalendarEvent[],
): LocalDate {
  const dates = [
    ...events.map(({ seriesDate }) => seriesDate),
    ...series.segments.map(({ firstDate }) => firstDate),
  ];
  return dates.reduce<LocalDate>(
    (maxDate, date) => (date && date > maxDate ? date : maxDate),
    getSeriesHorizon(context.arrivedAt),
  );
}

/**
 * Stores `series` and makes its events match it. Fields that were changed alone stay, on the date
 * that `mapDate` gives. A series with no event left is deleted.
 */
export function saveSeries(
  context: EditContext,
  series: EventSeries,
  mapDate: DateMapper = (date) => date,
  events = listSeriesEvents(context, series.id),
): void {
  const previous = context.findRecord('eventSeries', series.id) ?? series;
  const staleEvents = new Map<LocalDate, CalendarEvent>();
  const sources = new Map<LocalDate, SeriesMember & { event: CalendarEvent }>();
  for (const event of events) {
    const date = event.seriesDate ?? previous.originDate;
    const nextDate = mapDate(date);
    staleEvents.set(date, event);
    // Of two events that move to one date, the one that was changed alone has priority.
    if (!sources.has(nextDate) || findOwnFields(previous, event)) {
      sources.set(nextDate, { series: previous, date, event });
    }
  }

  const maxDate = getMaxEventDate(context, series, events);
  const excludedDates = new Set(series.excludedDates);
  const dates = listSegmentDates(series.segments, maxDate).filter(
    (date) => !excludedDates.has(date),
  );
  assertWithinLimits(series, dates.length - events.length);

  const calendarId = getBuiltInCalendar(context.initialRecords).id;
  let template: CalendarEvent | undefined;
  for (const date of dates) {
    const source = sources.get(date);
    const member = { series, date };
    const fields = source ? getRevisedFields(member, source) : getMemberFields(member);
    const event = staleEvents.get(date);
    staleEvents.delete(date);
    if (event && hasEventFields(event, fields)) continue;
    template ??= createAppEvent(context, series.id, calendarId, fields);
    // The fields are named because a second spread is slow, and this runs for a year of dates.
    const { title, start, end, allDay, location, busy } = fields;
    context.putRecord('event', {
      ...(event ?? template),
      id: event?.id ?? getOccurrenceId(series, date),
      title,
      start,
      end,
      allDay,
      location,
      busy,
      isRecurring: true,
      seriesId: series.id,
      seriesDate: date,
      updatedAt: context.nowInstant,
    });
  }
  staleEvents.forEach(({ id }) => context.deleteRecord('event', id));

  const lastDate = getSeriesLastDate(series);
  const isComplete = lastDate !== null && lastDate <= maxDate;
  if (isComplete && dates.length === 0) return context.deleteRecord('eventSeries', series.id);
  context.putRecord('eventSeries', { ...series, materializedUntil: isComplete ? null : maxDate });
}

/** Makes `event` the first occurrence, and moves it to the first date that `rule` matches. */
export function startSeries(context: EditContext, event: CalendarEvent, rule: string): void {
  if (event.calendarId !== getBuiltInCalendar(context.initialRecords).id) {
    const message = 'calendarId: A repeating event must be on the built-in calendar.';
    throw new DomainError('invalid_input', message, 'calendarId');
  }
  context.assertIdUnused('eventSeries', event.id);
  const { id, title, location, busy } = event;
  const { timeZone } = getUser(context.initialRecords);
  const { firstDate } = toLocalStart(event.start, timeZone);
  const fields = { title, location, busy, ...toSegmentTimes(event, timeZone) };
  const template = { pattern: rule, firstDate, lastDate: null, ...fields };
  const segments = applyRuleToSegments([template], rule, timeZone);
  const originDate = segments[0]?.firstDate ?? firstDate;
  const series = { id, timeZone, originDate, segments, excludedDates: [], materializedUntil: null };
  saveSeries(context, series);
}

export function excludeOccurrence(context: EditContext, event: CalendarEvent): void {
  const series = context.findRecord('eventSeries', event.seriesId);
  if (!series || !event.seriesDate) return;
  const isLastEvent =
    series.materializedUntil === null && listSeriesEvents(context, series.id).length === 1;
  if (isLastEvent) return context.deleteRecord('eventSeries', series.id);
  const excludedDates = [...series.excludedDates, event.seriesDate];
  context.updateRecord('eventSeries', series.id, { excludedDates });
}

export function deleteOccurrences(
  context: EditContext,
  { series, date }: SeriesMember,
  scope: Exclude<SeriesScope, 'single'>,
): void {
  const segments = scope === 'all' ? [] : sliceSegmentsBefore(series.segments, date);
  if (segments.length > 0) return saveSeries(context, { ...series, segments });
  for (const { id } of listSeriesEvents(context, series.id)) {
    context.deleteRecord('event', id);
  }
  context.deleteRecord('eventSeries', series.id);
}
