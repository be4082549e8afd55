import { scanWrittenDates } from '@daylark/core';

import { groupBy } from '../collections.ts';
import { getHeight, getLineText, type Line } from './geometry.ts';

const MARGIN_LINE_COUNT = 2;
const MIN_DATED_REPEAT_COUNT = 3;
const PAGE_NUMBER = /\bpage \d+(?: of \d+)?|^-? ?\d+(?: ?(?:of|\/) ?\d+| -)?$|\t\d+(?:\/\d+)?$/i;
/** A browser prints the time and the address in the margins, where body text can nearly touch them. */
const PRINT_STAMP = /^[\d/.-]{6,10},? \d\d?:\d\d|^(?:https?|file):/;

function getKey(line: Line): string {
  return getLineText(line).replace(PAGE_NUMBER, '');
}

function hasDate(line: Line): boolean {
  return scanWrittenDates(getLineText(line)).length > 0;
}

/** The outermost lines, when blank space separates them from the rest. `lines` run inwards. */
function listMarginLines(lines: readonly Line[]): Line[] {
  const lastIndex = lines.slice(0, MARGIN_LINE_COUNT).findIndex((line, index) => {
    const next = lines[index + 1];
    return !next || Math.abs(next.top - line.top) > 1.8 * getHeight(line);
  });
  const isStamp = lines[0] !== undefined && PRINT_STAMP.test(getLineText(lines[0]));
  return lines.slice(0, Math.max(lastIndex + 1, Number(isStamp)));
}

/** The lines that number the pages as "2/9", if most pages have one. */
function listPageFractionLines(outerLines: readonly Line[][]): Line[] {
  const lines = outerLines.flatMap((pageLines, index) =>
    pageLines.filter(({ segments }) =>
      segments.some(({ text }) => text === `${index + 1}/${outerLines.length}`),
    ),
  );
  return lines.length >= Math.max(2, outerLines.length / 2) ? lines : [];
}

/** Removes page numbers, and headers and footers that repeat on most pages. */
export function removeRunningLines(pages: readonly Line[][]): Line[][] {
  const marginLines = new Set(
    pages.flatMap((lines) => [...listMarginLines(lines), ...listMarginLines([...lines].reverse())]),
  );
  const minRepeatCount = Math.max(2, pages.length / 3);
  const outerLines = pages.map((lines) => [
    ...new Set([...lines.slice(0, MARGIN_LINE_COUNT), ...lines.slice(-MARGIN_LINE_COUNT)]),
  ]);
  const runningLines = new Set([
    ...[...groupBy([...marginLines], getKey)].flatMap(([key, lines]) =>
      key === '' || lines.length >= minRepeatCount ? lines : [],
    ),
    // A dated header can nearly touch the body text.
    ...[...groupBy(outerLines.flat().filter(hasDate), getLineText).values()].flatMap((lines) =>
      lines.length >= MIN_DATED_REPEAT_COUNT ? lines : [],
    ),
    ...listPageFractionLines(outerLines),
  ]);
  return pages.map((lines) => lines.filter((line) => !runningLines.has(line)));
}
