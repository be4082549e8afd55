import { describe, expect, it } from 'vitest';

import { buildTime } from '../../../../../core/test/builders.ts';
import { resolveText, SAMPLE_WEEK } from './sampleWeek.ts';

describe('answers', () => {
  it.each([
    [
      'What’s left today?',
      'You have 2 events and 2 tasks left today.\n6h 45m of your working day is still free.',
    ],
    ['fill me in on tomorrow', 'You have 2 events tomorrow.'],
    ['got anything tomorrow', 'You have 2 events tomorrow.'],
    ['Tomorrow what do I have', 'You have 2 events tomorrow.'],
    ['what does my week look like', 'You have 7 events and 3 tasks from Tue 11 May to Sun 16 May.'],
    ['what do I have at 3:30', 'You have Design review today at 15:30.'],
    ['do I have anything Friday evening', 'You have nothing at that time on Fri 14 May.'],
    ['am I free Thursday afternoon?', 'You have 4h 30m free on Thu 13 May, 12:00–17:00.'],
    ['am I free Thursday morning', 'You’re free on Thu 13 May, 08:00–12:00.'],
    ['am I free at 3', 'You’re not free today, 15:00–16:00.'],
    ['am I free tomorrow at 9', 'You’re free tomorrow, 09:00–09:30.'],
    ['do I have an hour free after 2', 'You have 2h free today, 14:00–17:00.'],
    [
      'do I have three hours free after 2',
      'You don’t have 3h free in one stretch today, 14:00–17:00.',
    ],
    ['when is the dentist?', 'Dentist is on Thu 13 May, 14:00–14:30.'],
    ["when's the offsite", 'Offsite is on Mon 24 May, all day.'],
    ["what's next", 'Stand-up is today, 09:30–09:45.'],
    ['what time is my last meeting tomorrow', '1:1 with Priya is tomorrow, 11:00–11:30.'],
    ['when is yoga', 'I couldn’t find “yoga” coming up.'],
    ['when is the essay due', 'Essay is due on Fri 14 May.'],
    ["what's due on Friday", 'You have 1 task due on Fri 14 May.'],
    ["what's overdue", 'You have 1 task overdue.'],
    ['read my to-do list', 'You have 3 tasks open.'],
  ])('answers "%s"', (text, answer) => {
    expect(resolveText(text)).toMatchObject({ actionType: 'query', payload: { answer } });
  });

  it('leaves finished events and tasks out of what is left', () => {
    expect(resolveText("what's left today", { now: buildTime('12:00') }).payload).toMatchObject({
      items: [
        { kind: 'event', title: 'Design review', detail: 'Today, 15:00–16:00' },
        { kind: 'task', title: 'Renew passport', detail: 'Overdue' },
        { kind: 'task', title: 'Send the form', detail: 'Due today' },
      ],
    });
  });

  it('lists the free stretches and what lies between them', () => {
    expect(resolveText('am I free Thursday afternoon').payload).toMatchObject({
      items: [
        { kind: 'freeTime', title: 'Thu 13 May, 12:00–14:00' },
        { kind: 'freeTime', title: 'Thu 13 May, 14:30–17:00' },
        { kind: 'event', title: 'Dentist' },
      ],
    });
  });

  it('names the event in progress', () => {
    expect(resolveText('what am I doing now', { now: buildTime('15:10') }).payload).toMatchObject({
      answer: 'You have Design review right now.',
    });
  });
});

describe('out of scope', () => {
  it.each([
    "what's the weather tomorrow",
    'play some jazz',
    'tell me a joke',
    'what is the capital of France',
    'set a timer for 10 minutes',
    'turn off the lights',
    "don't cancel the dentist",
    'banana',
  ])('lists what Lark can do for "%s"', (text) => {
    expect(resolveText(text)).toMatchObject({
      message: 'I can’t help with that one. Here’s what I can do.',
      payload: {
        items: expect.arrayContaining([expect.objectContaining({ title: 'Plan my week' })]),
      },
    });
  });
});

it.each([
  'when is the dentist?',
  'what do I have on Thursday',
  'move the dentist to 4pm',
  'cancel the dentist',
])('"%s" ignores an event that its provider deleted', (text) => {
  const dentist = [...SAMPLE_WEEK.event.values()].find(({ title }) => title === 'Dentist');
  const events = new Map(SAMPLE_WEEK.event);
  events.delete(dentist.id);
  const notice = { ...dentist, writeStatus: 'overridden', externalId: null };
  const resolveWithEvents = (event) => resolveText(text, { records: { ...SAMPLE_WEEK, event } });

  expect(resolveWithEvents(new Map(events).set(notice.id, notice))).toEqual(
    resolveWithEvents(events),
  );
});
