import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { setUpEditTests, toTestInstant, toTestSlot } from './testAccount.ts';

const { createAccount, setTime } = setUpEditTests();

async function createScheduledTask() {
  const account = await createAccount();
  const taskId = await account.createRecord('createTask', { title: 'Essay' });
  const blockId = await account.scheduleBlock({ taskId }, '10:00', '11:00');
  const setStatus = (status: string) => account.commitEdit('updateTask', taskId, { status });
  return { account, taskId, blockId, setStatus };
}

describe('tasks', () => {
  test('a create answers 201 with an open task on the default board', async () => {
    const { client, boardId } = await createAccount();
    const id = randomUUID();
    await client.post('/v1/tasks').send({ id: id.toUpperCase(), title: 'Essay' }).expect(201, {
      id,
      boardId,
      goalId: null,
      title: 'Essay',
      notes: null,
      due: null,
      hasHardDeadline: false,
      isSingleSession: false,
      recurrence: null,
      recurrenceTimeZone: null,
      startDate: null,
      estimateMin: null,
      status: 'todo',
      sourceImportId: null,
      eventId: null,
      createdAt: '2027-05-11T09:00:00.000Z',
      completedAt: null,
    });
  });

  test('a second create with the same id is refused and keeps the first', async () => {
    const account = await createAccount();
    const id = await account.createRecord('createTask', { title: 'First' });
    const { error, records } = await account.sendEdit('createTask', id, { title: 'Second' });
    expect(error.code).toBe('already_exists');
    expect(records.task.get(id)?.title).toBe('First');
  });

  test('a task without blocks cannot be made scheduled', async () => {
    const account = await createAccount();
    const id = await account.createRecord('createTask', { title: 'Essay', status: 'scheduled' });
    const { body } = await account.sendEdit('updateTask', id, { status: 'scheduled' });
    expect(body.status).toBe('todo');
  });

  test('moving a scheduled task to todo frees its time', async () => {
    const { taskId, setStatus } = await createScheduledTask();
    const records = await setStatus('todo');
    expect(records.task.get(taskId)?.status).toBe('todo');
    expect(records.event.size).toBe(0);
  });

  test('renaming renames future events, and deleting removes them; the past stays', async () => {
    const { account, taskId, blockId: pastId } = await createScheduledTask();
    setTime('12:00');
    const futureId = await account.scheduleBlock({ taskId }, '14:00', '15:00');
    const renamed = await account.commitEdit('updateTask', taskId, { title: 'Thesis' });
    expect(renamed.event.get(pastId)?.title).toBe('Essay');
    expect(renamed.event.get(futureId)?.title).toBe('Thesis');

    const deleted = await account.commitEdit('deleteTask', taskId);
    expect([...deleted.event.keys()]).toEqual([pastId]);
    expect([...deleted.block.values()]).toMatchObject([{ id: pastId, taskId: null }]);
  });
});

describe('finishing a task', () => {
  test('frees its future block', async () => {
    const { taskId, blockId, setStatus } = await createScheduledTask();
    const records = await setStatus('done');
    expect(records.task.get(taskId)?.completedAt).toBe(toTestInstant('09:00'));
    expect(records.block.get(blockId)?.status).toBe('dismissed');
    expect(records.event.size).toBe(0);
  });

  test.each(['todo', 'scheduled'])('is undone, with its block, by status %s', async (status) => {
    const { account, setStatus } = await createScheduledTask();
    const initialRecords = await account.getRecords();
    await setStatus('done');
    expect(await setStatus(status)).toEqual(initialRecords);
  });

  test('is undone without the block once its time is taken', async () => {
    const { account, taskId, setStatus } = await createScheduledTask();
    await setStatus('done');
    await account.createRecord('createEvent', { title: 'Call', ...toTestSlot('10:30', '11:30') });
    const records = await setStatus('todo');
    expect(records.task.get(taskId)).toMatchObject({ status: 'todo', completedAt: null });
    expect(records.block.size).toBe(0);
  });

  test('is undone without a block that the user had dismissed', async () => {
    const { account, taskId, blockId, setStatus } = await createScheduledTask();
    await account.commitEdit('updateBlock', blockId, { status: 'dismissed' });
    await setStatus('done');
    const records = await setStatus('todo');
    expect(records.task.get(taskId)?.status).toBe('todo');
    expect(records.event.size).toBe(0);
  });

  test('during its block frees the remainder, and undoing takes it back', async () => {
    const { taskId, blockId, setStatus } = await createScheduledTask();
    setTime('10:20');
    const finished = await setStatus('done');
    expect(finished.block.get(blockId)?.status).toBe('completed');
    expect(finished.event.get(blockId)).toMatchObject(toTestSlot('10:00', '10:20'));

    const reopened = await setStatus('todo');
    expect(reopened.task.get(taskId)?.status).toBe('scheduled');
    expect(reopened.event.get(blockId)).toMatchObject(toTestSlot('10:00', '11:00'));
  });

  test('during its block is undone without the remainder once that is taken', async () => {
    const { account, taskId, blockId, setStatus } = await createScheduledTask();
    setTime('10:20');
    await setStatus('done');
    await account.createRecord('createEvent', { title: 'Call', ...toTestSlot('10:30', '11:30') });
    const records = await setStatus('todo');
    expect(records.task.get(taskId)?.status).toBe('todo');
    expect(records.event.get(blockId)).toMatchObject(toTestSlot('10:00', '10:20'));
  });

  test('withdraws its proposal, which undoing restores only while the plan is a draft', async () => {
    const account = await createAccount();
    const taskId = await account.createRecord('createTask', { title: 'Essay' });
    const plan = await account.insertDraftPlan();
    const blockId = await account.insertProposal(plan.id, { taskId }, '10:00', '11:00');
    const setStatus = (status: string) => account.commitEdit('updateTask', taskId, { status });
    expect((await setStatus('done')).block.get(blockId)?.status).toBe('dismissed');
    expect((await setStatus('todo')).block.get(blockId)?.status).toBe('proposed');

    await setStatus('done');
    await account.commitEdit('approvePlan', plan.id);
    const records = await setStatus('todo');
    expect([records.block.size, records.event.size]).toEqual([0, 0]);
  });
});
