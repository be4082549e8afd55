import { getHeight, getWidth } from './geometry.ts';
import type { Box, DocumentRule } from './types.ts';

/** In points. Word processors draw a border cell by cell, with a gap at each corner. */
const MAX_GAP = 2.5;
const MAX_OFFSET = 1.2;
const MIN_LENGTH = 8;

const AXES = [
  { orientation: 'horizontal', offset: 'top', start: 'left', end: 'right' },
  { orientation: 'vertical', offset: 'left', start: 'top', end: 'bottom' },
] as const;

/** Returns the centre line of a thin box. */
export function toRule(box: Box): DocumentRule {
  const { left, top, right, bottom } = box;
  const x = (left + right) / 2;
  const y = (top + bottom) / 2;
  return getWidth(box) >= getHeight(box)
    ? { orientation: 'horizontal', left, right, top: y, bottom: y }
    : { orientation: 'vertical', left: x, right: x, top, bottom };
}

/** Joins collinear segments that touch, and drops those too short to be a border. */
export function mergeRules(segments: readonly DocumentRule[]): DocumentRule[] {
  return AXES.flatMap(({ orientation, offset, start, end }) => {
    const lines: { offset: number; segments: DocumentRule[] }[] = [];
    const parallelSegments = segments.filter((segment) => segment.orientation === orientation);
    for (const segment of parallelSegments.sort((a, b) => a[offset] - b[offset])) {
      const line = lines.at(-1);
      if (line && segment[offset] - line.offset <= MAX_OFFSET) line.segments.push(segment);
      else lines.push({ offset: segment[offset], segments: [segment] });
    }

    return lines.flatMap((line) => {
      const rules: DocumentRule[] = [];
      for (const segment of line.segments.sort((a, b) => a[start] - b[start])) {
        const rule = rules.at(-1);
        if (!rule || segment[start] - rule[end] > MAX_GAP) rules.push({ ...segment });
        else rule[end] = Math.max(rule[end], segment[end]);
      }
      return rules.filter((rule) => rule[end] - rule[start] >= MIN_LENGTH);
    });
  });
}
