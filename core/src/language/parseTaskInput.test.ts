import { expect, test } from 'vitest';

import { parseTaskInput, readTaskInput, splitTaskLines } from './parseTaskInput.ts';

/** Monday 8 March 2027, 09:00. */
const LONDON = { now: Date.parse('2027-03-08T09:00Z'), timeZone: 'Europe/London' };
const toInstant = (text) => `2027-${text}:00.000Z`;

const CASES = [
  ['History essay 6h due Friday 5pm', 'History essay', toInstant('03-12T17:00'), 360],
  ['History essay, due Fri at 5, takes 1.5 hours', 'History essay', toInstant('03-12T17:00'), 90],
  ['Essay - due 15 March - 1h30', 'Essay', '2027-03-15', 90],
  ['Essay (2-3 hours) by end of the month', 'Essay', '2027-03-31', 180],
  ['Tomorrow: call the bank for half an hour', 'call the bank', '2027-03-09', 30],
  ['Pay rent on the 1st', 'Pay rent', '2027-04-01'],
  ['Pay rent tmrw 2ish', 'Pay rent', toInstant('03-09T14:00')],
  ['Taxes next Friday', 'Taxes', '2027-03-19'],
  ['Taxes Friday next week', 'Taxes', '2027-03-19'],
  ['Taxes in two weeks', 'Taxes', '2027-03-22'],
  ['Taxes in 2 hours', 'Taxes', toInstant('03-08T11:00')],
  ['Taxes by EOD Thursday', 'Taxes', '2027-03-11'],
  ['Taxes this weekend', 'Taxes', '2027-03-14'],
  ['Taxes tonight', 'Taxes', '2027-03-08'],
  ['Taxes tomorrow morning at 8', 'Taxes', toInstant('03-09T08:00')],
  ['Taxes Friday midnight', 'Taxes', toInstant('03-12T23:59')],
  ['Taxes 2027-04-15 17:30', 'Taxes', toInstant('04-15T16:30')],
  ['Taxes 45m sat', 'Taxes', '2027-03-13', 45],
  ['Taxes on the last Friday of April', 'Taxes', '2027-04-30'],
  ['Buy eggs before Easter', 'Buy eggs', '2027-03-28'],
  ['Dentist on 4/5 at 10am', 'Dentist', toInstant('05-04T09:00')],
  ['Dentist 4/25', 'Dentist', '2027-04-25'],
  ['Call Dana tomorrow at 3pm EST', 'Call Dana', toInstant('03-09T20:00')],
  ['Call Dana 16 March 3pm EST', 'Call Dana', toInstant('03-16T19:00')],
  ['Call Kenji Friday 9am Tokyo time', 'Call Kenji', toInstant('03-12T00:00')],
  ['Call Asha Friday 5pm (IST)', 'Call Asha', toInstant('03-12T11:30')],
  ['Call Nikos Friday 5pm GMT+2', 'Call Nikos', toInstant('03-12T15:00')],
  ['Tomorrow 3pm CT scan', 'CT scan', toInstant('03-09T15:00')],
  ['Q3 planning Friday at 2', 'Q3 planning', toInstant('03-12T14:00')],
  ['Black Friday prep tomorrow', 'Black Friday prep', '2027-03-09'],
  ['Sunday roast shopping tomorrow', 'Sunday roast shopping', '2027-03-09'],
  ['Slides for Friday due Wednesday', 'Slides for Friday', '2027-03-10'],
  ['Turn the heating on tomorrow', 'Turn the heating on', '2027-03-09'],
  ['Read "Friday Night Lights" tomorrow', 'Read "Friday Night Lights"', '2027-03-09'],
  ['"Tomorrow at 5" by Friday', 'Tomorrow at 5', '2027-03-12'],
  ['Problems 1-5 Friday', 'Problems 1-5', '2027-03-12'],
  ['Ask about the 3pm meeting tomorrow', 'Ask about the 3pm meeting', '2027-03-09'],
  ['Prepare 5 minute talk Friday', 'Prepare 5 minute talk', '2027-03-12'],
  ['Dentist Thursday 14h30', 'Dentist', toInstant('03-11T14:30')],
  ['Weekly report 1h', 'Weekly report', null, 60],
];

const VARIANTS = {
  'odd spaces': (text) => `\u00a0 ${text.replaceAll(' ', '\u202f\t')}\u200b `,
  dashes: (text) => text.replaceAll('-', '–'),
  capitals: (text) => text.toUpperCase(),
  'curly quotes': (text) => text.replace(/"(.*)"/, '“$1”'),
  'a bullet and CRLF': (text) => `• ${text}\r\n`,
  'a checkbox': (text) => `- [ ] ${text}`,
  'a number': (text) => `2. ${text}`,
};
const foldTitle = (title) => title.toLowerCase().replace(/[“”]/g, '"').replaceAll('–', '-');

