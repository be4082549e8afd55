import type { InstantOrDate } from '@daylark/core';

export const CALENDAR_ROLES = [
  'owner',
  'writer',
  'writerWithoutPrivateAccess',
  'reader',
  'freeBusyReader',
] as const;

export const SHOW_AS_VALUES = [
  'busy',
  'free',
  'tentative',
  'oof',
  'workingElsewhere',
  'unknown',
] as const;

export const INVITATION_RESPONSES = ['accepted', 'tentative', 'declined', 'needsAction'] as const;

export const SEED_NAMES = ['empty', 'sample', 'edgeCases'] as const;
export type SeedName = (typeof SEED_NAMES)[number];

export const OPERATIONS = [
  'token',
  'getProfile',
  'listCalendars',
  'listEvents',
  'getEvent',
  'createEvent',
  'updateEvent',
  'deleteEvent',
] as const;
export type Operation = (typeof OPERATIONS)[number];

export const FAULT_TYPES = [
  'rateLimit',
  'userRateLimit',
  'quotaExceeded',
  'syncTokenExpired',
  'unauthorized',
  'forbidden',
  'serverError',
  'invalidBody',
  'invalidClient',
  'interactionRequired',
  'noResponse',
  'dropResponse',
] as const;
export type FaultType = (typeof FAULT_TYPES)[number];

export type Fault = {
  /** `dropResponse` commits the request and then closes the connection. */
  type: FaultType;
  /** The default is every calendar operation. */
  operation?: Operation;
  pageNumber?: number;
  /** How many requests fail. The default is all, until the faults are cleared. */
  count?: number;
  retryAfterSec?: number;
};

export type RecordedRequest = {
  operation: Operation;
  pageNumber: number;
  query: Record<string, unknown>;
  body: unknown;
};

export type FakeCalendar = {
  id: string;
  name: string;
  role: (typeof CALENDAR_ROLES)[number];
  color: string | null;
  /** Google only: hidden from the account's calendar list. */
  isHidden?: boolean;
  /** Google only: someone else's calendar that this account manages. */
  dataOwner?: string;
  /** Outlook only: delta queries are refused. */
  isUntracked?: boolean;
};

/** One model for both providers; each fake renders it in its own format. */
export type FakeEvent = {
  id: string;
  calendarId: string;
  title: string;
  /** Dates make the event all-day. */
  start: InstantOrDate;
  end: InstantOrDate;
  location: string | null;
  showAs: (typeof SHOW_AS_VALUES)[number];
  /** The account's answer to someone else's invitation; null when it is the organizer. */
  response: (typeof INVITATION_RESPONSES)[number] | null;
  /** Adds a guest who has declined, which must not be read as the account's own answer. */
  hasAttendees: boolean;
  /** Google omits a cancelled event from lists, and Outlook lists it. */
  isCancelled: boolean;
  isDeleted: boolean;
  /** Rendered with an unparsable start and no end. */
  isMalformed: boolean;
  isPrivate: boolean;
  isBirthday: boolean;
  seriesId: string | null;
  /** The Graph `transactionId` and the request body that it came with. */
  transaction: { id: string; body: string } | null;
  /** The calendars that the event has left, whose change lists report it as removed. */
  formerCalendarIds?: string[];
  revision: number;
  updatedAt: number;
};

export type FakeEventInput = Pick<FakeEvent, 'start' | 'end'> & Partial<FakeEvent>;

export type FakeSeriesInput = FakeEventInput & {
  timeZone: string;
  intervalDays: number;
  count: number;
};

/** `expiresAt` is on the dev clock; null never expires. */
export type FakeToken = { type: 'access' | 'refresh'; scopes: string[]; expiresAt: number | null };

/** What the dev panel shows of an account. */
export type AccountSummary = {
  provider: 'google' | 'outlook';
  email: string;
  hasGrant: boolean;
  faultTypes: FaultType[];
  upcomingEvents: Pick<FakeEvent, 'id' | 'title' | 'start' | 'end'>[];
};
