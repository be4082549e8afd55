import { getEntryAt, toInstant, toLocalDate, toWallTime } from '@daylark/core';

import {
  buildBlock,
  buildCalendar,
  buildEvent,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
  TEST_TIME_ZONE,
} from '../../../../core/test/builders';
import { buildWidgetSnapshot, SIGNED_OUT_SNAPSHOT } from './buildWidgetSnapshot';
import { createSnapshotPublisher } from './createSnapshotPublisher';

const task = buildTask({ title: 'Essay' });
const block = buildBlock({ taskId: task.id, ...buildInstantRange('10:00-11:00') });
const BLOCK_RECORDS = { task: [task], block: [block] };

function buildSnapshot(recordLists, wallTime = '09:00', isLiveActivityEnabled = true) {
  return buildWidgetSnapshot(buildRecords(recordLists), {
    now: buildTime(wallTime),
    isLiveActivityEnabled,
  });
}

function formatEntries({ entries }) {
  return entries.map(({ start, title, detail, nextLabel, nextText }) =>
    [
      `${toLocalDate(start, TEST_TIME_ZONE).slice(8)} ${toWallTime(start, TEST_TIME_ZONE)}`,
      title,
      detail,
      nextLabel,
      nextText,
    ]
      .filter(Boolean)
      .join(' | '),
  );
}

describe('buildWidgetSnapshot', () => {
  test('says what is left of a long task after its session', () => {
    const snapshot = buildSnapshot(
      { task: [{ ...task, estimateMin: 240 }], block: [block] },
      '10:15',
    );
    expect(snapshot.entries[0].title).toBe('Essay · 3h left after this');
  });

  test('words every state through tomorrow, and then becomes out of date', () => {
    const event = [
      buildEvent({ title: 'Dinner', ...buildInstantRange('19:00-21:00', '2027-05-12') }),
    ];
    expect(formatEntries(buildSnapshot({ ...BLOCK_RECORDS, event }))).toEqual([
      '11 09:00 | Free until 10:00 | 1 thing left today | Next | 10:00 Essay',
      '11 10:00 | Essay | Until 11:00 | Tomorrow | 19:00 Dinner',
      '11 11:00 | You’re free | Tap to plan your day | Tomorrow | 19:00 Dinner',
      '11 17:00 | Done for today | 1 thing tomorrow | Tomorrow | 19:00 Dinner',
      '12 00:00 | Free until 19:00 | 1 thing left today | Next | 19:00 Dinner',
      '12 19:00 | Dinner | Until 21:00 | Nothing coming up',
      '12 21:00 | Done for today | Tap to plan tomorrow | Nothing coming up',
      '13 00:00 | Time to catch up | Open Daylark to refresh',
    ]);
  });

  test('links each state to its screen', () => {
    expect(
      buildSnapshot(BLOCK_RECORDS)
        .entries.slice(0, 4)
        .map(({ url }) => url),
    ).toEqual([
      'daylark://',
      `daylark://task?taskId=${task.id}`,
      'daylark://plan?date=2027-05-11',
      'daylark://plan?date=2027-05-12',
    ]);
  });

  test('gives a block its area’s colours, its id and the user’s clock format', () => {
    const { entries } = buildSnapshot({ ...BLOCK_RECORDS, user: { clockFormat: '12h' } }, '10:30');
    expect(entries[0].currentItem).toMatchObject({
      blockId: block.id,
      timeText: '10:00–11:00 AM',
      color: { light: '#046BB4', dark: '#6FC6FF' },
    });
  });

  test('treats the hours after midnight as today during a night shift', () => {
    const user = { workStart: '22:00', workEnd: '06:00' };
    const event = [buildEvent(buildInstantRange('02:00-03:00', '2027-05-12'))];
    expect(formatEntries(buildSnapshot({ user, event }, '23:00')).slice(0, 2)).toEqual([
      '11 23:00 | Free until 02:00 | 1 thing left today | Next | 02:00 Meeting',
      '12 02:00 | Meeting | Until 03:00 | Nothing coming up',
    ]);
  });

  test('shows a hidden calendar’s busy time without its title', () => {
    const calendar = buildCalendar({ visible: false });
    const event = [buildEvent({ title: 'Therapy', calendarId: calendar.id })];
    const snapshot = buildSnapshot({ calendar: [calendar], event });
    expect(getEntryAt(snapshot.entries, buildTime('10:30')).title).toBe('Busy');
    expect(JSON.stringify(snapshot)).not.toContain('Therapy');
  });

  test.each([
    [true, 'Holiday', 'All day'],
    [false, 'You’re free', 'Tap to plan your day'],
  ])('an all-day event with busy %s reads "%s"', (busy, title, detail) => {
    const event = [
      buildEvent({ title: 'Holiday', allDay: true, start: '2027-05-11', end: '2027-05-12', busy }),
    ];
    expect(buildSnapshot({ event }).entries[0]).toMatchObject({ title, detail });
  });

  test('bounds the payload, and becomes out of date where it is cut', () => {
    const event = Array.from({ length: 150 }, (_value, index) => {
      const start = buildTime('09:00') + index * 600_000;
      return buildEvent({
        title: '🐦'.repeat(100),
        start: toInstant(start),
        end: toInstant(start + 600_000),
      });
    });
    const { entries } = buildSnapshot({ event });
    expect(entries[0].title).toBe(`${'🐦'.repeat(59)}…`);
    expect(entries.slice(100)).toMatchObject([
      { state: 'outdated', start: buildTime('01:40', '2027-05-12') },
    ]);
  });
});

describe('createSnapshotPublisher', () => {
  function createPublisher() {
    const widgets = { writeSnapshot: jest.fn(), setLiveActivity: jest.fn() };
    const listActivityTitles = () =>
      widgets.setLiveActivity.mock.calls.map(([content]) => content?.item.title ?? null);
    return { widgets, listActivityTitles, publishSnapshot: createSnapshotPublisher(widgets) };
  }

  test('skips a snapshot that differs only in its build time', async () => {
    const { widgets, publishSnapshot } = createPublisher();
    await publishSnapshot(buildSnapshot(BLOCK_RECORDS, '09:00'));
    await publishSnapshot(buildSnapshot(BLOCK_RECORDS, '09:01'));
    expect(widgets.writeSnapshot).toHaveBeenCalledTimes(1);
  });

  test('runs the live activity during a block, unless it is switched off', async () => {
    const { listActivityTitles, publishSnapshot } = createPublisher();
    await publishSnapshot(buildSnapshot({ event: [buildEvent()] }, '10:00'));
    await publishSnapshot(buildSnapshot(BLOCK_RECORDS, '10:00'));
    await publishSnapshot(buildSnapshot(BLOCK_RECORDS, '10:10', false));
    await publishSnapshot(buildSnapshot(BLOCK_RECORDS, '10:20'));
    await publishSnapshot(buildSnapshot(BLOCK_RECORDS, '11:00'));
    expect(listActivityTitles()).toEqual([null, 'Essay', null, 'Essay', null]);
  });

  test('retries a refused start, and ends the activity on an immediate sign-out', async () => {
    const { widgets, listActivityTitles, publishSnapshot } = createPublisher();
    const snapshot = buildSnapshot(BLOCK_RECORDS, '10:00');
    widgets.setLiveActivity.mockRejectedValueOnce(new Error('The app is in the background.'));
    await expect(publishSnapshot(snapshot)).rejects.toThrow('background');
    await Promise.all([publishSnapshot(snapshot), publishSnapshot(SIGNED_OUT_SNAPSHOT)]);
    expect(listActivityTitles()).toEqual(['Essay', 'Essay', null]);
  });
});
