import type { Instant } from '../../time/types.ts';

/** An `Instant` or a `LocalDate`. */
export type InstantOrDate = string;

export const CALENDAR_PROVIDERS = ['google', 'outlook', 'device'] as const;
export type CalendarProvider = (typeof CALENDAR_PROVIDERS)[number];

export const CALENDAR_ACCOUNT_STATUSES = ['active', 'needsReauth', 'error'] as const;
export type CalendarAccountStatus = (typeof CALENDAR_ACCOUNT_STATUSES)[number];

export const EVENT_SOURCES = ['provider', 'app'] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

export type CalendarAccount = {
  id: string;
  userId: string;
  provider: CalendarProvider;
  externalAccountId: string;
  status: CalendarAccountStatus;
  lastSyncAt: Instant | null;
};

export type Calendar = {
  id: string;
  /** Null for the built-in calendar. */
  accountId: string | null;
  externalId: string | null;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  visible: boolean;
  writable: boolean;
  isDefaultWrite: boolean;
  affectsAvailability: boolean;
};

export type CalendarEvent = {
  id: string;
  calendarId: string;
  externalId: string | null;
  title: string;
  /** A date when `allDay` is true, otherwise an instant. */
  start: InstantOrDate;
  /** Exclusive: a one-day event ends on the following date. */
  end: InstantOrDate;
  allDay: boolean;
  location: string | null;
  busy: boolean;
  source: EventSource;
  updatedAt: Instant;
};
