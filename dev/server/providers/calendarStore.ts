import {
  addDays,
  type Interval,
  intervalsOverlap,
  toEpoch,
  toInstantRange,
  toInterval,
  toLocalDate,
  toWallTime,
} from '@daylark/core';
import type { OAuthProviderName } from '@daylark/server/src/adapters/calendarProviders.ts';
import type { Clock } from '@daylark/server/src/dependencies.ts';

import { createAccountId, createCalendarId, createEventId } from './fakeIds.ts';
import type { FakeCalendar, FakeEvent, FakeEventInput, FakeSeriesInput } from './types.ts';

const EVENT_DEFAULTS = {
  title: '',
  location: null,
  showAs: 'busy',
  response: null,
  hasAttendees: false,
  isCancelled: false,
  isDeleted: false,
  isMalformed: false,
  isPrivate: false,
  isBirthday: false,
  seriesId: null,
  transaction: null,
} as const;

function omitUndefined<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Fields;
}

export function isWritable({ role }: FakeCalendar): boolean {
  return role !== 'reader' && role !== 'freeBusyReader';
}

/** The calendars and events of one account at a fake provider. */
export class CalendarStore {
  readonly id: string;
  readonly primaryCalendarId: string;
  readonly calendars = new Map<string, FakeCalendar>();
  /** Includes deleted events, whose ids stay in use. */
  readonly events = new Map<string, FakeEvent>();
  timeZone = 'UTC';
  /** Increases with every change, and is the source of etags. */
  protected revision = 0;
  private syncTokenGeneration = 0;
  /** By calendar id, the revision at the first page of the latest list. */
  private readonly listRevisions = new Map<string, number>();
  /** Keeps the cost of a paged list linear in the number of events. */
  private cachedRange = { key: '', events: [] as FakeEvent[] };

  constructor(
    readonly provider: OAuthProviderName,
    readonly email: string,
    protected readonly clock: Clock,
  ) {
    this.id = createAccountId(provider, email);
    const primaryCalendar =
      provider === 'google' ? { id: email, name: email, color: '#039be5' } : { name: 'Calendar' };
    this.primaryCalendarId = this.addCalendar(primaryCalendar).id;
  }

  addCalendar(fields: Pick<FakeCalendar, 'name'> & Partial<FakeCalendar>): FakeCalendar {
    const { name, role = 'owner', color = null } = fields;
    this.revision += 1;
    const id = fields.id ?? createCalendarId(this.provider, this.id + this.revision, role);
    const calendar = { ...fields, id, name, role, color };
    this.calendars.set(id, calendar);
    return calendar;
  }

  updateCalendar(id: string, fields: Partial<FakeCalendar>): void {
    const calendar = this.calendars.get(id);
    if (!calendar) throw new RangeError(`Calendar ${id} does not exist.`);
    this.calendars.set(id, { ...calendar, ...fields });
  }

  removeCalendar(id: string): void {
    this.calendars.delete(id);
    for (const event of this.listEvents()) {
      if (event.calendarId === id) this.deleteEvent(event.id);
    }
  }

  addEvent(fields: FakeEventInput): FakeEvent {
    return this.saveEvent({
      ...EVENT_DEFAULTS,
      id: createEventId(this.provider, this.id, this.events.size),
      calendarId: this.primaryCalendarId,
      ...omitUndefined(fields),
    });
  }

  /** Adds timed occurrences that keep their wall-clock time in `timeZone` across DST changes. */
  addSeries({ timeZone, intervalDays, count, ...fields }: FakeSeriesInput): FakeEvent[] {
    const first = toInterval(fields);
    const seriesId = `series${this.events.size}`;
    return Array.from({ length: count }, (_, index) => {
      const date = addDays(toLocalDate(first.start, timeZone), index * intervalDays);
      const start = toEpoch(date, toWallTime(first.start, timeZone), timeZone);
      const times = toInstantRange({ start, end: start + first.end - first.start });
      return this.addEvent({ ...fields, ...times, seriesId });
    });
  }

  updateEvent(id: string, fields: Partial<FakeEvent>): FakeEvent {
    const event = this.events.get(id);
    if (!event) throw new RangeError(`Event ${id} does not exist.`);
    const isMoved = (fields.calendarId ?? event.calendarId) !== event.calendarId;
    const formerCalendarIds = isMoved
      ? [...(event.formerCalendarIds ?? []), event.calendarId]
      : event.formerCalendarIds;
    return this.saveEvent({ ...event, ...omitUndefined({ ...fields, formerCalendarIds }) });
  }

  deleteEvent(id: string): FakeEvent {
    return this.updateEvent(id, { isDeleted: true });
  }

  listEvents(): FakeEvent[] {
    return [...this.events.values()].filter((event) => !event.isDeleted);
  }

  /** Compares an all-day event by its UTC midnights, so a range in another zone can miss it. */
  listEventsInRange(calendarId: string, range: Interval): FakeEvent[] {
    const key = [calendarId, range.start, range.end, this.revision].join();
    if (this.cachedRange.key !== key) {
      const events = this.listEvents().filter(
        (event) => event.calendarId === calendarId && intervalsOverlap(toInterval(event), range),
      );
      this.cachedRange = { key, events };
    }
    return this.cachedRange.events;
  }

  /** Call it for every page. The token marks the first one, so a change during paging is not lost. */
  createSyncToken(calendarId: string, pageNumber: number): string {
    if (pageNumber === 1) this.listRevisions.set(calendarId, this.revision);
    return `${this.syncTokenGeneration}.${this.listRevisions.get(calendarId) ?? 0}`;
  }

  expireSyncTokens(): void {
    this.syncTokenGeneration += 1;
  }

  /** An event that left the calendar is returned as deleted. Returns null for an expired token. */
  listChangedEvents(calendarId: string, syncToken: string): FakeEvent[] | null {
    const [generation, revision = 0] = syncToken.split('.').map(Number);
    if (generation !== this.syncTokenGeneration) return null;
    return [...this.events.values()].flatMap((event) => {
      if (event.revision <= revision) return [];
      if (event.calendarId === calendarId) return event;
      return event.formerCalendarIds?.includes(calendarId) ? { ...event, isDeleted: true } : [];
    });
  }

  private saveEvent(fields: Omit<FakeEvent, 'revision' | 'updatedAt'>): FakeEvent {
    this.revision += 1;
    const event = { ...fields, revision: this.revision, updatedAt: this.clock.now() };
    this.events.set(event.id, event);
    return event;
  }
}
