import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { extractText, listSyllabusItems } from './test/buildPage.ts';

describe('deadlines and exams', () => {
  it.each([
    ['HW 1 due Sep 10, HW 2 due Sep 24', ['2027-09-10 HW 1', '2027-09-24 HW 2']],
    ['Sep 10: Recursion, HW 1 due, HW 2 out', ['2027-09-10 HW 1']],
    ['Sep 10: HW 1 and Lab 2 due', ['2027-09-10 HW 1', '2027-09-10 Lab 2']],
    ['Sep 10: Graphs\nDue: Essay 1, Lab 2', ['2027-09-10 Essay 1', '2027-09-10 Lab 2']],
    ['Week 3 (Sep 6-10)\nProblem set 2 due Friday', ['2027-09-10 Problem set 2']],
    ['Your field notebook is due on Oct 1 at noon.', ['2027-10-01 12:00 Field notebook']],
    ['The deadline for the term paper is 3 December.', ['2027-12-03 Term paper']],
    ['Please submit your proposal by midnight on Oct 8.', ['2027-10-08 23:59 Proposal']],
    ['Essay 2 is assigned on Oct 1. It is due Oct 15.', ['2027-10-15 Essay 2']],
    ['Book review\nLength: 900 words\nDue date: Nov 5 via the portal', ['2027-11-05 Book review']],
    ['Final exam\nDate: Dec 14, 7:00-10:00pm', ['2027-12-14 19:00 Final exam']],
    [
      'The midterm is on Oct 12 and the final exam is on Dec 14.',
      ['2027-10-12 Midterm', '2027-12-14 Final exam'],
    ],
    ['Oct 5: Regression (HW3 due)', ['2027-10-05 HW3']],
    ['Oct 5: No class - Paper 2 due', ['2027-10-05 Paper 2']],
    ['Final exam\nTuesday, December 14, 9am', ['2027-12-14 09:00 Final exam']],
    ['Important dates\nOct 5: Poster\nNov 25: Holiday', ['2027-10-05 Poster']],
    ['Quizzes: Sep 9, 16 and 23', ['2027-09-09 Quiz', '2027-09-16 Quiz', '2027-09-23 Quiz']],
    ['Oct 5: Labs 3 and 4 due', ['2027-10-05 Lab 3', '2027-10-05 Lab 4']],
    ['Essays 1 and 2 are due Oct 5 and Nov 9.', ['2027-10-05 Essay 1', '2027-11-09 Essay 2']],
    ['Exam 1 (Oct 5), Final (Dec 14)', ['2027-10-05 Exam 1', '2027-12-14 Final']],
    ['Our final is scheduled for 8am on Dec 14.', ['2027-12-14 08:00 Final']],
    ['Final exam as scheduled by the college, Dec 14', ['2027-12-14 Final exam']],
    [
      'The first exam will be Oct 5 and the second will be Nov 9.',
      ['2027-10-05 First exam', '2027-11-09 Second exam'],
    ],
    ['Oct 5: Midterm and Pizza', ['2027-10-05 Midterm']],
    ['Your topic must be emailed to me no later than Oct 5.', ['2027-10-05 Topic']],
    ['You must finish the safety video prior to Sep 10.', ['2027-09-10 Finish the safety video']],
    ['Oct 5: Last day to submit revisions', ['2027-10-05 Revisions']],
    ['Map exercise (5%) Sep 20', ['2027-09-20 Map exercise']],
    ['Project milestones:\n• Prototype: Nov 2', ['2027-11-02 Prototype']],
    [
      'The essays are due on these dates:\n1. Oct 5\n2. Nov 9 (online)',
      ['2027-10-05 Essay 1', '2027-11-09 Essay 2'],
    ],
    ['Week 2 (Sep 13)\nTuesday\nSonnets\nThursday\nEssay 1 due', ['2027-09-16 Essay 1']],
    ['Sep 13-17: HW 2 due (Th)', ['2027-09-16 HW 2']],
    ['Week 2 (Sep 13 & Sep 15): Exam 1 (Monday)', ['2027-09-13 Exam 1']],
    ['Oct 5: Exam 2: Chapters 10-11-12', ['2027-10-05 Exam 2']],
    ['Oct 5: Midterm exam: the room may change', ['2027-10-05 Midterm exam']],
    ['Oct 5: Lab 3 Due: Lab 2', ['2027-10-05 Lab 2']],
    ['Oct 5: Rocks. Deadline to choose a field site', ['2027-10-05 Choose a field site']],
    ['Oct 5: Submit a map with the sites that you saw on your walk', ['2027-10-05 Map']],
    ['Oct 5: Exam 1 (Sep 7-30 lectures)', ['2027-10-05 Exam 1']],
    ['Oct 5: Rocks\nDue by upload: Field data', ['2027-10-05 Field data']],
    ['Field data due Tuesday\nOct 5', ['2027-10-05 Field data']],
    ['Essay 1 is due on Tuesday 10/5 of week 6.', ['2027-10-05 Essay 1']],
    ['Quiz 1 is online. Opens Oct 1, closes Oct 5.', ['2027-10-05 Quiz 1']],
    ['Site visit (10%)\nDate: Oct 5', ['2027-10-05 Site visit']],
    ['Oral history, Oct 5, 15% of the grade', ['2027-10-05 Oral history']],
    [
      'There are two tests. The first will be Oct 5; the second will be Nov 9.',
      ['2027-10-05 First test', '2027-11-09 Second test'],
    ],
  ])('reads %j', (text, expected) => {
    expect(listSyllabusItems(text)).toEqual(expected);
  });

  it.each([
    'Oct 7: Review for the midterm',
    'Oct 7: Exam 1 review',
    'Oct 7: Hypothesis tests',
    'Oct 7: No class due to the conference',
    'Oct 7: Homework 3 released',
    'Oct 7: Project work day',
    'Oct 7: Deadline to request exam accommodations',
    'Oct 7: Sonnets\nQuizzes',
    'The deadline to drop the course is Oct 7.',
    'Office hours start on Sep 7 at 2pm.',
    'Ortiz, L. The final report, March 3, 1998.',
    'August 20, 2027\nMidterm exam 30%',
  ])('finds no item in %j', (text) => {
    expect(listSyllabusItems(text)).toEqual([]);
  });
});

