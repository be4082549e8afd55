import {
  applyChanges,
  EMPTY_RECORD_SET,
  type EntityMap,
  type EntityName,
  type RecordChange,
  type RecordSet,
} from '../src/records/recordSet.ts';
import { toInstantRange } from '../src/time/intervals.ts';
import type { Interval } from '../src/time/types.ts';
import { toEpoch } from '../src/time/zones.ts';

/** A Tuesday. */
export const TEST_DATE = '2027-05-11';
export const TEST_TIME_ZONE = 'Europe/London';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let idCount = 0;

/** A valid UUID that sorts after every id created before it. */
export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const USER_ID = createTestId();
export const CALENDAR_ID = createTestId();
export const AREA_ID = createTestId();
export const BOARD_ID = createTestId();

/** Epoch milliseconds of a wall-clock time. */
export function buildTime(wallTime: string, date = TEST_DATE, timeZone = TEST_TIME_ZONE): number {
  return toEpoch(date, wallTime, timeZone);
}

/** `hours` has the form `10:00-11:00`. */
export function buildInterval(
  hours: string,
  date = TEST_DATE,
  timeZone = TEST_TIME_ZONE,
): Interval {
  return {
    start: buildTime(hours.slice(0, 5), date, timeZone),
    end: buildTime(hours.slice(6), date, timeZone),
  };
}

/** The `start` and `end` fields of an event or a block. */
export function buildInstantRange(hours: string, date = TEST_DATE, timeZone = TEST_TIME_ZONE) {
  return toInstantRange(buildInterval(hours, date, timeZone));
}

function createBuilder<Entity extends EntityName>(defaults: Omit<EntityMap[Entity], 'id'>) {
  return (fields: Partial<EntityMap[Entity]> = {}) =>
    ({ id: createTestId(), ...defaults, ...fields }) as EntityMap[Entity];
}

export function buildUser(fields: Partial<EntityMap['user']> = {}): EntityMap['user'] {
  return {
    id: USER_ID,
    email: 'owner@example.com',
    name: null,
    timeZone: TEST_TIME_ZONE,
    workStart: '09:00',
    workEnd: '17:00',
    workDays: ['mon', 'tue', 'wed', 'thu', 'fri'],
    dayHours: {},
    breakHours: null,
    awayAnswers: {},
    dateOrder: null,
    planTime: '07:00',
    tier: 'free',
    onboarded: true,
    clockFormat: '24h',
    dailyTaskCapMin: null,
    planNotificationDays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
    createdAt: CREATED_AT,
    ...fields,
  };
}

export const buildCalendarAccount = createBuilder<'calendarAccount'>({
  userId: USER_ID,
  provider: 'google',
  externalAccountId: 'owner@example.com',
  name: 'owner@example.com',
  installationId: null,
  status: 'active',
  lastSyncAt: null,
});

export const buildCalendar = createBuilder<'calendar'>({
  accountId: null,
  externalId: null,
  name: 'Daylark',
  color: '#405DF0',
  visible: true,
  writable: true,
  isDefaultWrite: false,
  affectsAvailability: true,
});

export const buildEvent = createBuilder<'event'>({
  calendarId: CALENDAR_ID,
  externalId: null,
  title: 'Meeting',
  ...buildInstantRange('10:00-11:00'),
  allDay: false,
  location: null,
  busy: true,
  source: 'app',
  isRecurring: false,
  seriesId: null,
  seriesDate: null,
  hasAttendees: false,
  readOnlyReason: null,
  writeStatus: 'synced',
  failedOperation: null,
  overriddenEdit: null,
  updatedAt: CREATED_AT,
});

export const buildArea = createBuilder<'area'>({
  userId: USER_ID,
  name: 'Personal',
  color: '#6FC6FF',
  icon: 'personal',
  order: 0,
});

export const buildBoard = createBuilder<'board'>({ areaId: AREA_ID, name: 'Inbox', order: 0 });

export const buildGoal = createBuilder<'goal'>({
  boardId: BOARD_ID,
  title: 'Run',
  weeklyTargetMin: 120,
  previousTargets: {},
  sessionMin: 60,
  windows: [],
  deadline: null,
  status: 'active',
  createdAt: CREATED_AT,
});

export const buildTask = createBuilder<'task'>({
  boardId: BOARD_ID,
  goalId: null,
  title: 'Write report',
  notes: null,
  due: null,
  startDate: null,
  estimateMin: 60,
  status: 'todo',
  hasHardDeadline: false,
  isSingleSession: false,
  recurrence: null,
  recurrenceTimeZone: null,
  sourceImportId: null,
  eventId: null,
  createdAt: CREATED_AT,
  completedAt: null,
});

export const buildDailyPlan = createBuilder<'dailyPlan'>({
  userId: USER_ID,
  date: TEST_DATE,
  status: 'draft',
  revision: 1,
  generatedAt: '2027-05-11T06:00:00.000Z',
  announcedAt: null,
});

export const buildBlock = createBuilder<'block'>({
  userId: USER_ID,
  goalId: null,
  taskId: null,
  eventId: null,
  ...buildInstantRange('10:00-11:00'),
  status: 'approved',
  planId: null,
});

export const buildSlotOffer = createBuilder<'slotOffer'>({
  userId: USER_ID,
  label: null,
  slots: [buildInstantRange('10:00-10:30')],
  durationMin: 30,
  isJoined: false,
  windows: [],
  includesWeekends: false,
  recipientTimeZone: null,
  message: 'Tue 11 May, 10:00–10:30 (GMT+1)',
  status: 'open',
  holdUntil: '2027-05-13T06:00:00.000Z',
  eventId: null,
  sentAt: '2027-05-11T06:00:00.000Z',
});

export const buildBookingLink = createBuilder<'bookingLink'>({
  userId: USER_ID,
  slug: 'intro-call',
  title: 'Intro call',
  durationMin: 30,
  windowDays: 14,
  bufferMin: 10,
  minNoticeMin: 0,
  maxBookingsPerDay: null,
  hours: { thu: [{ start: '09:00', end: '17:00' }] },
  calendarId: CALENDAR_ID,
  active: true,
  offerId: null,
  createdAt: CREATED_AT,
});

export const buildBooking = createBuilder<'booking'>({
  linkId: createTestId(),
  title: 'Intro call',
  guestName: 'Grace',
  guestEmail: 'grace@example.com',
  guestTimeZone: 'Europe/Paris',
  guestClockFormat: '24h',
  ...buildInstantRange('10:00-10:30'),
  status: 'confirmed',
  cancelledBy: null,
  eventId: createTestId(),
  createdAt: CREATED_AT,
});

type RecordLists = { [Entity in Exclude<EntityName, 'user'>]?: EntityMap[Entity][] };

/** The records of a new account, with `user` fields overridden and the listed records added. */
export function buildRecords({
  user,
  ...recordLists
}: RecordLists & { user?: Partial<EntityMap['user']> } = {}): RecordSet {
  const accountRecords = {
    user: [buildUser(user)],
    calendar: [buildCalendar({ id: CALENDAR_ID, isDefaultWrite: true })],
    area: [buildArea({ id: AREA_ID })],
    board: [buildBoard({ id: BOARD_ID })],
  };
  const changes = [...Object.entries(accountRecords), ...Object.entries(recordLists)].flatMap(
    ([entity, list]) => list.map((record) => ({ entity, id: record.id, record }) as RecordChange),
  );
  return applyChanges(EMPTY_RECORD_SET, changes);
}
