import { type Instant, type InstantOrDate, toEpoch, toInstant } from '@daylark/core';
import type { DevicePlatform, NativeCalendar } from '@Types/services';

export const FAKE_OWNER_EMAIL = 'owner@example.com';
export const HOME_CALENDAR_ID = '1';

/** The address that the fake Google consent page suggests. */
const GOOGLE_EMAIL = 'alex.rivera@gmail.example';

/** An event in a form that belongs to neither platform. */
export type FakeDeviceEvent = {
  id: string;
  calendarId: string;
  title: string;
  /** Dates for an all-day event, with an exclusive end. */
  start: InstantOrDate;
  end: InstantOrDate;
  location?: string | null;
  notes?: string;
  availability?: 'busy' | 'free';
  isCancelled?: boolean;
  /** Either response makes the event an invitation from someone else. */
  ownerResponse?: string;
  guestResponse?: string;
  isWeekly?: boolean;
  hasMalformedRule?: boolean;
  /** The original starts of a series' deleted and detached instances. */
  excludedStarts?: Instant[];
  /** Set on a detached instance, which shares the id of its series. */
  originalStart?: Instant;
};

export function listFakeCalendars(platform: DevicePlatform): NativeCalendar[] {
  const isIos = platform === 'ios';
  const sourceName = isIos ? 'iCloud' : 'Phone';
  const ownerAccount = isIos ? undefined : FAKE_OWNER_EMAIL;
  return [
    {
      id: HOME_CALENDAR_ID,
      title: 'Home',
      color: '#FFC25C',
      allowsModifications: true,
      sourceName,
      ownerAccount,
    },
    { id: '2', title: 'Birthdays', color: '#FFA3C7', allowsModifications: false, sourceName },
    {
      id: '3',
      title: GOOGLE_EMAIL,
      color: '#6FC6FF',
      allowsModifications: true,
      sourceName: isIos ? 'Gmail' : GOOGLE_EMAIL,
    },
  ];
}

export function listInitialEvents(timeZone: string): FakeDeviceEvent[] {
  const getInstant = (date: string, time: string): Instant =>
    toInstant(toEpoch(date, time, timeZone));
  const series = { calendarId: HOME_CALENDAR_ID, isWeekly: true };
  return [
    {
      ...series,
      id: '1',
      title: 'Yoga',
      start: getInstant('2024-01-04', '12:30'),
      end: getInstant('2024-01-04', '13:30'),
    },
    {
      ...series,
      id: '2',
      title: 'Choir',
      start: getInstant('2024-01-02', '19:00'),
      end: getInstant('2024-01-02', '20:30'),
    },
    {
      ...series,
      id: '3',
      title: 'Bins out',
      start: '2024-01-03',
      end: '2024-01-04',
      availability: 'free',
    },
  ];
}
