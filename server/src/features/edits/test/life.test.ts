import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { setUpEditTests } from './testAccount.ts';

const { createAccount, setTime } = setUpEditTests();

/** A Health area with a goal, one past and one future session, and a scheduled task. */
async function createHealthArea() {
  const account = await createAccount();
  const areaId = await account.createRecord('createArea', { name: 'Health' });
  const boardId = await account.createRecord('createBoard', { name: 'Running', areaId });
  const goalId = await account.createRecord('createGoal', { title: 'Run', boardId });
  const taskId = await account.createRecord('createTask', { title: 'Buy shoes', goalId });
  const pastId = await account.scheduleBlock({ goalId }, '09:00', '10:00');
  const futureId = await account.scheduleBlock({ goalId }, '09:00', '10:00', 12);
  const taskBlockId = await account.scheduleBlock({ taskId }, '16:00', '16:30');
  setTime('12:00');
  return { account, areaId, boardId, goalId, taskId, pastId, futureId, taskBlockId };
}

describe('areas', () => {
  test('a create answers 201 with the next colour and order', async () => {
    const { client, userId } = await createAccount();
    const id = randomUUID();
    const expected = { id, userId, name: 'Work', color: '#D5B0FF', icon: 'personal', order: 1 };
    await client.post('/v1/areas').send({ id, name: 'Work' }).expect(201, expected);
  });

  test('an update renames, recolours and reorders', async () => {
    const { sendEdit, areaId } = await createAccount();
    const { body } = await sendEdit('updateArea', areaId, {
      name: 'Me',
      color: '#ffc25c',
      order: 4,
    });
    expect(body).toMatchObject({ name: 'Me', color: '#FFC25C', icon: 'personal', order: 4 });
  });

  test.each([
    { tier: 'free', areaCount: 3, refusalCount: 8 },
    { tier: 'pro', areaCount: 11, refusalCount: 0 },
  ] as const)('ten parallel creates leave a $tier user with $areaCount areas', async (row) => {
    const account = await createAccount({ tier: row.tier });
    const responses = await Promise.all(
      Array.from({ length: 10 }, () =>
        account.sendRequest('createArea', randomUUID(), { name: 'Work' }),
      ),
    );
    const refusals = responses.filter(
      ({ status, body }) => status === 402 && body.error.code === 'pro_required',
    );
    expect(refusals).toHaveLength(row.refusalCount);
    expect((await account.getRecords()).area.size).toBe(row.areaCount);
  });

  test('deleting with moveToAreaId appends the boards there and keeps their contents', async () => {
    const { account, areaId, boardId } = await createHealthArea();
    const records = await account.commitEdit('deleteArea', areaId, {
      moveToAreaId: account.areaId,
    });
    expect([...records.area.keys()]).toEqual([account.areaId]);
    expect(records.board.get(boardId)).toMatchObject({ areaId: account.areaId, order: 1 });
    expect([records.goal.size, records.task.size, records.event.size]).toEqual([1, 1, 3]);
  });

  test.each(['deleteArea', 'updateBoard'])(
    '%s renames a moved board whose name is taken',
    async (type) => {
      const account = await createAccount();
      const areaId = await account.createRecord('createArea', { name: 'Work' });
      const boardId = await account.createRecord('createBoard', { name: 'Inbox', areaId });
      const records = await (type === 'deleteArea'
        ? account.commitEdit(type, areaId, { moveToAreaId: account.areaId })
        : account.commitEdit(type, boardId, { areaId: account.areaId }));
      expect([...records.board.values()].map(({ name }) => name).sort()).toEqual([
        'Inbox',
        'Inbox (Work)',
      ]);
    },
  );

  test('an area cannot move its boards to itself', async () => {
    const { sendEdit, areaId } = await createAccount();
    const response = await sendEdit('deleteArea', areaId, { moveToAreaId: areaId });
    expect(response).toMatchObject({ status: 400, error: { field: 'moveToAreaId' } });
  });

  test('deleting with the boards reports a deletion for each record in the cascade', async () => {
    const { account, ...ids } = await createHealthArea();
    const { cursor } = (await account.client.get('/v1/changes')).body;
    await account.commitEdit('deleteArea', ids.areaId);
    const { changes } = (await account.client.get('/v1/changes').query({ cursor })).body;
    const deletions = changes.filter(({ record }: { record: unknown }) => record === null);
    expect(new Set(deletions)).toEqual(
      new Set([
        { entity: 'area', id: ids.areaId, record: null },
        { entity: 'board', id: ids.boardId, record: null },
        { entity: 'goal', id: ids.goalId, record: null },
        { entity: 'task', id: ids.taskId, record: null },
        { entity: 'block', id: ids.futureId, record: null },
        { entity: 'event', id: ids.futureId, record: null },
        { entity: 'block', id: ids.taskBlockId, record: null },
        { entity: 'event', id: ids.taskBlockId, record: null },
      ]),
    );
  });
});

