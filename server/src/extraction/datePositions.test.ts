import { expect, it } from 'vitest';

import { listSyllabusItems } from './test/buildPage.ts';

it.each([
  {
    kind: 'a weekday after each date of a column',
    text: `
Date          Topic
7 Sep-Tue     Rocks
9 Sep-Thu     Quiz 1
14 Sep-Tue    Quiz 2`,
    expected: ['2027-09-09 Quiz 1', '2027-09-14 Quiz 2'],
  },
  {
    kind: 'two columns of due dates',
    text: `
Project        Due           Revision due
Essay 1        Sep 10        Sep 17
Essay 2        Oct 8         Oct 15`,
    expected: [
      '2027-09-10 Essay 1',
      '2027-09-17 Essay 1 Revision',
      '2027-10-08 Essay 2',
      '2027-10-15 Essay 2 Revision',
    ],
  },
  {
    kind: 'a deadline that is repeated for another time zone',
    text: `
Assignment     Due
Essay 1        Sep 10, 1am CT
               Sep 9, 11pm PT
Essay 2        Oct 8, 1am CT
               Oct 7, 11pm PT`,
    expected: ['2027-09-10 01:00 Essay 1', '2027-10-08 01:00 Essay 2'],
  },
  {
    kind: 'work with its own date in a due column',
    text: `
Date       Topic      Due
Sep 7      Rocks      Sep 12: Field notes
Sep 14     Lakes      Map (Sep 19)`,
    expected: ['2027-09-12 Field notes', '2027-09-19 Map'],
  },
  {
    kind: 'weekday initials as headers',
    text: `
Week of    M          W           F
Sep 6      Rocks      Quiz 1      HW 1 due
Sep 13     Lakes      Rivers      Exam 1`,
    expected: ['2027-09-08 Quiz 1', '2027-09-10 HW 1', '2027-09-17 Exam 1'],
  },
  {
    kind: 'days under the name of their month',
    text: 'September\n  7     Rocks\n  9     Quiz 1\nOctober\n  5     Midterm',
    expected: ['2027-09-09 Quiz 1', '2027-10-05 Midterm'],
  },
  {
    kind: 'days that restart in a month that is not printed',
    text: 'Date       Topic\nSep 21     Rocks\n28         Quiz 1\n5          Quiz 2',
    expected: ['2027-09-28 Quiz 1', '2027-10-05 Quiz 2'],
  },
  {
    kind: 'a name above its date',
    text: '30% Midterm 1\nOctober 5\n30% Midterm 2\nNovember 9',
    expected: ['2027-10-05 Midterm 1', '2027-11-09 Midterm 2'],
  },
  {
    kind: 'a list of days in several months',
    text: 'Each memo is due in class: Sep 28, Oct 5, 19.',
    expected: ['2027-09-28 Memo', '2027-10-05 Memo', '2027-10-19 Memo'],
  },
  {
    kind: 'a list under a heading with its due date',
    text: 'Due September 10:\n- Field notes\n- Rock sketch',
    expected: ['2027-09-10 Field notes', '2027-09-10 Rock sketch'],
  },
  {
    kind: 'a list under a heading with its due weekday',
    text: 'Week 2: September 13-17\nAssignments (due Friday):\n- Field notes',
    expected: ['2027-09-17 Field notes'],
  },
  {
    kind: 'a list of deliverables with their own dates',
    text: 'Deliverables\n1. Topic selection (Sep 10)\n2. Interview transcript - Oct 8',
    expected: ['2027-09-10 Topic selection', '2027-10-08 Interview transcript'],
  },
  {
    kind: 'a list of dates with asides',
    text: 'Problem sets are due on September 10 (PS1) and October 8 (PS2).',
    expected: ['2027-09-10 Problem set', '2027-10-08 Problem set'],
  },
  {
    kind: 'a "Submission" label',
    text: 'September 7\nAssignment: Rock sketch\n\nSeptember 14\nSubmission: Rock sketch',
    expected: ['2027-09-14 Rock sketch'],
  },
  {
    kind: 'the current year despite a past term far from the title',
    text: `Essay 1 due Sep 10\n\n${'We study rocks, rivers and lakes.\n\n'.repeat(50)}The videos are from Fall 2023.`,
    expected: ['2027-09-10 Essay 1'],
  },
])('reads $kind', ({ text, expected }) => {
  expect(listSyllabusItems(text)).toEqual(expected);
});
