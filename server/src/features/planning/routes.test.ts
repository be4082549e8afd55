import { sumBlockMinutes } from '@daylark/core';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';
import { createPlanAccount } from './test/planAccount.ts';

const server = await createTestServer();
afterAll(server.stop);
beforeEach(() => {
  server.clock.setTime('2027-05-11T08:00:00Z');
});

async function createBusyAccount() {
  const account = await createPlanAccount(server);
  await account.createRecord('/v1/events', {
    title: 'Review',
    start: '2027-05-11T10:00:00Z',
    end: '2027-05-11T11:00:00Z',
  });
  await account.createTask('Budget', 45, '2027-05-10');
  await account.createTask('Essay', 90, '2027-05-11');
  await account.createRecord('/v1/goals', { title: 'Run', sessionMin: 60, weeklyTargetMin: 120 });
  return account;
}

describe('drafting', () => {
  it('proposes blocks around meetings, and writes no event and changes no task', async () => {
    const account = await createBusyAccount();
    expect(await account.draftPlan()).toMatchObject({
      date: '2027-05-11',
      status: 'draft',
      announcedAt: null,
    });
    expect(await account.describeBlocks()).toEqual([
      '09:00 Budget proposed',
      '11:15 Essay proposed',
      '14:00 Run proposed',
    ]);
    const { event, task } = await account.getRecords();
    expect(event.size).toBe(1);
    expect([...task.values()].map(({ status }) => status)).toEqual(['todo', 'todo']);
  });

  it('keeps the revision and the block ids when nothing changed', async () => {
    const account = await createBusyAccount();
    const { id } = await account.draftPlan();
    const { block } = await account.getRecords();
    expect(await account.draftPlan()).toMatchObject({ id, revision: 1 });
    expect((await account.getRecords()).block).toEqual(block);
  });

  it('regenerates without the items dismissed that day', async () => {
    const account = await createBusyAccount();
    await account.draftPlan();
    const { block } = await account.getRecords();
    const essayBlock = [...block.values()].find(({ start }) => start.includes('T11:15'));
    await account.client
      .patch(`/v1/blocks/${essayBlock?.id}`)
      .send({ status: 'dismissed' })
      .expect(200);
    expect(await account.draftPlan()).toMatchObject({ revision: 2 });
    expect(await account.describeBlocks()).toEqual([
      '09:00 Budget proposed',
      '11:15 Essay dismissed',
      '11:15 Run proposed',
    ]);
  });

  it('reopens an approved plan only when there is more to propose', async () => {
    const account = await createBusyAccount();
    await account.approvePlan((await account.draftPlan()).id).expect(200);
    expect(await account.draftPlan()).toMatchObject({ status: 'approved' });
    await account.createTask('Invoice', 30);
    expect(await account.draftPlan()).toMatchObject({ status: 'draft' });
    expect(await account.describeBlocks()).toContain('15:15 Invoice proposed');
  });

  it.each(['2027-05-10', '2027-05-26', '2027-02-30', 5])('refuses the date %s', async (date) => {
    const account = await createPlanAccount(server);
    const { body } = await account.client.post('/v1/plans').send({ date }).expect(400);
    expect(body.error).toMatchObject({ code: 'invalid_input', field: 'date' });
    expect(await account.listPlans()).toEqual([]);
  });
});

describe('approval', () => {
  it('writes each block once, however many approvals arrive together', async () => {
    const account = await createBusyAccount();
    const { id } = await account.draftPlan();
    await Promise.all([1, 2, 3].map(() => account.approvePlan(id).expect(200)));
    const { event } = await account.getRecords();
    expect([...event.values()].map(({ title }) => title).sort()).toEqual([
      'Budget',
      'Essay',
      'Review',
      'Run',
    ]);
  });

  it('writes nothing and leaves a fresh draft when a block now overlaps busy time', async () => {
    const account = await createPlanAccount(server);
    await account.createTask('Budget', 45);
    const { id } = await account.draftPlan();
    await account.createRecord('/v1/events', {
      title: 'Call',
      start: '2027-05-11T09:30:00Z',
      end: '2027-05-11T10:00:00Z',
    });
    const { body } = await account.approvePlan(id).expect(409);
    expect(body.error.code).toBe('plan_stale');
    expect(await account.describeBlocks()).toEqual(['10:15 Budget proposed']);
    await account.approvePlan(id, { revision: 1 }).expect(409);
    await account.approvePlan(id, { revision: 2 }).expect(200);
  });

  it.each([
    ['09:10', 200],
    ['09:11', 409],
  ])('answers an approval at %s of a 09:00 block with %i', async (time, status) => {
    const account = await createBusyAccount();
    const { id } = await account.draftPlan();
    server.clock.setTime(`2027-05-11T${time}:00Z`);
    expect((await account.approvePlan(id)).status).toBe(status);
  });

  it("hides another user's plan", async () => {
    const { id } = await (await createBusyAccount()).draftPlan();
    const { body } = await (await createPlanAccount(server)).approvePlan(id).expect(404);
    expect(body.error.code).toBe('not_found');
  });
});

describe('the records that a draft loads', () => {
  it('plans required work around a meeting on a distant due date', async () => {
    const account = await createPlanAccount(server);
    await account.createRecord('/v1/events', {
      title: 'Fieldwork',
      start: '2027-05-12T00:00:00Z',
      end: '2027-06-01T00:00:00Z',
    });
    await account.createRecord('/v1/events', {
      title: 'Conference',
      start: '2027-06-01T00:00:00Z',
      end: '2027-06-05T00:00:00Z',
    });
    await account.createTask('Thesis', 240, '2027-06-04');
    await account.draftPlan();
    const { block } = await account.getRecords();
    expect(sumBlockMinutes([...block.values()])).toBe(240);
  });

  it('leaves a day empty when the user is away for a free all-day event', async () => {
    const account = await createPlanAccount(server);
    const eventId = await account.createRecord('/v1/events', {
      title: 'Trip',
      start: '2027-05-11',
      end: '2027-05-12',
      allDay: true,
      busy: false,
    });
    await account.client.post(`/v1/events/${eventId}/away`).send({ isAway: true }).expect(200);
    await account.createTask('Budget', 45, '2027-05-11');
    await account.draftPlan();
    expect(await account.describeBlocks()).toEqual([]);
  });
});
