import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { containsCenter, fitPageToBox, getArea, toBox } from '../geometry.ts';
import type { Box, DocumentPage, DocumentWord } from '../types.ts';
import { isReadableText } from './isReadableText.ts';
import { readGraphics } from './readGraphics.ts';
import { readTextLayer } from './readTextLayer.ts';
import { recognizeRegion } from './recognizeRegion.ts';

/** A scanner app's stamp, or a printed header and footer, has no more words than this. */
const MAX_STAMP_WORD_COUNT = 20;
/** Shares of the page's area. A smaller image is a logo or an icon. */
const MIN_FIGURE_SHARE = 0.06;
const MIN_SCAN_SHARE = 0.5;
const MIN_OUTLINED_LETTER_COUNT = 40;
const MAX_FIGURE_COUNT = 3;
/** An image centred within this share of the page's height from its top or bottom is a letterhead. */
const MARGIN_SHARE = 0.11;

/** Returns the large images without a text layer, such as a pasted screenshot of a schedule. */
function findFigures(imageBoxes: Box[], words: DocumentWord[], pageBox: Box): Box[] {
  const figures: Box[] = [];
  for (const box of imageBoxes.toSorted((first, second) => getArea(second) - getArea(first))) {
    if (getArea(box) < getArea(pageBox) * MIN_FIGURE_SHARE) break;
    const centerShare = (box.top + box.bottom) / 2 / pageBox.bottom;
    const isLetterhead = Math.min(centerShare, 1 - centerShare) < MARGIN_SHARE;
    const hasText = words.some((word) => containsCenter(box, word));
    const isInsideFigure = figures.some((figure) => containsCenter(figure, box));
    if (!isLetterhead && !hasText && !isInsideFigure) figures.push(box);
  }
  return figures.slice(0, MAX_FIGURE_COUNT);
}

/** Uses the text layer where it is readable, and OCR for whatever it does not cover. */
export async function readPdfPage(page: PDFPageProxy): Promise<DocumentPage> {
  const { viewport, words } = await readTextLayer(page);
  const pageBox = toBox(viewport);
  // Listing the graphics would decode a scan's image a second time.
  if (words.length === 0) return recognizeRegion(page, viewport, pageBox);

  const { rules, imageBoxes, curvedShapeCount } = await readGraphics(page, viewport);
  const imageArea = imageBoxes.reduce((sum, box) => sum + getArea(box), 0);
  const isMostlyGraphics =
    words.length <= MAX_STAMP_WORD_COUNT &&
    (imageArea >= getArea(pageBox) * MIN_SCAN_SHARE ||
      curvedShapeCount >= MIN_OUTLINED_LETTER_COUNT);
  const isReadable = isReadableText(words);

  if (!isReadable || isMostlyGraphics) {
    const ocrPage = await recognizeRegion(page, viewport, pageBox);
    const isImprovement = isReadable
      ? ocrPage.words.length > words.length
      : isReadableText(ocrPage.words);
    if (isImprovement) return ocrPage;
  } else {
    for (const box of findFigures(imageBoxes, words, pageBox)) {
      const figure = fitPageToBox(await recognizeRegion(page, viewport, box), box);
      words.push(...figure.words);
      rules.push(...figure.rules);
    }
  }
  return { width: viewport.width, height: viewport.height, source: 'text', words, rules };
}
