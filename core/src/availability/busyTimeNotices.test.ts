import { expect, it } from 'vitest';

import {
  buildCalendar,
  buildCalendarAccount,
  buildEvent,
  buildInstantRange,
  buildInterval,
  buildRecords,
  buildTime,
} from '../../test/builders.ts';
import { HOUR_MS, toInstant } from '../time/index.ts';
import { getHiddenBusyMin, isAccountStale } from './index.ts';

const NOW = buildTime('09:00');

it.each([
  ['error', 48, undefined, true],
  ['error', 0.5, undefined, false],
  ['error', null, undefined, true],
  ['needsReauth', 0, undefined, true],
  ['active', 47, undefined, false],
  ['active', 49, undefined, true],
  ['active', null, undefined, false],
  ['active', 2, HOUR_MS, true],
  ['active', null, HOUR_MS, true],
])(
  'status %s, synced %s hours ago, maxAgeMs %s: stale is %s',
  (status, hours, maxAgeMs, expected) => {
    const lastSyncAt = hours === null ? null : toInstant(NOW - hours * HOUR_MS);
    expect(isAccountStale(buildCalendarAccount({ status, lastSyncAt }), NOW, maxAgeMs)).toBe(
      expected,
    );
  },
);

it('counts the busy time that a withdrawn permission hides, less what visible events cover', () => {
  const account = buildCalendarAccount({ provider: 'device', status: 'needsReauth' });
  const calendar = buildCalendar({ accountId: account.id });
  const hiddenFields = { calendarId: calendar.id, source: 'provider', title: 'Dentist' };
  const records = buildRecords({
    calendarAccount: [account],
    calendar: [calendar],
    event: [
      buildEvent({ ...hiddenFields, ...buildInstantRange('08:00-11:00') }),
      buildEvent({ ...hiddenFields, ...buildInstantRange('13:00-14:00'), busy: false }),
      buildEvent(buildInstantRange('10:30-12:00')),
    ],
  });
  expect(getHiddenBusyMin(records, buildInterval('09:00-17:00'))).toBe(90);
});
