import { getHeight, getWidth } from '../geometry.ts';
import type { Box } from '../types.ts';
import { type Component, findComponents } from './components.ts';
import { getQuantile } from './raster.ts';
import type { RectifiedPage } from './rectifyPage.ts';

/** Glyphs on one baseline with no wide gap: a line of a column or of a table cell. */
export type TextSegment = Box & { components: Component[]; baseline: number; ascent: number };

type OpenSegment = Box & { components: Component[]; centerY: number; glyphHeight: number };

// In glyph heights.
const MIN_LETTER_HEIGHT = 0.55;
const MAX_LETTER_HEIGHT = 6;
const MAX_WORD_GAP = 1.6;
const MAX_MARK_GAP = 1.2;
const MAX_MARK_OFFSET = 1.15;
const MIN_MARK_PIXEL_COUNT = 5;
/** The weight of each new glyph in a segment's running averages, which follow a curved page. */
const SMOOTHING = 0.25;

function addComponent(segment: OpenSegment, component: Component): void {
  segment.components.push(component);
  segment.left = Math.min(segment.left, component.left);
  segment.top = Math.min(segment.top, component.top);
  segment.right = Math.max(segment.right, component.right);
  segment.bottom = Math.max(segment.bottom, component.bottom);
}

function getOffset(segment: OpenSegment, { top, bottom }: Box): number {
  return Math.abs((top + bottom) / 2 - segment.centerY);
}

function getGap(segment: Box, { left, right }: Box): number {
  return Math.max(0, left - segment.right, segment.left - right);
}

function findNearestSegment(segments: OpenSegment[], box: Box): OpenSegment | undefined {
  const getDistance = (segment: OpenSegment): number =>
    getOffset(segment, box) + getGap(segment, box) / 2;
  return segments.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** `letters` are ordered from left to right. */
function groupLetters(letters: readonly Component[]): OpenSegment[] {
  const segments: OpenSegment[] = [];
  for (const letter of letters) {
    const { left, top, right, bottom } = letter;
    const [centerY, glyphHeight] = [(top + bottom) / 2, bottom - top];
    const candidates = segments.filter(
      (segment) =>
        left - segment.right <= MAX_WORD_GAP * segment.glyphHeight &&
        getOffset(segment, letter) <= 0.6 * Math.max(glyphHeight, segment.glyphHeight),
    );
    const segment = findNearestSegment(candidates, letter);
    if (segment) {
      addComponent(segment, letter);
      segment.centerY += (centerY - segment.centerY) * SMOOTHING;
      segment.glyphHeight += (glyphHeight - segment.glyphHeight) * SMOOTHING;
    } else {
      segments.push({ left, top, right, bottom, components: [letter], centerY, glyphHeight });
    }
  }
  return segments;
}

function measureSegment(segment: OpenSegment): OpenSegment & TextSegment {
  const getLetterQuantile = (getValue: (letter: Box) => number, fraction: number): number =>
    getQuantile(segment.components.map(getValue), fraction);
  const baseline = getLetterQuantile(({ bottom }) => bottom, 0.4);
  const ascent = baseline - getLetterQuantile(({ top }) => top, 0.1);
  const glyphHeight = getLetterQuantile(getHeight, 0.5);
  return { ...segment, baseline, ascent, glyphHeight, centerY: baseline - ascent / 2 };
}

/** Groups ink into segments. Specks far from any letter, and pictures, belong to none. */
export function findTextSegments({ ink, glyphHeight }: RectifiedPage): TextSegment[] {
  const components = findComponents(ink)
    .filter((component) => getHeight(component) <= MAX_LETTER_HEIGHT * glyphHeight)
    .filter(({ pixelCount }) => pixelCount >= MIN_MARK_PIXEL_COUNT)
    .sort((first, second) => first.left - second.left);
  const isLetter = (box: Box): boolean => getHeight(box) >= MIN_LETTER_HEIGHT * glyphHeight;
  const segments = groupLetters(components.filter(isLetter)).map(measureSegment);

  // Dots, commas, quotes and dashes.
  for (const mark of components) {
    if (isLetter(mark) || getWidth(mark) > 3 * glyphHeight) continue;
    const candidates = segments.filter(
      (segment) =>
        getOffset(segment, mark) <= MAX_MARK_OFFSET * segment.glyphHeight &&
        getGap(segment, mark) <= MAX_MARK_GAP * segment.glyphHeight,
    );
    const segment = findNearestSegment(candidates, mark);
    if (segment) addComponent(segment, mark);
  }
  return segments;
}
