import type { WallTime, Weekday } from '@daylark/core';

/** The first calendar of each provider is its primary one. */
export const SAMPLE_CALENDARS = {
  google: [
    { name: 'Family', color: '#FFA3C7' },
    { name: 'University', color: '#D5B0FF' },
    { name: 'Holidays', color: '#5BE3A5', role: 'reader' },
  ],
  outlook: [{ name: 'Work', color: '#6FC6FF' }],
} as const;

type CalendarName = (typeof SAMPLE_CALENDARS)['google' | 'outlook'][number]['name'];

export type SampleTimes = [start: WallTime, end: WallTime];

/** An event without `times` is an all-day event of `dayCount` days that leaves the time free. */
export type SampleEvent = {
  calendar: CalendarName;
  title: string;
  times?: SampleTimes;
  dayCount?: number;
  location?: string;
};

// No event may overlap 08:00–09:00, 16:00–17:00 or 20:15–21:00, where seedLife schedules blocks.
export const WEEKLY_EVENTS: Record<Weekday, SampleEvent[]> = {
  mon: [
    { calendar: 'Work', title: 'Weekly kickoff', times: ['09:30', '10:15'], location: 'Studio' },
    {
      calendar: 'University',
      title: 'Statistics lecture',
      times: ['18:30', '20:00'],
      location: 'Hall B',
    },
  ],
  tue: [
    { calendar: 'Work', title: 'Design review', times: ['10:00', '11:00'], location: 'Studio' },
  ],
  wed: [
    { calendar: 'Work', title: 'Stand-up', times: ['09:00', '09:30'] },
    { calendar: 'Work', title: '1:1 with Priya', times: ['15:00', '15:30'] },
  ],
  thu: [
    { calendar: 'Work', title: 'Product sync', times: ['10:00', '10:45'] },
    {
      calendar: 'University',
      title: 'Research seminar',
      times: ['18:30', '20:00'],
      location: 'Room 214',
    },
  ],
  fri: [
    { calendar: 'Work', title: 'Stand-up', times: ['09:00', '09:30'] },
    { calendar: 'Work', title: 'Team demo', times: ['15:00', '15:45'] },
  ],
  sat: [{ calendar: 'Family', title: 'Farmers’ market', times: ['10:00', '11:00'] }],
  sun: [{ calendar: 'Family', title: 'Call with Mum', times: ['18:00', '18:30'] }],
};

/** `dayOffset` counts from the Monday of the plan's week. */
export const SINGLE_EVENTS: [dayOffset: number, event: SampleEvent][] = [
  [-12, { calendar: 'Work', title: 'Usability tests', times: ['10:00', '13:00'] }],
  [-6, { calendar: 'Work', title: 'Hiring interview', times: ['13:30', '14:30'] }],
  [-2, { calendar: 'Family', title: 'Housewarming at Leo’s', times: ['17:30', '20:00'] }],
  [0, { calendar: 'Work', title: 'Customer interview', times: ['13:00', '14:00'] }],
  [1, { calendar: 'Work', title: 'Roadmap workshop', times: ['14:00', '15:30'] }],
  [
    1,
    {
      calendar: 'Family',
      title: 'Dinner with Maya',
      times: ['18:30', '20:00'],
      location: 'Olive Tree',
    },
  ],
  [
    2,
    {
      calendar: 'Family',
      title: 'Lunch with Noor',
      times: ['12:30', '13:30'],
      location: 'Corner Café',
    },
  ],
  [2, { calendar: 'Family', title: 'Climbing with Leo', times: ['18:30', '19:45'] }],
  [
    3,
    { calendar: 'Family', title: 'Dentist', times: ['14:00', '14:45'], location: '12 Mill Lane' },
  ],
  [4, { calendar: 'Family', title: 'Maya’s birthday' }],
  [4, { calendar: 'Work', title: 'Budget check-in', times: ['11:30', '12:15'] }],
  [4, { calendar: 'Family', title: 'Birthday drinks', times: ['18:30', '20:00'] }],
  [
    5,
    {
      calendar: 'University',
      title: 'Study group',
      times: ['14:00', '15:30'],
      location: 'Library',
    },
  ],
  [5, { calendar: 'Family', title: 'Pizza night', times: ['18:30', '20:00'] }],
  [6, { calendar: 'Family', title: 'Family lunch', times: ['12:30', '14:30'] }],
  [8, { calendar: 'Work', title: 'Quarterly review', times: ['13:00', '15:00'] }],
  [10, { calendar: 'University', title: 'Tutor meeting', times: ['12:00', '12:30'] }],
  [14, { calendar: 'Family', title: 'Haircut', times: ['12:30', '13:15'] }],
  [16, { calendar: 'Work', title: 'Design conference', dayCount: 2 }],
  [
    22,
    {
      calendar: 'University',
      title: 'Statistics midterm',
      times: ['13:00', '15:00'],
      location: 'Hall B',
    },
  ],
  [21, { calendar: 'Holidays', title: 'Bank holiday' }],
  [27, { calendar: 'Family', title: 'Dad’s birthday' }],
];
