import { findMaxBy, groupBy } from '../collections.ts';
import {
  countCoverage,
  type Extent,
  getBounds,
  getCenterX,
  getWidth,
  type Line,
  PAGE_WIDTH,
  type TextBox,
} from './geometry.ts';

/** `fragments` has the column's text on each line of the table, or null where there is none. */
export type Column = Extent & { fragments: (TextBox | null)[] };

/** Merged cells may cross a boundary, up to this share of the lines that it divides. */
const MAX_CROSSING_RATIO = 0.34;
const EMPTY_CELL = /^(?:-|n\/a|none)$/i;
const POSITIONS = Array.from({ length: PAGE_WIDTH }, (_, x) => x);

function listGaps({ segments }: Line): Extent[] {
  return segments
    .slice(1)
    .map((segment, index) => ({ left: segments[index]?.right ?? 0, right: segment.left }));
}

function findBoundaries(lines: readonly Line[]): number[] {
  const gaps = lines.flatMap(listGaps).sort((first, second) => getWidth(first) - getWidth(second));
  const textCounts = countCoverage(lines.flatMap(({ segments }) => segments));
  const gapCounts = countCoverage(gaps);
  const boundaries = new Set(POSITIONS.filter((x) => !textCounts[x] && textCounts[x + 1]));
  for (const { left, right } of gaps) {
    const positions = POSITIONS.slice(Math.max(0, Math.ceil(left)), Math.max(0, Math.ceil(right)));
    if (positions.some((x) => boundaries.has(x))) continue;
    const x = findMaxBy(positions.reverse(), (position) => -(textCounts[position] ?? 0));
    if (x !== undefined && (textCounts[x] ?? 0) <= MAX_CROSSING_RATIO * (gapCounts[x] ?? 0)) {
      boundaries.add(x);
    }
  }
  return [...boundaries].sort((first, second) => first - second);
}

/**
 * Finds columns from the vertical strips of blank space. A merged cell joins its first column.
 * Headers are assigned word by word, because wide ones nearly touch.
 */
export function findTableColumns(lines: readonly Line[], headerLineCount: number): Column[] {
  const boundaries = [...findBoundaries(lines), Infinity];
  const segmentsByLine = lines.map(({ segments }, index): Map<number | undefined, TextBox[]> =>
    index < headerLineCount
      ? groupBy(
          segments.flatMap(({ words }) => words),
          (word) => boundaries.find((x) => getCenterX(word) < x),
        )
      : groupBy(
          segments.filter(({ text }) => !EMPTY_CELL.test(text)),
          ({ left }) => boundaries.find((x) => left < x),
        ),
  );
  return boundaries.flatMap((boundary) => {
    const fragments = segmentsByLine.map((groups) => {
      const segments = groups.get(boundary);
      if (!segments) return null;
      return { ...getBounds(segments), text: segments.map(({ text }) => text).join(' ') };
    });
    const { left, right } = getBounds(fragments.filter((fragment) => fragment !== null));
    return left < right ? [{ left, right: Math.min(right, boundary), fragments }] : [];
  });
}
