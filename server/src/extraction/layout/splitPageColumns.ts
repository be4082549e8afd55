import { countWhere, findMaxBy, splitRuns } from '../collections.ts';
import { type Box, containsX, getBounds, getWidth, type Line, PAGE_WIDTH } from './geometry.ts';

const GUTTER_POSITIONS = Array.from({ length: 57 }, (_, index) => PAGE_WIDTH / 4 + index * 8);
const MIN_PROSE_LINE_COUNT = 3;
const MIN_PROSE_LENGTH = 25;
const MIN_PROSE_SHARE = 0.35;
const MAX_CROSSING_RULE_COUNT = 2;

function cropLines(lines: readonly Line[], minX: number, maxX: number): Line[] {
  return lines.flatMap((line) => {
    const segments = line.segments.filter(({ left }) => left >= minX && left < maxX);
    return segments.length > 0 ? [{ ...line, ...getBounds(segments), segments }] : [];
  });
}

function hasProseLength({ text }: { text: string }): boolean {
  return text.length >= MIN_PROSE_LENGTH;
}

/** Running text fills its column, which the cells on one side of a table's gutter do not. */
function isProseColumn(lines: readonly Line[]): boolean {
  const width = getWidth(getBounds(lines));
  const proseCount = countWhere(lines, ({ segments }) =>
    segments.some((segment) => getWidth(segment) > 0.8 * width && hasProseLength(segment)),
  );
  return proseCount >= Math.max(MIN_PROSE_LINE_COUNT, MIN_PROSE_SHARE * lines.length);
}

function findLongestClearRun(lines: readonly Line[], x: number): Line[] {
  const isCrossing = (line: Line): boolean => line.segments.some((box) => containsX(box, x));
  const runs = splitRuns(lines, (line, previous) => isCrossing(line) || isCrossing(previous));
  return findMaxBy(runs, (run) => run.length) ?? [];
}

/** Splits a page into flows in reading order: above two columns, left, right, and below them. */
export function splitPageColumns(lines: Line[], horizontalRules: readonly Box[]): Line[][] {
  const proseSegments = lines.flatMap(({ segments }) => segments.filter(hasProseLength));
  const splits = GUTTER_POSITIONS.flatMap((x) => {
    if (countWhere(proseSegments, ({ left }) => left >= x) < MIN_PROSE_LINE_COUNT) return [];
    const run = findLongestClearRun(lines, x);
    const columns = [cropLines(run, -Infinity, x), cropLines(run, x, Infinity)];
    if (!columns.every(isProseColumn)) return [];
    const { top, bottom } = getBounds(run);
    const crossingCount = countWhere(
      horizontalRules,
      (rule) => containsX(rule, x) && rule.top > top && rule.top < bottom,
    );
    return crossingCount > MAX_CROSSING_RULE_COUNT ? [] : [{ run, columns }];
  });
  const split = findMaxBy(splits, ({ run }) => run.length);
  if (!split) return [lines];
  const startIndex = lines.findIndex((line) => line === split.run[0]);
  return [lines.slice(0, startIndex), ...split.columns, lines.slice(startIndex + split.run.length)];
}
