import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer.ts';
import { createAssistantAccount } from './assistantAccount.ts';
import { resolveText } from './sampleWeek.ts';

const server = await createTestServer();
afterAll(server.stop);

const COMPLETION_ANSWER = 'Nice work. Tap the circle to mark it done.';

describe('a report of finished work', () => {
  it.each([
    ['I finished the essay', 'Essay'],
    ['I finished the essay on Monday at 5', 'Essay'],
    ['I finished the essay before 9', 'Essay'],
    ['mark the essay done', 'Essay'],
    ['mark the essay as complete for today', 'Essay'],
    ['move the essay to done', 'Essay'],
    ['complete the essay', 'Essay'],
    ['done with the essay', 'Essay'],
    ["essay's finished", 'Essay'],
    ['essay submitted today', 'Essay'],
    ['I finished the essay, mark it done', 'Essay'],
    ['I managed to finish the essay this morning', 'Essay'],
    ['cross the essay off my list', 'Essay'],
    ['check off renew passport', 'Renew passport'],
    ['just renewed my passport', 'Renew passport'],
    ['I sent the form this morning', 'Send the form'],
  ])('answers "%s" with the task %s', (text, title) => {
    expect(resolveText(text)).toMatchObject({
      actionType: 'query',
      payload: { answer: COMPLETION_ANSWER, items: [{ kind: 'task', title }] },
    });
  });

  it('says when only some of the words match', () => {
    expect(resolveText('I finished the French essay').payload).toMatchObject({
      answer: 'I didn’t find an exact match. If it’s here, tap its circle.',
      items: [{ title: 'Essay' }],
    });
  });

  it.each([
    ['I paid the rent today', 'I couldn’t find that among your open tasks. Is it one of these?'],
    ['mark it done', 'Which one? Tap its circle to mark it done.'],
  ])('answers "%s" with the tasks that are due', (text, answer) => {
    expect(resolveText(text).payload).toMatchObject({
      answer,
      items: [{ title: 'Renew passport' }, { title: 'Send the form' }],
    });
  });
});

it.each([
  ['move the essay to Monday', 'That’s a task. Open it to change when it’s due.'],
  ['the essay is now due Monday', 'That’s a task. Open it to change when it’s due.'],
  ['remove the essay from my list', 'That’s a task. Mark it done, or open it to delete it.'],
])('"%s" lists the task and drafts nothing', (text, answer) => {
  expect(resolveText(text)).toMatchObject({
    actionType: 'query',
    payload: { answer, items: [{ kind: 'task', title: 'Essay' }] },
  });
});

it('tells stored events, blocks, goal sessions and tasks apart', async () => {
  server.clock.setTime('2027-05-11T08:00:00Z');
  const account = await createAssistantAccount(server);
  const createBlock = (subject: object, hour: number) => {
    const id = randomUUID();
    const blocks = [{ id, start: `2027-05-11T${hour}:00:00Z`, end: `2027-05-11T${hour}:30:00Z` }];
    return account.createRecord('/v1/blocks', { id, ...subject, blocks });
  };
  await createBlock({ taskId: await account.createTask('Logo', 30, '2027-05-28') }, 10);
  const goal = { title: 'Run', weeklyTargetMin: 60, sessionMin: 30 };
  await createBlock({ goalId: await account.createRecord('/v1/goals', goal) }, 12);
  await account.createEvent('Kickoff', '05-11T14:00');
  const [{ color }] = (await account.getRecords()).area.values();
  const getPayload = async (text: string) => (await account.requestDraft(text)).payload;

  expect(await getPayload('what’s left today')).toMatchObject({
    answer:
      'You have 1 event and 2 planned blocks left today.\n6h of your working day is still free.',
    items: [{ kind: 'block', color }, { kind: 'session', color }, { kind: 'event' }],
  });
  expect(await getPayload('I did my run')).toMatchObject({
    answer: COMPLETION_ANSWER,
    items: [{ kind: 'session', title: 'Run' }],
  });
  for (const text of ['finish the logo', 'push the logo deadline to June 4']) {
    expect(await getPayload(text)).toMatchObject({ items: [{ kind: 'task', title: 'Logo' }] });
  }
  expect(await getPayload('move the logo to 4')).toMatchObject({
    start: '2027-05-11T16:00:00.000Z',
  });
});

it('saves a drafted task although a similar one was added before Confirm', async () => {
  const account = await createAssistantAccount(server);
  const draft = await account.requestDraft('finish the slides');
  await account.createTask('Print slides', 10);

  await account.confirmDraft(draft).expect(200);

  expect((await account.getRecords()).task.get(draft.id)?.title).toBe('Finish the slides');
});

it('counts a missed task and no finished session as left today', async () => {
  const account = await createAssistantAccount(server);
  const createBlock = async (taskId: string, hour: number) => {
    const id = randomUUID();
    const blocks = [{ id, start: `2027-05-11T${hour}:00:00Z`, end: `2027-05-11T${hour}:30:00Z` }];
    await account.createRecord('/v1/blocks', { id, taskId, blocks });
    return id;
  };
  await createBlock(await account.createTask('Logo', 30, '2027-05-28'), 10);
  const sessionId = await createBlock(await account.createTask('Essay', 300, '2027-05-28'), 15);
  await account.client.patch(`/v1/blocks/${sessionId}`).send({ status: 'completed' }).expect(200);
  server.clock.setTime('2027-05-11T12:00:00Z');

  expect((await account.requestDraft('what’s left today')).payload.items).toMatchObject([
    { kind: 'task', title: 'Logo' },
  ]);
});
