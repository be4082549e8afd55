import {
  addDays,
  countDaysBetween,
  DAY_MS,
  type Instant,
  type InstantOrDate,
  type Interval,
  isLocalDate,
  toEpoch,
  toInstant,
  toLocalDate,
  toWallTime,
} from '@daylark/core';
import type { DeviceEnvironment } from '@Store/calendars/deviceEvents';
import type { NativeAttendee, NativeEvent, NativeEventDetails } from '@Types/services';

import { FAKE_OWNER_EMAIL, type FakeDeviceEvent } from './fakeCalendarData';

function toNativeDate(
  time: InstantOrDate,
  isEnd: boolean,
  { platform, timeZone }: DeviceEnvironment,
): Instant {
  if (!isLocalDate(time) || platform === 'android') return toInstant(Date.parse(time));
  return toInstant(toEpoch(time, '00:00', timeZone) - (isEnd ? 1000 : 0));
}

export function toNativeEvent(event: FakeDeviceEvent, environment: DeviceEnvironment): NativeEvent {
  const { id, calendarId, title, location, notes, ownerResponse, guestResponse } = event;
  const isIos = environment.platform === 'ios';
  const createAttendee = (isOwner: boolean, status = 'accepted'): NativeAttendee =>
    isIos
      ? { status, isCurrentUser: isOwner }
      : { status, email: isOwner ? FAKE_OWNER_EMAIL : 'attendee@example.com' };
  const isInvitation = Boolean(ownerResponse ?? guestResponse);
  const startDate = toNativeDate(event.start, false, environment);
  return {
    id,
    calendarId,
    title,
    location,
    notes,
    startDate,
    endDate: toNativeDate(event.end, true, environment),
    allDay: isLocalDate(event.start),
    availability: event.availability ?? (isIos ? 'notSupported' : null),
    status: event.isCancelled ? 'canceled' : 'confirmed',
    isRecurring: Boolean(event.isWeekly) || event.originalStart !== undefined,
    originalStartDate: isIos ? (event.originalStart ?? startDate) : undefined,
    attendees: isInvitation
      ? [createAttendee(true, ownerResponse), createAttendee(false, guestResponse)]
      : [],
    organizer: isInvitation ? createAttendee(false) : null,
  };
}

function shiftTime(time: InstantOrDate, dayCount: number, timeZone: string): InstantOrDate {
  if (isLocalDate(time)) return addDays(time, dayCount);
  const epoch = Date.parse(time);
  const date = addDays(toLocalDate(epoch, timeZone), dayCount);
  return toInstant(toEpoch(date, toWallTime(epoch, timeZone), timeZone));
}

function expandSeries(
  series: FakeDeviceEvent,
  range: Interval,
  timeZone: string,
): FakeDeviceEvent[] {
  const dayCount = countDaysBetween(
    series.start.slice(0, 10),
    toLocalDate(range.end + DAY_MS, timeZone),
  );
  return Array.from({ length: Math.floor(dayCount / 7) + 1 }, (_, weekIndex) => ({
    ...series,
    start: shiftTime(series.start, 7 * weekIndex, timeZone),
    end: shiftTime(series.end, 7 * weekIndex, timeZone),
  }));
}

export function listInstances(
  event: FakeDeviceEvent,
  range: Interval,
  environment: DeviceEnvironment,
): NativeEvent[] {
  return (event.isWeekly ? expandSeries(event, range, environment.timeZone) : [event])
    .map((instance) => toNativeEvent(instance, environment))
    .filter(
      ({ startDate, endDate }) =>
        Date.parse(startDate) < range.end &&
        Date.parse(endDate) >= range.start &&
        !event.excludedStarts?.includes(startDate),
    );
}

/** Stores times as the platform would: iOS includes the date on which an all-day event ends. */
export function toStoredTimes(
  {
    startDate,
    endDate,
    allDay,
    timeZone,
  }: Pick<NativeEvent, 'startDate' | 'endDate' | 'allDay'> &
    Partial<Pick<NativeEventDetails, 'timeZone'>>,
  environment: DeviceEnvironment,
): Pick<FakeDeviceEvent, 'start' | 'end'> {
  if (!allDay) return { start: startDate, end: endDate };
  const start = Date.parse(startDate);
  const end = Date.parse(endDate);
  if (environment.platform === 'ios') {
    const lastDate = toLocalDate(end, environment.timeZone);
    return { start: toLocalDate(start, environment.timeZone), end: addDays(lastDate, 1) };
  }
  if (start % DAY_MS !== 0 || end % DAY_MS !== 0 || (timeZone ?? 'UTC') !== 'UTC') {
    throw new Error(`An all-day event needs UTC midnights; got ${startDate} in ${timeZone}.`);
  }
  return { start: toLocalDate(start, 'UTC'), end: toLocalDate(end, 'UTC') };
}
