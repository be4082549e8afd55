import sharp from 'sharp';

import { DocumentRefusal } from './documentRefusal.ts';
import type { Size } from './geometry.ts';
import { flattenRgba } from './ocr/flattenRgba.ts';
import { type Raster, WORKING_PIXEL_COUNT } from './ocr/raster.ts';
import type { OpenDocument } from './types.ts';

const MAX_ENLARGEMENT = 2.5;

// Each image is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

function throwCorruptError(): never {
  throw new DocumentRefusal('corrupt', 'file: is a truncated or invalid image.');
}

async function decodePhoto(content: Uint8Array, size: Size, hasAlpha: boolean): Promise<Raster> {
  const fittingScale = Math.sqrt(WORKING_PIXEL_COUNT / (size.width * size.height));
  const scale = Math.min(MAX_ENLARGEMENT, fittingScale);
  const [width, height] = [Math.ceil(size.width * scale), Math.ceil(size.height * scale)];
  // The default also fails on the warnings that some phones' valid JPEG files cause.
  const data = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(width, height, { fit: 'fill' })
    .toColourspace(hasAlpha ? 'srgb' : 'b-w')
    .raw()
    .toBuffer()
    .catch(throwCorruptError);
  return hasAlpha
    ? flattenRgba(data, { width, height })
    : { width, height, pixels: new Uint8Array(data) };
}

export async function openPhoto(content: Uint8Array, maxPixelCount: number): Promise<OpenDocument> {
  // This reads only the header, and sharp's own limit would hide the size behind a generic error.
  const { autoOrient: size, hasAlpha } = await sharp(content, {
    limitInputPixels: false,
    failOn: 'error',
  })
    .metadata()
    .catch(throwCorruptError);
  if (size.width * size.height > maxPixelCount) {
    const message = `file: has ${size.width}x${size.height} pixels; the limit is ${maxPixelCount}.`;
    throw new DocumentRefusal('tooManyPixels', message);
  }
  return {
    pageCount: 1,
    async readPage() {
      const { recognizePage } = await import('./ocr/recognizePage.ts');
      return recognizePage(() => decodePhoto(content, size, hasAlpha));
    },
  };
}
