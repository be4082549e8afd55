import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { DocumentPage } from '../types.ts';
import { readGraphics } from './readGraphics.ts';
import { readTextLayer } from './readTextLayer.ts';

export async function readPdfPage(page: PDFPageProxy): Promise<DocumentPage> {
  const { viewport, words } = await readTextLayer(page);
  const { rules } = await readGraphics(page, viewport);
  return { width: viewport.width, height: viewport.height, source: 'text', words, rules };
}
