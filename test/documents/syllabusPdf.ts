import { createPdf, showText } from './createPdf.ts';

/** Each page is a list of lines. */
export function createTextPdf(pages: string[][]): Buffer {
  return createPdf(
    pages.map((lines) => ({
      content: lines.map((line, index) => showText(line, 72, 702 - 30 * index)).join(''),
    })),
  );
}

/** On 11 May 2027, one of its five deadlines has passed. */
export const SYLLABUS_PDF = createTextPdf([
  [
    'STAT 201 Syllabus, Spring 2027',
    'Problem set 1 is due April 30, 2027.',
    'Problem set 2 is due May 18, 2027 at 5:00 pm.',
    'Quiz 3 is on May 25, 2027.',
  ],
  ['The group project is due June 3, 2027.', 'The final exam is on June 10, 2027.'],
]);
