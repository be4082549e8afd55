import { describe, expect, it } from 'vitest';

import { listItems, listSyllabusItems } from './test/buildPage.ts';

describe('columns of work', () => {
  it('reads any numbered series, but no readings or continued work', () => {
    const text = `
Date      Topic      Assignments
Sep 7     Rocks      Sketch 1
Sep 14    Soils      Sketch 1 (continued)
Sep 21    Rivers     Ortiz chapter 4`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-07 Sketch 1']);
  });

  it('keeps unnumbered work that recurs', () => {
    const text = `
Date        Topic      Assignments
Sep 7-9     Rocks      Journal
Sep 21      Soils      Journal`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-07 Journal', '2027-09-21 Journal']);
  });

  it('takes the name from the first column and not from the description', () => {
    const text = `
Name        Assignment description     Due date
Sprint 1    Login and storage          Sep 21
Sprint 2    Search                     Oct 19`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-21 Sprint 1', '2027-10-19 Sprint 2']);
  });

  it('gives no date to a row whose date is to be announced', () => {
    const text = `
Component        Weight    Date
Midterm          20%       Oct 5
Essay            30%       Nov 9
Final exam       50%       TBA`;
    expect(listSyllabusItems(text)).toEqual(['2027-10-05 Midterm', '2027-11-09 Essay']);
  });

  it('reads the only dated row of a table of weights', () => {
    const text = `
Item          Weight    Frequency
Journals      10%       Each week
Labs          20%       Most weeks
Posters       10%       Twice
Essays        30%       Monthly
Midterm       30%       Oct 5`;
    expect(listSyllabusItems(text)).toEqual(['2027-10-05 Midterm']);
  });
});

describe('cells that rely on their table', () => {
  it('reads a column of numbered dates as the series in its header', () => {
    const text = `
Week    Topic     Quiz          Log
1       Rocks     1 (Sep 8)     1 (Sep 10)
2       Soils     2 (Sep 15)    2 (Sep 17)`;
    expect(listSyllabusItems(text)).toEqual([
      '2027-09-08 Quiz 1',
      '2027-09-10 Log 1',
      '2027-09-15 Quiz 2',
      '2027-09-17 Log 2',
    ]);
  });

  it('gives work the date beside it, and not that of the class', () => {
    const text = `
Rocks     Sep 7      Homework 1    Sep 10
Soils     Sep 14
Rivers    Sep 21     Homework 2    Sep 24`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-10 Homework 1', '2027-09-24 Homework 2']);
  });

  it('names a bare deadline after the cell to its left', () => {
    const text = `
Date      Topic       Task due
Sep 7     Essay 1     Due by noon on Sep 9
Sep 14    Soils`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-09 12:00 Essay 1']);
  });
});

describe('rows', () => {
  it('starts a row at each weight', () => {
    const text = `
Component    Date        Weight
Quizzes      any day     20%
Exam 1       Oct 5       40%
Exam 2       Nov 9       40%`;
    expect(listSyllabusItems(text)).toEqual(['2027-10-05 Exam 1', '2027-11-09 Exam 2']);
  });

  it('starts a row at a name whose date is in another column', () => {
    const text = `
Name             Date held    Date due
Essay 1                       Sep 21
Essay 2                       Oct 19
Presentations    Nov 2
Essay 3                       Nov 30`;
    expect(listSyllabusItems(text)).not.toContain('2027-10-19 Presentations');
  });

  it('reads a date that has a label in its cell', () => {
    const text = `
Week          Topic      Due
Week 1        Rocks      Essay 1
Date: 9/14
Week 2        Soils      Essay 2
Date: 9/21`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-14 Essay 1', '2027-09-21 Essay 2']);
  });

  it('does not move a daily date to a misprinted weekday', () => {
    const text = `
Week       Day        Topic
Sep 13     Monday     Rocks
Sep 15     Tuesday    Quiz 1`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-15 Quiz 1']);
  });

  it('starts a row at each weekday with a numeric date', () => {
    const text = `
Date         Topic
Tue 9/14     Rocks
Thu 9/16     Quiz 1
Fri 9/17     Essay 1 due`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-16 Quiz 1', '2027-09-17 Essay 1']);
  });

  it('starts another table at a second header row', () => {
    const text = `
Date      Topic      Due
Sep 7     Rocks      Essay 1
Date      Topic      Assigned
Sep 14    Soils      Essay 2`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-07 Essay 1']);
  });

  it('dates the part of a ruled row that follows a page break', () => {
    const firstPage = `
Date      Topic          Due
Sep 7     Rocks          Lab 1
Sep 14    Soils and      Lab 2`;
    const secondPage = `
          sediments      Essay 1
================================
Sep 21    Rivers         Lab 3`;
    expect(listItems([firstPage, secondPage])).toContain('2027-09-14 Essay 1');
  });

  it('ignores the date that a browser prints on each page', () => {
    const stamp = '8/20/27, 9:15 AM        Course syllabus\n';
    expect(listItems([`${stamp}Midterm exam`, `${stamp}Quiz 1`, 'Course grading'])).toEqual([]);
  });

  it('does not take a wrapped day for a list number', () => {
    const text =
      'Bring your questions to the review, because the term paper is due on October\n12. Late work loses a grade.';
    expect(listSyllabusItems(text)).toEqual(['2027-10-12 Term paper']);
  });
});

describe('days without a month', () => {
  it('reads a calendar grid that starts in the previous month', () => {
    const text = `
September 2027
Monday        Wednesday     Friday
30            1             3
Quiz 1        Limits        HW 1 due
6             8             10
Rates         Exam 1        Rules`;
    expect(listSyllabusItems(text)).toEqual([
      '2027-08-30 Quiz 1',
      '2027-09-03 HW 1',
      '2027-09-08 Exam 1',
    ]);
  });

  it('infers the months from the term and the weekdays', () => {
    const text = `
Fall 2027

Day    Date    Topic
Tue    21      Rocks
Thu    23      Quiz 1
Tue    28      Soils
Thu    30      Rivers
Tue    5       Exam 1`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-23 Quiz 1', '2027-10-05 Exam 1']);
  });
});
