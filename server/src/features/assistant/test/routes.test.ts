import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../../../test/createTestServer.ts';
import { createAssistantAccount, DRAFTS_PATH } from './assistantAccount.ts';

let server: TestServer;
let account: Awaited<ReturnType<typeof createAssistantAccount>>;

beforeAll(async () => {
  server = await createTestServer({ settings: { RATE_LIMIT_MULTIPLIER: '1' } });
});
beforeEach(async () => {
  server.clock.setTime('2027-05-11T09:00:00Z');
  account = await createAssistantAccount(server);
});
afterAll(() => server.stop());

describe('confirmation', () => {
  it('saves nothing before Confirm, and one event however often it is sent', async () => {
    const draft = await account.requestDraft('Lunch with Sam at 1');
    expect(draft).toMatchObject({
      transcript: 'Lunch with Sam at 1',
      status: 'pending',
      actionType: 'createEvent',
      payload: {
        title: 'Lunch with Sam',
        start: '2027-05-11T13:00:00.000Z',
        end: '2027-05-11T14:00:00.000Z',
      },
    });
    expect(draft).not.toHaveProperty('question');
    expect(await account.describeEvents()).toEqual([]);

    await Promise.all([1, 2, 3].map(() => account.confirmDraft(draft).expect(200)));
    expect(await account.describeEvents()).toEqual(['05-11T13:00 Lunch with Sam']);
    await account.cancelDraft(draft).expect(409);
  });

  it('never writes a cancelled draft', async () => {
    const draft = await account.requestDraft('Lunch with Sam at 1');
    await account.cancelDraft(draft).expect(200);
    await account.confirmDraft(draft).expect(409);
    expect((await account.getDraft(draft)).status).toBe('cancelled');
    expect(await account.describeEvents()).toEqual([]);
  });

  it('creates a task with its due date and estimate', async () => {
    const draft = await account.requestDraft('Remind me to send the form by Friday, 20 minutes');
    await account.confirmDraft(draft).expect(200);
    expect((await account.getRecords()).task.get(draft.id)).toMatchObject({
      title: 'Send the form',
      due: '2027-05-14',
      estimateMin: 20,
    });
  });

  it('moves and deletes events, also months ahead', async () => {
    await account.createEvent('Review', '05-11T15:00');
    await account.createEvent('Dentist', '11-02T10:00');
    for (const text of ['move my 3pm to 4', 'cancel the dentist']) {
      await account.confirmDraft(await account.requestDraft(text)).expect(200);
    }
    expect(await account.describeEvents()).toEqual(['05-11T16:00 Review']);
  });

  it('reads a reported move as a new event unless it names an existing one', async () => {
    await account.createEvent('Study group', '05-15T10:00');
    for (const [request, text] of [
      ['Tom needs to move the sofa on Saturday', 'at 2'],
      ['Tom needs to move the study group on Saturday', 'at 4'],
    ] as const) {
      const draft = await account.answerDraft(await account.requestDraft(request), { text });
      await account.confirmDraft(draft).expect(200);
    }
    expect(await account.describeEvents()).toEqual([
      '05-15T14:00 Tom needs to move the sofa',
      '05-15T16:00 Study group',
    ]);
  });

  it('saves a first day, and a request after a report, as events', async () => {
    const firstDay = await account.requestDraft('start the new job on June 1');
    await account.confirmDraft(await account.answerDraft(firstDay, { text: 'at 9' })).expect(200);
    const lunch = await account.requestDraft('I finished the report. Add lunch at 1');
    await account.confirmDraft(lunch).expect(200);
    expect(await account.describeEvents()).toEqual([
      '05-11T13:00 Lunch',
      '06-01T09:00 Start the new job',
    ]);
  });

  it('finds the conflicts of a distant move', async () => {
    await account.createEvent('Dentist', '11-02T10:00');
    await account.createEvent('Interview', '11-02T11:00');
    const { payload } = await account.requestDraft('push the dentist back half an hour');
    expect(payload).toMatchObject({ conflicts: [{ title: 'Interview' }] });
  });

  it('keeps the drafted time when Confirm comes just after it', async () => {
    const draft = await account.requestDraft('Lunch at 1');
    server.clock.setTime('2027-05-11T13:05:00Z');
    await account.confirmDraft(draft).expect(200);
    expect(await account.describeEvents()).toEqual(['05-11T13:00 Lunch']);
  });

  it('shows a conflict that arose after drafting before it writes', async () => {
    const draft = await account.requestDraft('Lunch at 1');
    await account.createEvent('Interview', '05-11T13:30');
    expect((await account.confirmDraft(draft).expect(409)).body.error.code).toBe('plan_stale');
    expect(await account.describeEvents()).toEqual(['05-11T13:30 Interview']);
    expect(await account.getDraft(draft)).toMatchObject({
      status: 'pending',
      payload: { conflicts: [{ title: 'Interview' }] },
    });
    await account.confirmDraft(draft).expect(200);
  });

  it('does not turn to another event when the drafted one is gone', async () => {
    const eventId = await account.createEvent('Review', '05-11T15:00');
    const draft = await account.requestDraft('cancel my 3pm');
    await account.client.delete(`/v1/events/${eventId}`).expect(204);
    await account.createEvent('Review', '05-11T15:00');
    await account.confirmDraft(draft).expect(409);
    expect((await account.getDraft(draft)).status).toBe('failed');
    expect(await account.describeEvents()).toEqual(['05-11T15:00 Review']);
  });
});

