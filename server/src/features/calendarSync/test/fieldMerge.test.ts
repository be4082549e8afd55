import { readFile } from 'node:fs/promises';

import { addEditBase, type Edit, MINUTE_MS } from '@daylark/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { OAUTH_PROVIDERS } from '../tables.ts';
import { type ConnectedAccount, createConnectedAccount, toUtcRange } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, advanceClock } = await setUpSyncTests();

const MIGRATION_URL = new URL(
  '../../../../migrations/0004_event_merge_and_privacy.sql',
  import.meta.url,
);
const USER_TIMES = toUtcRange('10:00-11:30');
const PROVIDER_TIMES = toUtcRange('10:00-11:00', '2027-05-17');

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  let account: ConnectedAccount;

  beforeEach(async () => {
    account = await createConnectedAccount(server, provider);
  });

  /** Returns the function that sends the edit, as a phone does once it is online. */
  async function queueEdit(type: Edit['type'], id: string, fields = {}) {
    const edit = addEditBase(await account.getRecords(), { type, id, fields } as Edit);
    return () => account.commitEdit(type, id, edit.fields);
  }

  async function reapplyEdit() {
    const [{ id }] = await account.listEvents();
    await account.commitEdit('resolveEventWrite', id, { action: 'reapply' });
  }

  describe.each([true, false])('polled before the edit arrives: %s', (isPolled) => {
    async function editConcurrently(type: Edit['type'], fields: object, providerFields: object) {
      const { id, externalId } = await account.importEvent();
      const sendEdit = await queueEdit(type, id, fields);
      account.fake.updateEvent(externalId, providerFields);
      if (isPolled) await account.syncAccount();
      await sendEdit();
    }

    test('changes to different fields both hold', async () => {
      await editConcurrently('updateEvent', USER_TIMES, { location: 'Room 4' });

      const expected = { ...USER_TIMES, location: 'Room 4' };
      expect(account.fake.listEvents()).toMatchObject([expected]);
      expect(await account.listEvents()).toMatchObject([
        { ...expected, writeStatus: 'synced', overriddenEdit: null },
      ]);
    });

    test('the provider wins a collision, the rest holds, and the loser can be reapplied', async () => {
      await editConcurrently('updateEvent', { ...USER_TIMES, title: 'Retro' }, PROVIDER_TIMES);

      expect(account.fake.listEvents()).toMatchObject([{ ...PROVIDER_TIMES, title: 'Retro' }]);
      const [event] = await account.listEvents();
      expect(event).toMatchObject({ ...PROVIDER_TIMES, title: 'Retro', writeStatus: 'overridden' });
      expect(event.overriddenEdit?.fields).toEqual({ ...USER_TIMES, allDay: false });

      await reapplyEdit();

      expect(account.fake.listEvents()).toMatchObject([{ ...USER_TIMES, title: 'Retro' }]);
      expect(await account.listEvents()).toMatchObject([
        { writeStatus: 'synced', overriddenEdit: null },
      ]);
    });

    test('an event that was rescheduled is deleted only when the user repeats it', async () => {
      await editConcurrently('deleteEvent', {}, PROVIDER_TIMES);
      expect(await account.listEvents()).toMatchObject([
        { ...PROVIDER_TIMES, overriddenEdit: { operation: 'delete' } },
      ]);

      await reapplyEdit();

      expect(account.fake.listEvents()).toEqual([]);
    });
  });

  test('the second of two waiting edits does not undo a provider change', async () => {
    const { id, externalId } = await account.importEvent();
    account.fake.addFault({ type: 'serverError' });
    await account.commitEdit('updateEvent', id, { title: 'Retro' });
    await account.commitEdit('updateEvent', id, USER_TIMES);
    account.fake.updateEvent(externalId, PROVIDER_TIMES);

    account.fake.clearFaults();
    advanceClock(MINUTE_MS);
    await account.syncAccount();

    expect(account.fake.listEvents()).toMatchObject([{ ...PROVIDER_TIMES, title: 'Retro' }]);
    expect(await account.listEvents()).toMatchObject([{ overriddenEdit: { fields: USER_TIMES } }]);
  });

  test('an edit of an event that the provider deleted can restore the event', async () => {
    const { id, externalId } = await account.importEvent();
    account.fake.deleteEvent(externalId);
    await account.commitEdit('updateEvent', id, USER_TIMES);

    await reapplyEdit();

    expect(account.fake.listEvents()).toMatchObject([{ title: 'Review', ...USER_TIMES }]);
    expect(await account.listEvents()).toMatchObject([{ busy: true, writeStatus: 'synced' }]);
  });

  test('two phones merge by field on the built-in calendar', async () => {
    const id = await account.createEvent({ calendarId: await account.findCalendarId(null) });
    const sendFirstEdit = await queueEdit('updateEvent', id, { title: 'Brunch' });
    const sendSecondEdit = await queueEdit('updateEvent', id, { title: 'Tea', location: 'Cafe' });

    await sendFirstEdit();
    await sendSecondEdit();

    expect(await account.listEvents()).toMatchObject([
      { title: 'Brunch', location: 'Cafe', overriddenEdit: { fields: { title: 'Tea' } } },
    ]);
    await account.commitEdit('resolveEventWrite', id, { action: 'acknowledge' });
    expect(await account.listEvents()).toMatchObject([{ overriddenEdit: null }]);
  });

  test('a move and a deletion reach the copy on another calendar', async () => {
    const { id } = await account.importEvent();
    const calendarId = await account.findCalendarId(null);
    await account.createEvent({ calendarId, title: 'Review', ...toUtcRange('10:00-11:00') });

    await account.commitEdit('updateEvent', id, USER_TIMES);
    expect(await account.listEvents()).toMatchObject([USER_TIMES, USER_TIMES]);

    await account.commitEdit('deleteEvent', id);
    expect(await account.listEvents()).toEqual([]);
  });

  test.each([
    ['at another location', { location: 'Leeds' }, true],
    ['on a calendar that does not count as busy', {}, false],
  ])('a move and a deletion spare an equal event %s', async (_, fields, affectsAvailability) => {
    const times = toUtcRange('10:00-11:00');
    const { id: otherId } = await account.importEvent(fields);
    await account.commitEdit('updateCalendar', account.calendarId, { affectsAvailability });
    const calendarId = await account.findCalendarId(null);
    const ownFields = { calendarId, title: 'Review', location: 'York', ...times };
    const movedId = await account.createEvent(ownFields);
    await account.commitEdit('updateEvent', movedId, USER_TIMES);
    await account.commitEdit('deleteEvent', movedId);
    await account.commitEdit('deleteEvent', await account.createEvent(ownFields));

    expect(await account.listEvents()).toMatchObject([{ id: otherId, ...times }]);
    expect(account.fake.listEvents()).toMatchObject([times]);
  });

  test('a block is written as private with no reminder, and an event is not', async () => {
    await account.scheduleBlock();
    await account.createEvent();

    expect(account.fake.listEvents()).toMatchObject([{ isPrivate: true }, { isPrivate: false }]);
    expect(account.listRequests('createEvent')[0].body).toMatchObject(
      provider === 'google'
        ? { reminders: { useDefault: false, overrides: [] } }
        : { isReminderOn: false },
    );
  });

  test('the migration makes an upcoming block private, and keeps its provider changes', async () => {
    await account.scheduleBlock();
    await account.createEvent();
    account.fake.updateEvent(account.fake.listEvents()[0].id, { isPrivate: false, title: 'Draft' });
    const statements = (await readFile(MIGRATION_URL, 'utf8')).split('--> statement-breakpoint');
    const backfill = statements.at(-1)?.replace('now()', "'2027-05-11'") ?? '';

    await server.dependencies.database.$client.query(backfill);
    await account.syncAccount();

    expect(account.fake.listEvents()).toMatchObject([
      { title: 'Draft', isPrivate: true },
      { isPrivate: false },
    ]);
    expect(await account.listEvents()).toMatchObject([
      { title: 'Draft', writeStatus: 'synced' },
      {},
    ]);
  });
});
