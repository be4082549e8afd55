import { describe, expect, it } from 'vitest';

import { buildRecords, buildTask } from '../../../../../core/test/builders.ts';
import { buildMayEvent, describeResolution, resolveText } from './sampleWeek.ts';

const records = buildRecords({
  user: { clockFormat: '24h' },
  event: [
    buildMayEvent('Lunch with Sam', 12, '12:00-13:00'),
    buildMayEvent('Essay workshop', 13, '10:00-11:00'),
    buildMayEvent('Delivery from Acme', 13, '15:00-16:00'),
    buildMayEvent('Gym', 13, '18:00-19:00'),
    buildMayEvent('Gym', 14, '18:00-19:00'),
    buildMayEvent('Haircut', 26, '10:00-10:30'),
  ],
  task: [buildTask({ title: 'Essay' })],
});

function describeText(text: string) {
  const resolution = resolveText(text, { records });
  return `${resolution.actionType}: ${describeResolution(resolution)}`;
}

it.each([
  ['Google interview tomorrow at 2', 'createEvent: Google interview | 05-12 14:00 to 15:00'],
  ['Google onsite tomorrow at 2', 'createEvent: Google onsite | 05-12 14:00 to 15:00'],
  ['Task force meeting tomorrow at 2', 'createEvent: Task force meeting | 05-12 14:00 to 15:00'],
  ['Due diligence call tomorrow at 2', 'createEvent: Due diligence call | 05-12 14:00 to 15:00'],
  ['Move-in inspection Friday at 2', 'createEvent: Move-in inspection | 05-14 14:00 to 15:00'],
  ['Drop-in session Friday at 2', 'createEvent: Drop-in session | 05-14 14:00 to 15:00'],
  ['Set-up call Friday at 2', 'createEvent: Set-up call | 05-14 14:00 to 15:00'],
  ['Move the spare desk to the garage', 'createTask: Move the spare desk to the garage'],
  ['Move the desk to the garage on Friday', 'createTask: Move the desk to the garage | 05-14'],
  ['Move the sofa on Saturday at 10', 'createEvent: Move the sofa | 05-15 10:00 to 11:00'],
  ['Remove the stain from the carpet', 'createTask: Remove the stain from the carpet'],
  ['Call the gym to cancel my membership', 'createTask: Call the gym to cancel my membership'],
  ['Email HR about stock options', 'createTask: Email HR about stock options'],
  ['Update the demo for Friday', 'createTask: Update the demo | 05-14'],
  [
    'Noise cancelling demo Friday at 2',
    'createEvent: Noise cancelling demo | 05-14 14:00 to 15:00',
  ],
  ['Send Jo the train times', 'createTask: Send Jo the train times'],
])('the first word of "%s" is no command', (text, expected) => {
  expect(describeText(text)).toBe(expected);
});

it.each([
  ['the next day', '05-27 10:00 to 10:30'],
  ['the following day at 3', '05-27 15:00 to 15:30'],
  ['the day before', '05-25 10:00 to 10:30'],
  ['the week after', '06-02 10:00 to 10:30'],
  ['Friday that week', '05-28 10:00 to 10:30'],
  ['Monday of the same week at 9', '05-24 09:00 to 09:30'],
  ['the following Monday', '05-31 10:00 to 10:30'],
  ['the Friday before', '05-21 10:00 to 10:30'],
  ['the day after tomorrow', '05-13 10:00 to 10:30'],
  ['Friday', '05-14 10:00 to 10:30'],
])('moves the haircut of 26 May to "%s"', (destination, expected) => {
  expect(describeText(`Move the haircut to ${destination}`)).toBe(
    `moveEvent: Haircut | ${expected}`,
  );
});

