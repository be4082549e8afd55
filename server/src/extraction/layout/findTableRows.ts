import { countWhere, findMaxBy, splitRuns } from '../collections.ts';
import { type Box, getCenterY, getHeight, type Line } from './geometry.ts';

/** In line heights: the difference in spacing that indicates padding between rows. */
const SPACING_TOLERANCE = 0.25;

function getSpacingAbove(lines: readonly Line[], index: number): number {
  const [previous, line] = [lines[index - 1], lines[index]];
  return previous && line ? getCenterY(line) - getCenterY(previous) : 0;
}

/** The line after the widest spacing between two anchors. A tie goes to `anchor` itself. */
function findWidestSpacing(lines: readonly Line[], previousAnchor: number, anchor: number): number {
  const anchorLine = lines[anchor];
  const bias = anchorLine ? SPACING_TOLERANCE * getHeight(anchorLine) : 0;
  const indexes = Array.from({ length: anchor - previousAnchor }, (_, offset) => anchor - offset);
  const getScore = (index: number): number =>
    getSpacingAbove(lines, index) + (index === anchor ? bias : 0);
  return findMaxBy(indexes, getScore) ?? anchor;
}

function findRuledStarts(lines: readonly Line[], rules: readonly Box[]): number[] {
  const ruleHeights = rules.map(getCenterY);
  return lines.flatMap((line, index) => {
    const previous = lines[index - 1];
    const isBelowRule =
      !previous || ruleHeights.some((y) => getCenterY(previous) < y && y < getCenterY(line));
    return isBelowRule ? [index] : [];
  });
}

/**
 * Groups line indexes into rows. A rule always starts a row. Between rules, each of `anchors` (the
 * lines that hold a row's key, such as its date) has a row, which starts at the anchor if cells
 * are aligned to the top, and at the widest spacing if they are centred.
 */
export function findTableRows(
  lines: readonly Line[],
  anchors: readonly number[],
  rules: readonly Box[],
): number[][] {
  const indexes = lines.map((_, index) => index);
  const anchorSet = new Set(anchors);
  const starts = new Set(findRuledStarts(lines, rules));
  const boundaries = splitRuns(indexes, (index) => starts.has(index)).flatMap((band) => {
    const bandAnchors = band.filter((index) => anchorSet.has(index));
    return bandAnchors.slice(1).map((anchor, position) => {
      const previousAnchor = bandAnchors[position] ?? 0;
      const widest = findWidestSpacing(lines, previousAnchor, anchor);
      // Centred cells extend below their anchor as well as above it.
      const isOffset = widest < anchor && widest - previousAnchor > (anchor - widest) / 2;
      return { anchor, widest, isOffset, isWrapped: anchor - previousAnchor > 1 };
    });
  });
  const offsetCount = countWhere(boundaries, ({ isOffset }) => isOffset);
  const isCentered = offsetCount > 0.35 * countWhere(boundaries, ({ isWrapped }) => isWrapped);
  for (const { anchor, widest } of boundaries) starts.add(isCentered ? widest : anchor);
  return splitRuns(indexes, (index) => starts.has(index));
}
