import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setUpEditTests, toTestInstant, toTestSlot } from '../edits/test/testAccount.ts';
import { OFFER_FIELDS } from './test/offerFields.ts';

const { createAccount, setTime } = setUpEditTests();

function buildAcceptance(wallTime: string, fields = {}) {
  return { eventId: randomUUID(), start: toTestInstant(wallTime), ...fields };
}

async function createOffer(offerFields = {}) {
  const account = await createAccount();
  const id = await account.createRecord('createSlotOffer', { ...OFFER_FIELDS, ...offerFields });
  const acceptOffer = (wallTime: string, fields = {}) =>
    account.sendEdit('acceptSlotOffer', id, buildAcceptance(wallTime, fields));
  return { account, id, acceptOffer };
}

test('acceptance writes one busy event to the default calendar', async () => {
  const { account, acceptOffer } = await createOffer();
  const calendarId = await account.insertCalendar();
  await account.commitEdit('updateCalendar', calendarId, { isDefaultWrite: true });
  const { status, body, records } = await acceptOffer('10:00');
  expect([status, body.status]).toEqual([200, 'accepted']);
  expect([...records.event.values()]).toMatchObject([
    {
      id: body.eventId,
      calendarId,
      title: 'Meeting with Sam',
      busy: true,
      ...toTestSlot('10:00', '10:30'),
    },
  ]);
});

test('a start inside a joined range takes the duration of the offer', async () => {
  const { acceptOffer } = await createOffer({ isJoined: true });
  const { records } = await acceptOffer('09:45', { title: 'Coffee' });
  expect([...records.event.values()]).toMatchObject([
    { title: 'Coffee', ...toTestSlot('09:45', '10:15') },
  ]);
});

test.each([
  ['between unjoined slots', '09:45', false],
  ['too late to fit its joined range', '10:15', true],
  ['outside every range', '12:00', true],
])('a start %s is refused', async (_, wallTime, isJoined) => {
  const { acceptOffer } = await createOffer({ isJoined });
  const { error, records } = await acceptOffer(wallTime);
  expect([error.code, error.field, records.event.size]).toEqual(['invalid_state', 'start', 0]);
});

test('an overlapping event takes a slot, and an adjacent one does not', async () => {
  const { account, acceptOffer } = await createOffer();
  await account.createRecord('createEvent', { title: 'Call', ...toTestSlot('10:00', '10:15') });
  expect(await acceptOffer('10:00')).toMatchObject({ status: 409, error: { code: 'slot_taken' } });
  expect((await acceptOffer('09:30')).status).toBe(200);
});

test('a busy all-day event takes every slot of its date', async () => {
  const { account, acceptOffer } = await createOffer();
  await account.createRecord('createEvent', {
    title: 'Away',
    start: '2027-05-11',
    end: '2027-05-12',
  });
  expect((await acceptOffer('14:00')).error.code).toBe('slot_taken');
});

test('of two offers that hold one time, the first to be accepted takes it', async () => {
  const { account, acceptOffer } = await createOffer();
  const otherId = await account.createRecord('createSlotOffer', OFFER_FIELDS);
  expect((await acceptOffer('14:00')).status).toBe(200);
  const { error } = await account.sendEdit('acceptSlotOffer', otherId, buildAcceptance('14:00'));
  expect(error.code).toBe('slot_taken');
});

test.each([
  ['10:10', undefined, 200],
  ['10:11', undefined, 409],
  ['16:00', toTestInstant('09:05'), 200],
])(
  'the 10:00 slot, sent at %s with acceptedAt %s, answers %i',
  async (wallTime, acceptedAt, status) => {
    const { acceptOffer } = await createOffer();
    setTime(wallTime);
    expect((await acceptOffer('10:00', { acceptedAt })).status).toBe(status);
  },
);

test('a repeated acceptance changes nothing, even after its event has moved', async () => {
  const { account, acceptOffer } = await createOffer();
  const { eventId } = (await acceptOffer('10:00')).body;
  const expectedRecords = await account.commitEdit(
    'updateEvent',
    eventId,
    toTestSlot('16:00', '16:30'),
  );
  const { status, records } = await acceptOffer('10:00', { eventId });
  expect([status, records]).toEqual([200, expectedRecords]);
});

test.each([
  [
    ['10:00', '10:00'],
    [200, 200],
  ],
  [
    ['10:00', '14:00'],
    [200, 409],
  ],
])('concurrent acceptances of %j answer %j and write one event', async (wallTimes, statuses) => {
  const { account, id } = await createOffer();
  const responses = await Promise.all(
    wallTimes.map((wallTime) =>
      account.sendRequest('acceptSlotOffer', id, buildAcceptance(wallTime)),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual(statuses);
  const records = await account.getRecords();
  expect([...records.event.keys()]).toEqual([records.slotOffer.get(id).eventId]);
});

test('an accepted offer takes a label, but is not reopened, closed or refilled', async () => {
  const { account, id, acceptOffer } = await createOffer();
  await acceptOffer('10:00');
  const updateOffer = (fields) => account.sendEdit('updateSlotOffer', id, fields);
  expect((await updateOffer({ status: 'open' })).error.code).toBe('invalid_state');
  expect((await updateOffer({ slots: OFFER_FIELDS.slots })).error.code).toBe('invalid_state');
  const { body } = await updateOffer({ status: 'closed', label: 'Kim' });
  expect(body).toMatchObject({ status: 'accepted', label: 'Kim' });
});

test('deleting the event closes the offer, and reopening it undoes the acceptance', async () => {
  const { account, id, acceptOffer } = await createOffer();
  const initialRecords = await account.getRecords();
  const { eventId } = (await acceptOffer('10:00')).body;
  const records = await account.commitEdit('deleteEvent', eventId);
  expect(records.slotOffer.get(id)).toMatchObject({ status: 'closed', eventId: null });
  expect(await account.commitEdit('updateSlotOffer', id, { status: 'open' })).toEqual(
    initialRecords,
  );
  expect((await acceptOffer('14:00')).records.event.size).toBe(1);
});

test('deleting an accepted offer keeps its event', async () => {
  const { account, id, acceptOffer } = await createOffer();
  await acceptOffer('10:00');
  const records = await account.commitEdit('deleteSlotOffer', id);
  expect([records.slotOffer.size, records.event.size]).toEqual([0, 1]);
});
