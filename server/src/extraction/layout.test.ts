import { describe, expect, it } from 'vitest';

import { extractItems } from './extractItems.ts';
import { buildPage, extractText, listItems, listSyllabusItems, OPTIONS } from './test/buildPage.ts';

describe('tables', () => {
  it('reads the Due column and not the Assigned column, also on the next page', () => {
    const firstPage = `
Date     Topic            Assigned    Due
Sep 7    Rocks            HW 1
Sep 14   Minerals         HW 2        HW 1`;
    const secondPage = `
Sep 21   Volcanoes        HW 3        HW 2
Sep 28   Glaciers                     Field sketch`;
    expect(listItems([firstPage, secondPage])).toEqual([
      '2027-09-14 HW 1',
      '2027-09-21 HW 2',
      '2027-09-28 Field sketch',
    ]);
  });

  it('joins wrapped cells and wrapped dates', () => {
    const text = `
Date      Topic             Notes
Tue Sep   Tides and         Annotated
7         currents          bibliography due
Tue Sep   Estuaries         Essay 1 due (Sep
14                          17)`;
    expect(listSyllabusItems(text)).toEqual([
      '2027-09-07 Annotated bibliography',
      '2027-09-17 Essay 1',
    ]);
  });

  it('divides rows at rules when the date is centred in its row', () => {
    const text = `
Date      Topic             Due
==========================================
          Tides and         Lab 1
Sep 7     currents of
          the open sea
==========================================
          Estuaries and     Lab 2
Sep 14    deltas of the
          great rivers`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-07 Lab 1', '2027-09-14 Lab 2']);
  });

  it('takes the due date of two date columns, and the series name from the header', () => {
    const text = `
Essay        Assigned    Due date
Memory       Sep 7       Sep 21
Attention    Oct 5       Oct 19`;
    expect(listSyllabusItems(text)).toEqual([
      '2027-09-21 Essay: Memory',
      '2027-10-19 Essay: Attention',
    ]);
  });

  it('carries a month down to bare day numbers', () => {
    const text = `
Date      Topic
Sep 7     Cells
14        Quiz 1
Oct 5     Tissues
12        Midterm exam`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-14 Quiz 1', '2027-10-12 Midterm exam']);
  });

  it('moves the date of a week to the weekday of a column', () => {
    const text = `
Week of    Tuesday       Thursday
Sep 6      Vectors       Quiz 1
Sep 13     Exam 1        Matrices`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-09 Quiz 1', '2027-09-14 Exam 1']);
  });
});

describe('text', () => {
  it('reads two columns one after the other', () => {
    const text = `
This course surveys the art of the    Museum visits take place in small
early modern period in Europe. The    groups, and each of you must book
first essay is due on Tuesday, Sep    a place. The final exam will be on
21, and covers the first two units    December 14 in the main classroom,
of the course and their readings.     and it covers all of the lectures.`;
    expect(listItems(text)).toEqual(['2027-09-21 First essay', '2027-12-14 Final exam']);
  });

  it('gives a nested bullet the date of its parent, and of no other bullet', () => {
    const text = `
• Friday, September 10: Sonnets
    - Response paper due
• Friday, September 17: Odes
    - Quiz 1
• To be arranged: Elegies
    - Quiz 2`;
    expect(listSyllabusItems(text)).toEqual(['2027-09-10 Response paper', '2027-09-17 Quiz 1']);
  });

  it('reads a list with dot leaders', () => {
    const text = 'Paper 1 . . . . . . . . Oct 4\nFinal project . . . . . Dec 6';
    expect(listSyllabusItems(text)).toEqual(['2027-10-04 Paper 1', '2027-12-06 Final project']);
  });

  it('reports the type, the source line and the page', () => {
    expect(extractText(['Course syllabus', 'Oct 12: Midterm exam at 2:30 p.m.']).items).toEqual([
      {
        title: 'Midterm exam',
        date: '2027-10-12',
        time: '14:30',
        durationMin: null,
        isEvent: true,
        type: 'exam',
        sourceLine: 'Oct 12 · Midterm exam at 2:30 pm',
        page: 2,
        swappedDate: null,
      },
    ]);
  });

  it('repairs the characters that OCR confuses', () => {
    const { items } = extractItems([buildPage('e HWl due 0ct l5', 'ocr')], OPTIONS);
    expect(items).toMatchObject([{ title: 'HW1', date: '2027-10-15' }]);
  });

  it('restores the space that OCR loses after a digit', () => {
    const { items } = extractItems([buildPage('HW 2due Oct 15', 'ocr')], OPTIONS);
    expect(items).toMatchObject([{ title: 'HW 2', date: '2027-10-15' }]);
  });

  it('finds nothing on a blank page', () => {
    expect(extractText('')).toMatchObject({ items: [], otherItems: [] });
  });
});
