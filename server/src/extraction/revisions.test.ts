import { describe, expect, it } from 'vitest';

import { findCourseKey } from './findCourseKey.ts';
import { extractText, listSyllabusItems } from './test/buildPage.ts';

function listOtherItems(text: string) {
  return extractText(`Course syllabus\n\n${text}`).otherItems.map(
    ({ date, title }) => `${date} ${title}`,
  );
}

it.each([
  ['Homework 1 was originally due September 22 but has been moved to September 29', 'Homework 1'],
  ['Homework 1, originally due Sep 22, is now due Sep 29.', 'Homework 1'],
  ['The deadline for Essay 2 has been extended to Sep 29.', 'Essay 2'],
  ['The midterm has been postponed from Sep 22 to Sep 29.', 'Midterm'],
  ['Quiz 2: Sep 22 (rescheduled to Sep 29)', 'Quiz 2'],
  ['Exam 1 is on Sep 22.\n\nUpdate: Exam 1 has moved to Sep 29.', 'Exam 1'],
])('gives only the new date of "%s"', (text, title) => {
  expect(listSyllabusItems(text)).toEqual([`2027-09-29 ${title}`]);
});

it.each([
  'Make-up exam requests must be made by September 25',
  'Exam conflicts must be reported by Sep 25.',
  'Notify me of a midterm clash by Sep 25.',
  'Quiz 3 on Sep 25 is cancelled.',
])('gives no item, but another date, for "%s"', (text) => {
  expect(listSyllabusItems(text)).toEqual([]);
  expect(listOtherItems(text)).toEqual([expect.stringContaining('2027-09-25')]);
});

it('lists a dated line that gave no item, and no line that gave one', () => {
  const text = `
Date      Topic         Due
Sep 7     Rocks         Essay 1
Sep 14    Field trip`;
  expect(listOtherItems(text)).toEqual(['2027-09-07 Rocks', '2027-09-14 Field trip']);
});

it('lists every line of a day', () => {
  const text = 'September 7\n\n• Rocks and soils\n\n• Bring a signed consent form';
  expect(listOtherItems(text)).toEqual([
    '2027-09-07 Rocks and soils',
    '2027-09-07 Bring a signed consent form',
  ]);
});

it('names a bare deadline after the opening of its paragraph', () => {
  const text = 'Join the class forum. Ask me if you need help. Deadline is September 8th.';
  expect(listOtherItems(text)).toEqual(['2027-09-08 Join the class forum']);
});

it('takes no kind of deadline for the name of its work', () => {
  const text = 'Essay 1 is about rivers. The firm deadline is September 29.';
  expect(listSyllabusItems(text)).toEqual(['2027-09-29 Essay 1']);
});

it('takes any work under "Important dates", and leaves the term’s calendar to the other dates', () => {
  const text = 'Important dates\n\nSeptember 1: Classes begin\n\nSeptember 29: Sketchbook check';
  expect(listSyllabusItems(text)).toEqual(['2027-09-29 Sketchbook check']);
  expect(listOtherItems(text)).toEqual(['2027-09-01 Classes begin']);
});

describe('a table', () => {
  it('gives the times of its due dates, and quotes them', () => {
    const text = `
Assignment     Due date
Essay 1        Sep 29, 9:00 am
Essay 2        October 5 by noon`;
    expect(listSyllabusItems(text)).toEqual([
      '2027-09-29 09:00 Essay 1',
      '2027-10-05 12:00 Essay 2',
    ]);
    expect(extractText(text).items[0]?.sourceLine).toBe('Sep 29, 9:00 am · Essay 1');
  });

  it('can have a piece of work in each column', () => {
    const text = `
            Essay 1     Essay 2     Project
Assigned    Sep 7       Oct 5       Nov 2
Due         Sep 21      Oct 19      Nov 30`;
    expect(listSyllabusItems(text)).toEqual([
      '2027-09-21 Essay 1',
      '2027-10-19 Essay 2',
      '2027-11-30 Project',
    ]);
  });

  it('can have a column of weekdays beside one of weeks', () => {
    const text = `
Week of     Day     Topic      Due
Sep 13      Mon     Rocks
            Wed     Soils      Essay 1
Sep 20      Mon     Rivers     Lab 1
            Fri     Lakes      Essay 2`;
    expect(listSyllabusItems(text)).toEqual([
      '2027-09-15 Essay 1',
      '2027-09-20 Lab 1',
      '2027-09-24 Essay 2',
    ]);
  });
});

it.each([
  ['Spring 2027\nSTAT-201: Probability', 'stat 201'],
  ['Art History syllabus (revised)', 'art history'],
  ['Course syllabus, Fall 2027', null],
])('the course of "%s" is %j', (text, expected) => {
  expect(findCourseKey(text)).toBe(expected);
});

it('gives the date of a lettered entry to the lines under it', () => {
  const text = '(a) First meeting - September 28\n\n      i. Midterm exam';
  expect(listSyllabusItems(text)).toEqual(['2027-09-28 Midterm exam']);
});
