import { randomUUID } from 'node:crypto';

import { createSeriesUndoEdit } from '@daylark/core';
import { afterAll, expect, test } from 'vitest';

import { createTestServer } from '../../../server/test/createTestServer.ts';
import { startTestDevice } from './testDevice.ts';

const server = await createTestServer();
afterAll(server.stop);
server.clock.setTime('2027-05-10T08:00:00Z');

const toSlot = (day: number, hour: number) => ({
  start: `2027-05-${day}T${hour}:00:00.000Z`,
  end: `2027-05-${day}T${hour + 1}:00:00.000Z`,
});

const listEvents = (device) =>
  [...device.getRecords().event.values()].sort((a, b) => a.start.localeCompare(b.start));

const listLines = (device) =>
  listEvents(device).map(({ start, title }) => `${start.slice(8, 13)} ${title}`);

async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) {
    device.setConnected(true);
    await device.requestSync();
  }
}

/** Two offline phones with a daily series from 10 to 13 May, which the first created offline. */
async function createScenario() {
  const user = await server.createUser({ timeZone: 'UTC' });
  const first = await startTestDevice(server, user);
  const second = await startTestDevice(server, user);
  first.setConnected(false);
  const fields = { title: 'Chem', ...toSlot(10, 10), recurrence: 'FREQ=DAILY;COUNT=4' };
  first.submitEdit('createEvent', fields, randomUUID());
  const ids = listEvents(first).map(({ id }) => id);
  await syncDevices(first, second);
  expect(listEvents(second).map(({ id }) => id)).toEqual(ids);
  first.setConnected(false);
  second.setConnected(false);
  return { first, second, ids };
}

test.each([false, true])(
  'two phones’ offline changes all hold (reversed: %s)',
  async (isReversed) => {
    const { first, second, ids } = await createScenario();
    first.submitEdit('updateEvent', { scope: 'following', ...toSlot(12, 14) }, ids[2]);
    first.submitEdit('deleteEvent', {}, ids[1]);
    second.submitEdit('updateEvent', { scope: 'all', title: 'Bio' }, ids[2]);
    second.submitEdit('updateEvent', { title: 'Exam' }, ids[3]);
    await syncDevices(...(isReversed ? [second, first] : [first, second]));
    // A deletion loses to an update that arrived before it, and is offered again.
    const keptLines = isReversed ? ['11T10 Bio'] : [];
    expect(listLines(first)).toEqual(['10T10 Bio', ...keptLines, '12T14 Bio', '13T14 Exam']);
    expect(listEvents(second)).toEqual(listEvents(first));
  },
);

test('a change to all that lost to the other phone can be applied to all again', async () => {
  const { first, second, ids } = await createScenario();
  first.submitEdit('updateEvent', { scope: 'all', title: 'Bio' }, ids[0]);
  second.submitEdit('updateEvent', { scope: 'all', title: 'Art' }, ids[1]);
  await syncDevices(first, second);
  expect(listEvents(second).map(({ title }) => title)).toEqual(['Bio', 'Bio', 'Bio', 'Bio']);
  second.submitEdit('resolveEventWrite', { action: 'reapply' }, ids[1]);
  await syncDevices(second, first);
  expect(listEvents(first)).toMatchObject(Array(4).fill({ title: 'Art', overriddenEdit: null }));
});

test.each([
  [false, 'Chem'],
  [true, 'Bio'],
])(
  'Undo of a deletion never reverts the other phone’s change (changed: %s)',
  async (isChanged, title) => {
    const { first, second, ids } = await createScenario();
    const previousRecords = first.getRecords();
    first.submitEdit('deleteEvent', { scope: 'following' }, ids[2]);
    const undo = createSeriesUndoEdit(previousRecords, first.getRecords(), ids[0]);
    first.submitEdit(undo.type, undo.fields, undo.id);
    if (isChanged) second.submitEdit('updateEvent', { scope: 'all', title }, ids[0]);
    await syncDevices(second, first);
    expect(listEvents(second)).toMatchObject(ids.map((id) => ({ id, title })));
  },
);

test('a pull that only confirms an edit keeps the records’ identity, and another replaces a table', async () => {
  const { first, second, ids } = await createScenario();
  first.submitEdit('updateEvent', { scope: 'all', title: 'Bio' }, ids[0]);
  const optimisticRecords = first.getRecords();
  await syncDevices(first);
  expect(first.getQueue()).toEqual([]);
  expect(first.getRecords()).toBe(optimisticRecords);

  second.submitEdit('updateEvent', { location: 'Lab' }, ids[1]);
  await syncDevices(second, first);
  expect(first.getRecords().event.get(ids[1])?.location).toBe('Lab');
  expect(first.getRecords().eventSeries).toBe(optimisticRecords.eventSeries);
});
