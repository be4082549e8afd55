import { Platform } from 'react-native';

import { createCodedError, installNativeModules } from '../../test/nativeModules';
import { ANDROID_CALENDAR, ANDROID_EVENT, IOS_CALENDAR, IOS_EVENT } from '../../test/nativeShapes';

// The library replaces each object's prototype with its subclass, and calls these through `super`.
class ExpoCalendar {}
class ExpoCalendarEvent {}
const calendarMethods = { listEvents: jest.fn(), createEvent: jest.fn() };
const eventMethods = { getAttendees: jest.fn(), update: jest.fn(), delete: jest.fn() };
Object.assign(ExpoCalendar.prototype, calendarMethods);
Object.assign(ExpoCalendarEvent.prototype, eventMethods);
const nativeModule = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendars: jest.fn(),
  getCalendarById: async (id) => ({ id }),
  getEventById: jest.fn(),
};
installNativeModules({ ExpoGo: null, CalendarNext: nativeModule });
const deviceCalendars = jest.requireActual('./deviceCalendars').createDeviceCalendars();

const RANGE = { start: Date.parse('2027-05-01'), end: Date.parse('2027-06-01') };

function listEvents(platform, events) {
  jest.replaceProperty(Platform, 'OS', platform);
  calendarMethods.listEvents.mockImplementation(async () => events.map((event) => ({ ...event })));
  return deviceCalendars.listEvents(events[0].calendarId, RANGE);
}

beforeEach(() => {
  jest.clearAllMocks();
  eventMethods.getAttendees.mockResolvedValue([]);
});

test('only an Android calendar that is invisible or not synced is hidden', async () => {
  nativeModule.getCalendars.mockResolvedValue([
    { ...IOS_CALENDAR },
    { ...ANDROID_CALENDAR },
    { ...ANDROID_CALENDAR, isVisible: false },
    { ...ANDROID_CALENDAR, isSynced: false },
  ]);

  expect(await deviceCalendars.listCalendars()).toMatchObject([
    { title: 'Home', sourceName: 'iCloud', isHidden: false },
    { title: 'Work', ownerAccount: 'alex@example.com', isHidden: false },
    { isHidden: true },
    { isHidden: true },
  ]);
});

test.each([
  ['Arabic', '٢٠٢٧-٠٥-١٢T٠٩:٣٠:٠٠.٠٠٠Z'],
  ['Persian', '۲۰۲۷-۰۵-۱۲T۰۹:۳۰:۰۰.۰۰۰Z'],
  ['Bengali', '২০২৭-০৫-১২T০৯:৩০:০০.০০০Z'],
  ['Devanagari', '२०२७-०५-१२T०९:३०:००.०००Z'],
  ['Myanmar', '၂၀၂၇-၀၅-၁၂T၀၉:၃၀:၀၀.၀၀၀Z'],
])('an Android event with %s digits is read and can be deleted', async (_script, startDate) => {
  const [event] = await listEvents('android', [
    { ...ANDROID_EVENT, startDate, endDate: startDate },
  ]);
  await deviceCalendars.deleteEvent(event);

  const instant = '2027-05-12T09:30:00.000Z';
  expect(event).toMatchObject({ startDate: instant, endDate: instant });
  expect(eventMethods.delete).toHaveBeenCalledTimes(1);
});

test('the instances of an Android series share one attendee query', async () => {
  const attendee = { email: 'alex@example.com', status: 'declined' };
  eventMethods.getAttendees.mockResolvedValue([{ ...attendee }]);

  const events = await listEvents('android', Array(450).fill(ANDROID_EVENT));

  expect(eventMethods.getAttendees).toHaveBeenCalledTimes(1);
  expect(events[449]).toMatchObject({
    isRecurring: true,
    attendees: [attendee],
    organizer: { email: 'sam@example.com' },
  });
});

test('each iOS instance has its own reply and original start', async () => {
  eventMethods.getAttendees.mockResolvedValueOnce([{ isCurrentUser: true, status: 'declined' }]);

  expect(await listEvents('ios', [IOS_EVENT, IOS_EVENT])).toMatchObject([
    {
      isRecurring: true,
      originalStartDate: '2027-05-11T19:00:00.000Z',
      attendees: [{ status: 'declined' }],
    },
    { attendees: [] },
  ]);
});

test('an update addresses the listed instance, and clears a location by name', async () => {
  const nextInstance = { ...IOS_EVENT, startDate: '2027-05-13T19:00:00.000Z' };
  const [, event] = await listEvents('ios', [IOS_EVENT, nextInstance]);

  await deviceCalendars.updateEvent(event, { location: null, availability: 'free' });

  expect(eventMethods.update.mock.contexts).toMatchObject([{ startDate: nextInstance.startDate }]);
  expect(eventMethods.update).toHaveBeenCalledWith({ location: null, availability: 'free' }, [
    'location',
  ]);
});

test('a private event is created with no alarm', async () => {
  calendarMethods.createEvent.mockResolvedValue({ id: '82' });
  const fields = { title: 'Essay', startDate: ANDROID_EVENT.startDate, availability: 'busy' };

  expect(
    await deviceCalendars.createEvent('4', { ...fields, location: null, isPrivate: true }),
  ).toBe('82');
  expect(calendarMethods.createEvent).toHaveBeenCalledWith({
    ...fields,
    accessLevel: 'private',
    alarms: [],
  });
});

test('an unknown id is null on both platforms, and a refused lookup rejects', async () => {
  nativeModule.getEventById
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(createCodedError('ERR_EVENT_NOT_FOUND'))
    .mockRejectedValueOnce(createCodedError('ERR_MISSING_PERMISSIONS'));

  expect(await deviceCalendars.findEvent('android')).toBeNull();
  expect(await deviceCalendars.findEvent('ios')).toBeNull();
  await expect(deviceCalendars.findEvent('denied')).rejects.toThrow('PERMISSIONS');
});
