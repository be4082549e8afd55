import { randomUUID } from 'node:crypto';

import { getDayInterval, listScheduleItems, MINUTE_MS, toUpsert } from '@daylark/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildSlotOffer } from '../../../../../core/test/builders.ts';
import { OAUTH_PROVIDERS } from '../tables.ts';
import { type ConnectedAccount, createConnectedAccount, toUtcRange } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, deletionOrigins, advanceClock } = await setUpSyncTests();

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  let account: ConnectedAccount;

  beforeEach(async () => {
    account = await createConnectedAccount(server, provider);
  });

  test('a block is written once, returns in polls as itself, and follows a move', async () => {
    const { blockId } = await account.scheduleBlock();
    for (let pollCount = 0; pollCount < 3; pollCount += 1) await account.syncAccount();
    expect(account.fake.listEvents()).toMatchObject([{ title: 'Write report' }]);
    expect(await account.listEvents()).toMatchObject([{ id: blockId, writeStatus: 'synced' }]);

    account.fake.updateEvent(account.fake.listEvents()[0].id, toUtcRange('11:00-12:00'));
    await account.syncAccount();

    expect(
      listScheduleItems(await account.getRecords(), getDayInterval('2027-05-12', 'UTC')),
    ).toMatchObject([
      {
        event: toUtcRange('11:00-12:00'),
        block: { id: blockId, status: 'approved', ...toUtcRange('11:00-12:00') },
      },
    ]);
    expect(account.listRequests('updateEvent')).toEqual([]);
  });

  test("deleting a block's event at the provider dismisses the block and reopens its task", async () => {
    const { blockId, taskId } = await account.scheduleBlock();

    account.fake.deleteEvent(account.fake.listEvents()[0].id);
    await account.syncAccount();

    const records = await account.getRecords();
    expect(records.block.get(blockId)).toMatchObject({ status: 'dismissed', eventId: null });
    expect(records.task.get(taskId)).toMatchObject({ status: 'todo' });
    expect(deletionOrigins.get(blockId)).toBe('calendarProvider');
  });

  test('a deletion that cannot be confirmed leaves the block', async () => {
    const { blockId } = await account.scheduleBlock();
    account.fake.deleteEvent(account.fake.listEvents()[0].id);
    account.fake.addFault({ type: 'serverError', operation: 'getEvent' });

    await account.syncAccount();

    expect((await account.getRecords()).block.get(blockId)).toMatchObject({ status: 'approved' });
  });

  test('a block moved out of the sync window is moved, not dismissed', async () => {
    const { blockId } = await account.scheduleBlock();
    const times = toUtcRange('08:00-09:00', '2029-01-10');

    account.fake.updateEvent(account.fake.listEvents()[0].id, times);
    await account.syncAccount();

    expect((await account.getRecords()).block.get(blockId)).toMatchObject({
      status: 'approved',
      ...times,
    });
  });

  test('a block moved to another calendar at the provider keeps its event', async () => {
    const { blockId } = await account.scheduleBlock();
    const { id: externalId } = account.fake.addCalendar({ name: 'Family' });

    account.fake.updateEvent(account.fake.listEvents()[0].id, { calendarId: externalId });
    await account.syncAccount();

    expect(await account.listEvents()).toMatchObject([
      { id: blockId, calendarId: await account.findCalendarId(externalId) },
    ]);
  });

  test("deleting an accepted offer's event at the provider closes the offer", async () => {
    const eventId = await account.createEvent();
    const offer = buildSlotOffer({
      id: randomUUID(),
      userId: account.userId,
      status: 'accepted',
      eventId,
    });
    await account.saveChanges([toUpsert('slotOffer', offer)]);

    account.fake.deleteEvent(account.fake.listEvents()[0].id);
    await account.syncAccount();

    expect((await account.getRecords()).slotOffer.get(offer.id)).toMatchObject({
      status: 'closed',
      eventId: null,
    });
  });

  test('dismissing a block deletes its event, and Undo writes it again', async () => {
    const { blockId } = await account.scheduleBlock();

    await account.commitEdit('updateBlock', blockId, { status: 'dismissed' });
    expect(account.fake.listEvents()).toEqual([]);

    await account.commitEdit('updateBlock', blockId, { status: 'approved' });
    await account.syncAccount();
    expect(account.fake.listEvents()).toHaveLength(1);
    expect(await account.listEvents()).toMatchObject([{ id: blockId, writeStatus: 'synced' }]);
  });

  test("finishing a block early shortens the provider's event, and Undo restores it", async () => {
    const { blockId } = await account.scheduleBlock();
    server.clock.setTime('2027-05-12T08:30:00Z');

    await account.commitEdit('updateBlock', blockId, { status: 'completed' });
    expect(account.fake.listEvents()).toMatchObject([toUtcRange('08:00-08:30')]);

    await account.commitEdit('updateBlock', blockId, { status: 'approved' });
    expect(account.fake.listEvents()).toMatchObject([toUtcRange('08:00-09:00')]);
  });

  test('an update sends only the changed field', async () => {
    const { id } = await account.importEvent({ location: 'Room 4' });

    await account.commitEdit('updateEvent', id, { title: 'Retro', location: 'Room 4' });

    const expectedBody = { google: { summary: 'Retro' }, outlook: { subject: 'Retro' } }[provider];
    expect(account.listRequests('updateEvent').map(({ body }) => body)).toEqual([expectedBody]);
    expect(await account.listEvents()).toMatchObject([{ title: 'Retro', writeStatus: 'synced' }]);
  });

  test('an event moved between calendars exists on exactly one', async () => {
    const { id: externalId } = account.fake.addCalendar({ name: 'Family' });
    await account.syncAccount();
    const id = await account.createEvent();

    await account.commitEdit('updateEvent', id, {
      calendarId: await account.findCalendarId(externalId),
    });
    expect(account.fake.listEvents()).toMatchObject([{ calendarId: externalId }]);

    const calendarId = await account.findCalendarId(null);
    await account.commitEdit('updateEvent', id, { calendarId });
    await account.syncAccount();
    expect(account.fake.listEvents()).toEqual([]);
    expect(await account.listEvents()).toMatchObject([
      { id, calendarId, externalId: null, writeStatus: 'synced' },
    ]);
  });

  test('edits made during an outage arrive in order', async () => {
    account.fake.addFault({ type: 'serverError' });
    const id = await account.createEvent();
    await account.commitEdit('updateEvent', id, { title: 'Brunch' });
    await account.commitEdit('updateEvent', id, {
      title: 'Picnic',
      start: '2027-05-15',
      end: '2027-05-16',
      allDay: true,
    });
    await account.commitEdit('deleteEvent', await account.createEvent({ title: 'Mistake' }));
    expect(await account.listEvents()).toMatchObject([{ writeStatus: 'pending' }]);

    account.fake.clearFaults();
    advanceClock(MINUTE_MS);
    await account.syncAccount();

    expect(account.fake.listEvents()).toMatchObject([{ title: 'Picnic', start: '2027-05-15' }]);
    expect(await account.listEvents()).toMatchObject([
      { id, title: 'Picnic', allDay: true, writeStatus: 'synced' },
    ]);
  });

  test('an invitation from someone else cannot be edited', async () => {
    const { id } = await account.importEvent({ response: 'accepted' });

    const { body } = await account.sendEdit('updateEvent', id, { title: 'Mine' });

    expect(body.error.code).toBe('read_only');
  });
});
