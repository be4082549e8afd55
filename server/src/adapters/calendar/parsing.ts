import {
  addDays,
  colorSchema,
  type EventFields,
  INPUT_LIMITS,
  isLocalDate,
  toInstant,
  truncateText,
} from '@daylark/core';

import type { Pages } from './paging.ts';
import { ProviderError } from './providerError.ts';
import { createInvalidBodyError, isJsonObject } from './responses.ts';
import type { ProviderChanges, ProviderEvent, TrackedEventList } from './types.ts';

const UNTITLED_EVENT_TITLE = 'Busy';
const UNTITLED_CALENDAR_NAME = 'Calendar';
const EXTERNAL_ID_PATTERN = /^[^\p{Cc}\p{Cs}]{1,2000}$/u;
const LONE_SURROGATE_PATTERN = /\p{Cs}/gu;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

export type EventTimes = Pick<EventFields, 'start' | 'end' | 'allDay'>;

/** Returns null for a malformed resource. */
type EventParser<Resource> = (resource: Resource) => ProviderEvent | null;

export function isExternalId(value: unknown): value is string {
  return typeof value === 'string' && EXTERNAL_ID_PATTERN.test(value);
}

/**
 * Returns at most `maxLength` code points that PostgreSQL can store, or null for blank text. Text
 * that Daylark accepts is unchanged, or an event that it wrote would look edited at the provider.
 */
export function sanitizeProviderText(value: unknown, maxLength: number): string | null {
  if (typeof value !== 'string') return null;
  const text = value.replaceAll('\0', ' ').replace(LONE_SURROGATE_PATTERN, '').trim();
  return truncateText(text, maxLength) || null;
}

export function parseEventText(
  title: unknown,
  location: unknown,
): Pick<EventFields, 'title' | 'location'> {
  return {
    title: sanitizeProviderText(title, INPUT_LIMITS.titleLength) ?? UNTITLED_EVENT_TITLE,
    location: sanitizeProviderText(location, INPUT_LIMITS.locationLength),
  };
}

export function parseCalendarName(name: unknown): string {
  return sanitizeProviderText(name, INPUT_LIMITS.titleLength) ?? UNTITLED_CALENDAR_NAME;
}

export function parseColor(value: unknown): string | null {
  return (colorSchema.isValidSync(value) && colorSchema.cast(value)) || null;
}

/** Imported all-day events can end on their start date, which means one day. */
export function parseAllDayTimes(start: unknown, end: unknown): EventTimes | null {
  if (typeof start !== 'string' || typeof end !== 'string') return null;
  if (!isLocalDate(start) || !isLocalDate(end) || end < start) return null;
  return { start, end: end === start ? addDays(start, 1) : end, allDay: true };
}

function parseInstant(value: unknown): number {
  return typeof value === 'string' && INSTANT_PATTERN.test(value) ? Date.parse(value) : NaN;
}

export function parseInstantTimes(start: unknown, end: unknown): EventTimes | null {
  const startTime = parseInstant(start);
  const endTime = parseInstant(end);
  return startTime <= endTime
    ? { start: toInstant(startTime), end: toInstant(endTime), allDay: false }
    : null;
}

export function parseEventBody<Resource>(
  body: unknown,
  parseEvent: EventParser<Resource>,
): ProviderEvent {
  const event = isJsonObject(body) ? parseEvent(body as Resource) : null;
  if (!event) throw createInvalidBodyError('a valid event');
  return event;
}

export type EventFormat<Resource> = {
  parseEvent: EventParser<Resource>;
  isRemoved: (resource: Resource) => boolean;
  isInSeries: (resource: Resource) => boolean;
};

/** Parses each page as it arrives, so that only one page of full resources is in memory. */
export async function collectEvents<Resource extends { id?: unknown }>(
  pages: Pages<Resource>,
  { parseEvent, isRemoved, isInSeries }: EventFormat<Resource>,
): Promise<TrackedEventList & Pick<ProviderChanges, 'removedIds' | 'hasSeriesChange'>> {
  // An edit during paging can put one event on two pages; the later one holds.
  const eventsById = new Map<string, ProviderEvent>();
  const removedIds = new Set<string>();
  const malformedIds: string[] = [];
  let hasSeriesChange = false;
  let syncToken: string | null = null;
  for await (const page of pages) {
    syncToken = page.syncToken;
    for (const resource of page.items) {
      const { id } = resource;
      if (!isExternalId(id)) continue;
      if (isRemoved(resource)) {
        eventsById.delete(id);
        removedIds.add(id);
        continue;
      }
      removedIds.delete(id);
      hasSeriesChange ||= isInSeries(resource);
      const event = parseEvent(resource);
      if (event) eventsById.set(id, event);
      else malformedIds.push(id);
    }
  }
  const events = [...eventsById.values()];
  return { events, malformedIds, removedIds: [...removedIds], hasSeriesChange, syncToken };
}

/** Returns null if the provider refuses the sync token, or sends no new one. */
export async function collectChanges<Resource extends { id?: unknown }>(
  pages: Pages<Resource>,
  format: EventFormat<Resource>,
): Promise<ProviderChanges | null> {
  try {
    const { syncToken, ...changes } = await collectEvents(pages, format);
    return syncToken ? { ...changes, syncToken } : null;
  } catch (error) {
    if (
      error instanceof ProviderError &&
      (error.status === 410 || error.kind === 'rejected' || error.kind === 'notFound')
    )
      return null;
    throw error;
  }
}
