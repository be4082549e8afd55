import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { OFFER_FIELDS } from '../../../server/src/features/offers/test/offerFields.ts';
import { createTestServer } from '../../../server/test/createTestServer.ts';
import { startTestDevice } from './testDevice.ts';

const server = await createTestServer();
afterAll(server.stop);
server.clock.setTime('2027-05-11T09:00:00Z');

const [SLOT] = OFFER_FIELDS.slots;

async function createUserWithOffer() {
  const user = await server.createUser();
  const offerId = randomUUID();
  await user.client
    .post('/v1/slot-offers')
    .send({ id: offerId, ...OFFER_FIELDS })
    .expect(201);
  return { user, offerId };
}

async function queueAcceptance(user, offerId) {
  const device = await startTestDevice(server, user);
  device.setConnected(false);
  device.submitEdit('acceptSlotOffer', { eventId: randomUUID(), start: SLOT.start }, offerId);
  return device;
}

async function reconnectDevice(device) {
  device.setConnected(true);
  await device.requestSync();
}

test('two offline devices that accept the same slot converge on one event', async () => {
  const { user, offerId } = await createUserWithOffer();
  const devices = [await queueAcceptance(user, offerId), await queueAcceptance(user, offerId)];
  for (const device of devices) await reconnectDevice(device);

  const records = await user.getRecords();
  expect(records.event.size).toBe(1);
  for (const device of devices) {
    expect(device.getQueue()).toEqual([]);
    expect(device.getRecords()).toEqual(records);
  }
});

test("a queued acceptance of a slot taken since fails under its event's title", async () => {
  const { user, offerId } = await createUserWithOffer();
  const device = await queueAcceptance(user, offerId);
  await user.client
    .post('/v1/events')
    .send({ id: randomUUID(), title: 'Call', ...SLOT })
    .expect(201);
  await reconnectDevice(device);

  expect(device.getFailedEdits()).toMatchObject([
    { title: 'Meeting with Sam', error: { code: 'slot_taken' } },
  ]);
  expect(device.getRecords().slotOffer.get(offerId).status).toBe('open');
  expect(device.getRecords().event.size).toBe(1);
});
