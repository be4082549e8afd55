import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpEditTests, toTestInstant, toTestSlot } from '../edits/test/testAccount.ts';
import { OFFER_FIELDS } from './test/offerFields.ts';

const { createAccount, setTime } = setUpEditTests();
const SLOT = toTestSlot('10:00', '10:30');

describe('recording an offer', () => {
  it('applies the defaults and writes no event', async () => {
    const account = await createAccount();
    const id = randomUUID();
    const { status, body, records } = await account.sendEdit('createSlotOffer', id, {
      ...OFFER_FIELDS,
      status: 'accepted',
      eventId: randomUUID(),
    });
    expect(status).toBe(201);
    expect(body).toEqual({
      ...OFFER_FIELDS,
      id,
      userId: account.userId,
      isJoined: false,
      windows: [],
      includesWeekends: false,
      recipientTimeZone: null,
      status: 'open',
      eventId: null,
      sentAt: '2027-05-11T09:00:00.000Z',
    });
    expect(records.event.size).toBe(0);
  });

  it('records a queued offer whose slots are past or taken by now', async () => {
    const account = await createAccount();
    await account.createRecord('createEvent', { title: 'Call', ...toTestSlot('14:00', '15:00') });
    setTime('12:00');
    const fields = { ...OFFER_FIELDS, sentAt: '2027-05-11T10:00:00+02:00' };
    const { body } = await account.sendEdit('createSlotOffer', randomUUID(), fields);
    expect(body).toMatchObject({ status: 'open', sentAt: '2027-05-11T08:00:00.000Z' });
  });

  it('replaces the slots when sent again, and keeps the label', async () => {
    const account = await createAccount();
    const id = await account.createRecord('createSlotOffer', OFFER_FIELDS);
    const fields = {
      slots: [toTestSlot('18:00', '19:00', 12)],
      durationMin: 60,
      windows: ['evening'],
    };
    const { body } = await account.sendEdit('updateSlotOffer', id, fields);
    expect(body).toMatchObject({ ...fields, label: 'Sam' });
  });

  it('allows 30 slots that span 60 dates', async () => {
    const account = await createAccount();
    const lastSlot = { start: '2027-07-09T23:00:00Z', end: '2027-07-09T23:30:00Z' };
    const fields = { ...OFFER_FIELDS, slots: [...Array(29).fill(SLOT), lastSlot] };
    expect((await account.sendEdit('createSlotOffer', randomUUID(), fields)).status).toBe(201);
  });

  it.each([
    ['no slots', 'slots', { slots: [] }],
    ['null slots', 'slots', { slots: null }],
    ['text for slots', 'slots', { slots: 'Tuesday' }],
    ['31 slots', 'slots', { slots: Array(31).fill(SLOT) }],
    [
      'slots 61 days apart',
      'slots',
      { slots: [SLOT, { start: '2027-07-11T10:00:00Z', end: '2027-07-11T10:30:00Z' }] },
    ],
    ['a null slot', 'slots[0]', { slots: [null] }],
    ['an empty slot', 'slots[0].end', { slots: [{ ...SLOT, end: SLOT.start }] }],
    ['a zero duration', 'durationMin', { durationMin: 0 }],
    ['an unknown zone', 'recipientTimeZone', { recipientTimeZone: 'Mars/Olympus' }],
    ['an overlong message', 'message', { message: 'a'.repeat(10_001) }],
    ['a blank message', 'message', { message: ' ' }],
  ])('refuses %s, naming %s, in a creation and an update', async (_, field, fields) => {
    const account = await createAccount();
    const id = await account.createRecord('createSlotOffer', OFFER_FIELDS);
    const expected = { status: 400, error: { code: 'invalid_input', field } };
    const newFields = { ...OFFER_FIELDS, ...fields };
    expect(await account.sendEdit('createSlotOffer', randomUUID(), newFields)).toMatchObject(
      expected,
    );
    expect(await account.sendEdit('updateSlotOffer', id, fields)).toMatchObject(expected);
  });

  it("answers 404 for another user's offer", async () => {
    const [owner, caller] = [await createAccount(), await createAccount()];
    const id = await owner.createRecord('createSlotOffer', OFFER_FIELDS);
    const fields = { ...OFFER_FIELDS, label: 'Kim', eventId: randomUUID(), start: SLOT.start };
    for (const type of ['createSlotOffer', 'updateSlotOffer', 'acceptSlotOffer'] as const) {
      expect((await caller.sendRequest(type, id, fields)).status, type).toBe(404);
    }
    expect((await caller.sendRequest('deleteSlotOffer', id)).status).toBe(404);
    expect((await owner.getRecords()).slotOffer.get(id)).toMatchObject({
      label: 'Sam',
      status: 'open',
    });
  });
});

describe('holds', () => {
  async function listBlockStarts(account) {
    return [...(await account.getRecords()).block.values()].map(({ start }) => start);
  }

  it('make an overlapping draft stale, and the fresh draft avoids them', async () => {
    const account = await createAccount();
    await account.createRecord('createTask', { title: 'Essay', estimateMin: 60 });
    const { body: plan } = await account.client.post('/v1/plans').send({}).expect(200);
    expect(await listBlockStarts(account)).toEqual(['2027-05-11T09:00:00.000Z']);

    await account.createRecord('createSlotOffer', OFFER_FIELDS);
    const { body } = await account.client.post(`/v1/plans/${plan.id}/approve`).send({}).expect(409);
    expect(body.error.code).toBe('plan_stale');
    expect(await listBlockStarts(account)).toEqual(['2027-05-11T10:45:00.000Z']);
  });

  it.each([
    ['released', 'updateSlotOffer', { holdUntil: null }],
    ['past its holdUntil', 'updateSlotOffer', { holdUntil: toTestInstant('09:00') }],
    ['closed', 'updateSlotOffer', { status: 'closed' }],
    ['deleted', 'deleteSlotOffer', {}],
    ['accepted for another slot', 'acceptSlotOffer', { eventId: randomUUID(), start: SLOT.start }],
  ] as const)('refuse a block until the offer is %s', async (_, type, fields) => {
    const account = await createAccount();
    const taskId = await account.createRecord('createTask', { title: 'Essay' });
    const id = await account.createRecord('createSlotOffer', OFFER_FIELDS);
    const sendBlock = () => account.sendBlocks({ taskId }, [toTestSlot('14:00', '15:00')]);
    expect((await sendBlock()).error.code).toBe('slot_taken');
    await account.commitEdit(type, id, fields);
    expect((await sendBlock()).status).toBe(201);
  });
});
