import { expect, it } from 'vitest';

import { extractText } from './test/buildPage.ts';

function listTimings(text: string) {
  return extractText(text).items.map((item) => [
    item.title,
    item.time,
    item.durationMin,
    item.isEvent,
  ]);
}

it.each([
  ['The final exam is on Dec 14 from 9:00 to 12:00.', ['Final exam', '09:00', 180, true]],
  ['Final exam\nDate: Dec 14, 7:00-10:00pm', ['Final exam', '19:00', 180, true]],
  ['Lab practical: Nov 20, 11:00-1:00', ['Lab practical', '11:00', 120, true]],
  ['Group presentations are on Nov 3, 2-4pm.', ['Group presentations', '14:00', 120, true]],
  ['Oct 12: Midterm', ['Midterm', null, null, true]],
  [
    'Oct 12: Midterm, 10am\n\nThe midterm is on Oct 12, 10-11:15am.',
    ['Midterm', '10:00', 75, true],
  ],
  ['The take-home exam is due Oct 12 at 5pm.', ['Take-home exam', '17:00', null, false]],
  ['Complete Quiz 4 by Nov 9 at 5pm.', ['Quiz 4', '17:00', null, false]],
  ['Nov 12: Quiz 2, 11:59pm', ['Quiz 2', '23:59', null, false]],
  ['Essay due Oct 5 at noon', ['Essay', '12:00', null, false]],
])('tells an event from a deadline in %j', (text, expected) => {
  expect(listTimings(`Course syllabus\n\n${text}`)).toEqual([expected]);
});

it('gives an exam, but not a deadline, the time in its row', () => {
  const text = `Course syllabus

Date       Time           Topic
Oct 12     10:00-11:30    Midterm exam
Nov 12     10:00-11:30    Essay due
Dec 14     2-5pm          Final exam`;

  expect(listTimings(text)).toEqual([
    ['Midterm exam', '10:00', 90, true],
    ['Essay', null, null, false],
    ['Final exam', '14:00', 180, true],
  ]);
});

it('gives an exam the time beside its date', () => {
  const text = `Course syllabus

Exam            Date                     Weight
Midterm exam    Oct 12, 10:00-11:30      20%
Quiz 2          Nov 12                   10%
Final exam      Dec 14, 2pm              40%`;

  expect(listTimings(text)).toEqual([
    ['Midterm exam', '10:00', 90, true],
    ['Quiz 2', null, null, true],
    ['Final exam', '14:00', null, true],
  ]);
});

it('does not take a to-do about an exam for the exam', () => {
  const text = 'To do\n- Bio exam tomorrow 2-4pm\n- Study for bio exam\n- Book driving test';

  expect(listTimings(text)).toEqual([
    ['Bio exam', '14:00', 120, true],
    ['Study for bio exam', null, null, false],
    ['Book driving test', null, null, false],
  ]);
});
