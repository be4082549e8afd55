import {
  type Block,
  type CalendarEvent,
  type ImportJob,
  type RecordChange,
  toUpsert,
} from '@daylark/core';

import {
  BOARD_ID,
  CALENDAR_ID,
  createAccountChanges,
  CREATED_AT,
  createTaskChange,
  TASK_ID,
  toTestId,
  USER_ID,
} from './records';

export const GOAL_ID = toTestId(10);
export const EVENT_ID = toTestId(11);
export const OFFER_ID = toTestId(12);
export const LINK_ID = toTestId(13);
const ACCOUNT_ID = toTestId(14);
const WORK_CALENDAR_ID = toTestId(15);
const PLAN_ID = toTestId(16);
const SESSION_ID = toTestId(17);
const BOOKED_EVENT_ID = toTestId(18);

/** `day` is a day of May 2027, and the times are in UTC. */
function createRange(day: number, startTime: string, endTime: string) {
  const toInstant = (time: string) => `2027-05-${day}T${time}:00.000Z`;
  return { start: toInstant(startTime), end: toInstant(endTime) };
}

function createEventChange(fields: Partial<CalendarEvent>) {
  return toUpsert('event', {
    calendarId: CALENDAR_ID,
    externalId: null,
    allDay: false,
    location: null,
    busy: true,
    source: 'app',
    isRecurring: false,
    hasAttendees: false,
    readOnlyReason: null,
    writeStatus: 'synced',
    failedOperation: null,
    updatedAt: CREATED_AT,
    ...fields,
  } as CalendarEvent);
}

function createBlockChange(fields: Partial<Block>) {
  const defaults = { userId: USER_ID, goalId: null, taskId: null, eventId: null, planId: null };
  return toUpsert('block', { ...defaults, ...fields } as Block);
}

function createCalendarChanges() {
  return [
    toUpsert('calendarAccount', {
      id: ACCOUNT_ID,
      userId: USER_ID,
      provider: 'google',
      externalAccountId: 'ada',
      name: 'ada@work.example',
      installationId: null,
      status: 'active',
      lastSyncAt: '2027-05-11T07:55:00.000Z',
    }),
    toUpsert('calendar', {
      id: WORK_CALENDAR_ID,
      accountId: ACCOUNT_ID,
      externalId: 'work',
      name: 'Work',
      color: '#D5B0FF',
      visible: true,
      writable: true,
      isDefaultWrite: false,
      affectsAvailability: true,
    }),
    createEventChange({
      ...createRange(11, '09:00', '10:00'),
      id: EVENT_ID,
      calendarId: WORK_CALENDAR_ID,
      externalId: 'review',
      source: 'provider',
      title: 'Design review',
      location: 'Room 2',
      isRecurring: true,
      hasAttendees: true,
    }),
    createEventChange({
      id: toTestId(20),
      title: 'Mum’s birthday',
      start: '2027-05-11',
      end: '2027-05-12',
      allDay: true,
      busy: false,
    }),
  ];
}

function createPlanChanges() {
  const sessionRange = createRange(11, '14:00', '15:00');
  return [
    createTaskChange({ notes: 'Include the travel costs.' }),
    createTaskChange({ id: toTestId(21), title: 'Renew passport', estimateMin: null }),
    toUpsert('goal', {
      id: GOAL_ID,
      boardId: BOARD_ID,
      title: 'Learn Spanish',
      weeklyTargetMin: 180,
      sessionMin: 60,
      windows: [],
      deadline: null,
      status: 'active',
      createdAt: CREATED_AT,
    }),
    createEventChange({ ...sessionRange, id: SESSION_ID, title: 'Learn Spanish' }),
    createBlockChange({
      ...sessionRange,
      id: SESSION_ID,
      eventId: SESSION_ID,
      goalId: GOAL_ID,
      status: 'approved',
    }),
    toUpsert('dailyPlan', {
      id: PLAN_ID,
      userId: USER_ID,
      date: '2027-05-11',
      status: 'draft',
      revision: 1,
      generatedAt: '2027-05-11T06:00:00.000Z',
      announcedAt: null,
    }),
    createBlockChange({
      ...createRange(11, '10:30', '11:00'),
      id: toTestId(22),
      taskId: TASK_ID,
      planId: PLAN_ID,
      status: 'proposed',
    }),
  ];
}

function createSharingChanges() {
  const bookingRange = createRange(13, '09:00', '09:30');
  return [
    toUpsert('slotOffer', {
      id: OFFER_ID,
      userId: USER_ID,
      label: 'Sam',
      slots: [createRange(12, '13:00', '13:30'), createRange(13, '14:00', '14:30')],
      durationMin: 30,
      isJoined: false,
      windows: [],
      includesWeekends: false,
      recipientTimeZone: 'America/New_York',
      message: 'Would any of these work for you?',
      status: 'open',
      holdUntil: '2027-05-13T07:00:00.000Z',
      eventId: null,
      sentAt: '2027-05-11T07:00:00.000Z',
    }),
    toUpsert('bookingLink', {
      id: LINK_ID,
      userId: USER_ID,
      slug: 'intro-call',
      title: 'Intro call',
      durationMin: 30,
      windowDays: 14,
      bufferMin: 10,
      minNoticeMin: 0,
      hours: { thu: [{ start: '09:00', end: '17:00' }] },
      calendarId: CALENDAR_ID,
      active: true,
      offerId: null,
      createdAt: CREATED_AT,
    }),
    createEventChange({ ...bookingRange, id: BOOKED_EVENT_ID, title: 'Intro call with Grace' }),
    toUpsert('booking', {
      ...bookingRange,
      id: toTestId(23),
      linkId: LINK_ID,
      title: 'Intro call',
      guestName: 'Grace',
      guestEmail: 'grace@example.com',
      guestTimeZone: 'Europe/Paris',
      guestClockFormat: '24h',
      status: 'confirmed',
      cancelledBy: null,
      eventId: BOOKED_EVENT_ID,
      createdAt: CREATED_AT,
    }),
  ];
}

/** A Pro account in use on Tuesday 11 May 2027. */
export function createPopulatedAccountChanges(): RecordChange[] {
  return [
    ...createAccountChanges({ name: 'Ada', tier: 'pro' }),
    ...createCalendarChanges(),
    ...createPlanChanges(),
    ...createSharingChanges(),
  ];
}

export const IMPORT_JOB: ImportJob = {
  id: toTestId(30),
  userId: USER_ID,
  fileKey: '0'.repeat(64),
  fileName: 'Syllabus.pdf',
  kind: 'pdf',
  status: 'review',
  pageCount: 2,
  readPageCount: 2,
  errorCode: null,
  result: null,
  createdAt: CREATED_AT,
  isDateOrderAmbiguous: true,
  items: [
    {
      title: 'Final essay',
      date: '2027-06-07',
      time: '17:00',
      durationMin: null,
      isEvent: false,
      type: 'assignment',
      sourceLine: 'Final essay due 7/6 at 5 pm',
      page: 2,
      swappedDate: '2027-07-06',
      existingTaskId: null,
    },
  ],
};
