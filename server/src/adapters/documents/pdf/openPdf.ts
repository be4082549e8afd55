import { fileURLToPath } from 'node:url';

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { DocumentRefusal } from '../documentRefusal.ts';
import type { OpenDocument } from '../types.ts';
import { readPdfPage } from './readPdfPage.ts';

/** pdf.js reports every failure of its parser under one of these names. */
const PARSER_ERROR_NAMES = new Set(['InvalidPDFException', 'UnknownErrorException']);
const IMAGE_DIMENSIONS =
  /\/(?:Width|Height)\s+(\d+)\b(?:(?!stream|endobj).){0,300}?\/(?:Width|Height)\s+(\d+)/gs;

function getDataDirectory(name: string): string {
  return fileURLToPath(new URL(`${name}/`, import.meta.resolve('pdfjs-dist/package.json')));
}

function throwPdfError(error: unknown): never {
  if (error instanceof Error && error.name === 'PasswordException') {
    throw new DocumentRefusal('encrypted', 'file: is a PDF that requires a password.');
  }
  if (error instanceof Error && PARSER_ERROR_NAMES.has(error.name)) {
    throw new DocumentRefusal('corrupt', 'file: is not a valid PDF.');
  }
  throw error;
}

/** pdf.js repairs a truncated file into blank pages, which would lose deadlines without notice. */
function isTruncated(source: Buffer): boolean {
  const markerIndex = source.lastIndexOf('%%EOF');
  return markerIndex < 0 || /\d \d+ obj\b/.test(source.toString('latin1', markerIndex));
}

/** pdf.js omits an image over `maxImageSize` silently. An image's dictionary is never compressed. */
function hasOversizedImage(source: Buffer, maxPixelCount: number): boolean {
  return [...source.toString('latin1').matchAll(IMAGE_DIMENSIONS)].some(
    ([, first, second]) => Number(first) * Number(second) > maxPixelCount,
  );
}

export async function openPdf(content: Uint8Array, maxPixelCount: number): Promise<OpenDocument> {
  if (isTruncated(Buffer.from(content))) {
    throw new DocumentRefusal('corrupt', 'file: is a truncated PDF.');
  }
  const document = await getDocument({
    // pdf.js rejects a Buffer, and detaches the array that it gets.
    data: new Uint8Array(content),
    cMapUrl: getDataDirectory('cmaps'),
    standardFontDataUrl: getDataDirectory('standard_fonts'),
    wasmUrl: getDataDirectory('wasm'),
    maxImageSize: maxPixelCount,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise.catch(throwPdfError);

  return {
    pageCount: document.numPages,
    async readPage(pageIndex) {
      const pdfPage = await document.getPage(pageIndex + 1).catch(throwPdfError);
      const page = await readPdfPage(pdfPage).catch(throwPdfError);
      pdfPage.cleanup();
      if (page.words.length === 0 && hasOversizedImage(Buffer.from(content), maxPixelCount)) {
        const message = `file: holds an image of over ${maxPixelCount} pixels.`;
        throw new DocumentRefusal('tooManyPixels', message);
      }
      return page;
    },
  };
}
