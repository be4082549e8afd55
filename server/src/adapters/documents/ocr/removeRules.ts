import { getArea, getHeight, getWidth } from '../geometry.ts';
import { toRule } from '../rules.ts';
import type { DocumentRule } from '../types.ts';
import {
  type Component,
  findComponents,
  getLongerSide,
  INK_THRESHOLD,
  visitDilatedRuns,
} from './components.ts';
import { createRaster, type Raster } from './raster.ts';
import type { RectifiedPage } from './rectifyPage.ts';

// In glyph heights.
const MIN_HORIZONTAL_LENGTH = 3;
const MIN_VERTICAL_LENGTH = 2.4;
const MAX_LINE_ART_DENSITY = 0.2;
const MIN_LINE_ASPECT_RATIO = 12;
/** A hairline fades below the ink threshold here and there. */
const RULE_THRESHOLD = INK_THRESHOLD / 2;

/** Tells grids and lines from the letters of a large heading, whose strokes are as long. */
function isLineArt(component: Component, glyphHeight: number): boolean {
  const length = getLongerSide(component);
  if (length < MIN_VERTICAL_LENGTH * glyphHeight) return false;
  return (
    length > 6 * glyphHeight ||
    component.pixelCount < MAX_LINE_ART_DENSITY * getArea(component) ||
    length > MIN_LINE_ASPECT_RATIO * Math.min(getWidth(component), getHeight(component))
  );
}

/** Returns the straight strokes through `lineArt`. `stride` is 1 for rows, the width for columns. */
function findStrokes(
  ink: Raster,
  lineArt: readonly Component[],
  { stride, minLength }: { stride: number; minLength: number },
): Component[] {
  const mask = createRaster(ink);
  for (const { y, left, right } of lineArt.flatMap(({ runs }) => runs)) {
    for (let index = y * ink.width + left; index < y * ink.width + right; index += 1) {
      if (mask.pixels[index]) continue;
      let first = index;
      let last = index;
      while ((ink.pixels[first - stride] ?? 0) >= RULE_THRESHOLD) first -= stride;
      while ((ink.pixels[last + stride] ?? 0) >= RULE_THRESHOLD) last += stride;
      // 1 marks a pixel as visited without making it foreground.
      const value = (last - first) / stride >= minLength ? 255 : 1;
      for (let current = first; current <= last; current += stride) mask.pixels[current] = value;
    }
  }
  return findComponents(mask);
}

/** Erases table borders and underlines from `page.ink`, where they break OCR, and returns them. */
export function removeRules({ ink, glyphHeight }: RectifiedPage): DocumentRule[] {
  const lineArt = findComponents(ink).filter((component) => isLineArt(component, glyphHeight));
  if (lineArt.length === 0) return [];
  const strokes = [
    ...findStrokes(ink, lineArt, { stride: 1, minLength: MIN_HORIZONTAL_LENGTH * glyphHeight }),
    ...findStrokes(ink, lineArt, {
      stride: ink.width,
      minLength: MIN_VERTICAL_LENGTH * glyphHeight,
    }),
  ];
  for (const { runs } of strokes) {
    visitDilatedRuns(runs, { raster: ink, margin: 1 }, (y, left, right) => {
      ink.pixels.fill(0, y * ink.width + left, y * ink.width + right);
    });
  }
  return strokes.map(toRule);
}
