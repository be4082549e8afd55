import { expect, it } from 'vitest';

import { extractText } from './test/buildPage.ts';

it.each([
  {
    kind: 'a date in a column that dates no other cell',
    text: `
Assignment     Assigned     Due        Peer review
Map study      Sep 3        Sep 10     Sep 14
Soil survey    Oct 1        Oct 8      Oct 12`,
    expected: ['09-14 Map study Peer review', '10-12 Soil survey Peer review'],
  },
  {
    kind: 'work on a weekday of a dated week',
    text: `
Week    Dates          Work
1       Sep 6-10       Fri: Field notes
2       Sep 13-17      Th: Rock sketch`,
    expected: ['09-10 Field notes', '09-16 Rock sketch'],
  },
  {
    kind: 'a day without its month',
    text: 'The midterm is on October 27 and the essay is due on the 4th.',
    expected: ['11-04 Essay'],
  },
  {
    kind: 'work under a heading that ends with a date',
    text: 'Rivers and their valleys, September 14\n\nEssay 1 due',
    expected: ['09-14 Rivers and their valleys', '09-14 Essay 1'],
  },
  {
    kind: 'work for the next class',
    text: 'September 7\nEssay 1 due next class\n\nSeptember 9\nRivers',
    expected: ['09-09 Essay 1', '09-09 Rivers'],
  },
  {
    kind: 'bare dates under the text that names their work',
    text: 'Exams: There are two exams. Plan for them now.\n\nSep 21\nOct 19',
    expected: ['09-21 Exams', '10-19 Exams'],
  },
  {
    kind: 'a deadline with the year of an earlier term',
    text: 'Midterm exam: October 7, 2025\nEssay 1 due Sep 10\nEssay 2 due Sep 24',
    expected: ['10-07 Midterm exam'],
  },
  {
    kind: 'no row whose date is unknown',
    text: `
Assessment     Deadline
Essay 1        Sep 10
Essay 2        Oct 8
Exam           TBA`,
    expected: [],
  },
])('lists $kind among the other dates', ({ text, expected }) => {
  const { otherItems } = extractText(`Course syllabus, Fall 2027\n\n${text}`);
  expect(otherItems.map(({ date, title }) => `${date?.slice(5)} ${title}`)).toEqual(expected);
});
