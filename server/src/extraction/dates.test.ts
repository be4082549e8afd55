import { describe, expect, it } from 'vitest';

import { extractText, listSyllabusItems } from './test/buildPage.ts';

describe('spellings', () => {
  it.each([
    'September 21',
    'Sept. 21st',
    'SEP 21, 2027',
    'Tue, 21 Sep',
    'the 21st of September',
    '21-Sep-27',
    '9/21',
    '09-21',
    '9/21/27',
    '21.09.2027',
    '2027-09-21',
    'Sep 21-23',
  ])('reads %j', (spelling) => {
    expect(listSyllabusItems(`Essay 1 due ${spelling}`)).toEqual(['2027-09-21 Essay 1']);
  });

  it('does not take the number of the work for a day', () => {
    expect(listSyllabusItems('Essay 1 October 5')).toEqual(['2027-10-05 Essay 1']);
  });

  it('ignores a date that does not exist', () => {
    expect(listSyllabusItems('Essay 1 due September 31')).toEqual([]);
  });
});

describe('year', () => {
  it('continues across New Year', () => {
    expect(listSyllabusItems('Essay 1 due Nov 19\nEssay 2 due Jan 14')).toEqual([
      '2027-11-19 Essay 1',
      '2028-01-14 Essay 2',
    ]);
  });

  it('is the coming one for a term that starts after New Year', () => {
    expect(listSyllabusItems('Essay due Feb 4', { today: '2027-12-20' })).toEqual([
      '2028-02-04 Essay',
    ]);
  });

  it('follows the named term', () => {
    expect(listSyllabusItems('Fall 2024\nEssay due Oct 4')).toEqual(['2024-10-04 Essay']);
  });

  it('follows the weekdays when the term is left from an earlier year', () => {
    const text = 'Fall 2026\nQuiz 1: Mon Oct 4\nQuiz 2: Mon Oct 11\nQuiz 3: Mon Oct 18';
    expect(listSyllabusItems(text)[0]).toBe('2027-10-04 Quiz 1');
  });
});

describe('day and month order', () => {
  it.each([
    ['a day above 12', 'Essay due 11/10\nExam: 25/11'],
    ['a weekday', 'Essay due Monday 11/10'],
    ['weekly steps', '4/10 Cells\n6/10 Genes\n8/10 Traits\n11/10 Essay due\n12/10 Species'],
  ])('is decided by %s', (_evidence, text) => {
    const { items, isDateOrderAmbiguous } = extractText(`Course syllabus\n\n${text}`);
    expect(items[0]).toMatchObject({ date: '2027-10-11', swappedDate: null });
    expect(isDateOrderAmbiguous).toBe(false);
  });

  it("without evidence prefers the account's order to the zone's", () => {
    const { items } = extractText('Essay due 11/10', { dateOrder: 'dayFirst' });
    expect(items[0]).toMatchObject({ date: '2027-10-11', swappedDate: '2027-11-10' });
  });

  it.each([
    ['America/Chicago', '2027-11-10', '2027-10-11'],
    ['Europe/London', '2027-10-11', '2027-11-10'],
  ])('without evidence follows %s and offers the other reading', (timeZone, date, swappedDate) => {
    expect(extractText('Essay due 11/10', { timeZone })).toMatchObject({
      items: [{ date, swappedDate }],
      isDateOrderAmbiguous: true,
    });
  });
});

it.each([
  ['Essay due Oct 5 at 5pm ET', 'America/Chicago', '2027-10-05 16:00 Essay'],
  ['Essay due Oct 5 at 11:59 p.m. (EST)', 'Europe/London', '2027-10-06 04:59 Essay'],
  ['Essay due Oct 5, 06:00 UTC', 'America/Los_Angeles', '2027-10-04 23:00 Essay'],
  ['Essay due Oct 5 by 5:00 PM Pacific Time', 'America/Chicago', '2027-10-05 19:00 Essay'],
  ['Essay due Oct 5 at 5pm CST', 'America/Chicago', '2027-10-05 17:00 Essay'],
  ['Essay due Oct 5 at 5pm CST', 'Asia/Shanghai', '2027-10-05 17:00 Essay'],
  ['Essay due Oct 5 at 5pm', 'Europe/London', '2027-10-05 17:00 Essay'],
  ['Midterm exam: Oct 5, 10:00-11:30am ET', 'America/Chicago', '2027-10-05 09:00 Midterm exam'],
])('"%s" is read in %s as %s', (line, timeZone, expectedItem) => {
  expect(listSyllabusItems(line, { timeZone })).toEqual([expectedItem]);
});