describe('boards', () => {
  test('the last board cannot be deleted, directly or with its area', async () => {
    const account = await createAccount();
    await account.createRecord('createArea', { name: 'Empty' });
    const refusal = { status: 409, error: { code: 'last_board' } };
    expect(await account.sendEdit('deleteBoard', account.boardId)).toMatchObject(refusal);
    expect(await account.sendEdit('deleteArea', account.areaId)).toMatchObject(refusal);
  });

  test('new tasks go to the Inbox wherever it is, and to the first board without it', async () => {
    const account = await createAccount();
    const boardId = await account.createRecord('createBoard', { name: 'Errands' });
    const createTask = () => account.sendEdit('createTask', randomUUID(), { title: 'Call' });
    await account.commitEdit('updateBoard', account.boardId, { order: 9 });
    expect((await createTask()).body.boardId).toBe(account.boardId);
    await account.commitEdit('deleteBoard', account.boardId);
    expect((await createTask()).body.boardId).toBe(boardId);
  });

  test('a board moved to another area goes last', async () => {
    const { account, boardId } = await createHealthArea();
    const { body } = await account.sendEdit('updateBoard', boardId, { areaId: account.areaId });
    expect(body).toEqual({ id: boardId, areaId: account.areaId, name: 'Running', order: 1 });
  });
});

describe('goals', () => {
  test('a create needs only a title', async () => {
    const { sendEdit, boardId } = await createAccount();
    const { body } = await sendEdit('createGoal', randomUUID(), { title: 'Read' });
    expect(body).toMatchObject({
      boardId,
      weeklyTargetMin: 120,
      sessionMin: 60,
      windows: [],
      deadline: null,
      status: 'active',
    });
  });

  test('renaming renames future sessions only', async () => {
    const { account, goalId, pastId, futureId } = await createHealthArea();
    const records = await account.commitEdit('updateGoal', goalId, { title: 'Jog' });
    expect(records.event.get(pastId)?.title).toBe('Run');
    expect(records.event.get(futureId)?.title).toBe('Jog');
  });

  test('deleting removes future blocks and their events, and keeps the past and its tasks', async () => {
    const { account, goalId, taskId, pastId, taskBlockId } = await createHealthArea();
    await account.insertProposal(
      (await account.insertDraftPlan()).id,
      { goalId },
      '13:00',
      '14:00',
    );
    const records = await account.commitEdit('deleteGoal', goalId);
    expect(new Set(records.block.keys())).toEqual(new Set([pastId, taskBlockId]));
    expect(new Set(records.event.keys())).toEqual(new Set([pastId, taskBlockId]));
    expect(records.task.get(taskId)).toMatchObject({ goalId: null, status: 'scheduled' });
  });

  test('pausing withdraws proposals and keeps approved sessions', async () => {
    const { account, goalId, futureId } = await createHealthArea();
    const plan = await account.insertDraftPlan();
    const proposalId = await account.insertProposal(plan.id, { goalId }, '13:00', '14:00');
    const records = await account.commitEdit('updateGoal', goalId, { status: 'paused' });
    expect(records.block.has(proposalId)).toBe(false);
    expect(records.block.get(futureId)?.status).toBe('approved');
  });

  test('finishing frees future sessions, and reopening restores them', async () => {
    const { account, goalId, pastId, futureId } = await createHealthArea();
    const finished = await account.commitEdit('updateGoal', goalId, { status: 'done' });
    expect([finished.event.has(pastId), finished.event.has(futureId)]).toEqual([true, false]);
    const reopened = await account.commitEdit('updateGoal', goalId, { status: 'active' });
    expect(reopened.block.get(futureId)).toMatchObject({ status: 'approved', eventId: futureId });
  });
});
