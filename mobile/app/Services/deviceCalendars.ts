import { DAY_MS } from '@daylark/core';
import type { DeviceCalendars, NativeCalendar, NativeEvent } from '@Types/services';
import {
  Availability,
  EntityTypes,
  EventAccessLevel,
  ExpoCalendar,
  type ExpoCalendarAttendee,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

const AVAILABILITIES = { busy: Availability.BUSY, free: Availability.FREE };

const PRIVATE_DETAILS = { accessLevel: EventAccessLevel.PRIVATE, alarms: [] };

const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes every set of decimal digits as ten consecutive code points, from zero up. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Android formats a date in the digits of the phone's language, which `Date.parse` refuses. */
function normalizeDate(date: string | Date): string {
  return String(date).replace(/(?![0-9])\p{Nd}/gu, toAsciiDigit);
}

// The library's fields are getters on native objects, so they are copied one by one.
function copyCalendar(calendar: ExpoCalendar): NativeCalendar {
  const { id, title, color, allowsModifications, source, ownerAccount } = calendar;
  const isHidden = calendar.isVisible === false || calendar.isSynced === false;
  return { id, title, color, allowsModifications, ownerAccount, isHidden, sourceName: source.name };
}

function copyEvent(event: ExpoCalendarEvent, attendees: ExpoCalendarAttendee[]): NativeEvent {
  const { id, calendarId, title, location, notes, allDay, availability, status } = event;
  const { organizer, organizerEmail, originalStartDate } = event;
  return {
    id,
    calendarId,
    title,
    location,
    notes,
    allDay,
    availability,
    status,
    startDate: normalizeDate(event.startDate),
    endDate: normalizeDate(event.endDate),
    originalStartDate: originalStartDate && normalizeDate(originalStartDate),
    isRecurring: [event.recurrenceRule, event.isDetached, event.originalId].some(Boolean),
    attendees: attendees.map(({ status, isCurrentUser, email }) => ({
      status,
      isCurrentUser,
      email,
    })),
    organizer:
      organizer || organizerEmail
        ? { isCurrentUser: organizer?.isCurrentUser, email: organizerEmail }
        : null,
  };
}

/** On Android, attendees cost a database query and are shared by the instances of a series. */
function copyEvents(events: ExpoCalendarEvent[]): Promise<NativeEvent[]> {
  const attendeesById = new Map<string, Promise<ExpoCalendarAttendee[]>>();
  return Promise.all(
    events.map(async (event) => {
      const attendees = attendeesById.get(event.id) ?? event.getAttendees();
      if (Platform.OS === 'android') attendeesById.set(event.id, attendees);
      return copyEvent(event, await attendees);
    }),
  );
}

/** Only a result of `calendar.listEvents` addresses one instance of a series. */
async function getInstance({ id, calendarId, startDate }: NativeEvent): Promise<ExpoCalendarEvent> {
  const calendar = await ExpoCalendar.get(calendarId);
  const start = Date.parse(startDate);
  const events = await calendar.listEvents(new Date(start - DAY_MS), new Date(start + DAY_MS));
  const instance = events.find(
    (event) => event.id === id && normalizeDate(event.startDate) === startDate,
  );
  if (!instance) throw new Error(`Device event ${id} has no instance at ${startDate}.`);
  return instance;
}

/** Android resolves to null for an unknown id, on which the library throws a TypeError. */
function isNotFoundError(error: unknown): boolean {
  return error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND';
}

export function createDeviceCalendars(): DeviceCalendars {
  return {
    getPlatform: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,
    listCalendars: async () => (await getCalendars(EntityTypes.EVENT)).map(copyCalendar),
    async listEvents(calendarId, { start, end }) {
      const calendar = await ExpoCalendar.get(calendarId);
      return copyEvents(await calendar.listEvents(new Date(start), new Date(end)));
    },
    findEvent: (id) =>
      ExpoCalendarEvent.get(id).then(
        async (event) => copyEvent(event, await event.getAttendees()),
        (error: unknown) => {
          if (isNotFoundError(error)) return null;
          throw error;
        },
      ),
    async createEvent(calendarId, { isPrivate, ...details }) {
      const calendar = await ExpoCalendar.get(calendarId);
      const availability = AVAILABILITIES[details.availability];
      const location = details.location ?? undefined;
      return (
        await calendar.createEvent({
          ...details,
          ...(isPrivate && PRIVATE_DETAILS),
          location,
          availability,
        })
      ).id;
    },
    async updateEvent(event, { availability, isPrivate, ...details }) {
      const instance = await getInstance(event);
      await instance.update({
        ...details,
        ...(isPrivate && PRIVATE_DETAILS),
        ...(availability && { availability: AVAILABILITIES[availability] }),
      });
    },
    deleteEvent: async (event) => (await getInstance(event)).delete(),
  };
}
