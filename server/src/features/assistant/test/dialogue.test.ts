import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer.ts';
import { createAssistantAccount } from './assistantAccount.ts';

const server = await createTestServer();
let account: Awaited<ReturnType<typeof createAssistantAccount>>;

beforeEach(async () => {
  server.clock.setTime('2027-05-11T09:00:00Z');
  account = await createAssistantAccount(server);
});
afterAll(server.stop);

async function createDentists() {
  return {
    wednesdayId: await account.createEvent('Dentist', '05-12T10:00'),
    fridayId: await account.createEvent('Dentist', '05-14T15:00'),
  };
}

describe('a correction', () => {
  it.each([
    ['lunch with Sam at 1', 'No, make it 2', 'Lunch with Sam', '05-11T14:00', '05-11T15:00'],
    ['lunch with Sam at 1', 'actually Friday', 'Lunch with Sam', '05-14T13:00', '05-14T14:00'],
    ['lunch with Sam at 1', 'no, with Alex', 'Lunch with Alex', '05-11T13:00', '05-11T14:00'],
    ['lunch with Sam at 1', 'call it Team lunch', 'Team lunch', '05-11T13:00', '05-11T14:00'],
    ['lunch with Sam at 1', 'make it 90 minutes', 'Lunch with Sam', '05-11T13:00', '05-11T14:30'],
    ['lunch with Sam at 1', 'half an hour later', 'Lunch with Sam', '05-11T13:30', '05-11T14:30'],
    ['lunch with Sam at 1', 'not 1, 2', 'Lunch with Sam', '05-11T14:00', '05-11T15:00'],
    ['lunch with Sam at 1', 'No, lunch at 2', 'Lunch with Sam', '05-11T14:00', '05-11T15:00'],
    ['call Friday at 7pm', 'can you change it to 8?', 'Call', '05-14T20:00', '05-14T21:00'],
    ['call Friday at 3pm ET', 'make it 4', 'Call', '05-14T20:00', '05-14T21:00'],
    ['call at 8am', 'make it ten', 'Call', '05-12T10:00', '05-12T11:00'],
    ['workshop Friday 2 to 4', '3 would be better', 'Workshop', '05-14T15:00', '05-14T17:00'],
  ])('amends "%s" with "%s"', async (request, text, title, start, end) => {
    const draft = await account.requestDraft(request);
    await account.answerDraft(draft, { text });
    expect((await account.confirmDraft(draft).expect(200)).body.payload).toMatchObject({
      title,
      start: `2027-${start}:00.000Z`,
      end: `2027-${end}:00.000Z`,
    });
    expect(await account.getUsedCount()).toBe(1);
  });

  it('changes a task’s due date and keeps its estimate', async () => {
    const draft = await account.requestDraft('send the form by Friday, 20 minutes');
    expect((await account.answerDraft(draft, { text: 'no, Thursday' })).payload).toMatchObject({
      title: 'Send the form',
      due: '2027-05-13',
      estimateMin: 20,
    });
  });

  it('changes the destination of a move, and then its event', async () => {
    const { wednesdayId, fridayId } = await createDentists();
    const draft = await account.requestDraft('move Friday’s dentist to 4');
    expect((await account.answerDraft(draft, { text: 'make it 5' })).payload).toMatchObject({
      eventId: fridayId,
      start: '2027-05-14T17:00:00.000Z',
    });
    expect((await account.answerDraft(draft, { text: 'no, the other one' })).payload).toMatchObject(
      {
        eventId: wednesdayId,
        start: '2027-05-12T17:00:00.000Z',
      },
    );
  });

  it('keeps the draft when the words change nothing', async () => {
    const draft = await account.requestDraft('lunch at 1');
    expect(await account.answerDraft(draft, { text: 'purple' })).toMatchObject({
      status: 'pending',
      payload: draft.payload,
      notices: ['I didn’t change anything. Tap Confirm, or tell me what to change.'],
    });
  });
});

it.each([
  'not Friday, the other one',
  'not the Friday one',
  'Wednesday, not Friday',
  'not the 3pm',
  'cancel the Wednesday one',
])('"%s" answers "Which one?" with the other event', async (text) => {
  const { wednesdayId } = await createDentists();
  const draft = await account.requestDraft('cancel the dentist');
  expect((await account.answerDraft(draft, { text })).payload.eventId).toBe(wednesdayId);
});

describe.each(['cancel the dentist', 'lunch tomorrow', 'add an event at 3', 'lunch at 1'])(
  'after "%s"',
  (request) => {
    it.each([
      ['When is the dentist?', 'query'],
      ['what’s left today', 'query'],
      ['I’m running late', 'query'],
      ['add yoga on Friday at 6', 'createEvent'],
      ['remind me to call Jo tomorrow', 'createTask'],
      ['move Friday’s dentist to 4', 'moveEvent'],
    ])('"%s" is a new request that replaces the draft', async (text, actionType) => {
      await createDentists();
      const draft = await account.requestDraft(request);
      const { body } = await account.postDraft({ draftId: draft.id, text }).expect(201);
      expect(body).toMatchObject({ actionType, transcript: text });
      expect((await account.getDraft(draft)).status).toBe('cancelled');
    });
  },
);

it.each(['cancel the dentist', 'lunch tomorrow', 'lunch at 1'])(
  'a new subject with a time is no answer to "%s"',
  async (request) => {
    await createDentists();
    const { id } = await account.requestDraft(request);
    const { body } = await account.postDraft({ draftId: id, text: 'Yoga Friday at 3' }).expect(201);
    expect(body).toMatchObject({ actionType: 'createEvent', payload: { title: 'Yoga' } });
  },
);

it.each([
  ['dayFirst', '2027-07-06T10:00:00.000Z'],
  ['monthFirst', '2027-06-07T10:00:00.000Z'],
] as const)('reads a numeric date in the account’s order, %s', async (dateOrder, start) => {
  const { requestDraft } = await createAssistantAccount(server, { dateOrder });
  expect((await requestDraft('dentist on 6/7 at 10am')).payload).toMatchObject({ start });
});

it('takes a new request under a confirmed draft, but no correction', async () => {
  const draft = await account.requestDraft('lunch at 1');
  await account.confirmDraft(draft).expect(200);
  await account.postDraft({ draftId: draft.id, text: 'make it 2' }).expect(409);
  await account.postDraft({ draftId: draft.id, text: 'dinner at 7' }).expect(201);
  expect((await account.getDraft(draft)).status).toBe('confirmed');
});

it('keeps the draft when a new request is over the daily limit', async () => {
  for (let count = 0; count < 4; count += 1) await account.requestDraft('what’s left today');
  const draft = await account.requestDraft('lunch at 1');
  await account.postDraft({ draftId: draft.id, text: 'dinner at 7' }).expect(402);
  await account.answerDraft(draft, { text: 'make it 2' });
  await account.confirmDraft(draft).expect(200);
});
