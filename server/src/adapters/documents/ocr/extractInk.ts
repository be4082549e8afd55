import { dilateRaster, erodeRaster } from './morphology.ts';
import { computeTileQuantiles, createRaster, getQuantile, type Raster } from './raster.ts';

/** In pixels. Anything dark and wider than twice this is background: a shadow, shading or a desk. */
const MAX_STROKE_RADIUS = 11;
const TILE_SIZE = 32;
/** Keeps sensor noise in nearly black areas from becoming a large ratio. */
const MIN_BACKGROUND_LEVEL = 48;
/** Noise and texture peak at about three times their lower quartile. */
const NOISE_PEAK_RATIO = 3;
const MIN_INK_LEVEL = 60;

/** Returns each pixel's darkness relative to its background, which cancels the illumination. */
function computeDarkness(image: Raster): Raster {
  const background = erodeRaster(dilateRaster(image, MAX_STROKE_RADIUS), MAX_STROKE_RADIUS).pixels;
  const darkness = createRaster(image);
  for (let index = 0; index < background.length; index += 1) {
    const level = background[index] ?? 0;
    const difference = level - (image.pixels[index] ?? 0);
    darkness.pixels[index] = (255 * difference) / Math.max(level, MIN_BACKGROUND_LEVEL);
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
  const minPeak = Math.max(MIN_INK_LEVEL, 0.6 * getQuantile(inkPeaks, 0.75));

  const { width, height, pixels } = ink;
  for (let y = 0; y < height; y += 1) {
    for (let left = 0; left < width; left += TILE_SIZE) {
      const tileIndex = Math.floor(y / TILE_SIZE) * noise.width + left / TILE_SIZE;
      const noiseLevel = noise.pixels[tileIndex] ?? 0;
      const gain = 255 / Math.max(minPeak, (peaks[tileIndex] ?? 0) - noiseLevel);
      const end = y * width + Math.min(width, left + TILE_SIZE);
      for (let index = y * width + left; index < end; index += 1) {
        const value = pixels[index] ?? 0;
        const isNoise = value <= noiseLevel * NOISE_PEAK_RATIO;
        pixels[index] = isNoise ? 0 : Math.min(255, (value - noiseLevel) * gain);
      }
    }
  }
  return ink;
}
