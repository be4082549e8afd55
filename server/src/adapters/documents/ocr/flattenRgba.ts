import type { Size } from '../geometry.ts';
import { createRaster, type Raster } from './raster.ts';

/** Converts to grey on white, or on black when the pixels hold nothing but light text. */
export function flattenRgba(rgba: Uint8Array, size: Size): Raster {
  const image = createRaster(size);
  const { pixels } = image;
  let alphaSum = 0;
  let luminanceSum = 0;
  for (let index = 0, offset = 0; index < pixels.length; index += 1, offset += 4) {
    const luminance =
      (77 * (rgba[offset] ?? 0) + 150 * (rgba[offset + 1] ?? 0) + 29 * (rgba[offset + 2] ?? 0)) >>
      8;
    const alpha = rgba[offset + 3] ?? 0;
    pixels[index] = luminance;
    alphaSum += alpha;
    luminanceSum += luminance * alpha;
  }

  const isMostlyTransparent = alphaSum / pixels.length < 64;
  const background = isMostlyTransparent && luminanceSum / alphaSum > 160 ? 0 : 255;
  for (let index = 0; index < pixels.length; index += 1) {
    const opacity = (rgba[4 * index + 3] ?? 0) / 255;
    pixels[index] = background + ((pixels[index] ?? 0) - background) * opacity;
  }
  return image;
}
