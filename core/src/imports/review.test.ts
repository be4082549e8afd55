import { expect, test } from 'vitest';

import type { ImportItem } from './importJob.ts';
import {
  EMPTY_REVIEW_EDITS,
  listReviewItems,
  overrideReviewItems,
  type ReviewOverride,
} from './review.ts';

const TODAY = '2027-05-11';

function createItem(
  title: string,
  date: string | null,
  fields: Partial<ImportItem> = {},
): ImportItem {
  return {
    title,
    date,
    time: null,
    durationMin: null,
    isEvent: false,
    type: 'assignment',
    sourceLine: title,
    page: 1,
    swappedDate: null,
    existingTaskId: null,
    ...fields,
  };
}

function listRows(items: ImportItem[], edits = EMPTY_REVIEW_EDITS) {
  return listReviewItems({ items, otherItems: [] }, edits, TODAY).map(
    ({ title, date, group, isSelected }) => [title, date, group, isSelected],
  );
}

test('items sort by date, and past and existing ones start unselected', () => {
  const items = [
    createItem('Buy the reader', null),
    createItem('Exam', '2027-06-01', { existingTaskId: 'task' }),
    createItem('Essay', TODAY),
    createItem('Quiz', '2027-05-10'),
  ];

  expect(listRows(items)).toEqual([
    ['Quiz', '2027-05-10', 'past', false],
    ['Essay', '2027-05-11', 'upcoming', true],
    ['Exam', '2027-06-01', 'existing', false],
    ['Buy the reader', null, 'undated', true],
  ]);
});

test('past items start selected when the document has no others', () => {
  expect(listRows([createItem('Quiz', '2027-05-10')])).toEqual([
    ['Quiz', '2027-05-10', 'past', true],
  ]);
});

test('swapping the date order keeps an edited date and an unambiguous one', () => {
  const items = [
    createItem('Essay', '2027-03-06', { swappedDate: '2027-06-03' }),
    createItem('Quiz', '2027-06-07', { swappedDate: '2027-07-06' }),
    createItem('Exam', '2027-06-20'),
  ];
  const edits = overrideReviewItems(EMPTY_REVIEW_EDITS, [1], { date: '2027-06-15' });

  expect(listRows(items, { ...edits, isDateOrderSwapped: true })).toEqual([
    ['Essay', '2027-06-03', 'upcoming', true],
    ['Quiz', '2027-06-15', 'upcoming', true],
    ['Exam', '2027-06-20', 'upcoming', true],
  ]);
});

test('overrides accumulate, and apply to added items too', () => {
  const addedItems = [
    { title: 'Lab', date: '2027-05-01', time: null, type: 'other' as const, eventMin: null },
  ];
  const renamed = overrideReviewItems({ ...EMPTY_REVIEW_EDITS, addedItems }, [1], {
    title: 'Lab 1',
  });
  const edits = overrideReviewItems(renamed, [0, 1], { isSelected: false });

  expect(listRows([createItem('Essay', TODAY)], edits)).toEqual([
    ['Lab 1', '2027-05-01', 'past', false],
    ['Essay', '2027-05-11', 'upcoming', false],
  ]);
});

const EXAM = { type: 'exam', isEvent: true, time: '10:00' } as const;

test.each<[string, Partial<ImportItem>, ReviewOverride, number | null]>([
  ['an exam with a time range', { ...EXAM, durationMin: 90 }, {}, 90],
  ['an exam with only a start', EXAM, {}, 120],
  ['a quiz with only a start', { ...EXAM, type: 'quiz' }, {}, 30],
  ['an exam without a time', { ...EXAM, time: null }, {}, null],
  ['an exam that the user gave a time', { ...EXAM, time: null }, { time: '09:00' }, 120],
  ['an exam that is due at a time', { ...EXAM, isEvent: false }, {}, null],
  ['an exam that the user switched off', EXAM, { eventMin: null }, null],
  ['an exam whose date was cleared', EXAM, { date: null, eventMin: 60 }, null],
  ['an assignment with a time', { time: '17:00' }, {}, null],
  ['an assignment changed to an exam', { time: '17:00' }, { type: 'exam' }, 120],
])('the event length of %s', (_name, fields, override, expectedMin) => {
  const edits = overrideReviewItems(EMPTY_REVIEW_EDITS, [0], override);

  const [item] = listReviewItems(
    { items: [createItem('Midterm', TODAY, fields)], otherItems: [] },
    edits,
    TODAY,
  );

  expect(item?.eventMin).toBe(expectedMin);
});

test('other dates start unselected, and leave the indexes of added items unchanged', () => {
  const job = {
    items: [createItem('Essay', '2027-05-12')],
    otherItems: [createItem('Field trip', '2027-05-13')],
  };
  const addedItems = [
    { title: 'Lab', date: '2027-05-14', time: null, type: 'other', eventMin: null },
  ];

  expect(listReviewItems(job, { ...EMPTY_REVIEW_EDITS, addedItems }, TODAY)).toMatchObject([
    { index: 0, sourceIndex: 0, group: 'upcoming', isSelected: true },
    { index: -1, sourceIndex: 1, group: 'other', isSelected: false },
    { index: 1, sourceIndex: null, group: 'upcoming', isSelected: true },
  ]);
});
