import { randomUUID } from 'node:crypto';

import { toShownBlock } from '@daylark/core';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { runUserTransaction } from '../../../server/src/db/runUserTransaction.ts';
import { finalizeUserBlocks } from '../../../server/src/features/planning/finalizeUserBlocks.ts';
import { createPlanAccount } from '../../../server/src/features/planning/test/planAccount.ts';
import { createTestServer } from '../../../server/test/createTestServer.ts';
import { startTestDevice } from './testDevice.ts';

const server = await createTestServer();
afterAll(server.stop);

const toTime = (wallTime: string) => `2027-05-11T${wallTime}:00.000Z`;
const toSlot = (start: string, end: string) => ({ start: toTime(start), end: toTime(end) });
const setTime = (wallTime: string) => server.clock.setTime(toTime(wallTime));
beforeEach(() => void setTime('08:00'));

/** The draft is Budget at 09:00, Essay at 10:15 and Run at 11:30, an hour each. */
async function createScenario({ isApproved = false } = {}) {
  const account = await createPlanAccount(server);
  const budgetId = await account.createTask('Budget', 60, '2027-05-10');
  const essayId = await account.createTask('Essay', 60, '2027-05-11');
  const goal = { title: 'Run', sessionMin: 60, weeklyTargetMin: 120 };
  const goalId = await account.createRecord('/v1/goals', goal);
  const plan = await account.draftPlan();
  if (isApproved) await account.approvePlan(plan.id).expect(200);
  const device = await startTestDevice(server, account);
  device.setConnected(false);
  const listBlocks = () => [...device.getRecords().block.values()];
  return {
    ...account,
    device,
    plan,
    budgetId,
    essayId,
    goalId,
    findBlock: (subjectId: string) =>
      listBlocks().find((block) => (block.taskId ?? block.goalId) === subjectId),
    approveOffline: (blocks = listBlocks().map(toShownBlock), id = plan.id) =>
      device.submitEdit('approvePlan', { date: plan.date, blocks }, id),
    createMeeting: (start: string, end: string) =>
      account.createRecord('/v1/events', { title: 'Meeting', ...toSlot(start, end) }),
    /** Resolves to the omissions that the user is shown. */
    async reconnectAt(wallTime: string) {
      setTime(wallTime);
      await runUserTransaction(server.dependencies, account.userId, finalizeUserBlocks);
      device.setConnected(true);
      await device.requestSync();
      expect(device.getQueue()).toEqual([]);
      const { omittedBlocks = [] } = device.getState().preferences;
      return omittedBlocks.map(({ title, cause }) => `${title} ${cause}`);
    },
  };
}

describe('a plan approved offline', () => {
  it('keeps every block, and the work recorded on it', async () => {
    const scenario = await createScenario();
    scenario.approveOffline();
    setTime('12:30');
    const { id } = scenario.findBlock(scenario.goalId);
    scenario.device.submitEdit('updateBlock', { status: 'completed' }, id);
    expect(await scenario.reconnectAt('14:00')).toEqual([]);
    expect(await scenario.describeBlocks()).toEqual([
      '09:00 Budget missed',
      '10:15 Essay missed',
      '11:30 Run completed',
    ]);
    expect((await scenario.getRecords()).event.size).toBe(3);
  });

  it('keeps a taken block that has started, and names a taken future one', async () => {
    const scenario = await createScenario();
    scenario.approveOffline();
    await scenario.createMeeting('09:00', '11:00');
    expect(await scenario.reconnectAt('09:15')).toEqual(['Essay slotTaken']);
    expect(await scenario.describeBlocks()).toEqual([
      '09:00 Budget approved',
      '11:30 Run approved',
    ]);
  });

  it('keeps the times shown and a switched-off item through a redraft', async () => {
    const scenario = await createScenario();
    const { id } = scenario.findBlock(scenario.essayId);
    scenario.device.submitEdit('updateBlock', { status: 'dismissed' }, id);
    scenario.approveOffline();
    await scenario.createTask('Taxes', 30, '2027-05-01');
    await scenario.draftPlan();
    expect(await scenario.reconnectAt('08:30')).toEqual([]);
    expect(await scenario.describeBlocks()).toEqual([
      '09:00 Budget approved',
      '10:15 Essay dismissed',
      '11:30 Run approved',
    ]);
  });

  it('does not double what another phone scheduled', async () => {
    const scenario = await createScenario();
    scenario.approveOffline();
    const id = randomUUID();
    const blocks = [{ id, ...toSlot('15:00', '16:00') }];
    await scenario.createRecord('/v1/blocks', { id, taskId: scenario.essayId, blocks });
    expect(await scenario.reconnectAt('08:30')).toEqual(['Essay alreadyScheduled']);
  });

  it.each([
    ['has no plan', '2027-05-12', 2],
    ['has its own plan', '2027-05-11', 1],
  ])('is saved from the phone’s draft when the server %s', async (_title, date, planCount) => {
    const scenario = await createScenario();
    const slot = { start: `${date}T14:00:00.000Z`, end: `${date}T14:30:00.000Z` };
    const blocks = [{ id: randomUUID(), taskId: scenario.essayId, ...slot }];
    scenario.device.submitEdit('approvePlan', { date, blocks });
    expect(await scenario.reconnectAt('08:30')).toEqual([]);
    expect(await scenario.describeBlocks()).toContain('14:00 Essay approved');
    const plans = await scenario.listPlans();
    expect([plans.length, plans.at(-1).status]).toEqual([planCount, 'approved']);
  });

  it('swaps two booked blocks', async () => {
    const scenario = await createScenario({ isApproved: true });
    const [budget, essay] = [scenario.budgetId, scenario.essayId].map(scenario.findBlock);
    const toMove = (block, { start, end }) => ({
      ...toShownBlock(block),
      ...{ start, end, previousStart: block.start },
    });
    scenario.approveOffline([toMove(budget, essay), toMove(essay, budget)]);
    expect(await scenario.reconnectAt('08:30')).toEqual([]);
    const { event } = await scenario.getRecords();
    expect([event.size, event.get(essay.id).start]).toEqual([3, budget.start]);
  });

  it('does not move a block onto one whose own move failed', async () => {
    const scenario = await createScenario({ isApproved: true });
    const [budget, essay] = [scenario.budgetId, scenario.essayId].map(scenario.findBlock);
    scenario.approveOffline([
      { ...toShownBlock(budget), ...toSlot('10:15', '11:15'), previousStart: budget.start },
      { ...toShownBlock(essay), ...toSlot('15:00', '16:00'), previousStart: essay.start },
    ]);
    await scenario.createMeeting('15:00', '16:00');
    expect(await scenario.reconnectAt('08:30')).toEqual(['Budget slotTaken', 'Essay slotTaken']);
  });
});

