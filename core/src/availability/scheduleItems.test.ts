import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildCalendar,
  buildCalendarAccount,
  buildEvent,
  buildInstantRange,
  buildInterval,
  buildRecords,
  buildTask,
} from '../../test/builders.ts';
import { formatHours } from '../../test/formatIntervals.ts';
import {
  findConflicts,
  getBusyIntervals,
  getUnavailableIntervals,
  listScheduleItems,
} from './index.ts';

const range = buildInterval('09:00-17:00');
const listBusyHours = (lists) => getBusyIntervals(buildRecords(lists), range).map(formatHours);

describe('getBusyIntervals', () => {
  it.each([
    [{ visible: false }, true, ['10:00-11:00']],
    [{ affectsAvailability: false }, true, []],
    [{}, false, []],
  ])('on a calendar with %o, an event with busy %s takes %j', (fields, busy, expected) => {
    const calendar = buildCalendar(fields);
    const event = buildEvent({ calendarId: calendar.id, busy });
    expect(listBusyHours({ calendar: [calendar], event: [event] })).toEqual(expected);
  });

  it.each([
    ['approved', ['10:00-11:00']],
    ['proposed', []],
    ['dismissed', []],
  ] as const)('a block that is %s takes %j', (status, expected) => {
    expect(listBusyHours({ block: [buildBlock({ status })] })).toEqual(expected);
  });
});

describe('getUnavailableIntervals', () => {
  it('includes an event outside the range whose buffer extends into it', () => {
    const records = buildRecords({ event: [buildEvent(buildInstantRange('08:00-08:55'))] });
    const intervals = getUnavailableIntervals(records, { range, now: range.start });
    expect(intervals.map(formatHours)).toEqual(['08:00-08:55']);
  });
});

describe('listScheduleItems', () => {
  it('shows a block and its event once, in the colour of its area', () => {
    const [task, event] = [buildTask(), buildEvent()];
    const block = buildBlock({ taskId: task.id, eventId: event.id });
    const records = buildRecords({ task: [task], event: [event], block: [block] });
    expect(listScheduleItems(records, range)).toMatchObject([{ event, block, color: '#6FC6FF' }]);
  });

  it('shows an approved block that has no event', () => {
    const task = buildTask({ title: 'Essay' });
    const records = buildRecords({ task: [task], block: [buildBlock({ taskId: task.id })] });
    expect(listScheduleItems(records, range)).toMatchObject([{ title: 'Essay', event: null }]);
  });

  it("shows mirrored copies once, as the provider's copy, and busy if either is", () => {
    const accounts = [buildCalendarAccount({ provider: 'device' }), buildCalendarAccount()];
    const calendars = accounts.map(({ id }) => buildCalendar({ accountId: id }));
    const events = calendars.map(({ id }, index) =>
      buildEvent({ calendarId: id, busy: index === 0 }),
    );
    const records = buildRecords({ calendarAccount: accounts, calendar: calendars, event: events });
    expect(listScheduleItems(records, range)).toMatchObject([{ id: events[1].id, busy: true }]);
  });

  it('shows equal events on one calendar separately', () => {
    const records = buildRecords({ event: [buildEvent(), buildEvent()] });
    expect(listScheduleItems(records, range)).toHaveLength(2);
  });
});

describe('findConflicts', () => {
  it('reports overlapping busy events, but not adjacent, free or ignored ones', () => {
    const overlapping = buildEvent(buildInstantRange('10:30-11:30'));
    const ignored = buildEvent();
    const others = [buildEvent(buildInstantRange('09:00-10:00')), buildEvent({ busy: false })];
    const records = buildRecords({ event: [overlapping, ignored, ...others] });
    const conflicts = findConflicts(records, buildInterval('10:00-11:00'), {
      ignoredEventId: ignored.id,
    });
    expect(conflicts).toMatchObject([{ id: overlapping.id }]);
  });
});
