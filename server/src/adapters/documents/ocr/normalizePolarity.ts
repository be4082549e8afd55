import { getHeight, getWidth } from '../geometry.ts';
import { type Component, findComponents, getLongerSide } from './components.ts';
import { dilateRaster, erodeRaster } from './morphology.ts';
import {
  computeTileQuantiles,
  createRaster,
  getQuantile,
  invertRaster,
  type Raster,
  subsampleRaster,
} from './raster.ts';

const SUBSAMPLING_STEP = 3;
// In subsampled pixels.
const TILE_SIZE = 24;
const MIN_PANEL_LENGTH = 40;
const MIN_PANEL_THICKNESS = 7;
const STROKE_RADIUS = 1;
const GLYPH_RADIUS = 6;
const PAPER_SEARCH_TILES = 4;
/** Relative to nearby paper. The lower limit separates a dark panel from a shadow that it touches. */
const PANEL_BRIGHTNESS_LIMITS = [0.38, 0.65];
const MIN_TEXT_CONTRAST = 25;

/** Text is the minority of a tile, so it lies on the far side of the tile's median. */
function hasLightText(image: Raster): boolean {
  const [minima, medians, maxima] = [0.02, 0.5, 0.98].map(
    (fraction) => computeTileQuantiles(image, TILE_SIZE, fraction).pixels,
  );
  let balance = 0;
  medians?.forEach((median, index) => {
    const skew = (maxima?.[index] ?? 0) + (minima?.[index] ?? 0) - 2 * median;
    if (Math.abs(skew) >= MIN_TEXT_CONTRAST) balance += skew;
  });
  return balance > 0;
}

/** Returns the solid areas that are much darker than their surroundings, with their holes filled. */
function findDarkPanels(image: Raster, maxBrightness: number): Component[] {
  const paper = dilateRaster(computeTileQuantiles(image, TILE_SIZE, 0.5), PAPER_SEARCH_TILES);
  const mask = createRaster(image);
  for (let y = 0, index = 0; y < image.height; y += 1) {
    const rowOffset = Math.floor(y / TILE_SIZE) * paper.width;
    for (let x = 0; x < image.width; x += 1, index += 1) {
      const paperLevel = paper.pixels[rowOffset + Math.floor(x / TILE_SIZE)] ?? 0;
      if ((image.pixels[index] ?? 0) < paperLevel * maxBrightness) mask.pixels[index] = 255;
    }
  }
  const cores = erodeRaster(mask, STROKE_RADIUS);
  const panels = erodeRaster(dilateRaster(cores, STROKE_RADIUS + GLYPH_RADIUS), GLYPH_RADIUS);
  return findComponents(panels).filter(
    (panel) =>
      getLongerSide(panel) >= MIN_PANEL_LENGTH &&
      Math.min(getWidth(panel), getHeight(panel)) >= MIN_PANEL_THICKNESS,
  );
}

/** A filled header is uniform apart from its light text. A shadow, a desk or a bold word is not. */
function containsLightText(image: Raster, { runs, pixelCount }: Component): boolean {
  const step = Math.ceil(pixelCount / 5000);
  const values: number[] = [];
  for (const { y, left, right } of runs) {
    for (let x = left + (y % step); x < right; x += step) {
      values.push(image.pixels[y * image.width + x] ?? 0);
    }
  }
  const background = getQuantile(values, 0.6);
  const contrast = getQuantile(values, 0.998) - background;
  const spread = background - getQuantile(values, 0.005);
  return contrast >= 2 * MIN_TEXT_CONTRAST && contrast >= 2 * spread;
}

function invertDarkPanels(image: Raster, maxBrightness: number): void {
  const { width, height, pixels } = image;
  const preview = subsampleRaster(image, SUBSAMPLING_STEP);

  const panels = findDarkPanels(preview, maxBrightness).filter((panel) =>
    containsLightText(preview, panel),
  );
  for (const run of panels.flatMap(({ runs }) => runs)) {
    const right = Math.min(width, run.right * SUBSAMPLING_STEP);
    const bottom = Math.min(height, (run.y + 1) * SUBSAMPLING_STEP);
    for (let y = run.y * SUBSAMPLING_STEP; y < bottom; y += 1) {
      for (let x = run.left * SUBSAMPLING_STEP; x < right; x += 1) {
        pixels[y * width + x] = 255 - (pixels[y * width + x] ?? 0);
      }
    }
  }
}

/** Makes all text dark on light: a dark-mode page as a whole, a filled table header on its own. */
export function normalizePolarity(source: Raster): Raster {
  const isLightOnDark = hasLightText(subsampleRaster(source, SUBSAMPLING_STEP));
  const image = isLightOnDark ? invertRaster(source) : { ...source, pixels: source.pixels.slice() };
  for (const maxBrightness of PANEL_BRIGHTNESS_LIMITS) invertDarkPanels(image, maxBrightness);
  return image;
}
