import type { DocumentPage, DocumentWord } from '../types.ts';

export const SYLLABUS_LINES = [
  'BIO 210: Field Ecology',
  'Spring 2027 course schedule',
  'Date Topic Due',
  'May 14, 2027 Wetland habitats Lab report',
  'May 21, 2027 Bird migration Quiz 2',
  'May 28, 2027 Forest canopies Group project',
  'June 4, 2027 Coastal dunes Final exam',
];

/** Rebuilds lines from positions alone, so the result is right only for an upright, level page. */
export function listLines(page: DocumentPage): string[] {
  const lines: DocumentWord[][] = [];
  for (const word of page.words.toSorted((first, second) => first.bottom - second.bottom)) {
    const line = lines.at(-1);
    if (line && (word.top + word.bottom) / 2 < line[0].bottom) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) =>
    line
      .sort((first, second) => first.left - second.left)
      .map(({ text }) => text)
      .join(' '),
  );
}