describe('titles', () => {
  it.each([
    ['MIDTERM EXAM II', 'Midterm exam II'],
    ['hw3 due', 'HW3'],
    ['Lab report # 9 due', 'Lab report #9'],
    ['Homework: Lab 2 due', 'Lab 2'],
    ['Term paper: the finished paper is due', 'Term paper'],
    ['Unit 4: Trade, money and banks due', 'Unit 4: Trade, money and banks'],
    ['Homework due online: Ch 5', 'Homework Ch 5'],
  ])('names %j', (text, expected) => {
    expect(listSyllabusItems(`Oct 5: ${text}`)).toEqual([`2027-10-05 ${expected}`]);
  });
});

describe('repeated work', () => {
  it('keeps a quiz apart from the work that it covers', () => {
    expect(listSyllabusItems('Oct 5: Lab 2 due; Lab 2 quiz')).toEqual([
      '2027-10-05 Lab 2',
      '2027-10-05 Lab 2 quiz',
    ]);
  });

  it('merges spellings of one name and keeps the time', () => {
    const text = 'Homework 1: Sep 10\n\nSep 10: HW01 due at 5pm';
    expect(listSyllabusItems(text)).toEqual(['2027-09-10 17:00 HW01']);
  });

  it('prefers the exact day to the start of its week', () => {
    const text = 'Oct 11-15: Midterm\n\nThe midterm exam will be held on Oct 14.';
    expect(listSyllabusItems(text)).toEqual(['2027-10-14 Midterm exam']);
  });

  it('prefers the stated deadline to the day on which work is listed', () => {
    expect(listSyllabusItems('Sep 3: Project 1\nSep 24: Project 1 due')).toEqual([
      '2027-09-24 Project 1',
    ]);
  });
});

it('returns only printable titles and real dates for arbitrary text', () => {
  const words = [
    'HW',
    '1',
    'due',
    'Feb',
    '30',
    '3/4',
    'exam',
    ':',
    ',',
    '(',
    '•',
    '\n',
    '   ',
    '5pm',
    'Date',
    '\ue100',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 80, size: 'max' }), (parts) => {
      for (const { title, date } of extractText(parts.join(' ')).items) {
        expect(title).toMatch(/^\P{C}{1,200}$/u);
        if (date) expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
      }
    }),
    { seed: 8, numRuns: 200 },
  );
});
