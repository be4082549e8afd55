import { dilateRaster, erodeRaster } from './morphology.ts';
import {
  computeTileQuantiles,
  createRaster,
  getQuantile,
  type Raster,
  subsampleRaster,
} from './raster.ts';

const SUBSAMPLING_STEP = 2;
/** In subsampled pixels. A dark area over twice as wide is background: shadow, shading or desk. */
const MAX_STROKE_RADIUS = 5;
const TILE_SIZE = 32;
/** Relative to lit paper. Keeps faint detail in nearly black areas from becoming a large ratio. */
const MIN_BACKGROUND_SHARE = 0.5;
// Multiples of a tile's lower quartile. Noise and texture peak at about 3, and print far higher.
const NOISE_FLOOR_RATIO = 2;
const MIN_PRINT_RATIO = 4.5;
/** Above 255, so that stems saturate and hairlines stay connected. */
const PRINT_DENSITY = 310;
const MIN_INK_LEVEL = 60;

/** Returns each pixel's darkness relative to its background, which cancels the illumination. */
function computeDarkness(image: Raster): Raster {
  const envelope = dilateRaster(subsampleRaster(image, SUBSAMPLING_STEP), MAX_STROKE_RADIUS);
  // The extra pixel keeps the dark side of a paper's edge from becoming a line.
  const background = erodeRaster(envelope, MAX_STROKE_RADIUS + 1);
  const paperLevel = getQuantile(subsampleRaster(background, TILE_SIZE).pixels, 0.95);
  const minLevel = Math.ceil(paperLevel * MIN_BACKGROUND_SHARE) + 1;
  const { width, height, pixels } = image;
  const darkness = createRaster(image);
  for (let y = 0, index = 0; y < height; y += 1) {
    const rowOffset = Math.floor(y / SUBSAMPLING_STEP) * background.width;
    for (let x = 0; x < width; x += 1, index += 1) {
      const level = background.pixels[rowOffset + ((x / SUBSAMPLING_STEP) | 0)] ?? 0;
      const difference = Math.max(0, level - (pixels[index] ?? 0));
      darkness.pixels[index] = (255 * difference) / Math.max(level, minLevel);
    }
  }
  return darkness;
}

/** Converts dark text under any lighting to ink density: 0 for paper and desk, 255 for print. */
export function extractInk(image: Raster): Raster {
  const ink = computeDarkness(image);
  const noise = dilateRaster(computeTileQuantiles(ink, TILE_SIZE, 0.25), 1);
  const peaks = dilateRaster(computeTileQuantiles(ink, TILE_SIZE, 0.98), 1).pixels;
  // Grey or blurred text is amplified, but not print that shows through from the reverse side.
  const inkPeaks = peaks.filter((peak) => peak >= MIN_INK_LEVEL);
  const minPeak = Math.max(MIN_INK_LEVEL, 0.6 * getQuantile(inkPeaks, 0.9));

  const { width, height, pixels } = ink;
  for (let y = 0; y < height; y += 1) {
    for (let left = 0; left < width; left += TILE_SIZE) {
      const tileIndex = Math.floor(y / TILE_SIZE) * noise.width + left / TILE_SIZE;
      const noiseLevel = noise.pixels[tileIndex] ?? 0;
      const peak = peaks[tileIndex] ?? 0;
      const hasPrint = peak >= noiseLevel * MIN_PRINT_RATIO;
      const noiseFloor = noiseLevel * (hasPrint ? NOISE_FLOOR_RATIO : MIN_PRINT_RATIO);
      const gain = PRINT_DENSITY / Math.max(minPeak, peak - noiseLevel);
      const end = y * width + Math.min(width, left + TILE_SIZE);
      for (let index = y * width + left; index < end; index += 1) {
        const value = pixels[index] ?? 0;
        pixels[index] = value <= noiseFloor ? 0 : Math.min(255, (value - noiseLevel) * gain);
      }
    }
  }
  return ink;
}