test.each(CASES)('reads %s', (text, title, due, estimateMin = null) => {
  expect(parseTaskInput(text, LONDON)).toEqual({ title, due, estimateMin, recurrence: null });
});

test.each(Object.keys(VARIANTS))('text with %s reads like clean text', (name) => {
  for (const [text, title, due, estimateMin = null] of CASES) {
    const result = parseTaskInput(VARIANTS[name](text), LONDON);
    expect([foldTitle(result.title), result.due, result.estimateMin]).toEqual([
      foldTitle(title),
      due,
      estimateMin,
    ]);
  }
});

test.each([
  'Buy 3/4 inch screws',
  'Buy 1/2 cup measure',
  'Look at 3 flats',
  'Read John 3:16',
  'Call May',
  'Review the weekend plans',
  'Notes for Monday class',
  'Buy sun cream',
  'Study for the SAT',
  "Prepare Friday's slides",
  'Learn the word of the day',
  'Buy presents for Christmas',
  'Book a table for 2',
  'Plan the 3 day trip',
  'Run 400m',
  'Run 3 times a week',
  'Visit the 3rd floor',
  'Pay by 30 February',
  'Read https://example.com/2027/03/15',
  'Tomorrow',
])('%s is all title', (title) => {
  expect(parseTaskInput(title, LONDON)).toEqual({
    title,
    due: null,
    estimateMin: null,
    recurrence: null,
  });
});

test.each([
  ['every Friday 5pm', toInstant('03-12T17:00'), 'FREQ=WEEKLY;BYDAY=FR'],
  ['every Mon and Wed at 8am', toInstant('03-10T08:00'), 'FREQ=WEEKLY;BYDAY=MO,WE'],
  [
    'on Tuesdays and Thursdays until 28 May',
    '2027-03-09',
    'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270528',
  ],
  [
    'every other Tuesday 5pm until 28 May',
    toInstant('03-09T17:00'),
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;UNTIL=20270528T225900Z',
  ],
  ['every weekday', '2027-03-08', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['daily for 2 weeks', '2027-03-08', 'FREQ=DAILY;UNTIL=20270321'],
  ['every 3 days starting tomorrow', '2027-03-09', 'FREQ=DAILY;INTERVAL=3'],
  ['every month on the 1st', '2027-04-01', 'FREQ=MONTHLY'],
  ['on the 1st of every month', '2027-04-01', 'FREQ=MONTHLY'],
  ['every year on 4 May', '2027-05-04', 'FREQ=YEARLY'],
])('reads the repeat %s', (words, due, recurrence) => {
  expect(parseTaskInput(`Problem set 2h ${words}`, LONDON)).toEqual({
    title: 'Problem set',
    due,
    estimateMin: 120,
    recurrence,
  });
});

test('a numeric date follows the given order, and else the zone', () => {
  expect(parseTaskInput('Dentist 4/5', { ...LONDON, dateOrder: 'monthFirst' }).due).toBe(
    '2027-04-05',
  );
  expect(parseTaskInput('Dentist 4/5', { ...LONDON, timeZone: 'America/Chicago' }).due).toBe(
    '2027-04-05',
  );
  expect(parseTaskInput('Dentist 4/5', { ...LONDON, timeZone: 'America/Bogota' }).due).toBe(
    '2027-05-04',
  );
});

test("a shared abbreviation means the user's own zone if that uses it", () => {
  const getZone = (text, timeZone) => readTaskInput(text, { ...LONDON, timeZone }).namedTimeZone;
  expect(getZone('Call 5pm IST', 'Europe/Dublin')).toBe('Europe/Dublin');
  expect(getZone('Call 5pm CST', 'Asia/Shanghai')).toBe('Asia/Shanghai');
  expect(getZone('Call 5pm CST', 'Europe/London')).toBe('America/Chicago');
});

test('spans cover the typed words of each field', () => {
  const text = 'Essay  two hours due tmrw @5';
  expect(
    readTaskInput(text, LONDON).spans.map(({ field, start, end }) => [
      field,
      text.slice(start, end),
    ]),
  ).toEqual([
    ['estimateMin', 'two hours'],
    ['due', 'due tmrw @5'],
  ]);
});

test('the words of an ignored field stay in the title', () => {
  const text = 'Problem set 2h every Friday 5pm';
  expect(readTaskInput(text, LONDON, ['recurrence'])).toMatchObject({
    title: 'Problem set every Friday',
    due: toInstant('03-12T17:00'),
    recurrence: null,
  });
  expect(readTaskInput('Essay 6h due Friday', LONDON, ['due'])).toMatchObject({
    title: 'Essay due Friday',
    due: null,
    estimateMin: 360,
  });
});

test('a pasted list splits at any line break and drops empty lines', () => {
  expect(splitTaskLines('- Milk\r\n\r\n-\nEggs\rBread\n')).toEqual(['- Milk', 'Eggs', 'Bread']);
});
