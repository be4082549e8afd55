import { invertRaster, type Raster } from './raster.ts';

/** Branch-free, because comparisons of noisy pixels defeat branch prediction. */
function getMaximum(first: number, second: number): number {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

/** The van Herk running maximum of each row, written transposed. Its cost ignores `radius`. */
function dilateRowsAndTranspose({ width, height, pixels }: Raster, radius: number): Raster {
  const windowSize = 2 * radius + 1;
  const paddedWidth = Math.ceil((width + 2 * radius) / windowSize) * windowSize;
  const row = new Uint8Array(paddedWidth);
  const prefixMaxima = new Uint8Array(paddedWidth);
  const suffixMaxima = new Uint8Array(paddedWidth);
  const result = new Uint8Array(pixels.length);

  for (let y = 0; y < height; y += 1) {
    row.set(pixels.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < paddedWidth; start += windowSize) {
      let prefixMaximum = 0;
      let suffixMaximum = 0;
      for (
        let x = start, mirroredX = start + windowSize - 1;
        mirroredX >= start;
        x++, mirroredX--
      ) {
        prefixMaxima[x] = prefixMaximum = getMaximum(prefixMaximum, row[x] ?? 0);
        suffixMaxima[mirroredX] = suffixMaximum = getMaximum(suffixMaximum, row[mirroredX] ?? 0);
      }
    }
    for (let x = 0; x < width; x += 1) {
      result[x * height + y] = getMaximum(suffixMaxima[x] ?? 0, prefixMaxima[x + 2 * radius] ?? 0);
    }
  }
  return { width: height, height: width, pixels: result };
}

export function dilateRaster(raster: Raster, radius: number): Raster {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(raster, radius), radius);
}

export function erodeRaster(raster: Raster, radius: number): Raster {
  return invertRaster(dilateRaster(invertRaster(raster), radius));
}
