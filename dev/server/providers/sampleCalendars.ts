import type { WallTime } from '@daylark/core';
import type { OAuthProviderName } from '@daylark/server/src/adapters/calendarProviders.ts';

import type { FakeCalendar, FakeEvent } from './types.ts';

export type SampleEntry = Partial<FakeEvent> & {
  /** Days after this week's Monday. Each is one event, or one series if `intervalDays` is set. */
  dayOffsets: number[];
  /** Absent for an all-day event, which lasts `dayCount` days. */
  times?: [WallTime, WallTime];
  dayCount?: number;
  intervalDays?: number;
};

type SampleCalendar = {
  /** Absent for the account's primary calendar. */
  calendar?: Omit<FakeCalendar, 'id'>;
  entries: SampleEntry[];
};

const PERSONAL_CALENDARS: SampleCalendar[] = [
  {
    entries: [
      { title: 'Swim', dayOffsets: [0, 3], times: ['07:15', '08:00'], intervalDays: 7 },
      {
        title: 'Pottery class',
        location: 'Kiln Yard Studio',
        dayOffsets: [1],
        times: ['19:00', '20:30'],
        intervalDays: 7,
      },
      { title: 'Haircut', dayOffsets: [-19, 9, 37], times: ['17:30', '18:15'] },
      { title: 'Eye test', location: 'Market Street', dayOffsets: [3], times: ['12:30', '13:00'] },
      {
        title: 'Dinner with Noor',
        location: 'Little Olive',
        dayOffsets: [4],
        times: ['19:30', '21:30'],
        hasAttendees: true,
      },
      { title: 'Quiz night', dayOffsets: [10], times: ['20:00', '22:00'], response: 'tentative' },
      { title: 'Bike service', dayOffsets: [15], times: ['08:30', '09:00'] },
      { title: 'Noor’s birthday', dayOffsets: [17], isBirthday: true },
    ],
  },
  {
    calendar: { name: 'Household', role: 'owner', color: '#33b679' },
    entries: [
      { title: 'Farmers’ market', dayOffsets: [5], times: ['09:30', '10:30'], intervalDays: 14 },
      {
        title: 'Grocery delivery',
        dayOffsets: [2],
        times: ['18:00', '19:00'],
        intervalDays: 7,
        showAs: 'free',
      },
      { title: 'Boiler check', dayOffsets: [8], times: ['08:00', '09:00'] },
      { title: 'Weekend at the coast', dayOffsets: [26], dayCount: 2 },
    ],
  },
  {
    calendar: { name: 'Holidays', role: 'reader', color: '#f6bf26' },
    entries: [{ title: 'Public holiday', dayOffsets: [-7, 21, 112], showAs: 'free' }],
  },
];

const WORK_CALENDARS: SampleCalendar[] = [
  {
    entries: [
      {
        title: 'Team check-in',
        location: 'Teams',
        dayOffsets: [0, 2, 4],
        times: ['09:15', '09:30'],
        intervalDays: 7,
        response: 'accepted',
      },
      {
        title: 'One-to-one with Dana',
        dayOffsets: [1],
        times: ['15:30', '16:00'],
        intervalDays: 7,
        hasAttendees: true,
      },
      {
        title: 'Roadmap review',
        location: 'Harbour room',
        dayOffsets: [3],
        times: ['14:00', '15:00'],
        intervalDays: 14,
        response: 'accepted',
      },
      { title: 'Write the quarterly update', dayOffsets: [2], times: ['13:00', '14:30'] },
      { title: 'Vendor demo', dayOffsets: [2], times: ['16:00', '17:00'], response: 'declined' },
      {
        title: 'Customer call',
        dayOffsets: [-3, 4, 8],
        times: ['11:00', '11:45'],
        hasAttendees: true,
      },
      { title: 'Interview', dayOffsets: [7, 9], times: ['14:00', '15:00'], response: 'accepted' },
      { title: 'Working from home', dayOffsets: [4, 11], showAs: 'workingElsewhere' },
      { title: 'Team offsite', dayOffsets: [23], dayCount: 2, showAs: 'oof' },
    ],
  },
  {
    calendar: { name: 'Company events', role: 'reader', color: '#8764b8' },
    entries: [
      { title: 'Lunch and learn', dayOffsets: [3], times: ['12:00', '12:45'], intervalDays: 14 },
      { title: 'Release day', dayOffsets: [15, 43], showAs: 'free' },
    ],
  },
];

export const SAMPLE_CALENDARS: Record<OAuthProviderName, SampleCalendar[]> = {
  google: PERSONAL_CALENDARS,
  outlook: WORK_CALENDARS,
};
