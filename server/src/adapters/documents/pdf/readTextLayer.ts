import { type PageViewport, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { containsCenter, toBox } from '../geometry.ts';
import type { DocumentWord } from '../types.ts';
import type { AffineMatrix } from './affineMatrix.ts';
import { buildWords, type TextRun } from './buildWords.ts';

type ContentItem = Awaited<ReturnType<PDFPageProxy['getTextContent']>>['items'][number];
type TextItem = Extract<ContentItem, { str: string }>;

/** Steeper text is a watermark or a label in the margin. */
const MAX_SLOPE = 0.2;

/** Returns the rotation, in clockwise degrees, at which the most characters are upright. */
function findUprightRotation(items: readonly TextItem[], defaultRotation: number): number {
  const characterCounts = new Map([[defaultRotation, 0]]);
  for (const { str, transform } of items) {
    const [a, b] = transform as AffineMatrix;
    const rotation = ((Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4) * 90;
    characterCounts.set(rotation, (characterCounts.get(rotation) ?? 0) + str.trim().length);
  }
  return [...characterCounts].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

/** Returns the page's visible words, and the upright viewport that their coordinates refer to. */
export async function readTextLayer(
  page: PDFPageProxy,
): Promise<{ viewport: PageViewport; words: DocumentWord[] }> {
  const content = await page.getTextContent();
  const items = content.items.filter((item) => 'str' in item);
  const rotation = findUprightRotation(items, page.rotate);
  // An item's width ignores UserUnit, so the viewport must too.
  const viewport = page.getViewport({ scale: 1 / page.userUnit, rotation });

  const runs = items.flatMap(({ str, width, transform, fontName }): TextRun[] => {
    const [a, b, , d, left, baseline] = Util.transform(
      viewport.transform,
      transform,
    ) as AffineMatrix;
    if (str === '' || Math.abs(b) >= a * MAX_SLOPE) return [];
    const isMonospace = content.styles[fontName]?.fontFamily === 'monospace';
    return [{ text: str, left, right: left + width, baseline, fontSize: Math.abs(d), isMonospace }];
  });
  const pageBox = toBox(viewport);
  return { viewport, words: buildWords(runs).filter((word) => containsCenter(pageBox, word)) };
}
