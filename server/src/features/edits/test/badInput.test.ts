import { randomUUID } from 'node:crypto';

import type { EditType } from '@daylark/core';
import { expect, test } from 'vitest';

import { setUpEditTests, toTestInstant, toTestSlot } from './testAccount.ts';

const { createAccount } = setUpEditTests();
const SLOT = toTestSlot('10:00', '11:00');
const EVENT = { title: 'Call', ...SLOT };
const TASK = { title: 'Essay' };
const BLOCK = { id: randomUUID(), ...SLOT };
const SUBJECT = { taskId: randomUUID() };

test.each<[EditType, string, string, object]>([
  ['createEvent', 'an end before its start', 'end', { ...EVENT, end: toTestInstant('09:00') }],
  ['createEvent', 'an instant with no offset', 'start', { ...EVENT, start: '2027-05-11T10:00' }],
  ['createEvent', 'an epoch number', 'start', { ...EVENT, start: 1810029600000 }],
  ['createEvent', 'a string for a boolean', 'busy', { ...EVENT, busy: 'true' }],
  ['createEvent', 'a malformed reference', 'calendarId', { ...EVENT, calendarId: 'work' }],
  ['createTask', 'no title', 'title', {}],
  ['createTask', 'a blank title', 'title', { title: ' \n ' }],
  ['createTask', 'a number for text', 'title', { title: 5 }],
  ['createTask', 'a NUL character', 'title', { title: 'a\0b' }],
  ['createTask', 'a lone surrogate', 'notes', { ...TASK, notes: '\ud83d' }],
  ['createTask', 'overlong notes', 'notes', { ...TASK, notes: 'a'.repeat(20_001) }],
  ['createTask', 'an impossible date', 'due', { ...TASK, due: '2027-02-29' }],
  ['createTask', 'a string for a number', 'estimateMin', { ...TASK, estimateMin: '30' }],
  ['createGoal', 'a short session', 'sessionMin', { ...TASK, sessionMin: 14 }],
  ['createGoal', 'an unknown window', 'windows', { ...TASK, windows: ['night'] }],
  ['createArea', 'an overlong name', 'name', { name: 'a'.repeat(41) }],
  ['createBoard', 'an order beyond int32', 'order', { name: 'Errands', order: 2 ** 31 }],
  ['updateUser', 'an unknown zone', 'timeZone', { timeZone: 'Mars/Olympus' }],
  ['updateUser', 'an impossible time', 'workStart', { workStart: '25:00' }],
  ['updateUser', 'null for a required setting', 'planTime', { planTime: null }],
  ['scheduleBlocks', 'no subject', 'taskId', { blocks: [BLOCK] }],
  ['scheduleBlocks', 'no blocks', 'blocks', { ...SUBJECT, blocks: [] }],
  ['scheduleBlocks', 'a null block', 'blocks[0]', { ...SUBJECT, blocks: [null] }],
  [
    'scheduleBlocks',
    'an empty block',
    'blocks[0].end',
    { ...SUBJECT, blocks: [{ ...BLOCK, end: BLOCK.start }] },
  ],
  ['scheduleBlocks', "an id other than the first block's", 'id', { ...SUBJECT, blocks: [BLOCK] }],
])('%s with %s answers 400 naming %s and writes nothing', async (type, _, field, fields) => {
  const account = await createAccount();
  const initialRecords = await account.getRecords();
  const id = type === 'updateUser' ? account.userId : randomUUID();
  const { status, error, records } = await account.sendEdit(type, id, fields);
  expect(status).toBe(400);
  expect(error).toEqual({ code: 'invalid_input', field, message: expect.stringContaining(field) });
  expect(records).toEqual(initialRecords);
});

test('a malformed id answers 400 in a body and 404 in a path', async () => {
  const { client } = await createAccount();
  const { body } = await client.post('/v1/tasks').send(TASK).expect(400);
  expect(body.error.field).toBe('id');
  await client
    .post('/v1/tasks')
    .send({ ...TASK, id: 7 })
    .expect(400);
  await client.patch('/v1/tasks/7').send(TASK).expect(404);
});

