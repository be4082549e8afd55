import {
  type Interval,
  intervalsOverlap,
  isDateOnly,
  isTimeZone,
  toEpoch,
  toInstant,
  toInterval,
} from '@daylark/core';
import type { GraphEvent } from '@daylark/server/src/adapters/outlook/graphResources.ts';
import type { Request } from 'express';

import { isWritable } from '../calendarStore.ts';
import type { FakeAccount } from '../fakeAccount.ts';
import { FakeApiError, selectFields } from '../fakeHttp.ts';
import type { FakeCalendar, FakeEvent, FakeEventInput } from '../types.ts';

type GraphTime = GraphEvent['start'];

export const MUTABLE_ID_PREFIX = 'AAMkAD';
const LOCAL_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d):\d\d(\.\d{1,7})?$/;
/** Stands for the IANA names that Graph does not accept. */
const UNSUPPORTED_ZONE_PATTERN = /^Antarctica\//;

const RESPONSE_TYPES = {
  accepted: 'accepted',
  tentative: 'tentativelyAccepted',
  declined: 'declined',
  needsAction: 'notResponded',
} as const;

export function getGraphEtag({ revision }: FakeEvent): string {
  return `W/"${revision}"`;
}

/** The account owns its read-only holiday and birthday calendars. */
export function isShared({ role }: FakeCalendar): boolean {
  return role !== 'owner' && role !== 'reader';
}

export function renderCalendar(account: FakeAccount, calendar: FakeCalendar): object {
  return {
    id: calendar.id,
    name: calendar.name,
    color: 'auto',
    hexColor: calendar.color ?? '',
    canEdit: isWritable(calendar),
    isDefaultCalendar: calendar.id === account.primaryCalendarId,
    owner: { address: isShared(calendar) ? 'colleague@example.com' : account.email },
  };
}

/** Seven decimals and no offset. An all-day date becomes a midnight labelled UTC. */
function renderTime(value: string): GraphTime {
  return { dateTime: toInstant(Date.parse(value)).replace('Z', '0000'), timeZone: 'UTC' };
}

export function renderEvent(event: FakeEvent, request: Request): GraphEvent {
  const hasImmutableIds = request.get('Prefer')?.includes('IdType="ImmutableId"');
  const attendee = {
    emailAddress: { address: 'attendee@example.com' },
    status: { response: event.hasAttendees ? 'declined' : 'accepted' },
  } as const;
  return {
    '@odata.etag': getGraphEtag(event),
    id: hasImmutableIds ? event.id : MUTABLE_ID_PREFIX + event.id,
    type: event.seriesId ? 'occurrence' : 'singleInstance',
    seriesMasterId: event.seriesId,
    transactionId: event.transaction?.id,
    subject: event.title,
    start: event.isMalformed ? { dateTime: 'invalid', timeZone: 'UTC' } : renderTime(event.start),
    end: event.isMalformed ? null : renderTime(event.end),
    isAllDay: isDateOnly(event.start),
    isCancelled: event.isCancelled,
    isOrganizer: !event.response,
    sensitivity: event.isPrivate ? 'private' : 'normal',
    showAs: event.isBirthday ? 'free' : event.showAs,
    responseStatus: { response: event.response ? RESPONSE_TYPES[event.response] : 'organizer' },
    attendees: event.response || event.hasAttendees ? [attendee] : [],
    location: { displayName: event.location ?? '' },
    lastModifiedDateTime: toInstant(event.updatedAt).replace('Z', '0000Z'),
  };
}

/**
 * A delta query gives an occurrence only its times, beside its series' master. A deleted occurrence
 * shows only as a changed master, and a deleted series as the removal of its master.
 */
export function renderChange(
  account: FakeAccount,
  event: FakeEvent,
  range: Interval,
  request: Request,
): object[] {
  const { id, seriesId } = event;
  const isRemoved = event.isDeleted || !intervalsOverlap(toInterval(event), range);
  const removal = { id: seriesId ?? id, '@removed': { reason: 'deleted' } };
  const resource = renderEvent(event, request);
  if (!seriesId) return [isRemoved ? removal : resource];
  if (isRemoved && !account.listEvents().some((other) => other.seriesId === seriesId))
    return [removal];
  const master = { ...resource, id: seriesId, type: 'seriesMaster', seriesMasterId: null };
  const occurrence = selectFields(resource, '@odata.etag,id,type,seriesMasterId,start,end');
  return isRemoved ? [master] : [master, occurrence];
}

function createInvalidRequestError(): FakeApiError {
  return new FakeApiError(400, 'ErrorInvalidRequest');
}

function parseTime(time: GraphTime, isAllDay: boolean): string {
  const [dateTime, date, wallTime] = LOCAL_TIME_PATTERN.exec(time?.dateTime ?? '') ?? [];
  const timeZone = time?.timeZone ?? '';
  if (!date || !wallTime) throw createInvalidRequestError();
  if (!isTimeZone(timeZone) || UNSUPPORTED_ZONE_PATTERN.test(timeZone)) {
    throw new FakeApiError(400, 'TimeZoneNotSupportedException');
  }
  const subMinuteMs = Date.parse(`${dateTime}Z`) - toEpoch(date, wallTime, 'UTC');
  if (!isAllDay) return toInstant(toEpoch(date, wallTime, timeZone) + subMinuteMs);
  if (wallTime !== '00:00' || subMinuteMs !== 0) throw createInvalidRequestError();
  return date;
}

export function parseEventFields(body: GraphEvent, storedEvent?: FakeEvent): FakeEventInput {
  const isAllDay = body.isAllDay ?? isDateOnly(storedEvent?.start ?? '');
  const startTime = body.start ?? (storedEvent && renderTime(storedEvent.start));
  const endTime = body.end ?? (storedEvent && renderTime(storedEvent.end));
  const start = parseTime(startTime, isAllDay);
  const end = parseTime(endTime, isAllDay);
  const isValid = isAllDay
    ? start < end && startTime?.timeZone === endTime?.timeZone
    : start <= end;
  if (!isValid) throw createInvalidRequestError();
  return {
    start,
    end,
    title: body.subject ?? undefined,
    location: body.location && (body.location.displayName || null),
    showAs: body.showAs ?? undefined,
    ...(body.sensitivity && { isPrivate: body.sensitivity === 'private' }),
  };
}
