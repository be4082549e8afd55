import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { buildBlock, buildRecords, buildTask } from '../../../../../core/test/builders.ts';
import { createTestServer } from '../../../../test/createTestServer.ts';
import { createAssistantAccount } from './assistantAccount.ts';
import { buildMayEvent, resolveText } from './sampleWeek.ts';

function buildScheduledTaskRecords(due: string | null) {
  const task = buildTask({ title: 'Midterm exam', due, status: 'scheduled' });
  const event = buildMayEvent(task.title, 13, '09:00-11:00');
  const { id, start, end } = event;
  return buildRecords({
    user: { clockFormat: '24h' },
    task: [task],
    event: [event],
    block: [buildBlock({ id, start, end, eventId: id, taskId: task.id })],
  });
}

describe('a question about a task that has a block', () => {
  it.each(['when is my midterm', 'when is the midterm exam due'])(
    'answers "%s" with the due date before the block',
    (text) => {
      const records = buildScheduledTaskRecords('2027-05-20');
      expect(resolveText(text, { records }).payload).toMatchObject({
        answer:
          'Midterm exam is due on Thu 20 May. You have time planned for it on Thu 13 May, 09:00–11:00.',
        items: [{ kind: 'block' }, { kind: 'task' }],
      });
    },
  );

  it('answers with the due date when the block is more than a week away', async () => {
    const server = await createTestServer();
    onTestFinished(() => server.stop());
    server.clock.setTime('2027-05-11T09:00:00Z');
    const account = await createAssistantAccount(server);
    const taskId = await account.createTask('Midterm exam', 60, '2027-05-28');
    const block = { id: randomUUID(), start: '2027-05-24T09:00:00Z', end: '2027-05-24T10:00:00Z' };
    await account.createRecord('/v1/blocks', { id: block.id, taskId, blocks: [block] });

    expect((await account.requestDraft('when is my midterm')).payload).toMatchObject({
      answer:
        'Midterm exam is due on Fri 28 May. You have time planned for it on Mon 24 May, 09:00–10:00.',
    });
  });

  it('answers with the block when the task has no due date', () => {
    const records = buildScheduledTaskRecords(null);
    expect(resolveText('when is my midterm', { records }).payload).toMatchObject({
      answer: 'Midterm exam is on Thu 13 May, 09:00–11:00.',
    });
  });
});
