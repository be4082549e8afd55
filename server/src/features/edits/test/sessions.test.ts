import { getTaskProgress } from '@daylark/core';
import { expect, test } from 'vitest';

import { setUpEditTests, toTestSlot } from './testAccount.ts';

const { createAccount, setTime } = setUpEditTests();

async function createTask(estimateMin) {
  const account = await createAccount({ timeZone: 'UTC' });
  const taskId = await account.createRecord('createTask', { title: 'Essay', estimateMin });
  const addSession = (start, end) =>
    account.scheduleBlock({ taskId, keepsExisting: true }, start, end);
  const getStatus = async () => (await account.getRecords()).task.get(taskId).status;
  return { account, taskId, addSession, getStatus };
}

async function createPlannedTask() {
  const { account, taskId } = await createTask(60);
  const plan = await account.insertDraftPlan();
  const blockId = await account.insertProposal(plan.id, { taskId }, '10:00', '11:00');
  await account.commitEdit('approvePlan', plan.id, {});
  return { account, taskId, plan, blockId };
}

test('completing 90 minutes of a 10-hour task leaves 8h 30m', async () => {
  const { account, taskId, addSession } = await createTask(600);
  const id = await addSession('10:00', '11:30');
  setTime('11:30');
  const records = await account.commitEdit('updateBlock', id, { status: 'completed' });
  const task = records.task.get(taskId);
  expect(task.status).toBe('todo');
  expect(getTaskProgress(records, task, Date.parse(records.block.get(id).end))).toEqual({
    doneMin: 90,
    scheduledMin: 0,
    remainingMin: 510,
  });
});

test('a task is scheduled once its sessions cover it, and finishes with the last one', async () => {
  const { account, addSession, getStatus } = await createTask(180);
  const firstId = await addSession('10:00', '11:30');
  expect(await getStatus()).toBe('todo');
  const lastId = await addSession('13:00', '14:30');
  expect(await getStatus()).toBe('scheduled');

  setTime('11:00');
  await account.commitEdit('updateBlock', firstId, { status: 'completed' });
  expect(await getStatus()).toBe('scheduled');
  setTime('14:00');
  await account.commitEdit('updateBlock', lastId, { status: 'completed' });
  expect(await getStatus()).toBe('done');

  const { block } = await account.commitEdit('updateBlock', lastId, { status: 'approved' });
  expect(await getStatus()).toBe('scheduled');
  expect(block.get(firstId).status).toBe('completed');
});

test('a task without an estimate finishes when no other session is upcoming', async () => {
  const { account, addSession, getStatus } = await createTask(null);
  const firstId = await addSession('10:00', '11:00');
  const lastId = await addSession('13:00', '14:00');
  setTime('11:00');
  await account.commitEdit('updateBlock', firstId, { status: 'completed' });
  expect(await getStatus()).toBe('scheduled');
  await account.commitEdit('updateBlock', lastId, { status: 'completed' });
  expect(await getStatus()).toBe('done');
});

test("raising a scheduled task's estimate leaves the rest to plan, and keeps its block", async () => {
  const { account, taskId, addSession, getStatus } = await createTask(60);
  const id = await addSession('10:00', '11:00');
  const { block } = await account.commitEdit('updateTask', taskId, { estimateMin: 180 });
  expect([await getStatus(), block.get(id).status]).toEqual(['todo', 'approved']);
  await account.commitEdit('updateTask', taskId, { estimateMin: 45 });
  expect(await getStatus()).toBe('scheduled');
});

test('finishing a task after its block passed completes that block', async () => {
  const { account, taskId, addSession } = await createTask(60);
  const id = await addSession('10:00', '11:00');
  setTime('15:00');
  await account.commitEdit('updateBlock', id, { status: 'missed' });
  const { block } = await account.commitEdit('updateTask', taskId, { status: 'done' });
  expect(block.get(id).status).toBe('completed');
});

test('a planned task that is rescheduled within the day stays in the plan', async () => {
  const { account, taskId, plan } = await createPlannedTask();
  const id = await account.scheduleBlock({ taskId }, '15:00', '16:00');
  const blocks = [...(await account.getRecords()).block.values()];
  expect(blocks.filter(({ planId }) => planId === plan.id)).toMatchObject([
    { id, status: 'approved' },
  ]);
});

test("a block moved to tomorrow leaves today's plan, and returns when it is moved back", async () => {
  const { account, plan, blockId } = await createPlannedTask();
  const moveBlock = async (slot) =>
    (await account.commitEdit('updateEvent', blockId, slot)).block.get(blockId).planId;
  expect(await moveBlock(toTestSlot('10:00', '11:00', 12))).toBeNull();
  expect(await moveBlock(toTestSlot('14:00', '15:00'))).toBe(plan.id);
});
