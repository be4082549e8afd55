import { describe, expect, test } from 'vitest';

import {
  createWriteOptions,
  FIELDS,
  PROVIDER_NAMES,
  startProviderFixture,
  TIMES,
  WRITE_OPTIONS,
} from './providerFixture.ts';

const { connectAccount } = await startProviderFixture();

const ALL_DAY_TIMES = { start: '2027-06-15', end: '2027-06-17', allDay: true };

describe.each(PROVIDER_NAMES)('%s', (name) => {
  async function connectWithEvent(fields = {}) {
    const connection = await connectAccount(name);
    const { account, client, calendarId } = connection;
    const { id } = account.addEvent({ ...TIMES, title: 'Review', location: 'Room 4', ...fields });
    return { ...connection, event: (await client.getEvent(calendarId, id))! };
  }

  test('a created event returns in a list with its id, fields and idempotency key', async () => {
    const { client, calendarId, listEvents } = await connectAccount(name);
    const fields = {
      ...FIELDS,
      title: 'Essay:  part\u00a01',
      location: 'Library\nFloor 2',
      busy: false,
    };
    const options = createWriteOptions();

    const event = await client.createEvent(calendarId, fields, options);

    expect(event).toMatchObject({ ...fields, idempotencyKey: options.idempotencyKey });
    expect(await listEvents()).toEqual([event]);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland', 'Antarctica/Troll'])(
    'an all-day event created in %s keeps its dates',
    async (timeZone) => {
      const { account, client, calendarId } = await connectAccount(name);

      const event = await client.createEvent(
        calendarId,
        { ...FIELDS, ...ALL_DAY_TIMES },
        { ...createWriteOptions(), timeZone },
      );

      expect(event).toMatchObject(ALL_DAY_TIMES);
      expect(account.listEvents()).toMatchObject([{ start: '2027-06-15', end: '2027-06-17' }]);
    },
  );

  test.each([
    ['the same fields', FIELDS],
    ['other fields', { ...FIELDS, ...ALL_DAY_TIMES }],
  ])(
    'a create whose response was lost, repeated with %s, leaves one event',
    async (_description, fields) => {
      const { account, client, calendarId } = await connectAccount(name);
      const options = createWriteOptions();
      account.addFault({ type: 'dropResponse', count: 1 });
      await expect(client.createEvent(calendarId, FIELDS, options)).rejects.toMatchObject({
        isRetryable: true,
      });
      const [committedEvent] = account.listEvents();

      const event = await client.createEvent(calendarId, fields, options);

      expect(event?.externalId).toBe(committedEvent!.id);
      expect(account.listEvents()).toHaveLength(1);
    },
  );

  test('a repeated create does not restore an event deleted at the provider', async () => {
    const { account, client, calendarId } = await connectAccount(name);
    const options = createWriteOptions();
    account.deleteEvent((await client.createEvent(calendarId, FIELDS, options))!.externalId);

    expect(await client.createEvent(calendarId, FIELDS, options)).toBeNull();
    expect(account.listEvents()).toEqual([]);
  });

  test('an update sends only the changed field', async () => {
    const { account, client, calendarId, event } = await connectWithEvent({ showAs: 'tentative' });

    await client.updateEvent(calendarId, event, { title: 'Renamed' }, WRITE_OPTIONS);

    expect(Object.values(account.requests.at(-1)!.body as object)).toEqual(['Renamed']);
    expect(account.listEvents()).toMatchObject([
      { ...TIMES, title: 'Renamed', location: 'Room 4', showAs: 'tentative' },
    ]);
  });

  test('each field can be changed in turn, with the etag of the previous update', async () => {
    const connection = await connectWithEvent();
    let { event } = connection;

    for (const changedFields of [
      { end: '2027-05-12T10:30:00.000Z' },
      { location: null },
      { busy: false },
      ALL_DAY_TIMES,
      { end: '2027-06-19' },
      { ...TIMES, allDay: false, busy: true },
    ]) {
      const expectedEvent = { ...event, ...changedFields, etag: expect.any(String) };
      event = await connection.client.updateEvent(
        connection.calendarId,
        event,
        changedFields,
        WRITE_OPTIONS,
      );
      expect(event).toEqual(expectedEvent);
    }
  });

  test('an update after an edit at the provider is a conflict and changes nothing', async () => {
    const { account, client, calendarId, event } = await connectWithEvent();
    account.updateEvent(event.externalId, { title: 'Provider title' });

    await expect(
      client.updateEvent(calendarId, event, { title: 'Local title' }, WRITE_OPTIONS),
    ).rejects.toMatchObject({ kind: 'conflict' });
    expect(account.listEvents()).toMatchObject([{ title: 'Provider title' }]);
  });

  test('an update changes one occurrence of a series', async () => {
    const { account, client, calendarId, listEvents } = await connectAccount(name);
    account.addSeries({ ...TIMES, title: 'Weekly', timeZone: 'UTC', intervalDays: 7, count: 3 });

    await client.updateEvent(
      calendarId,
      (await listEvents())[1]!,
      { title: 'Changed' },
      WRITE_OPTIONS,
    );

    expect((await listEvents()).map((event) => event.title)).toEqual([
      'Weekly',
      'Changed',
      'Weekly',
    ]);
  });

  test('a deleted or unknown event can be deleted, reads as null and cannot be updated', async () => {
    const { account, client, calendarId, event } = await connectWithEvent();
    await client.deleteEvent(calendarId, event.externalId);
    expect(account.listEvents()).toEqual([]);

    for (const externalId of [event.externalId, 'unknown/id#1']) {
      await client.deleteEvent(calendarId, externalId);
      expect(await client.getEvent(calendarId, externalId)).toBeNull();
      await expect(
        client.updateEvent(calendarId, { ...event, externalId }, { busy: false }, WRITE_OPTIONS),
      ).rejects.toMatchObject({ kind: 'notFound' });
    }
  });

  test('a read-only calendar rejects every write', async () => {
    const { account, client, calendarId, event } = await connectWithEvent();
    account.updateCalendar(calendarId, { role: 'reader' });
    const expectedError = { kind: 'rejected', isRetryable: false };

    await expect(
      client.createEvent(calendarId, FIELDS, createWriteOptions()),
    ).rejects.toMatchObject(expectedError);
    await expect(
      client.updateEvent(calendarId, event, { busy: false }, WRITE_OPTIONS),
    ).rejects.toMatchObject(expectedError);
    await expect(client.deleteEvent(calendarId, event.externalId)).rejects.toMatchObject(
      expectedError,
    );
  });
});

test('google: attendees are notified of an update and a deletion', async () => {
  const { account, client, calendarId, listEvents } = await connectAccount('google');
  const { id } = account.addEvent({ ...TIMES, hasAttendees: true });

  await client.updateEvent(calendarId, (await listEvents())[0]!, { title: 'Moved' }, WRITE_OPTIONS);
  await client.deleteEvent(calendarId, id);

  expect(account.requests.slice(1).map(({ query }) => query.sendUpdates)).toEqual(['all', 'all']);
});
