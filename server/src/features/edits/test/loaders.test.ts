import { type Edit, type EditType, parseEdit, toUpsert } from '@daylark/core';
import { expect, test } from 'vitest';

import {
  buildBlock,
  buildEvent,
  buildTask,
  createTestId,
} from '../../../../../core/test/builders.ts';
import { evaluateEdit } from '../executeEdit.ts';
import { RecordLoader } from '../recordLoader.ts';
import { setUpEditTests, toTestSlot } from './testAccount.ts';

const { createAccount } = setUpEditTests();

test('an edit loads no unrelated event, task or block', async () => {
  const account = await createAccount();
  const { userId, calendarId } = account;
  const boardId = await account.createRecord('createBoard', { name: 'School' });
  const goalId = await account.createRecord('createGoal', { title: 'Study', boardId });
  const taskId = await account.createRecord('createTask', { title: 'Essay', boardId });
  const blockId = await account.scheduleBlock({ taskId }, '10:00', '11:00');
  const plan = await account.insertDraftPlan();
  await account.insertProposal(plan.id, { goalId }, '13:00', '14:00');

  const laterSlot = toTestSlot('10:00', '11:00', 20);
  const unrelatedTask = buildTask({ boardId: account.boardId });
  const unrelatedRecords = [
    toUpsert('task', unrelatedTask),
    toUpsert('event', buildEvent({ calendarId, ...laterSlot })),
    toUpsert('block', buildBlock({ userId, taskId: unrelatedTask.id, ...laterSlot })),
  ];
  await account.saveChanges(unrelatedRecords);

  const newSlot = { id: createTestId(), ...toTestSlot('15:00', '16:00') };
  const edits: [EditType, string, object?][] = [
    ['createEvent', newSlot.id, { title: 'Call', ...newSlot }],
    ['updateEvent', blockId, newSlot],
    ['createTask', newSlot.id, { title: 'Call' }],
    ['updateTask', taskId, { status: 'done' }],
    ['deleteTask', taskId],
    ['updateGoal', goalId, { title: 'Revise' }],
    ['deleteGoal', goalId],
    ['deleteBoard', boardId],
    ['scheduleBlocks', newSlot.id, { goalId, blocks: [newSlot] }],
    ['updateBlock', blockId, { status: 'approved' }],
    ['approvePlan', plan.id],
  ];
  for (const [type, id, fields = {}] of edits) {
    const edit = { type, id, fields } as Edit;
    const records = await account.runTransaction(async (tx) => {
      const loader = new RecordLoader(tx);
      await evaluateEdit(loader, parseEdit(edit));
      return loader.loadedRecords;
    });
    expect(
      unrelatedRecords.filter((change) => records[change.entity].has(change.id)),
      type,
    ).toEqual([]);
  }
});
