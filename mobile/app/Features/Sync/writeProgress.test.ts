import {
  buildCalendar,
  buildCalendarAccount,
  buildEvent,
  buildRecords,
  buildTime,
} from '../../../../core/test/builders';
import { formatWriteProgress, getWriteProgress } from './writeProgress';

it.each([
  ['active', 'synced', false, '2 blocks added to your Work calendar.'],
  ['active', 'pending', false, '2 blocks saved, and on the way to your Work calendar.'],
  ['needsReauth', 'pending', false, '2 blocks saved in Daylark. Waiting for Outlook.'],
  ['error', 'pending', false, '2 blocks saved in Daylark. Waiting for Outlook.'],
  [
    'active',
    'failed',
    false,
    '2 blocks saved in Daylark, but your Work calendar didn’t take the change.',
  ],
  ['active', 'pending', true, '2 blocks saved on this phone. Waiting to sync.'],
])(
  'reports the least advanced write: account %s, write %s, queued %s',
  (status, writeStatus, isQueued, expected) => {
    const account = buildCalendarAccount({ provider: 'outlook', status });
    const calendar = buildCalendar({ accountId: account.id, name: 'Work' });
    const event = [
      buildEvent({ calendarId: calendar.id }),
      buildEvent({ calendarId: calendar.id, writeStatus }),
    ];
    const progress = getWriteProgress(
      buildRecords({ calendarAccount: [account], calendar: [calendar], event }),
      {
        eventIds: event.map(({ id }) => id),
        pendingIds: new Set(isQueued ? [event[1].id] : []),
        now: buildTime('09:00'),
      },
    );
    expect(formatWriteProgress('2 blocks', progress)).toBe(expected);
  },
);