test('a client cannot set the fields that the server owns', async () => {
  const account = await createAccount();
  const { userId: otherUserId } = await createAccount();
  const serverFields = {
    tier: 'pro',
    email: 'other@example.com',
    userId: otherUserId,
    source: 'provider',
    externalId: 'event-1',
    sourceImportId: randomUUID(),
    writable: false,
    createdAt: toTestInstant('01:00'),
    completedAt: toTestInstant('01:00'),
  };
  for (const [type, id, fields] of [
    ['updateUser', account.userId, { id: otherUserId }],
    ['updateCalendar', account.calendarId, {}],
    ['updateArea', account.areaId, { id: randomUUID() }],
    ['createArea', randomUUID(), { name: 'Work' }],
    ['createEvent', randomUUID(), EVENT],
    ['createTask', randomUUID(), TASK],
    ['createGoal', randomUUID(), TASK],
  ] as const) {
    const { body } = await account.sendEdit(type, id, { ...fields, ...serverFields });
    expect(body.id).toBe(id);
    for (const [name, value] of Object.entries(serverFields)) expect(body[name]).not.toBe(value);
  }
});

test("another user's id answers 404 as a target, a reference or a new id", async () => {
  const owner = await createAccount();
  const { calendarId, areaId, boardId } = owner;
  const eventId = await owner.createRecord('createEvent', EVENT);
  const taskId = await owner.createRecord('createTask', TASK);
  const goalId = await owner.createRecord('createGoal', TASK);
  const plan = await owner.insertDraftPlan();
  const blockId = await owner.insertProposal(plan.id, { taskId }, '13:00', '14:00');
  const caller = await createAccount();
  const ownTaskId = await caller.createRecord('createTask', TASK);
  const ownGoalId = await caller.createRecord('createGoal', TASK);
  const initialRecords = [await owner.getRecords(), await caller.getRecords()];

  const edits: [EditType, string, object?][] = [
    ['updateUser', owner.userId, { name: 'Sam' }],
    ['updateCalendar', calendarId, { visible: false }],
    ['updateBlock', blockId, { status: 'dismissed' }],
    ['approvePlan', plan.id],
    ['createEvent', randomUUID(), { ...EVENT, calendarId }],
    ['createTask', randomUUID(), { ...TASK, boardId }],
    ['createTask', randomUUID(), { ...TASK, goalId }],
    ['createGoal', randomUUID(), { ...TASK, boardId }],
    ['createBoard', randomUUID(), { name: 'Errands', areaId }],
    ['updateTask', ownTaskId, { boardId }],
    ['updateTask', ownTaskId, { goalId }],
    ['updateGoal', ownGoalId, { boardId }],
    ['updateBoard', caller.boardId, { areaId }],
    ['deleteArea', caller.areaId, { moveToAreaId: areaId }],
    ['scheduleBlocks', BLOCK.id, { taskId, blocks: [BLOCK] }],
    ['scheduleBlocks', BLOCK.id, { goalId, blocks: [BLOCK] }],
    ['scheduleBlocks', blockId, { taskId: ownTaskId, blocks: [{ ...SLOT, id: blockId }] }],
    ['scheduleBlocks', eventId, { taskId: ownTaskId, blocks: [{ ...SLOT, id: eventId }] }],
  ];
  for (const [entity, id, fields] of [
    ['Event', eventId, { ...EVENT, title: 'Overwritten' }],
    ['Task', taskId, { title: 'Overwritten' }],
    ['Goal', goalId, { title: 'Overwritten' }],
    ['Area', areaId, { name: 'Overwritten' }],
    ['Board', boardId, { name: 'Overwritten' }],
  ] as const) {
    edits.push(
      [`create${entity}`, id, fields],
      [`update${entity}`, id, fields],
      [`delete${entity}`, id],
    );
  }

  for (const [type, id, fields] of edits) {
    const { status, body } = await caller.sendRequest(type, id, fields);
    expect([type, status, body.error?.code]).toEqual([type, 404, 'not_found']);
  }
  expect([await owner.getRecords(), await caller.getRecords()]).toEqual(initialRecords);
});