describe('week plans', () => {
  beforeEach(async () => {
    await account.createTask('Report', 60);
    await account.createRecord('/v1/goals', { title: 'Run', windows: ['evening'] });
  });

  it('writes approved blocks once, and then has nothing left to plan', async () => {
    const draft = await account.requestDraft('Plan my week');
    expect(await account.describeBlocks()).toEqual([]);
    await account.confirmDraft(draft).expect(200);
    await account.confirmDraft(draft).expect(200);
    expect(await account.describeEvents()).toEqual([
      '05-11T09:00 Report',
      '05-11T17:00 Run',
      '05-13T17:00 Run',
    ]);
    expect(await account.describeBlocks()).toEqual([
      '09:00 Report approved',
      '17:00 Run approved',
      '17:00 Run approved',
    ]);
    expect((await account.requestDraft('Plan my week')).status).toBe('failed');
  });

  it('plans again when a block’s time was taken', async () => {
    const draft = await account.requestDraft('Plan my week');
    await account.createEvent('Concert', '05-13T17:00');
    await account.confirmDraft(draft).expect(409);
    expect(await account.describeBlocks()).toEqual([]);
    await account.confirmDraft(draft).expect(200);
    expect(await account.describeEvents()).toContain('05-13T18:15 Run');
  });

  it('plans again when the first block began more than 10 minutes ago', async () => {
    const draft = await account.requestDraft('Plan my week');
    server.clock.setTime('2027-05-11T09:11:00Z');
    await account.confirmDraft(draft).expect(409);
    await account.confirmDraft(draft).expect(200);
    expect(await account.describeEvents()).toContain('05-11T09:15 Report');
  });
});

describe('queries', () => {
  it('answers from the user’s own records only', async () => {
    await (await createAssistantAccount(server)).createEvent('Dentist', '05-11T10:00');
    await account.createEvent('Dentist', '09-01T10:00');
    await account.createTask('Form', 20, '2027-05-11');
    expect(await account.requestDraft('when is the dentist?')).toMatchObject({
      status: 'confirmed',
      payload: { answer: 'Dentist is on Wed 1 Sep, 10:00–11:00.' },
    });
    expect((await account.requestDraft("what's left today?")).payload).toMatchObject({
      answer: 'You have 1 task left today.\n8h of your working day is still free.',
    });
  });
});

describe('limits', () => {
  it('counts five requests in the user’s day, without failures and answers', async () => {
    const user = await createAssistantAccount(server, { timeZone: 'Asia/Tokyo' });
    await user.requestDraft('tell me a joke');
    for (let count = 0; count < 4; count += 1) await user.requestDraft("what's next");
    await user.answerDraft(await user.requestDraft('lunch tomorrow'), { text: 'at 1' });
    expect(await user.getUsedCount()).toBe(5);
    expect((await user.postDraft({ text: 'lunch at 1' }).expect(402)).body.error.code).toBe(
      'pro_required',
    );

    server.clock.setTime('2027-05-11T15:00:00Z');
    expect(await user.getUsedCount()).toBe(0);
  });

  it.each([
    ['free', 5],
    ['pro', 7],
  ] as const)(
    'accepts from a %s user %i of 7 simultaneous requests',
    async (tier, expectedCount) => {
      const user = await createAssistantAccount(server, { tier });
      const responses = await Promise.all(
        Array.from({ length: 7 }, () => user.postDraft({ text: 'lunch at 1' })),
      );
      expect(responses.filter(({ status }) => status === 201)).toHaveLength(expectedCount);
    },
  );

  it('counts a retried request once', async () => {
    const sendRequest = () =>
      account.postDraft({ text: 'lunch at 1' }).set('Idempotency-Key', 'key');
    expect((await sendRequest()).body.id).toBe((await sendRequest()).body.id);
    expect(await account.getUsedCount()).toBe(1);
  });

  it('refuses the 61st request in ten minutes', async () => {
    for (let count = 0; count < 60; count += 1) await account.postDraft({}).expect(400);
    await account.postDraft({ text: 'lunch at 1' }).expect(429);
  });

  it.each([
    ['blank text', { text: '  ' }],
    ['text that is a number', { text: 5 }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
    ['a NUL character', { text: 'lunch\0' }],
    ['a malformed draftId', { text: 'at 1', draftId: '1' }],
  ])('refuses %s', async (_name, body) => {
    expect((await account.postDraft(body).expect(400)).body.error.code).toBe('invalid_input');
  });

  it('hides a draft from other users', async () => {
    const draft = await account.requestDraft('lunch tomorrow');
    const otherUser = await createAssistantAccount(server);
    await otherUser.client.get(`${DRAFTS_PATH}/${draft.id}`).expect(404);
    await otherUser.postDraft({ draftId: draft.id, text: 'at 1' }).expect(404);
    await otherUser.confirmDraft(draft).expect(404);
    await otherUser.cancelDraft(draft).expect(404);
  });
});
