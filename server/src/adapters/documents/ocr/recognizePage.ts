import { fitPageToBox, toBox } from '../geometry.ts';
import { mergeRules } from '../rules.ts';
import type { DocumentPage } from '../types.ts';
import { extractInk } from './extractInk.ts';
import { findUprightLayout } from './findUprightLayout.ts';
import { normalizePolarity } from './normalizePolarity.ts';
import type { Raster } from './raster.ts';
import { type RecognizedSegment, recognizeSegments } from './recognizeSegments.ts';
import { rectifyPage } from './rectifyPage.ts';
import { loadEngine } from './tesseractEngine.ts';

/** In points: the longer side of a Letter page. */
const PAGE_LENGTH = 792;
const MIN_SEGMENT_CONFIDENCE = 40;

/** Tesseract has little confidence in correct codes such as "HW1", so digits excuse a low score. */
function isLegible({ words, confidence }: RecognizedSegment): boolean {
  return confidence >= MIN_SEGMENT_CONFIDENCE || words.some(({ text }) => /\w[\w/.-]\d/.test(text));
}

async function recognizeImage(image: Raster): Promise<DocumentPage> {
  const rectifiedPage = rectifyPage(extractInk(normalizePolarity(image)));
  const layout = rectifiedPage && (await findUprightLayout(rectifiedPage));
  if (!layout) return { width: image.width, height: image.height, source: 'ocr', words: [] };

  const { ink, segments, rules } = layout;
  const words = (await recognizeSegments(ink, segments))
    .filter(isLegible)
    .flatMap((segment) => segment.words)
    // What remains of a rule is read as bars and underscores.
    .filter(({ text }) => /[^|_]/.test(text))
    .map(({ text, left, top, right, bottom }) => ({ text, left, top, right, bottom }));
  return { width: ink.width, height: ink.height, source: 'ocr', words, rules };
}

/** Reads a greyscale photo, scan or screenshot. The engine loads while `loadImage` decodes. */
export async function recognizePage(loadImage: () => Promise<Raster>): Promise<DocumentPage> {
  const [, image] = await Promise.all([loadEngine(), loadImage()]);
  const page = await recognizeImage(image);
  const scale = PAGE_LENGTH / Math.max(page.width, page.height);
  const size = { width: page.width * scale, height: page.height * scale };
  const scaledPage = fitPageToBox(page, toBox(size));
  return { ...scaledPage, rules: mergeRules(scaledPage.rules) };
}
