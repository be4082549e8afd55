import { createSecret } from '@daylark/server/src/secrets.ts';

import { CalendarStore } from './calendarStore.ts';
import type { FakeCalendar, FakeEvent, FakeToken, Fault, RecordedRequest } from './types.ts';

const MAX_RECORDED_REQUESTS = 1000;

export type AccountSnapshot = {
  timeZone: string;
  revision: number;
  calendars: FakeCalendar[];
  events: FakeEvent[];
  tokens: [string, FakeToken][];
};

/** An account's data, with its tokens and the faults that its requests meet. */
export class FakeAccount extends CalendarStore {
  /** The most events on a page, whatever size is requested. */
  pageSize = 25;
  /** Outlook only. */
  hasMailbox = true;
  /** Outlook only: a lookup finds an event in Deleted Items, which no document rules out. */
  findsDeletedEvents = false;
  openRequestCount = 0;
  /** Every request, with the token endpoint's and those refused for their token. */
  readonly traffic = { requestCount: 0, byteCount: 0 };
  faults: Fault[] = [];
  readonly requests: RecordedRequest[] = [];
  private readonly tokens = new Map<string, FakeToken>();

  get hasGrant(): boolean {
    return this.tokens.size > 0;
  }

  issueToken(type: FakeToken['type'], scopes: string[], lifetimeMs: number | null): string {
    const value = `${this.id}.${createSecret()}`;
    const expiresAt = lifetimeMs === null ? null : this.clock.now() + lifetimeMs;
    this.tokens.set(value, { type, scopes, expiresAt });
    return value;
  }

  findValidToken(value: string): FakeToken | undefined {
    const token = this.tokens.get(value);
    return token && this.clock.now() < (token.expiresAt ?? Infinity) ? token : undefined;
  }

  revokeGrant(): void {
    this.tokens.clear();
  }

  expireAccessTokens(): void {
    for (const [value, { type }] of this.tokens) {
      if (type === 'access') this.tokens.delete(value);
    }
  }

  addFault(fault: Fault): void {
    this.faults.push({ ...fault });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** Records the request, and returns the first fault that applies to it. */
  receiveRequest(request: RecordedRequest): Fault | undefined {
    if (this.requests.push(request) > MAX_RECORDED_REQUESTS) this.requests.shift();
    const isCalendarOperation = request.operation !== 'token' && request.operation !== 'getProfile';
    const fault = this.faults.find(
      ({ operation, pageNumber = request.pageNumber }) =>
        (operation ? operation === request.operation : isCalendarOperation) &&
        pageNumber === request.pageNumber,
    );
    if (fault?.count !== undefined) fault.count -= 1;
    this.faults = this.faults.filter(({ count }) => count !== 0);
    return fault;
  }

  createSnapshot(): AccountSnapshot {
    return {
      timeZone: this.timeZone,
      revision: this.revision,
      calendars: [...this.calendars.values()],
      events: [...this.events.values()],
      tokens: [...this.tokens],
    };
  }

  restoreSnapshot({ timeZone, revision, calendars, events, tokens }: AccountSnapshot): void {
    this.timeZone = timeZone;
    this.revision = revision;
    for (const calendar of calendars) this.calendars.set(calendar.id, calendar);
    for (const event of events) this.events.set(event.id, event);
    for (const [value, token] of tokens) this.tokens.set(value, token);
  }
}
