import {
  addDays,
  type DeviceCalendar,
  type DeviceEvent,
  type EventFields,
  getEventInterval,
  type ReadOnlyReason,
  toInstant,
  toLocalDate,
} from '@daylark/core';

import type {
  DevicePlatform,
  NativeAttendee,
  NativeCalendar,
  NativeEvent,
  NativeEventDetails,
} from '../../Types/services';

/** `timeZone` is the device's, not the user's. */
export type DeviceEnvironment = { platform: DevicePlatform; timeZone: string };

type EventTimes = Pick<EventFields, 'start' | 'end' | 'allDay'>;
type NativeTimes = Pick<NativeEventDetails, 'startDate' | 'endDate' | 'allDay' | 'timeZone'>;

const WRITE_MARKER_PATTERN = /\bdaylark:([0-9a-f-]{36})/;

/** Bounds an event's share of an upload page; the server truncates further. */
const MAX_TEXT_LENGTH = 4000;

/** iOS ends an all-day event on its last second; Android's end is exclusive. */
const ALL_DAY_END_OFFSET_MS: Record<DevicePlatform, number> = { ios: -1000, android: 0 };

/** The API refuses a whole request that contains a NUL or a lone surrogate. */
function sanitizeText(text: string | null | undefined): string {
  return (text ?? '').slice(0, MAX_TEXT_LENGTH).replace(/[\0\ud800-\udfff]/gu, '');
}

function getAllDayTimeZone({ platform, timeZone }: DeviceEnvironment): string {
  return platform === 'ios' ? timeZone : 'UTC';
}

/** Stored in an event's notes, the only free text that both platforms keep. */
export function formatWriteMarker(writeId: string): string {
  return `Added by Daylark (daylark:${writeId})`;
}

export function parseWriteMarker({ notes }: NativeEvent): string | null {
  return WRITE_MARKER_PATTERN.exec(notes ?? '')?.[1] ?? null;
}

export function getExternalId({
  id,
  isRecurring,
  originalStartDate,
  startDate,
}: NativeEvent): string {
  return isRecurring ? `${id}@${originalStartDate ?? startDate}` : id;
}

export function toDeviceCalendar(calendar: NativeCalendar): DeviceCalendar {
  const { id, title, color = null, allowsModifications, sourceName, isHidden } = calendar;
  return {
    externalId: id,
    name: sanitizeText(title),
    color,
    writable: allowsModifications,
    sourceName: sanitizeText(sourceName),
    isHidden,
  };
}

function toEventTimes(
  { startDate, endDate, allDay }: NativeEvent,
  environment: DeviceEnvironment,
): EventTimes {
  const start = Date.parse(startDate);
  const lastMs = Math.max(start, Date.parse(endDate) - 1);
  // The server skips an event whose dates cannot be parsed.
  if (!allDay || Number.isNaN(lastMs)) return { start: startDate, end: endDate, allDay };
  const timeZone = getAllDayTimeZone(environment);
  return {
    start: toLocalDate(start, timeZone),
    end: addDays(toLocalDate(lastMs, timeZone), 1),
    allDay,
  };
}

function isCalendarOwner(
  { isCurrentUser, email }: Omit<NativeAttendee, 'status'>,
  { ownerAccount }: NativeCalendar,
): boolean {
  if (isCurrentUser) return true;
  return Boolean(email) && email?.toLowerCase() === ownerAccount?.toLowerCase();
}

function getReadOnlyReason(
  { isRecurring, organizer, attendees }: NativeEvent,
  calendar: NativeCalendar,
  platform: DevicePlatform,
): ReadOnlyReason | null {
  if (isRecurring && platform === 'android') return 'recurringOnDevice';
  const isInvitation = attendees.length > 0 && organizer && !isCalendarOwner(organizer, calendar);
  return isInvitation ? 'notOrganizer' : null;
}

/** The result omits notes and attendees, which never leave the phone. */
export function toDeviceEvent(
  event: NativeEvent,
  calendar: NativeCalendar,
  environment: DeviceEnvironment,
): DeviceEvent {
  const ownAttendee = event.attendees.find((attendee) => isCalendarOwner(attendee, calendar));
  return {
    externalId: getExternalId(event),
    title: sanitizeText(event.title),
    ...toEventTimes(event, environment),
    location: sanitizeText(event.location) || null,
    busy:
      event.availability !== 'free' &&
      event.status !== 'canceled' &&
      ownAttendee?.status !== 'declined',
    isRecurring: event.isRecurring,
    hasAttendees: event.attendees.some((attendee) => attendee !== ownAttendee),
    readOnlyReason: getReadOnlyReason(event, calendar, environment.platform),
    idempotencyKey: parseWriteMarker(event),
  };
}

function toNativeTimes(times: EventTimes, environment: DeviceEnvironment): NativeTimes {
  const { allDay } = times;
  const timeZone = allDay ? getAllDayTimeZone(environment) : environment.timeZone;
  const { start, end } = getEventInterval(times, timeZone);
  const endOffsetMs = allDay ? ALL_DAY_END_OFFSET_MS[environment.platform] : 0;
  return { startDate: toInstant(start), endDate: toInstant(end + endOffsetMs), allDay, timeZone };
}

export function toNativeDetails(
  fields: EventFields,
  environment: DeviceEnvironment,
): NativeEventDetails {
  const { title, location, busy } = fields;
  return {
    title,
    location,
    availability: busy ? 'busy' : 'free',
    ...toNativeTimes(fields, environment),
  };
}

/** Only the details that `changedFields` affects. A change of time always includes `start`. */
export function toNativeChanges(
  baseFields: EventFields,
  changedFields: Partial<EventFields>,
  environment: DeviceEnvironment,
): Partial<NativeEventDetails> {
  const details = toNativeDetails({ ...baseFields, ...changedFields }, environment);
  const { title, location, availability, ...times } = details;
  return {
    ...('title' in changedFields && { title }),
    ...('location' in changedFields && { location }),
    ...('busy' in changedFields && { availability }),
    ...('start' in changedFields && times),
  };
}
