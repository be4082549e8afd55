import { setImmediate } from 'node:timers/promises';

import {
  containsCenter,
  expandBox,
  fitPageToBox,
  getBoundingBox,
  listCorners,
  toBox,
} from '../geometry.ts';
import { mergeRules } from '../rules.ts';
import type { DocumentPage } from '../types.ts';
import { cleanWords } from './cleanWords.ts';
import { extractInk } from './extractInk.ts';
import { findUprightLayout } from './findUprightLayout.ts';
import { normalizePolarity } from './normalizePolarity.ts';
import type { Raster } from './raster.ts';
import { recognizeSegments } from './recognizeSegments.ts';
import { rectifyPage } from './rectifyPage.ts';
import { loadEngine } from './tesseractEngine.ts';

/** In points: the longer side of a Letter page. */
const PAGE_LENGTH = 792;
/** In points. A line further from all text is a paper's edge or the grain of a desk. */
const MAX_RULE_DISTANCE = 90;

async function recognizeImage(image: Raster): Promise<DocumentPage> {
  // The OCR threads start in steps, each of which needs a turn of this thread's event loop.
  const normalizedImage = await setImmediate(normalizePolarity(image));
  const rectifiedPage = rectifyPage(await setImmediate(extractInk(normalizedImage)));
  await setImmediate();
  const layout = rectifiedPage && (await findUprightLayout(rectifiedPage));
  if (!layout) return { width: image.width, height: image.height, source: 'ocr', words: [] };

  const { ink, segments, rules } = layout;
  const words = cleanWords(await recognizeSegments(ink, segments));
  return { width: ink.width, height: ink.height, source: 'ocr', words, rules };
}

/** Reads a greyscale photo, scan or screenshot. The engine loads while `loadImage` decodes. */
export async function recognizePage(loadImage: () => Promise<Raster>): Promise<DocumentPage> {
  const [, page] = await Promise.all([loadEngine(), loadImage().then(recognizeImage)]);
  const scale = PAGE_LENGTH / Math.max(page.width, page.height);
  const size = { width: page.width * scale, height: page.height * scale };
  const scaledPage = fitPageToBox(page, toBox(size));
  const textBox = getBoundingBox(scaledPage.words.flatMap(listCorners));
  const ruleArea = expandBox(textBox, MAX_RULE_DISTANCE);
  const rules = mergeRules(scaledPage.rules).filter((rule) => containsCenter(ruleArea, rule));
  return { ...scaledPage, rules };
}
