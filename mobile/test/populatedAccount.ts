import type { ImportJob } from '@daylark/core';

import {
  buildBlock,
  buildBooking,
  buildBookingLink,
  buildCalendar,
  buildCalendarAccount,
  buildDailyPlan,
  buildEvent,
  buildGoal,
  buildInstantRange,
  buildRecords,
  buildSlotOffer,
  buildTask,
  createTestId,
  USER_ID,
} from '../../core/test/builders';

export const TASK_ID = createTestId();
export const GOAL_ID = createTestId();
export const EVENT_ID = createTestId();
export const OFFER_ID = createTestId();
export const LINK_ID = createTestId();

const account = buildCalendarAccount({
  name: 'ada@work.example',
  lastSyncAt: '2027-05-11T07:55:00.000Z',
});
const workCalendar = buildCalendar({ accountId: account.id, externalId: 'work', name: 'Work' });
const plan = buildDailyPlan();
const sessionFields = { id: createTestId(), ...buildInstantRange('15:00-16:00') };
const bookingRange = buildInstantRange('10:00-10:30', '2027-05-13');
const bookedEvent = buildEvent({ ...bookingRange, title: 'Intro call with Grace' });

/** A Pro account in use on Tuesday 11 May 2027. */
export const POPULATED_RECORDS = buildRecords({
  user: { email: 'ada@example.com', name: 'Ada', tier: 'pro' },
  calendarAccount: [account],
  calendar: [workCalendar],
  event: [
    buildEvent({
      id: EVENT_ID,
      calendarId: workCalendar.id,
      externalId: 'review',
      source: 'provider',
      title: 'Design review',
      location: 'Room 2',
      isRecurring: true,
      hasAttendees: true,
    }),
    buildEvent({
      title: 'Mum’s birthday',
      start: '2027-05-11',
      end: '2027-05-12',
      allDay: true,
      busy: false,
    }),
    buildEvent({ ...sessionFields, title: 'Learn Spanish' }),
    bookedEvent,
  ],
  goal: [buildGoal({ id: GOAL_ID, title: 'Learn Spanish', weeklyTargetMin: 180 })],
  task: [
    buildTask({
      id: TASK_ID,
      title: 'Send the budget',
      notes: 'Include the travel costs.',
      due: '2027-05-11',
      estimateMin: 30,
    }),
    buildTask({ title: 'Renew passport', due: '2027-05-11', estimateMin: null }),
  ],
  dailyPlan: [plan],
  block: [
    buildBlock({ ...sessionFields, eventId: sessionFields.id, goalId: GOAL_ID }),
    buildBlock({
      ...buildInstantRange('11:30-12:00'),
      taskId: TASK_ID,
      planId: plan.id,
      status: 'proposed',
    }),
  ],
  slotOffer: [
    buildSlotOffer({
      id: OFFER_ID,
      label: 'Sam',
      slots: [
        buildInstantRange('14:00-14:30', '2027-05-12'),
        buildInstantRange('15:00-15:30', '2027-05-13'),
      ],
      recipientTimeZone: 'America/New_York',
    }),
  ],
  bookingLink: [buildBookingLink({ id: LINK_ID })],
  booking: [buildBooking({ ...bookingRange, linkId: LINK_ID, eventId: bookedEvent.id })],
});

export const IMPORT_JOB: ImportJob = {
  id: createTestId(),
  userId: USER_ID,
  fileKey: '0'.repeat(64),
  fileName: 'Syllabus.pdf',
  kind: 'pdf',
  status: 'review',
  pageCount: 2,
  readPageCount: 2,
  errorCode: null,
  result: null,
  createdAt: '2027-05-11T07:00:00.000Z',
  isDateOrderAmbiguous: true,
  isTruncated: true,
  otherItems: [],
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
      movedTaskId: null,
    },
  ],
};
