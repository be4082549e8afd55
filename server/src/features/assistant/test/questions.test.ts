import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../../../test/createTestServer.ts';
import { createAssistantAccount } from './assistantAccount.ts';

let server: TestServer;
let account: Awaited<ReturnType<typeof createAssistantAccount>>;

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  server.clock.setTime('2027-05-11T09:00:00Z');
  account = await createAssistantAccount(server);
});
afterAll(() => server.stop());

describe('clarifying questions', () => {
  it.each([
    ['lunch with Sam tomorrow', ['One.'], '05-12T13:00 Lunch with Sam'],
    ['lunch with Sam tomorrow', ['um, how about twelve thirty'], '05-12T12:30 Lunch with Sam'],
    ['lunch with Sam', ['Friday', 'at 1'], '05-14T13:00 Lunch with Sam'],
    ['workshop on Friday', ['all day'], '05-14 Workshop'],
    ['review next week at 3', ['Thursday'], '05-20T15:00 Review'],
    ['add an event at 3', ['call it budget review'], '05-11T15:00 Budget review'],
    ['lunch at 1 on June 31', ['the 30th of June'], '06-30T13:00 Lunch'],
    ['demo on Friday the 20th at 10', ['Friday'], '05-21T10:00 Demo'],
    ['demo on Friday May 20 at 10', ['the first one'], '05-20T10:00 Demo'],
  ])('completes "%s" with %j', async (request, replies, expected) => {
    const draft = await account.requestDraft(request);
    await account.confirmDraft(draft).expect(409);
    for (const text of replies) await account.answerDraft(draft, { text });
    expect((await account.confirmDraft(draft).expect(200)).body.replies).toEqual(replies);
    expect(await account.describeEvents()).toEqual([expected]);
  });

  it.each([
    'the second one',
    'the last one',
    "Wednesday's",
    'the one tomorrow',
    'the 2pm one',
    'with Bo',
    'the afternoon one',
  ])('selects an event by the answer "%s"', async (text) => {
    await account.createEvent('Sync with Al', '05-11T10:00');
    const eventId = await account.createEvent('Sync with Bo', '05-12T14:00');
    const draft = await account.requestDraft('move the sync to 4');
    expect((await account.answerDraft(draft, { text })).payload).toMatchObject({
      eventId,
      start: '2027-05-12T16:00:00.000Z',
    });
  });

  it('takes "yes" for the only suggestion', async () => {
    const eventId = await account.createEvent('Lunch with Sam', '05-11T13:00');
    const draft = await account.requestDraft('cancel lunch with Pam');
    expect((await account.answerDraft(draft, { text: 'Yes.' })).payload).toMatchObject({ eventId });
  });

  it('offers only free times, and keeps the fields already known', async () => {
    await account.createEvent('Interview', '05-12T11:15');
    const draft = await account.requestDraft('lunch with Sam tomorrow');
    expect(draft).toMatchObject({
      actionType: 'createEvent',
      payload: { title: 'Lunch with Sam' },
      question: 'What time tomorrow?',
      choices: [{ label: '12:30' }, { label: '13:00' }, { label: 'All day' }],
    });
    expect(await account.answerDraft(draft, { choiceId: draft.choices[0]?.id })).toMatchObject({
      id: draft.id,
      payload: { start: '2027-05-12T12:30:00.000Z' },
      choices: [],
    });
  });

  it('does not apply a repeated tap to the following question', async () => {
    await account.createEvent('Sync', '05-11T10:00');
    await account.createEvent('Sync', '05-12T10:00');
    const draft = await account.requestDraft('move the sync');
    const choiceId = draft.choices[0]?.id;
    expect((await account.answerDraft(draft, { choiceId })).question).toBe(
      'When should I move “Sync” to?',
    );
    await account.postDraft({ draftId: draft.id, choiceId }).expect(400);
    expect((await account.answerDraft(draft, { text: 'an hour later' })).payload).toMatchObject({
      start: '2027-05-11T11:00:00.000Z',
    });
  });

  it('asks what a reminder is for', async () => {
    const draft = await account.requestDraft('remind me tomorrow');
    expect((await account.answerDraft(draft, { text: 'to book the vet' })).payload).toMatchObject({
      title: 'Book the vet',
      due: '2027-05-12',
    });
  });

  it('keeps the question after an unrelated answer, and cancels on "never mind"', async () => {
    const draft = await account.requestDraft('lunch tomorrow');
    expect(await account.answerDraft(draft, { text: 'purple' })).toMatchObject({
      question: 'What time tomorrow?',
      notices: ['I didn’t understand that answer. Pick one, or say it another way.'],
    });
    expect((await account.answerDraft(draft, { text: 'Never mind.' })).status).toBe('cancelled');
    await account.postDraft({ draftId: draft.id, text: 'at 1' }).expect(409);
  });
});
