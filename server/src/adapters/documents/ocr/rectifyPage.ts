import {
  expandBox,
  getBoundingBox,
  getHeight,
  getWidth,
  intersectBoxes,
  listCorners,
  type Point,
  toBox,
} from '../geometry.ts';
import { findCoarseRotation, findColumnAlignment, findRowAlignment } from './alignment.ts';
import { type Component, findComponents, getLongerSide } from './components.ts';
import {
  composeHomographies,
  createViewTransform,
  type Homography,
  projectPoint,
  warpRaster,
} from './homography.ts';
import { getQuantile, type Raster, WORKING_PIXEL_COUNT } from './raster.ts';

/** Text that is level, but possibly upside down. `glyphHeight` is the median, in pixels. */
export type RectifiedPage = { ink: Raster; glyphHeight: number };

const TARGET_GLYPH_HEIGHT = 20;
const MIN_GLYPH_SIZE = 7;
const MIN_GLYPH_PIXEL_COUNT = 16;
const MIN_GLYPH_COUNT = 4;
const MAX_SAMPLE_COUNT = 5000;
const MAX_PIXEL_COUNT = 2.5 * WORKING_PIXEL_COUNT;
/** With fewer line ends, some transformation aligns them by chance. */
const MIN_EDGE_COUNT = 16;
/** In glyph sizes. */
const MIN_COLUMN_GAP = 2.5;

function sampleEvenly<Item>(items: readonly Item[]): Item[] {
  const step = Math.ceil(items.length / MAX_SAMPLE_COUNT);
  return items.filter((_, index) => index % step === 0);
}

function listOutlinePoints({ runs }: Component): Point[] {
  const points: Point[] = [];
  for (const { y, left, right } of runs) points.push({ x: left, y }, { x: right, y: y + 1 });
  return points;
}

function findGlyphs(candidates: readonly Component[]): { glyphs: Component[]; glyphSize: number } {
  const glyphSize = getQuantile(candidates.map(getLongerSide), 0.5);
  const glyphs = candidates.filter((component) => {
    const relativeSize = getLongerSide(component) / glyphSize;
    return relativeSize >= 0.5 && relativeSize <= 5;
  });
  return { glyphs: sampleEvenly(glyphs), glyphSize };
}

function projectPoints(homography: Homography, points: readonly Point[]): Point[] {
  return points.map((point) => projectPoint(homography, point));
}

/** Returns both ends of each level line or cell, since the page can still be upside down. */
function findLineEnds(outlines: readonly Point[][]): Point[] {
  const lines: { start: Point; end: Point }[] = [];
  for (const box of outlines.map(getBoundingBox).sort((a, b) => a.left - b.left)) {
    const y = (box.top + box.bottom) / 2;
    const line = lines.findLast(
      ({ end }) => box.left - end.x < MIN_COLUMN_GAP && Math.abs(end.y - y) < 0.7,
    );
    if (line) line.end = { x: box.right, y };
    else lines.push({ start: { x: box.left, y }, end: { x: box.right, y } });
  }
  return lines.flatMap(({ start, end }) => (end.x - start.x > 2 ? [start, end] : []));
}

/** Rejects a perspective whose horizon comes near the image, where the scale grows without bound. */
function isBounded([, , [g, h, i]]: Homography, corners: readonly Point[]): boolean {
  return corners.every(({ x, y }) => g * x + h * y + i > 0.55);
}

/** Removes rotation and perspective, and scales text for OCR. Returns null if there is no text. */
export function rectifyPage(ink: Raster): RectifiedPage | null {
  const components = findComponents(ink).filter(
    (component) =>
      component.pixelCount >= MIN_GLYPH_PIXEL_COUNT && getLongerSide(component) >= MIN_GLYPH_SIZE,
  );
  const { glyphs, glyphSize } = findGlyphs(components);
  if (glyphs.length < MIN_GLYPH_COUNT) return null;
  const corners = listCorners(toBox(ink));
  const outlines = glyphs.map(listOutlinePoints);
  const centers = glyphs.map((box) => ({
    x: (box.left + box.right) / 2,
    y: (box.top + box.bottom) / 2,
  }));
  const getMedian = (axis: keyof Point): number =>
    getQuantile(
      centers.map((center) => center[axis]),
      0.5,
    );

  let homography = createViewTransform({ x: getMedian('x'), y: getMedian('y') }, 1 / glyphSize);
  const applyHomography = (points: readonly Point[]): Point[] => projectPoints(homography, points);
  function appendStep(step: Homography): void {
    const candidate = composeHomographies(homography, step);
    if (isBounded(candidate, corners)) homography = candidate;
  }
  appendStep(findCoarseRotation(applyHomography(centers)));
  appendStep(findRowAlignment(applyHomography(sampleEvenly(outlines.flat()))));
  const lineEnds = findLineEnds(outlines.map(applyHomography));
  if (lineEnds.length >= MIN_EDGE_COUNT) appendStep(findColumnAlignment(lineEnds));

  const heights = outlines.map((outline) => getHeight(getBoundingBox(applyHomography(outline))));
  const glyphHeight = getQuantile(heights, 0.5);
  const bounds = getBoundingBox(applyHomography(corners));
  const [width, height] = [getWidth(bounds), getHeight(bounds)];
  const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  const scale = Math.min(TARGET_GLYPH_HEIGHT / glyphHeight, maxScale);
  appendStep(createViewTransform({ x: bounds.left, y: bounds.top }, scale));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const inkBox = getBoundingBox(applyHomography(components.flatMap(listCorners)));
  const region = intersectBoxes(expandBox(inkBox, TARGET_GLYPH_HEIGHT), toBox(size));
  return { ink: warpRaster(ink, homography, { size, region }), glyphHeight: glyphHeight * scale };
}
