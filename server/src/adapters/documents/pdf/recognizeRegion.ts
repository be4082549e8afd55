import { createCanvas } from '@napi-rs/canvas';
import type { PageViewport, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { getArea, getHeight, getWidth, toBox } from '../geometry.ts';
import { flattenRgba } from '../ocr/flattenRgba.ts';
import { type Raster, WORKING_PIXEL_COUNT } from '../ocr/raster.ts';
import type { Box, DocumentPage } from '../types.ts';

const MAX_CANVAS_SIDE = 16_000;
/** Limits how far a small region is enlarged beyond the scale of its whole page. */
const MIN_AREA_SHARE = 0.5;

/** The canvas has a bounded pixel count, whatever size the page declares. */
async function renderRegion(
  page: PDFPageProxy,
  viewport: PageViewport,
  region: Box,
): Promise<Raster> {
  const area = Math.max(getArea(region), getArea(toBox(viewport)) * MIN_AREA_SHARE);
  const scale = Math.min(
    Math.sqrt(WORKING_PIXEL_COUNT / area),
    MAX_CANVAS_SIDE / Math.max(getWidth(region), getHeight(region)),
  );
  const width = Math.ceil(getWidth(region) * scale);
  const height = Math.ceil(getHeight(region) * scale);
  const canvas = createCanvas(width, height);
  const transform = [scale, 0, 0, scale, -region.left * scale, -region.top * scale];
  await page.render({ canvas: canvas as never, viewport, transform }).promise;
  return flattenRgba(canvas.data(), { width, height });
}

/** Reads `region`, in the coordinates of `viewport`, through OCR as a page of its own. */
export async function recognizeRegion(
  page: PDFPageProxy,
  viewport: PageViewport,
  region: Box,
): Promise<DocumentPage> {
  const image = await renderRegion(page, viewport, region);
  if (image.pixels.every((value) => value === image.pixels[0])) {
    return { width: getWidth(region), height: getHeight(region), source: 'ocr', words: [] };
  }
  const { recognizePage } = await import('../ocr/recognizePage.ts');
  return recognizePage(() => Promise.resolve(image));
}
