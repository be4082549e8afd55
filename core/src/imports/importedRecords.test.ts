import { expect, test } from 'vitest';

import { toInstantRange } from '../time/index.ts';
import {
  getImportedEventInterval,
  getImportedTaskTitle,
  isPreparationItem,
} from './importedRecords.ts';

test.each([
  ['Midterm exam', 'exam', true, 'Study for Midterm exam'],
  ['Quiz 2', 'quiz', true, 'Study for Quiz 2'],
  ['Group presentation', 'project', true, 'Prepare for Group presentation'],
  ['Take-home exam', 'exam', false, 'Take-home exam'],
  ['Study for the final', 'exam', true, 'Study for the final'],
  ['x'.repeat(200), 'exam', true, `Study for ${'x'.repeat(189)}…`],
] as const)('the task title for item %#', (title, type, isEvent, expectedTitle) => {
  const source = { type, isEvent, durationMin: null };

  expect(getImportedTaskTitle({ title, type, eventMin: null }, source)).toBe(expectedTitle);
});

test('an event takes the UTC offset of its own date', () => {
  const intervals = ['2027-11-05', '2027-11-08'].flatMap(
    (date) =>
      getImportedEventInterval({ date, time: '09:00', eventMin: 90 }, 'America/New_York') ?? [],
  );

  expect(intervals.map(toInstantRange)).toEqual([
    { start: '2027-11-05T13:00:00.000Z', end: '2027-11-05T14:30:00.000Z' },
    { start: '2027-11-08T14:00:00.000Z', end: '2027-11-08T15:30:00.000Z' },
  ]);
});

test.each([
  ['Midterm exam', 'exam', true, true],
  ['Group presentation', 'project', true, true],
  ['Study for the final', 'project', false, true],
  ['Take-home exam', 'exam', false, false],
  ['Prepare the slides', 'project', false, false],
] as const)('whether the item %j is a preparation', (title, type, isEvent, expected) => {
  const source = { type, isEvent, durationMin: null };

  expect(isPreparationItem({ title, type, eventMin: null }, source)).toBe(expected);
});
