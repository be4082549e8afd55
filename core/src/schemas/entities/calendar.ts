import type { Instant, LocalDate } from '../../time/types.ts';
import type { SeriesScope } from './series.ts';

/** An `Instant` or a `LocalDate`. */
export type InstantOrDate = string;

export const CALENDAR_PROVIDERS = ['google', 'outlook', 'device'] as const;
export type CalendarProvider = (typeof CALENDAR_PROVIDERS)[number];

export const CALENDAR_ACCOUNT_STATUSES = ['active', 'needsReauth', 'error'] as const;
export type CalendarAccountStatus = (typeof CALENDAR_ACCOUNT_STATUSES)[number];

export const EVENT_SOURCES = ['provider', 'app'] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

export const READ_ONLY_REASONS = ['notOrganizer', 'locked', 'recurringOnDevice'] as const;
export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

/** `overridden`: the provider's edit replaced the user's, and the user has yet to be told. */
export const EVENT_WRITE_STATUSES = ['synced', 'pending', 'failed', 'overridden'] as const;
export type EventWriteStatus = (typeof EVENT_WRITE_STATUSES)[number];

export const EVENT_WRITE_OPERATIONS = ['create', 'update', 'delete'] as const;
export type EventWriteOperation = (typeof EVENT_WRITE_OPERATIONS)[number];

export type CalendarAccount = {
  id: string;
  userId: string;
  provider: CalendarProvider;
  externalAccountId: string;
  /** The e-mail address, or the device's name. */
  name: string;
  /** The installation that uploads and writes a device account; null for other providers. */
  installationId: string | null;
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
  /** An occurrence of a series, which is an external calendar's unless `seriesId` is set. */
  isRecurring: boolean;
  seriesId: string | null;
  /** The date that the series gave this occurrence, even if it has moved since. */
  seriesDate: LocalDate | null;
  hasAttendees: boolean;
  /** Why the event cannot be edited even on a writable calendar. */
  readOnlyReason: ReadOnlyReason | null;
  /** Whether the user's last change has reached the external calendar. */
  writeStatus: EventWriteStatus;
  /** The undelivered operation; null unless `writeStatus` is `failed`. */
  failedOperation: EventWriteOperation | null;
  /** The user's edit that lost to another writer, until it is acknowledged or reapplied. */
  overriddenEdit: OverriddenEdit | null;
  updatedAt: Instant;
};

/** The fields that Daylark writes to an external calendar. */
export type EventFields = Pick<
  CalendarEvent,
  'title' | 'start' | 'end' | 'allDay' | 'location' | 'busy'
>;

/** `fields` is empty for a `delete`, and complete for a `create`, which restores a deleted event. */
export type OverriddenEdit = {
  operation: EventWriteOperation;
  fields: Partial<EventFields>;
  scope?: SeriesScope;
};

/**
 * Whether the record only reports that the provider deleted an event while the user's edit was
 * pending. It takes no time, and acknowledging it deletes it.
 */
export function isDeletedAtProvider({ writeStatus, externalId }: CalendarEvent): boolean {
  return writeStatus === 'overridden' && externalId === null;
}
