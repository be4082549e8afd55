import { groupBy } from '../collections.ts';
import { getHeight, getLineText, type Line } from './geometry.ts';

const MARGIN_LINE_COUNT = 2;
const PAGE_NUMBER = /\bpage \d+(?: of \d+)?|^-? ?\d+(?: ?(?:of|\/) ?\d+| -)?$|\t\d+(?:\/\d+)?$/i;
/** A browser prints the time and the address in the margins, where body text can nearly touch them. */
const PRINT_STAMP = /^[\d/.-]{6,10},? \d\d?:\d\d|^(?:https?|file):/;

function getKey(line: Line): string {
  return getLineText(line).replace(PAGE_NUMBER, '');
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

/** Removes page numbers, and headers and footers that repeat on most pages. */
export function removeRunningLines(pages: readonly Line[][]): Line[][] {
  const marginLines = new Set(
    pages.flatMap((lines) => [...listMarginLines(lines), ...listMarginLines([...lines].reverse())]),
  );
  const minRepeatCount = Math.max(2, pages.length / 3);
  const runningLines = new Set(
    [...groupBy([...marginLines], getKey)].flatMap(([key, lines]) =>
      key === '' || lines.length >= minRepeatCount ? lines : [],
    ),
  );
  return pages.map((lines) => lines.filter((line) => !runningLines.has(line)));
}
