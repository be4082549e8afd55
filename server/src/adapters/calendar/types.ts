import {
  type CalendarEvent,
  type CalendarProvider,
  type EventFields,
  type Interval,
} from '@daylark/core';

import type { OAuthClient } from '../../config.ts';

export type OAuthProviderName = Exclude<CalendarProvider, 'device'>;

export type ProviderTokens = {
  accessToken: string;
  refreshToken: string;
  /** The scopes granted at consent. Absent in older grants, and if the provider did not list them. */
  scopes?: string[];
};

export type ProviderGrant = {
  tokens: ProviderTokens;
  externalAccountId: string;
  /** The account's e-mail address. */
  name: string;
};

export type ProviderCalendar = {
  externalId: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  writable: boolean;
  isPrimary: boolean;
  /** The switch's initial value: false for holidays, birthdays and other people's calendars. */
  affectsAvailability: boolean;
  /** The switch's initial value; true by default. */
  visible?: boolean;
};

/** Text fits `INPUT_LIMITS`, the title is never empty, and instants are in `toInstant` form. */
export type ProviderEvent = EventFields &
  Pick<CalendarEvent, 'isRecurring' | 'hasAttendees' | 'readOnlyReason'> & {
    externalId: string;
    etag: string;
    /** The `idempotencyKey` of the create that made the event, if Daylark could have made it. */
    idempotencyKey: string | null;
  };

export type ProviderEventList = {
  /** Each `externalId` appears once. */
  events: ProviderEvent[];
  /** Events that exist but could not be parsed. Their stored copies must not be deleted. */
  malformedIds: string[];
};

/** `syncToken` is null for a calendar whose changes the provider does not track. */
export type TrackedEventList = ProviderEventList & { syncToken: string | null };

/** `events` may lie outside the tracked range. */
export type ProviderChanges = ProviderEventList & {
  /** Events that were deleted, or left the calendar or the range. An id may be a whole series'. */
  removedIds: string[];
  /** Neither provider reports a series' occurrences fully, so `events` is then incomplete. */
  hasSeriesChange: boolean;
  syncToken: string;
};

export type WriteOptions = {
  /** The user's zone, in which Outlook anchors the event. */
  timeZone: string;
  /** Marks the event private and removes its reminders. */
  isPrivate?: boolean;
};

/**
 * One account's calendars. `calendarId` and `externalId` are the provider's ids. A failed call
 * rejects with a ProviderError and is not repeated, except once with a new token after a 401.
 */
export type CalendarClient = {
  listCalendars: () => Promise<ProviderCalendar[]>;
  /** Every occurrence in `range`, widened by one day at each end. Rejects if any page fails. */
  listEvents: (calendarId: string, range: Interval) => Promise<ProviderEventList>;
  /** Like `listEvents`, with the token for the changes that follow. */
  trackEvents: (calendarId: string, range: Interval) => Promise<TrackedEventList>;
  /** Null means that the provider no longer accepts `syncToken`. */
  listChanges: (calendarId: string, syncToken: string) => Promise<ProviderChanges | null>;
  /** Null means that the provider confirms the deletion. */
  getEvent: (calendarId: string, externalId: string) => Promise<ProviderEvent | null>;
  /**
   * A repeated `idempotencyKey` (a UUID) returns the event of the first call, or null if that
   * event has since been deleted at the provider.
   */
  createEvent: (
    calendarId: string,
    fields: EventFields,
    options: WriteOptions & { idempotencyKey: string },
  ) => Promise<ProviderEvent | null>;
  /** Sends only `changedFields`. Rejects with `conflict` if `currentEvent.etag` is stale. */
  updateEvent: (
    calendarId: string,
    currentEvent: ProviderEvent,
    changedFields: Partial<EventFields>,
    options: WriteOptions,
  ) => Promise<ProviderEvent>;
  /** Deleting a missing event succeeds. Attendees are notified. */
  deleteEvent: (calendarId: string, externalId: string) => Promise<void>;
};

export type ClientOptions = {
  tokens: ProviderTokens;
  /** Awaited after each refresh, before the new access token is used. */
  saveTokens: (tokens: ProviderTokens) => Promise<void>;
  /** Aborts the client's requests, which then reject with `unavailable`. */
  signal?: AbortSignal;
};

/** `codeVerifier` is the PKCE verifier: 43 to 128 URL-safe characters. */
export type AuthorizationRequest = {
  redirectUri: string;
  state: string;
  codeVerifier: string;
  loginHint?: string;
};

export type CodeExchange = { redirectUri: string; code: string; codeVerifier: string };

export type CalendarProviderAdapter = {
  createAuthorizationUrl: (request: AuthorizationRequest) => string;
  /** Rejects with `missingScope` if the user withheld calendar access. */
  exchangeCode: (exchange: CodeExchange) => Promise<ProviderGrant>;
  /** Succeeds if the grant is already revoked. */
  revokeGrant: (tokens: ProviderTokens) => Promise<void>;
  createClient: (options: ClientOptions) => CalendarClient;
};

export type ProviderEndpoints = {
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl?: string;
  /** Has no trailing slash. */
  apiUrl: string;
};

export type AdapterOptions = {
  client: OAuthClient;
  endpoints: ProviderEndpoints;
  /** Applies to each request, including the reading of its body. */
  timeoutMs: number;
};
