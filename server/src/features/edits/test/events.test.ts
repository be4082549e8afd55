import { randomUUID } from 'node:crypto';

import { toUpsert } from '@daylark/core';
import { describe, expect, test } from 'vitest';

import { buildEvent } from '../../../../../core/test/builders.ts';
import { setUpEditTests, type TestAccount, toTestInstant, toTestSlot } from './testAccount.ts';

const { createAccount, setTime } = setUpEditTests();
const MEETING = { title: 'Stand-up', ...toTestSlot('10:00', '11:00') };

async function insertProviderEvent(account: TestAccount, calendarId: string, end = '11:00') {
  const event = buildEvent({
    calendarId,
    externalId: 'event-1',
    source: 'provider',
    ...toTestSlot('10:00', end),
  });
  await account.saveChanges([toUpsert('event', event)]);
  return event.id;
}

describe('events', () => {
  test('a create answers 201 with a busy event on the default calendar, in UTC', async () => {
    const { client, calendarId } = await createAccount();
    const id = randomUUID();
    const fields = {
      title: ' Stand-up ',
      start: '2027-05-11T15:30+05:30',
      end: '2027-05-11T07:00:00-04:00',
    };
    await client
      .post('/v1/events')
      .send({ id, ...fields })
      .expect(201, {
        id,
        calendarId,
        externalId: null,
        title: 'Stand-up',
        start: '2027-05-11T10:00:00.000Z',
        end: '2027-05-11T11:00:00.000Z',
        allDay: false,
        location: null,
        busy: true,
        source: 'app',
        isRecurring: false,
        hasAttendees: false,
        readOnlyReason: null,
        writeStatus: 'synced',
        failedOperation: null,
        overriddenEdit: null,
        seriesId: null,
        seriesDate: null,
        updatedAt: '2027-05-11T09:00:00.000Z',
      });
  });

  test('an all-day end equal to its start means one day', async () => {
    const account = await createAccount();
    const fields = { title: 'Holiday', start: '2027-12-31', end: '2027-12-31' };
    const { body } = await account.sendEdit('createEvent', randomUUID(), fields);
    expect(body).toMatchObject({ allDay: true, start: '2027-12-31', end: '2028-01-01' });
  });

  test('an update changes only the fields sent, and updatedAt only if one differs', async () => {
    const account = await createAccount();
    const id = await account.createRecord('createEvent', { ...MEETING, location: 'Room 4' });
    setTime('09:30');
    const unchanged = await account.sendEdit('updateEvent', id, MEETING);
    expect(unchanged.body.updatedAt).toBe(toTestInstant('09:00'));
    const { status, body } = await account.sendEdit('updateEvent', id, { location: ' ' });
    expect(status).toBe(200);
    expect(body).toMatchObject({ ...MEETING, location: null, updatedAt: toTestInstant('09:30') });
  });

  test.each([
    [{ start: toTestInstant('12:00') }, 'end'],
    [{ end: toTestInstant('09:00') }, 'end'],
    [{ allDay: true }, 'start'],
    [{ start: '2027-05-10' }, 'end'],
  ])('the update %j is validated against the merged event', async (fields, field) => {
    const account = await createAccount();
    const id = await account.createRecord('createEvent', MEETING);
    const response = await account.sendEdit('updateEvent', id, fields);
    expect(response).toMatchObject({ status: 400, error: { field } });
  });

  test('a read-only calendar refuses every write', async () => {
    const account = await createAccount();
    const calendarId = await account.insertCalendar({ writable: false });
    const readOnlyEventId = await insertProviderEvent(account, calendarId);
    const ownEventId = await account.createRecord('createEvent', MEETING);
    for (const [type, id, fields] of [
      ['createEvent', randomUUID(), { ...MEETING, calendarId }],
      ['updateEvent', readOnlyEventId, { title: 'Renamed' }],
      ['deleteEvent', readOnlyEventId, {}],
      ['updateEvent', ownEventId, { calendarId }],
      ['updateCalendar', calendarId, { isDefaultWrite: true }],
    ] as const) {
      const response = await account.sendEdit(type, id, fields);
      expect(response).toMatchObject({ status: 403, error: { code: 'read_only' } });
    }
  });

  test("a provider's zero-length event can be renamed but cannot change calendar", async () => {
    const account = await createAccount();
    const id = await insertProviderEvent(account, await account.insertCalendar(), '10:00');
    const renamed = await account.sendEdit('updateEvent', id, { title: 'Reminder' });
    expect(renamed.body).toMatchObject({ title: 'Reminder', externalId: 'event-1' });
    const moved = await account.sendEdit('updateEvent', id, { calendarId: account.calendarId });
    expect(moved).toMatchObject({ status: 400, error: { field: 'calendarId' } });
  });
});

