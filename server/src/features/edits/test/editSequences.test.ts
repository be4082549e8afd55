import { getTaskProgress, type RecordSet } from '@daylark/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { editStepArbitrary, resolveEditStep } from './randomEdits.ts';
import { setUpEditTests } from './testAccount.ts';

const { createAccount, advanceTime } = setUpEditTests();

async function createPopulatedAccount() {
  const account = await createAccount();
  await account.insertCalendar();
  const areaId = await account.createRecord('createArea', { name: 'Health' });
  const boardId = await account.createRecord('createBoard', { name: 'Running', areaId });
  const goalId = await account.createRecord('createGoal', { title: 'Run', boardId });
  const taskId = await account.createRecord('createTask', { title: 'Essay', estimateMin: 60 });
  const goalTaskId = await account.createRecord('createTask', { title: 'Shoes', goalId });
  await account.scheduleBlock({ taskId: goalTaskId }, '09:00', '10:30');
  await account.scheduleBlock({ goalId }, '16:00', '17:00');
  const plan = await account.insertDraftPlan();
  await account.insertProposal(plan.id, { taskId }, '12:00', '13:00');
  await account.insertProposal(plan.id, { goalId }, '14:00', '15:00');
  return account;
}

function assertInvariants(records: RecordSet, now: number) {
  const blocks = [...records.block.values()];
  expect(records.board.size).toBeGreaterThan(0);
  expect([...records.calendar.values()].filter((calendar) => calendar.isDefaultWrite)).toHaveLength(
    1,
  );
  for (const { id, status, start, end, eventId, taskId, goalId } of blocks) {
    // A session that is ticked before it starts gives up its event.
    const isReleased = status === 'completed' && !records.event.has(id);
    expect(eventId).toBe(status === 'proposed' || status === 'dismissed' || isReleased ? null : id);
    if (eventId)
      expect(records.event.get(eventId)).toMatchObject(
        status === 'approved' ? { start, end } : { start },
      );
    if (taskId) expect(records.task.has(taskId)).toBe(true);
    if (goalId) expect(records.goal.has(goalId)).toBe(true);
  }
  for (const { status, eventId } of records.slotOffer.values()) {
    if (status === 'accepted') expect(records.event.has(eventId)).toBe(true);
    else expect(eventId).toBeNull();
  }
  for (const task of records.task.values()) {
    const approved = blocks.filter(
      ({ taskId, status }) => taskId === task.id && status === 'approved',
    );
    if (task.status === 'scheduled') expect(approved).not.toEqual([]);
    else if (task.status === 'done' || approved.some(({ end }) => Date.parse(end) > now)) {
      const { scheduledMin, remainingMin } = getTaskProgress(records, task, now);
      expect(task.status === 'done' ? scheduledMin === 0 : remainingMin > 0).toBe(true);
    }
    if (task.goalId) expect(records.goal.has(task.goalId)).toBe(true);
  }
}

test.each([1, 2, 3, 4, 5, 6])(
  'random edits give the same records through the API as through applyEdit (seed %i)',
  async (seed) => {
    const account = await createPopulatedAccount();
    let records = await account.getRecords();
    for (const step of fc.sample(editStepArbitrary, { seed, numRuns: 50, unbiased: true })) {
      const now = advanceTime(step.elapsedMin);
      const [id, fields] = resolveEditStep(records, step);
      // sendEdit compares the API's records and error code with those of applyEdit.
      ({ records } = await account.sendEdit(step.type, id, fields));
      assertInvariants(records, now);
    }
    expect(await account.getRecords()).toEqual(records);
  },
);
