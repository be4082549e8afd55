import { randomUUID } from 'node:crypto';

import { getUser, getWorkDate, HOUR_MS, toInstant, toShownBlock } from '@daylark/core';

import { OFFER_FIELDS } from '../../../server/src/features/offers/test/offerFields.ts';

/** Each meeting gives each field to one writer, so every change must hold. */
const MEETING_FIELDS = ['title', 'location', 'time'];
const PROVIDER_WRITER_INDEX = 2;

function pickItem(items, { itemIndex }) {
  return items[itemIndex % items.length];
}

/** Sorted, since the order of a table and its random ids must not affect a seeded run. */
function listRecords({ device }, entity, predicate = (_record) => true) {
  const getKey = ({ title, label, start, guestName }) => [title, label, start, guestName].join();
  return [...device.getRecords()[entity].values()]
    .filter(predicate)
    .sort((first, second) => getKey(first).localeCompare(getKey(second)));
}

function createSlot({ server, hourOffset }) {
  const start = (Math.ceil(server.clock.now() / HOUR_MS) + hourOffset) * HOUR_MS;
  return { start: toInstant(start), end: toInstant(start + HOUR_MS / 2) };
}

/** Queues an edit, and records what must be true unless the user is told that it failed. */
function submitEdit(step, type, fields, id, isSatisfied) {
  try {
    step.device.submitEdit(type, fields, id);
  } catch (error) {
    // The phone's own refusal is shown at once.
    if (error.name === 'DomainError') return;
    throw error;
  }
  const { key } = step.device.getQueue().at(-1);
  step.model.expectations.push({ name: `${step.label} ${type}`, key, isSatisfied });
}

/** Finishing a task deletes its dismissed blocks. */
function isBlockAccountedFor({ records, omittedIds }, { id, taskId, start }) {
  const block = records.block.get(id);
  if (omittedIds.has(id) || records.task.get(taskId)?.status === 'done') return true;
  return block?.status !== 'proposed' && (block?.start === start || Boolean(block?.planId));
}

function changeMeeting(step, writerIndex) {
  const { meetings } = step.model;
  const meetingIndex = step.itemIndex % meetings.length;
  const field = MEETING_FIELDS[(meetingIndex + writerIndex) % MEETING_FIELDS.length];
  const fields = field === 'time' ? createSlot(step) : { [field]: step.label };
  Object.assign(meetings[meetingIndex].expectedFields, fields);
  return { ...meetings[meetingIndex], fields };
}

/** What a phone's user, a guest or a colleague at the provider does in one step. */
export const ACTIONS = {
  createTask(step) {
    const id = randomUUID();
    const fields = { title: step.label, estimateMin: 30 };
    submitEdit(step, 'createTask', fields, id, ({ records }) => records.task.has(id));
  },
  finishTask(step) {
    const task = pickItem(
      listRecords(step, 'task', ({ status }) => status !== 'done'),
      step,
    );
    if (!task) return;
    const isDone = ({ records }) => records.task.get(task.id).status === 'done';
    submitEdit(step, 'updateTask', { status: 'done' }, task.id, isDone);
  },
  scheduleTask(step) {
    const task = pickItem(
      listRecords(step, 'task', ({ status }) => status === 'todo'),
      step,
    );
    if (!task) return;
    const block = { id: randomUUID(), ...createSlot(step) };
    submitEdit(step, 'scheduleBlocks', { taskId: task.id, blocks: [block] }, block.id, (state) =>
      isBlockAccountedFor(state, { ...block, taskId: task.id }),
    );
  },
  async draftPlan({ account, device }) {
    await account.client.post('/v1/plans').send({}).expect(200);
    await device.requestSync();
  },
  approvePlan(step) {
    const date = getWorkDate(step.server.clock.now(), getUser(step.device.getRecords()));
    const [plan] = listRecords(step, 'dailyPlan', (record) => record.date === date);
    const isProposed = ({ planId, status }) => planId === plan?.id && status === 'proposed';
    const blocks = listRecords(step, 'block', isProposed).map(toShownBlock);
    if (blocks.length === 0) return;
    submitEdit(step, 'approvePlan', { date, blocks }, plan.id, (state) =>
      blocks.every((block) => isBlockAccountedFor(state, block)),
    );
  },
  completeSession(step) {
    const nowInstant = toInstant(step.server.clock.now());
    const isUnmarked = ({ goalId, status, start }) =>
      goalId && ['approved', 'missed'].includes(status) && start <= nowInstant;
    const block = pickItem(listRecords(step, 'block', isUnmarked), step);
    if (!block) return;
    const isCompleted = ({ records }) => records.block.get(block.id)?.status === 'completed';
    submitEdit(step, 'updateBlock', { status: 'completed' }, block.id, isCompleted);
  },
  sendOffer(step) {
    const id = randomUUID();
    const fields = {
      ...OFFER_FIELDS,
      label: step.label,
      slots: [createSlot(step)],
      holdUntil: null,
    };
    submitEdit(step, 'createSlotOffer', fields, id, ({ records }) => records.slotOffer.has(id));
  },
  acceptOffer(step) {
    const offer = listRecords(step, 'slotOffer', ({ status }) => status === 'open').at(-1);
    if (!offer) return;
    const fields = { eventId: randomUUID(), start: offer.slots[0].start };
    submitEdit(step, 'acceptSlotOffer', fields, offer.id, ({ records }) =>
      records.event.has(records.slotOffer.get(offer.id).eventId),
    );
  },
  async bookAsGuest(step) {
    const { slots } = (await step.server.client.get(`${step.model.linkPath}/slots`)).body;
    const guestEmail = `${randomUUID()}@example.com`;
    const request = { start: pickItem(slots, step).start, guestName: step.label, guestEmail };
    step.model.bookingRequests.push(request);
    await sendBookingRequest(step, request);
  },
  async repeatBooking(step) {
    const request = pickItem(step.model.bookingRequests, step);
    if (request) await sendBookingRequest(step, request);
  },
  cancelBooking(step) {
    const booking = listRecords(step, 'booking', ({ status }) => status === 'confirmed').at(-1);
    if (!booking) return;
    const isCancelled = ({ records }) => records.booking.get(booking.id).status === 'cancelled';
    submitEdit(step, 'cancelBooking', {}, booking.id, isCancelled);
  },
  editMeeting(step) {
    const { id, fields } = changeMeeting(step, step.deviceIndex);
    step.device.submitEdit('updateEvent', fields, id);
  },
  editMeetingAtProvider(step) {
    const { externalId, fields } = changeMeeting(step, PROVIDER_WRITER_INDEX);
    step.account.fake.updateEvent(externalId, fields);
  },
};

function sendBookingRequest({ server, model }, request) {
  return server.client
    .post(`${model.linkPath}/bookings`)
    .set('Idempotency-Key', request.guestEmail)
    .send(request)
    .expect(201);
}