describe("a block's event", () => {
  async function createScheduledTask() {
    const account = await createAccount();
    const taskId = await account.createRecord('createTask', { title: 'Essay' });
    return { account, taskId, id: await account.scheduleBlock({ taskId }, '10:00', '11:00') };
  }

  test('moving it moves the block', async () => {
    const { account, id } = await createScheduledTask();
    const records = await account.commitEdit('updateEvent', id, toTestSlot('13:00', '14:30'));
    expect(records.block.get(id)).toMatchObject({
      ...toTestSlot('13:00', '14:30'),
      status: 'approved',
    });
  });

  test('moving it into the future makes a missed block approved again', async () => {
    const { account, taskId, id } = await createScheduledTask();
    setTime('12:00');
    await account.commitEdit('updateBlock', id, { status: 'missed' });
    const records = await account.commitEdit('updateEvent', id, toTestSlot('13:00', '14:00'));
    expect(records.block.get(id)?.status).toBe('approved');
    expect(records.task.get(taskId)?.status).toBe('scheduled');
  });

  test('deleting it answers 204, dismisses the block and returns the task to todo', async () => {
    const { account, taskId, id } = await createScheduledTask();
    const { status, records } = await account.sendEdit('deleteEvent', id);
    expect(status).toBe(204);
    expect(records.event.size).toBe(0);
    expect(records.block.get(id)).toMatchObject({ status: 'dismissed', eventId: null });
    expect(records.task.get(taskId)?.status).toBe('todo');
  });

  test('making it all-day keeps the event and dismisses the block', async () => {
    const { account, id } = await createScheduledTask();
    const fields = { allDay: true, start: '2027-05-12', end: '2027-05-13' };
    const records = await account.commitEdit('updateEvent', id, fields);
    expect(records.event.get(id)).toMatchObject(fields);
    expect(records.block.get(id)).toMatchObject({ status: 'dismissed', eventId: null });
  });
});

describe('settings', () => {
  test('a new default calendar replaces the previous one and receives new events', async () => {
    const account = await createAccount();
    const calendarId = await account.insertCalendar();
    const records = await account.commitEdit('updateCalendar', calendarId, {
      isDefaultWrite: true,
    });
    expect(records.calendar.get(account.calendarId)?.isDefaultWrite).toBe(false);
    const { body } = await account.sendEdit('createEvent', randomUUID(), MEETING);
    expect(body.calendarId).toBe(calendarId);
  });

  test('the default calendar cannot be unset', async () => {
    const { sendEdit, calendarId } = await createAccount();
    const response = await sendEdit('updateCalendar', calendarId, { isDefaultWrite: false });
    expect(response).toMatchObject({ status: 400, error: { field: 'isDefaultWrite' } });
  });

  test('a user changes their zone, overnight hours and notification days', async () => {
    const { sendEdit, userId } = await createAccount();
    const settings = { timeZone: 'Asia/Kathmandu', workStart: '22:00', workEnd: '06:00' };
    const fields = { ...settings, planNotificationDays: ['fri', 'mon', 'fri'] };
    const { body } = await sendEdit('updateUser', userId, fields);
    expect(body).toMatchObject({
      ...settings,
      planTime: '07:00',
      planNotificationDays: ['mon', 'fri'],
    });
  });
});
