import { getUtcOffsetMin, isDateOnly, isLocalDate, MINUTE_MS, toInstant } from '@daylark/core';
import type { GoogleEvent } from '@daylark/server/src/adapters/google/googleResources.ts';

import type { FakeAccount } from '../fakeAccount.ts';
import { FakeApiError } from '../fakeHttp.ts';
import type { FakeCalendar, FakeEvent, FakeEventInput } from '../types.ts';

type GoogleTime = NonNullable<GoogleEvent['start']>;

const EVENT_TYPES: Partial<Record<FakeEvent['showAs'], string>> = {
  oof: 'outOfOffice',
  workingElsewhere: 'workingLocation',
};

export function getGoogleEtag({ revision }: FakeEvent): string {
  return `"${revision}"`;
}

/** Google refuses a `dateTime` or a bound that has no offset. */
export function parseOffsetTime(text: string): number {
  const time = /T.+(Z|[+-]\d\d:\d\d)$/.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(time)) throw new FakeApiError(400, 'badRequest');
  return time;
}

function renderTime(value: string, timeZone: string): GoogleTime {
  if (isDateOnly(value)) return { date: value };
  const time = Date.parse(value);
  const offsetMs = getUtcOffsetMin(time, timeZone) * MINUTE_MS;
  const offsetText = (offsetMs < 0 ? '-' : '+') + toInstant(Math.abs(offsetMs)).slice(11, 16);
  return { dateTime: toInstant(time + offsetMs).slice(0, 19) + offsetText, timeZone };
}

export function renderCalendar(account: FakeAccount, calendar: FakeCalendar): object {
  return {
    kind: 'calendar#calendarListEntry',
    id: calendar.id,
    summary: calendar.name,
    backgroundColor: calendar.color ?? undefined,
    timeZone: account.timeZone,
    accessRole: calendar.role,
    hidden: calendar.isHidden || undefined,
    dataOwner: calendar.id.endsWith('@group.calendar.google.com')
      ? (calendar.dataOwner ?? account.email)
      : undefined,
    primary: calendar.id === account.primaryCalendarId || undefined,
  };
}

function renderDetails({ email }: FakeAccount, event: FakeEvent): GoogleEvent {
  const attendees = [
    { email: 'attendee@example.com', responseStatus: event.hasAttendees ? 'declined' : 'accepted' },
    { email, self: true, responseStatus: event.response ?? 'accepted' },
  ];
  return {
    summary: event.title || undefined,
    location: event.location || undefined,
    organizer: event.response ? { email: 'organizer@example.com' } : { email, self: true },
    attendees: event.response || event.hasAttendees ? attendees : undefined,
  };
}

/** Omits fields that have their default value, as Google does. */
export function renderEvent(account: FakeAccount, event: FakeEvent): GoogleEvent {
  const { id, isPrivate } = event;
  if (event.isDeleted || event.isCancelled) return { id, status: 'cancelled' };
  const role = account.calendars.get(event.calendarId)?.role;
  const hasDetails = isPrivate ? role === 'owner' || role === 'writer' : role !== 'freeBusyReader';
  return {
    kind: 'calendar#event',
    id,
    etag: getGoogleEtag(event),
    status: event.showAs === 'tentative' ? 'tentative' : 'confirmed',
    eventType: event.isBirthday ? 'birthday' : (EVENT_TYPES[event.showAs] ?? 'default'),
    updated: toInstant(event.updatedAt),
    start: event.isMalformed ? { dateTime: 'invalid' } : renderTime(event.start, account.timeZone),
    end: event.isMalformed ? undefined : renderTime(event.end, account.timeZone),
    transparency: event.showAs === 'free' ? 'transparent' : undefined,
    visibility: isPrivate ? 'private' : undefined,
    recurringEventId: event.seriesId ?? undefined,
    ...(hasDetails && renderDetails(account, event)),
  };
}

/** A patch merges into the stored time, so the unused form has to be cleared with null. */
function mergeTime(patch: GoogleTime | undefined, storedValue: string | undefined): string {
  const { date, dateTime } = { ...(storedValue ? renderTime(storedValue, 'UTC') : {}), ...patch };
  if (dateTime && !date) return toInstant(parseOffsetTime(dateTime));
  if (date && !dateTime && isLocalDate(date)) return date;
  throw new FakeApiError(400, 'invalid');
}

export function parseEventFields(body: GoogleEvent, storedEvent?: FakeEvent): FakeEventInput {
  const start = mergeTime(body.start, storedEvent?.start);
  const end = mergeTime(body.end, storedEvent?.end);
  if (isDateOnly(start) !== isDateOnly(end)) throw new FakeApiError(400, 'invalid');
  if (end < start) throw new FakeApiError(400, 'timeRangeEmpty');
  return {
    start,
    end,
    title: body.summary ?? undefined,
    location: body.location === '' ? null : body.location,
    ...(body.visibility && { isPrivate: body.visibility === 'private' }),
    ...(body.transparency && { showAs: body.transparency === 'transparent' ? 'free' : 'busy' }),
  };
}