describe('on Monday 8 March in London', () => {
  const resolveInMarch = (text: string) =>
    resolveText(text, { records, now: Date.parse('2027-03-08T09:00:00Z') });

  it.each([
    ['Dentist on 4/5 at 10am', 'Dentist | 05-04 10:00 to 11:00'],
    ['Call with Dana tomorrow at 3pm EST', 'Call with Dana | 03-09 20:00 to 21:00'],
    ['Remind me to buy 3/4 inch screws', 'Buy 3/4 inch screws'],
    ['Q3 planning Friday at 2', 'Q3 planning | 03-12 14:00 to 15:00'],
    ['Black Friday planning tomorrow at 2', 'Black Friday planning | 03-09 14:00 to 15:00'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(describeResolution(resolveInMarch(text))).toBe(expected);
  });

  it.each([
    'Call with Dana tomorrow at 3pm EST',
    'Remind me to call Dana tomorrow at 3pm ET',
    'Move the haircut to tomorrow at 3pm ET',
    'Am I free Tuesday at 3pm ET?',
  ])('gives both times for "%s"', (text) => {
    expect(resolveInMarch(text).notices).toEqual(['15:00 in New York is 20:00 your time.']);
  });

  it('answers about the user’s own hour', () => {
    expect(resolveInMarch('Am I free Tuesday at 3pm ET?').payload.answer).toBe(
      'You’re free tomorrow, 20:00–21:00.',
    );
  });
});

describe('a deletion', () => {
  it.each(['Delete the task Essay', 'Delete essay'])('"%s" means the task', (text) => {
    expect(resolveText(text, { records }).payload.items).toMatchObject([
      { kind: 'task', title: 'Essay' },
    ]);
  });

  it.each(['Remove Sam from lunch', 'Drop Alex from lunch tomorrow'])('"%s" is refused', (text) => {
    expect(resolveText(text, { records }).message).toBe(
      'I can’t remove a person or a detail from “Lunch with Sam”, so I left it as it is.',
    );
  });

  it.each(['Sam might cancel lunch', 'Should I cancel the haircut?', 'Ask Sam to cancel lunch'])(
    '"%s" is none',
    (text) => {
      expect(resolveText(text, { records }).actionType).not.toBe('deleteEvent');
    },
  );

  it.each([
    ['Delete the task haircut', 'Do you mean this one?'],
    ['Cancel the reminder for the haircut', 'Do you mean this one?'],
    ['Remove lunch from my calendar', 'Lunch with Sam | 05-12 12:00 to 13:00'],
    ['Delete the delivery from Acme', 'Delivery from Acme | 05-13 15:00 to 16:00'],
    ['Cancel the gym, but not Friday', 'Gym | 05-13 18:00 to 19:00'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(describeText(text)).toBe(`deleteEvent: ${expected}`);
  });
});

describe('a hand-over', () => {
  const getHandover = (text: string) => resolveText(text).payload.handover;

  it.each([
    'I’m running late',
    'running 20 minutes late',
    'I am behind schedule',
    'I overslept',
    'replan my day',
  ])('opens Replan for "%s"', (text) => {
    expect(getHandover(text)).toEqual({ screen: 'replan' });
  });

  it.each([
    [
      'send Dana three times next week',
      {
        recipientName: 'Dana',
        preselectionCount: 3,
        range: { firstDate: '2027-05-17', lastDate: '2027-05-23' },
      },
    ],
    [
      'share my availability with Lee for Friday afternoon',
      { recipientName: 'Lee', range: { firstDate: '2027-05-14' }, windows: ['afternoon'] },
    ],
    ['offer Kim some slots for 45 minutes', { recipientName: 'Kim', durationMin: 45 }],
  ])('fills Share in for "%s"', (text, query) => {
    expect(getHandover(text)).toMatchObject({ screen: 'share', query });
  });

  it.each([
    ['run 3 times a week', 'Run', 60, 180, []],
    ['I want to swim twice a week for 45 minutes in the morning', 'Swim', 45, 90, ['morning']],
    ['practise piano 2 hours per week', 'Practise piano', 60, 120, []],
    ['add a goal to read four times a week', 'Read', 60, 240, []],
  ])('drafts a goal for "%s"', (text, title, sessionMin, weeklyTargetMin, windows) => {
    expect(getHandover(text)).toEqual({
      screen: 'goal',
      fields: { title, sessionMin, weeklyTargetMin, windows },
    });
  });
});
