import {
  buildCalendar,
  buildCalendarAccount,
  buildEvent,
  buildRecords,
  buildTime,
} from '../../../../core/test/builders';
import { getSavedNotice } from './getSavedNotice';

it.each([
  ['createEvent', 'active', 'synced', 'Event added'],
  ['createEvent', 'active', 'pending', 'Event saved, and on the way to your Work calendar.'],
  ['moveEvent', 'needsReauth', 'pending', 'New time saved in Daylark. Waiting for Outlook.'],
  ['planWeek', 'error', 'pending', 'Plan saved in Daylark. Waiting for Outlook.'],
  ['deleteEvent', 'active', 'synced', 'Event deleted'],
  ['deleteEvent', 'needsReauth', 'synced', 'Event deleted in Daylark. Waiting for Outlook.'],
])('%s with account %s and write %s says “%s”', (actionType, status, writeStatus, expected) => {
  const account = buildCalendarAccount({ provider: 'outlook', status });
  const calendar = buildCalendar({ accountId: account.id, name: 'Work' });
  const event = buildEvent({ calendarId: calendar.id, writeStatus });
  const records = buildRecords({
    calendarAccount: [account],
    calendar: [calendar],
    event: [event],
  });
  const now = buildTime('09:00');
  const payload = { ...event, blocks: [event] };

  const notice = getSavedNotice({ actionType, payload }, { records, pendingIds: new Set() }, now);

  expect(notice.text).toBe(expected);
});
