import type { User } from '@daylark/core';
import { afterAll, expect, it } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';
import { createPlanAccount } from './test/planAccount.ts';

const server = await createTestServer();
afterAll(server.stop);

async function runJobsAt(now: string) {
  server.clock.setTime(now);
  await server.runPeriodicJobs();
}

async function createAccountWithTask(profile?: Partial<User>) {
  server.clock.setTime('2027-05-11T00:30:00Z');
  const account = await createPlanAccount(server, profile);
  return { ...account, taskId: await account.createTask('Budget', 45) };
}

it("drafts and announces one plan at planTime in the user's zone", async () => {
  const account = await createAccountWithTask({ timeZone: 'Asia/Kolkata' });
  await runJobsAt('2027-05-11T01:29:00Z');
  expect(await account.listPlans()).toEqual([]);
  await runJobsAt('2027-05-11T01:30:00Z');
  await account.client.patch(`/v1/users/${account.userId}`).send({ planTime: '07:15' }).expect(200);
  await runJobsAt('2027-05-11T02:00:00Z');
  expect(await account.listPlans()).toMatchObject([
    { date: '2027-05-11', status: 'draft', announcedAt: '2027-05-11T01:30:00.000Z' },
  ]);
  expect(await account.describeBlocks()).toEqual(['03:30 Budget proposed']);
});

it('catches up after downtime with the current day only', async () => {
  const account = await createAccountWithTask();
  await runJobsAt('2027-05-14T11:05:00Z');
  expect(await account.listPlans()).toMatchObject([{ date: '2027-05-14' }]);
  expect(await account.describeBlocks()).toEqual(['11:15 Budget proposed']);
});

it('does not announce an empty draft', async () => {
  const account = await createPlanAccount(server);
  await runJobsAt('2027-05-11T07:00:00Z');
  expect(await account.listPlans()).toMatchObject([{ date: '2027-05-11', announcedAt: null }]);
});

it('drafts the next day when planTime is after working hours', async () => {
  const account = await createAccountWithTask({ planTime: '20:00' });
  await runJobsAt('2027-05-11T20:00:00Z');
  expect(await account.listPlans()).toMatchObject([{ date: '2027-05-12', status: 'draft' }]);
});

it('skips a date that is already approved', async () => {
  const account = await createAccountWithTask();
  await account.approvePlan((await account.draftPlan()).id).expect(200);
  await account.createTask('Essay', 30);
  await runJobsAt('2027-05-11T07:00:00Z');
  expect(await account.listPlans()).toMatchObject([{ status: 'approved', announcedAt: null }]);
  expect(await account.describeBlocks()).toEqual(['09:00 Budget approved']);
});

it.each([
  ['09:00', '17:00', '2027-05-11T23:59:00Z', '2027-05-12T00:00:00Z'],
  ['22:00', '06:00', '2027-05-12T05:59:00Z', '2027-05-12T06:00:00Z'],
])('expires a draft for %s–%s when its day ends', async (workStart, workEnd, before, after) => {
  const account = await createAccountWithTask({ workStart, workEnd });
  await runJobsAt('2027-05-11T07:00:00Z');
  await runJobsAt(before);
  expect(await account.listPlans()).toMatchObject([{ status: 'draft' }]);
  await runJobsAt(after);
  expect(await account.listPlans()).toMatchObject([{ status: 'expired' }]);
  expect(await account.describeBlocks()).toEqual([]);
});

it('marks an ended block as missed and returns its task to todo', async () => {
  const account = await createAccountWithTask();
  await account.approvePlan((await account.draftPlan()).id).expect(200);
  await runJobsAt('2027-05-11T09:44:00Z');
  expect(await account.describeBlocks()).toEqual(['09:00 Budget approved']);
  await runJobsAt('2027-05-11T09:45:00Z');
  expect(await account.describeBlocks()).toEqual(['09:00 Budget missed']);
  expect((await account.getRecords()).task.get(account.taskId)?.status).toBe('todo');
});
