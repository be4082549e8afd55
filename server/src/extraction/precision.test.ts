import { describe, expect, it } from 'vitest';

import { extractItems } from './extractItems.ts';
import { buildPage, extractText, listSyllabusItems, OPTIONS } from './test/buildPage.ts';

function listOtherDates(text: string) {
  return extractText(`Course syllabus\n\n${text}`).otherItems.map(({ date }) => date);
}

describe('a dated line that is no deadline', () => {
  it.each([
    'Oct 7: Help with Essay 2',
    'Oct 7: Sample Mineral Quiz',
    'Oct 7: Start Project 2',
    'Oct 7: Final exams',
    'Oct 7: Midterm becomes available',
    'Oct 7: The Midterm Exam is cumulative.',
    'The midterm essay will be distributed in class on Oct 7.',
    'Important dates\nOct 7: Commencement exercises',
    'Oct 7: Essays must be typed before the deadline.',
    'Reflections on the modern city (Oct 7-14)',
    'Suppose a report is due on Oct 7.',
    'Essay 1\n\nOct 7: No homework due',
    'Date      Topic      Homework\nOct 7     Rocks      Study for Exam 1',
    'Date      Topic      Due\nOct 7     Rocks      Project: You should be reading',
    'Date      Topic      Readings due\nOct 7     Rocks      Lab manual',
    'Date      Topics and assignments\nOct 7     Cost analysis',
    'Limits           Oct 4\nSeries           Oct 5\nPowers           Oct 6\nThe root test    Oct 7',
  ])('gives only another date for %j', (text) => {
    expect(listSyllabusItems(text)).toEqual([]);
    expect(listOtherDates(text)).toContain('2027-10-07');
  });
});

describe('a date that heads no schedule entry', () => {
  it('is not given to the heading of a policy, or to work whose date is open', () => {
    expect(listSyllabusItems('Oct 7: Sonnets\nExams\nFinal: TBA')).toEqual([]);
  });

  it('is not read from a page number', () => {
    const pages = ['1/2   Geology\nCourse syllabus', '2/2   Geology\nFinal exam\nGrading'];
    expect(extractText(pages)).toMatchObject({ items: [], otherItems: [] });
  });

  it('is not read from a header that touches the text', () => {
    const pages = ['Course syllabus', 'Midterm exam', 'Grading'].map(
      (text) => `2027-08-20\n${text}`,
    );
    expect(extractText(pages).items).toEqual([]);
  });
});

it('lists an entry that a page break parts from its date among the other dates', () => {
  const pages = [
    'Course syllabus\n\nDate      Topic\nOct 5     Rocks\nOct 7     Soils',
    'Field notes due',
  ];
  expect(extractText(pages).otherItems).toContainEqual(
    expect.objectContaining({ date: '2027-10-07', title: 'Field notes' }),
  );
});

it('keeps a schedule whose dates all have the year of an earlier term', () => {
  const rows = [
    '9/7/26: Rocks',
    '9/14/26: Soils',
    '9/21/26: Rivers',
    '9/28/26: Lakes',
    '10/5/26: Exam 1',
  ];
  expect(listSyllabusItems(`Fall 2027\n\n${rows.join('\n')}`)).toEqual(['2026-10-05 Exam 1']);
});

it('drops a footnote mark from a text layer, and no raised digit from OCR', () => {
  const listTitles = (source: 'text' | 'ocr') => {
    const page = buildPage('Essay 2 due Oct 5', source);
    const words = page.words.map((word) =>
      word.text === '2' ? { ...word, left: word.left - 5, bottom: word.bottom - 3 } : word,
    );
    return extractItems([{ ...page, words }], OPTIONS).items.map(({ title }) => title);
  };
  expect(listTitles('text')).toEqual(['Essay']);
  expect(listTitles('ocr')).toEqual(['Essay 2']);
});

describe('work under several names', () => {
  it.each([
    ['Oct 7: Exam 1\n\nThe midterm is on Oct 7.', ['2027-10-07 Exam 1']],
    ['Oct 7: Site report due\n\nYour findings are due on Oct 7.', ['2027-10-07 Site report']],
    ['Memo due Oct 7\n\nCase 1 due Oct 7\n\nCase 1 memo due Oct 7', ['2027-10-07 Case 1 memo']],
    ['Oct 5: Final project - Robots\nDec 7: Final project due', ['2027-12-07 Final project']],
    ['Oct 5: Essay 2 due\n\nEssay 2 is due on Oct 19.', ['2027-10-19 Essay 2']],
    ['Dec 2: Team presentations\nDec 7: Team presentations', ['2027-12-02 Team presentations']],
  ])('is one item in %j', (text, expected) => {
    expect(listSyllabusItems(text)).toEqual(expected);
  });

  it('stays among the other dates when its name says more than the item', () => {
    const text = 'Oct 7: Site report due\n\nYour findings are due on Oct 7.';
    expect(listOtherDates(text)).toEqual(['2027-10-07']);
  });
});
