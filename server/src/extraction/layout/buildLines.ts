import { getMedian, splitRuns } from '../collections.ts';
import {
  type Box,
  getBounds,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  type Line,
  type TextBox,
} from './geometry.ts';
import { isListMarker } from './listMarkers.ts';
import { normalizeSegment } from './normalizeText.ts';

/** In character widths: above a justified space, and below the padding between two cells. */
const MIN_SEGMENT_GAP = 1.7;
/** In word heights. A vertically centred cell is offset by more than this. */
const MAX_CENTER_OFFSET = 0.45;
// In heights of the previous word.
const MAX_SUPERSCRIPT_HEIGHT = 0.85;
const MIN_SUPERSCRIPT_OFFSET = 0.25;

function groupByHeight(words: readonly TextBox[]): TextBox[][] {
  const medianHeight = getMedian(words.map(getHeight));
  const sorted = [...words].sort((first, second) => getCenterY(first) - getCenterY(second));
  return splitRuns(sorted, (word, previous, run) => {
    const middle = run[run.length >> 1] ?? previous;
    const height = Math.max(medianHeight, Math.min(getHeight(word), getHeight(middle)));
    return getCenterY(word) - getCenterY(middle) > MAX_CENTER_OFFSET * height;
  });
}

/** A small raised number directly after a word, which would read as part of a name or a date. */
function isFootnoteMark(word: TextBox, previous: TextBox | undefined): boolean {
  if (!previous || !/^\d\d?$/.test(word.text)) return false;
  const height = getHeight(previous);
  return (
    getHeight(word) < MAX_SUPERSCRIPT_HEIGHT * height &&
    previous.bottom - word.bottom > MIN_SUPERSCRIPT_OFFSET * height &&
    word.left - previous.right < MIN_SUPERSCRIPT_OFFSET * height
  );
}

function buildLine(group: TextBox[], verticalRules: readonly Box[], isOcr: boolean): Line {
  const words = group
    .sort((first, second) => first.left - second.left)
    // An OCR box fits its glyphs, so any digit after a descender would look raised.
    .filter((word, index) => isOcr || !isFootnoteMark(word, group[index - 1]));
  const bounds = getBounds(words);
  const centerY = getCenterY(bounds);
  const charWidth = getMedian(words.map((word) => getWidth(word) / word.text.length));
  const borders = verticalRules
    .filter(({ top, bottom }) => top < centerY && centerY < bottom)
    .map(getCenterX);
  const runs = splitRuns(words, (word, previous, run) => {
    if (borders.some((x) => getCenterX(previous) < x && x < getCenterX(word))) return true;
    const gap = (word.left - previous.right) / charWidth;
    const followsMarker = run.length === 1 && isListMarker(previous.text);
    return gap > MIN_SEGMENT_GAP * (followsMarker ? 3 : 1);
  });
  const segments = runs.map((run) => ({
    ...getBounds(run),
    words: run,
    text: normalizeSegment(run.map(({ text }) => text).join(' '), isOcr),
  }));
  return { ...bounds, segments, charWidth };
}

/** Groups a page's words into lines, from top to bottom. */
export function buildLines(
  words: readonly TextBox[],
  verticalRules: readonly Box[],
  isOcr: boolean,
): Line[] {
  return groupByHeight(words).map((group) => buildLine(group, verticalRules, isOcr));
}
