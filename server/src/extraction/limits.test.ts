import { expect, test } from 'vitest';

import { extractText } from './test/buildPage.ts';

function repeatLine(lineCount, formatLine) {
  return Array.from({ length: lineCount }, (_, index) => formatLine(index)).join('\n');
}

function formatDate(index) {
  return `${['September', 'October', 'November'][index % 3]} ${(index % 28) + 1}`;
}

function buildSyllabus(pageCount, formatLine) {
  const pages = Array.from({ length: pageCount }, (_, pageIndex) =>
    repeatLine(40, (index) => `${formatLine(pageIndex * 40 + index)}\n`),
  );
  return ['Course syllabus', ...pages];
}

test.each([
  [150, false],
  [151, true],
])('notes of %i lines have isTruncated %s', (lineCount, isTruncated) => {
  const text = repeatLine(lineCount, (index) => `- Buy item ${index}`);
  expect(extractText(text).isTruncated).toBe(isTruncated);
});

test.each([
  [300, false],
  [301, true],
])('a page of %i ten-word lines has isTruncated %s', (lineCount, isTruncated) => {
  const text = repeatLine(lineCount, () => 'the course syllabus has words that name no date here');
  expect(extractText(text).isTruncated).toBe(isTruncated);
});

test.each([
  [2, false],
  [30, true],
])('%i pages of deadlines have isTruncated %s', (pageCount, isTruncated) => {
  const pages = buildSyllabus(
    pageCount,
    (index) => `Homework ${index + 1} is due ${formatDate(index)}.`,
  );
  expect(extractText(pages).isTruncated).toBe(isTruncated);
});

test('more than 500 other dates have isTruncated true', () => {
  const pages = buildSyllabus(14, (index) => `Room ${index + 1} opens on ${formatDate(index)}.`);
  expect(extractText(pages)).toMatchObject({ items: [], isTruncated: true });
});
