import type { Instant, Interval } from '@daylark/core';

export type DevicePlatform = 'ios' | 'android';

export type NativeCalendar = {
  id: string;
  title: string;
  color?: string | null;
  allowsModifications: boolean;
  /** The name of the phone account that holds the calendar. */
  sourceName: string;
  /** Android only. */
  ownerAccount?: string | null;
  /** Android only: hidden or not synced in the phone's calendar app, so it lists no events. */
  isHidden?: boolean;
};

export type NativeAttendee = {
  status: string;
  /** iOS only. */
  isCurrentUser?: boolean;
  /** Android only. */
  email?: string | null;
};

/** An event, or one instance of a series, as the platform reports it. */
export type NativeEvent = {
  /** Shared by the instances of a series. */
  id: string;
  calendarId: string;
  title: string | null;
  location?: string | null;
  notes?: string | null;
  startDate: Instant;
  endDate: Instant;
  allDay: boolean;
  availability?: string | null;
  status?: string | null;
  isRecurring: boolean;
  /** iOS only: an instance's start before any move. */
  originalStartDate?: Instant | null;
  attendees: NativeAttendee[];
  organizer?: Omit<NativeAttendee, 'status'> | null;
};

export type NativeEventDetails = {
  title: string;
  location: string | null;
  notes?: string;
  startDate: Instant;
  endDate: Instant;
  allDay: boolean;
  timeZone: string;
  availability: 'busy' | 'free';
  /** Removes the alarms and, on Android, marks the event private. iOS has no such setting. */
  isPrivate?: boolean;
};

/** Reads and writes reject without permission. */
export type DeviceCalendars = {
  getPlatform: () => DevicePlatform;
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still allows one; resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  listCalendars: () => Promise<NativeCalendar[]>;
  listEvents: (calendarId: string, range: Interval) => Promise<NativeEvent[]>;
  /**
   * Searches every calendar and date. On iOS it may miss an existing event: `id` is a
   * `calendarItemIdentifier`, which expo-calendar looks up as an `eventIdentifier`.
   */
  findEvent: (id: string) => Promise<NativeEvent | null>;
  /** Resolves to the new event's id. */
  createEvent: (calendarId: string, details: NativeEventDetails) => Promise<string>;
  /** On Android this and `deleteEvent` affect a whole series. */
  updateEvent: (event: NativeEvent, details: Partial<NativeEventDetails>) => Promise<void>;
  deleteEvent: (event: NativeEvent) => Promise<void>;
};
