// What the libraries' Swift and Kotlin return, checked against the types that the libraries publish.
import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import type { DocumentPickerResult } from 'expo-document-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import type { NotificationResponse } from 'expo-notifications';

/** An enum crosses the bridge as its string, and an absent value as null. */
type Bridged<Value> = Value extends string
  ? `${Value}`
  : Value extends object
    ? { [Key in keyof Value]?: Bridged<Value[Key]> | null }
    : Value;

export const ANDROID_CALENDAR = {
  id: '4',
  title: 'Work',
  color: '#4285F4',
  allowsModifications: true,
  ownerAccount: 'alex@example.com',
  source: { name: 'alex@example.com', type: 'com.google', isLocalAccount: false },
  isVisible: true,
  isSynced: true,
} satisfies Bridged<ExpoCalendar>;

export const IOS_CALENDAR = {
  id: '6B0F2D6C-0A51-4C0B-9B7E-3D0F6B1C2A10',
  title: 'Home',
  color: '#1BADF8',
  allowsModifications: true,
  source: { id: 'source', name: 'iCloud', type: 'caldav' },
} satisfies Bridged<ExpoCalendar>;

export const ANDROID_EVENT = {
  id: '81',
  calendarId: ANDROID_CALENDAR.id,
  title: 'Stand-up',
  notes: null,
  location: null,
  startDate: '2027-05-12T09:30:00.000Z',
  endDate: '2027-05-12T09:45:00.000Z',
  allDay: false,
  availability: 'busy',
  status: 'confirmed',
  organizerEmail: 'sam@example.com',
  originalId: null,
  recurrenceRule: { frequency: 'daily' },
} satisfies Bridged<ExpoCalendarEvent>;

export const IOS_EVENT = {
  id: '0C9D5B52-7E0A-4F43-8F55-5A1E2B7C9D31',
  calendarId: IOS_CALENDAR.id,
  title: 'Choir',
  startDate: '2027-05-12T19:00:00.000Z',
  endDate: '2027-05-12T20:00:00.000Z',
  originalStartDate: '2027-05-11T19:00:00.000Z',
  allDay: false,
  availability: 'notSupported',
  status: 'none',
  isDetached: true,
  recurrenceRule: null,
  organizer: { isCurrentUser: true },
} satisfies Bridged<ExpoCalendarEvent>;

export const NOTIFICATION_RESPONSE = {
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: {
    date: 1_810_015_200_000,
    request: {
      identifier: 'plan:2027-05-11',
      content: { title: 'Your plan', data: { path: 'plan?date=2027-05-11' } },
      trigger: null,
    },
  },
} satisfies Bridged<NotificationResponse>;

export const CANCELLED_PICK = { canceled: true, assets: null } satisfies DocumentPickerResult;

export const PDF_PICK = {
  canceled: false,
  assets: [{ uri: 'file:///cache/picked.pdf', name: 'Syllabus.pdf', lastModified: 0 }],
} satisfies DocumentPickerResult;

export const PHOTO_PICK = {
  canceled: false,
  assets: [
    { uri: 'file:///cache/portrait.heic', width: 3024, height: 4032 },
    { uri: 'file:///cache/small.png', width: 800, height: 600 },
  ],
} satisfies ImagePickerResult;