describe('other edits made offline', () => {
  it('keeps the sessions that have started or are still free, and names the rest', async () => {
    const scenario = await createScenario();
    const blocks = [toSlot('16:00', '17:00'), toSlot('10:15', '11:00')].map((slot) => ({
      id: randomUUID(),
      ...slot,
    }));
    scenario.device.submitEdit('scheduleBlocks', { goalId: scenario.goalId, blocks }, blocks[0].id);
    await scenario.createMeeting('16:00', '17:00');
    expect(await scenario.reconnectAt('10:30')).toEqual(['Run slotTaken']);
    expect(await scenario.describeBlocks()).toContain('10:15 Run approved');
  });

  it('releases the block of a finished task, although the server marked it missed', async () => {
    const scenario = await createScenario({ isApproved: true });
    scenario.device.submitEdit('updateTask', { status: 'done' }, scenario.budgetId);
    await scenario.reconnectAt('11:20');
    expect(await scenario.describeBlocks()).toEqual([
      '09:00 Budget dismissed',
      '10:15 Essay missed',
      '11:30 Run approved',
    ]);
    const { task, event } = await scenario.getRecords();
    expect([task.get(scenario.budgetId).completedAt, event.size]).toEqual([toTime('08:00'), 2]);
    expect(task.get(scenario.essayId).status).toBe('todo');
  });

  it('refuses to undo a dismissal once the task is scheduled again', async () => {
    const { client, createRecord, findBlock, essayId } = await createScenario({ isApproved: true });
    const path = `/v1/blocks/${findBlock(essayId).id}`;
    await client.patch(path).send({ status: 'dismissed' }).expect(200);
    const id = randomUUID();
    const blocks = [{ id, ...toSlot('15:00', '16:00') }];
    await createRecord('/v1/blocks', { id, taskId: essayId, blocks });
    await client.patch(path).send({ status: 'approved' }).expect(409);
  });
});

describe('Edited-At', () => {
  async function createTaskAt(editedAt: string) {
    const { client } = await server.createUser();
    const task = { id: randomUUID(), title: 'Essay' };
    return (await client.post('/v1/tasks').set('Edited-At', editedAt).send(task)).body;
  }

  it('counts a future instant as now', async () => {
    expect((await createTaskAt(toTime('09:00'))).createdAt).toBe(toTime('08:00'));
  });

  it.each(['yesterday', '2027-05-11', ''])('refuses "%s"', async (editedAt) => {
    const { error } = await createTaskAt(editedAt);
    expect(error).toMatchObject({ code: 'invalid_input', field: 'Edited-At' });
  });

  it('applies to an approval without blocks', async () => {
    const { approvePlan, plan, describeBlocks } = await createScenario();
    setTime('09:15');
    await approvePlan(plan.id).set('Edited-At', toTime('08:30')).expect(200);
    expect(await describeBlocks()).toContain('09:00 Budget approved');
  });
});
