import { computeFreeTime, toInterval } from '@daylark/core';
import { describe, expect, test } from 'vitest';

import { PROVIDER_NAMES, RANGE, startProviderFixture, TIMES } from './providerFixture.ts';

const { connectAccount } = await startProviderFixture();

describe.each(PROVIDER_NAMES)('%s', (name) => {
  test('calendars are listed across pages, and only the user’s own affect availability', async () => {
    const { client } = await connectAccount(name, { seed: 'edgeCases' });

    const [primaryCalendar, ...otherCalendars] = await client.listCalendars();

    expect(primaryCalendar).toMatchObject({
      isPrimary: true,
      writable: true,
      affectsAvailability: true,
    });
    expect(
      otherCalendars.map((calendar) => [
        calendar.name,
        calendar.writable,
        calendar.affectsAvailability,
      ]),
    ).toEqual([
      ['Role: owner', true, true],
      ['Role: writer', true, false],
      ['Role: writerWithoutPrivateAccess', true, false],
      ['Role: reader', false, false],
      ['Role: freeBusyReader', false, false],
    ]);
    for (const { externalId, color } of otherCalendars) {
      expect(color).toMatch(/^#[\dA-F]{6}$/);
      expect((await client.listEvents(externalId, RANGE)).events).toMatchObject([{ busy: true }]);
    }
  });

  test('all 23 events arrive in pages of 10, 0, 10 and 3', async () => {
    const { account, listEvents } = await connectAccount(name);
    account.pageSize = 10;
    const eventIds = Array.from({ length: 23 }, () => account.addEvent(TIMES).id);

    const events = await listEvents();

    expect(events.map((event) => event.externalId).sort()).toEqual(eventIds.sort());
    expect(account.requests.map((request) => request.pageNumber)).toEqual([1, 2, 3, 4]);
  });

  test.each(['America/Los_Angeles', 'Asia/Tokyo', 'Asia/Kathmandu'])(
    'dates and instants are the same for an account in %s',
    async (timeZone) => {
      const { account, listEvents } = await connectAccount(name, { timeZone });
      account.addEvent({ start: '2027-06-15', end: '2027-06-16' });
      account.addEvent({ start: '2027-06-20', end: '2027-06-23' });
      account.addEvent({ start: '2027-07-01T23:30:00+02:00', end: '2027-07-02T01:00:00+02:00' });
      account.addEvent({ start: '2027-07-05T09:00:00Z', end: '2027-07-05T09:00:00Z' });

      expect(await listEvents()).toMatchObject([
        { allDay: true, start: '2027-06-15', end: '2027-06-16' },
        { allDay: true, start: '2027-06-20', end: '2027-06-23' },
        { allDay: false, start: '2027-07-01T21:30:00.000Z', end: '2027-07-01T23:00:00.000Z' },
        { allDay: false, start: '2027-07-05T09:00:00.000Z', end: '2027-07-05T09:00:00.000Z' },
      ]);
    },
  );

  test('a list includes events that cross its edges, and all-day events of any zone', async () => {
    const { account, listEvents } = await connectAccount(name);
    account.addEvent({ title: 'Long', start: '2027-05-01T09:00:00Z', end: '2027-07-01T09:00:00Z' });
    account.addEvent({ title: 'All day', start: '2027-06-15', end: '2027-06-16' });
    account.addEvent({ title: 'Outside', start: '2027-06-18', end: '2027-06-19' });

    const events = await listEvents(
      toInterval({ start: '2027-06-15T00:00+12:00', end: '2027-06-15T09:00+12:00' }),
    );

    expect(events.map((event) => event.title)).toEqual(['Long', 'All day']);
  });

  test('declined, cancelled and free events leave 180 of 240 minutes free', async () => {
    const { account, listEvents } = await connectAccount(name, { timeZone: 'Europe/Madrid' });
    const getTimes = (start: string, end: string) => ({
      start: `2027-02-16T${start}:00+01:00`,
      end: `2027-02-16T${end}:00+01:00`,
    });
    account.addEvent({ ...getTimes('09:00', '10:00'), response: 'declined' });
    account.addEvent({ ...getTimes('10:00', '11:00'), isCancelled: true });
    account.addEvent({ ...getTimes('11:00', '12:00'), showAs: 'free' });
    account.addEvent({ start: '2027-02-16', end: '2027-02-17', showAs: 'free' });
    account.addEvent({ ...getTimes('12:00', '13:00'), response: 'accepted', hasAttendees: true });

    const busyEvents = (await listEvents()).filter((event) => event.busy);

    expect(busyEvents).toMatchObject([
      { start: '2027-02-16T11:00:00.000Z', end: '2027-02-16T12:00:00.000Z' },
    ]);
    expect(
      computeFreeTime({
        now: Date.parse('2027-02-16T07:00Z'),
        timeZone: 'Europe/Madrid',
        workHours: { start: '09:00', end: '13:00' },
        busyIntervals: busyEvents.map(toInterval),
      }).freeMin,
    ).toBe(180);
  });

  test('tentative, unanswered, out-of-office and unknown are busy; birthdays and locations are not', async () => {
    const { listEvents } = await connectAccount(name, { seed: 'edgeCases' });

    expect(
      Object.fromEntries((await listEvents()).map((event) => [event.title, event.busy])),
    ).toMatchObject({
      'Shown as busy': true,
      'Shown as tentative': true,
      'Shown as oof': true,
      'Shown as unknown': true,
      'Shown as workingElsewhere': false,
      'Invitation: tentative': true,
      'Invitation: needsAction': true,
      Birthday: false,
    });
  });

  test('someone else’s invitation is read-only, and the user’s own meeting is not', async () => {
    const { account, listEvents } = await connectAccount(name);
    account.addEvent({ ...TIMES, title: 'Alone' });
    account.addEvent({ ...TIMES, title: 'Invited', response: 'accepted' });
    account.addEvent({ ...TIMES, title: 'Organized', hasAttendees: true });

    expect(await listEvents()).toMatchObject([
      { hasAttendees: false, readOnlyReason: null, isRecurring: false, idempotencyKey: null },
      { hasAttendees: true, readOnlyReason: 'notOrganizer' },
      { hasAttendees: true, readOnlyReason: null },
    ]);
  });

  test('a deleted occurrence is absent, and a moved one keeps its id', async () => {
    const { account, client, calendarId, listEvents } = await connectAccount(name);
    const [first, second, third] = account.addSeries({
      start: '2027-05-11T09:00:00Z',
      end: '2027-05-11T10:00:00Z',
      timeZone: 'Europe/Oslo',
      intervalDays: 7,
      count: 3,
    });
    account.deleteEvent(second!.id);
    account.updateEvent(third!.id, { start: '2027-05-25T13:00:00Z', end: '2027-05-25T14:00:00Z' });

    expect(await listEvents()).toMatchObject([
      { externalId: first!.id, start: '2027-05-11T09:00:00.000Z', isRecurring: true },
      { externalId: third!.id, start: '2027-05-25T13:00:00.000Z', isRecurring: true },
    ]);
    expect(await client.getEvent(calendarId, second!.id)).toBeNull();
  });

  test('occurrences on both sides of a DST change have their own offsets', async () => {
    const timeZone = 'Europe/Oslo';
    const { account, listEvents } = await connectAccount(name, { timeZone });
    account.addSeries({
      start: '2027-10-26T09:00:00Z',
      end: '2027-10-26T10:00:00Z',
      timeZone,
      intervalDays: 7,
      count: 2,
    });

    expect((await listEvents()).map((event) => event.start)).toEqual([
      '2027-10-26T09:00:00.000Z',
      '2027-11-02T10:00:00.000Z',
    ]);
  });

  test('malformed events are reported by id, and the others are returned', async () => {
    const { account, client, calendarId } = await connectAccount(name);
    account.addEvent({ ...TIMES, title: 'Valid' });
    const unparsableEvent = account.addEvent({ ...TIMES, isMalformed: true });
    const reversedEvent = account.addEvent({ start: TIMES.end, end: TIMES.start });
    account.addEvent({ ...TIMES, title: 'Valid' });

    const { events, malformedIds } = await client.listEvents(calendarId, RANGE);

    expect(events.map((event) => event.title)).toEqual(['Valid', 'Valid']);
    expect(malformedIds.sort()).toEqual([unparsableEvent.id, reversedEvent.id].sort());
    await expect(client.getEvent(calendarId, unparsableEvent.id)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });

  test.each([
    ['an empty title', '', 'Busy'],
    ['a title of only NUL and spaces', ' \0 ', 'Busy'],
    ['a title with NUL', 'Plan\0the launch\0', 'Plan the launch'],
    ['a title with a lone surrogate', 'Party \ud83c', 'Party'],
    ['a title with markup and a joined emoji', '<b>R&D</b> 👩‍💻', '<b>R&D</b> 👩‍💻'],
    ['a title of 200 emoji', '🎉'.repeat(200), '🎉'.repeat(200)],
    ['a title of 201 emoji', '🎉'.repeat(201), `${'🎉'.repeat(199)}…`],
  ])('%s can be stored', async (_description, title, expectedTitle) => {
    const { account, listEvents } = await connectAccount(name);
    account.addEvent({ ...TIMES, title, location: 'Room\x004' });

    expect(await listEvents()).toMatchObject([{ title: expectedTitle, location: 'Room 4' }]);
  });
});
