import type { Size } from '../geometry.ts';

/** One byte for each pixel, row by row: luminance, ink density or a mask. */
export type Raster = Size & { pixels: Uint8Array };

/** A Letter page at about 230 dpi. Window sizes in this directory assume this scale. */
export const WORKING_PIXEL_COUNT = 5_000_000;

export function createRaster({ width, height }: Size): Raster {
  return { width, height, pixels: new Uint8Array(width * height) };
}

export function invertRaster(raster: Raster): Raster {
  // Four pixels at a time.
  const words = new Int32Array(Math.ceil(raster.pixels.length / 4));
  const pixels = new Uint8Array(words.buffer, 0, raster.pixels.length);
  pixels.set(raster.pixels);
  for (let index = 0; index < words.length; index += 1) words[index] = ~(words[index] ?? 0);
  return { ...raster, pixels };
}

/** Keeps every `step`th pixel of every `step`th row. */
export function subsampleRaster({ width, height, pixels }: Raster, step: number): Raster {
  const result = createRaster({ width: Math.ceil(width / step), height: Math.ceil(height / step) });
  let index = 0;
  for (let y = 0; y < height; y += step) {
    for (let x = 0; x < width; x += step) result.pixels[index++] = pixels[y * width + x] ?? 0;
  }
  return result;
}

/** Returns one pixel for each square tile: the quantile of the tile's values at `fraction`. */
export function computeTileQuantiles(raster: Raster, tileSize: number, fraction: number): Raster {
  const { width, height, pixels } = raster;
  const tiles = subsampleRaster(raster, tileSize);
  const histogram = new Uint32Array(256);
  for (let index = 0; index < tiles.pixels.length; index += 1) {
    const left = (index % tiles.width) * tileSize;
    const top = Math.floor(index / tiles.width) * tileSize;
    const right = Math.min(width, left + tileSize);
    histogram.fill(0);
    for (let y = top; y < Math.min(height, top + tileSize); y += 2) {
      for (let x = left; x < right; x += 2) {
        const value = pixels[y * width + x] ?? 0;
        histogram[value] = (histogram[value] ?? 0) + 1;
      }
    }
    tiles.pixels[index] = getHistogramQuantile(histogram, fraction);
  }
  return tiles;
}

function getHistogramQuantile(histogram: Uint32Array, fraction: number): number {
  let total = 0;
  for (const count of histogram) total += count;
  let value = 0;
  for (let sum = histogram[0] ?? 0; sum < total * fraction; sum += histogram[value] ?? 0)
    value += 1;
  return value;
}

/** Returns 0 for no values. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}
