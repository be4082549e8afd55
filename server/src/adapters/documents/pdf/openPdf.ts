import { fileURLToPath } from 'node:url';

import { INPUT_LIMITS } from '@daylark/core';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { DocumentError } from '../documentError.ts';
import { decodeLatin1 } from '../identifyFiles.ts';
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
    throw new DocumentError('encrypted', 'file: is a PDF that requires a password.');
  }
  if (error instanceof Error && PARSER_ERROR_NAMES.has(error.name)) {
    throw new DocumentError('corrupt', 'file: is not a valid PDF.');
  }
  throw error;
}

/** pdf.js repairs a truncated file into blank pages, which would lose deadlines without notice. */
function isTruncated(source: string): boolean {
  const markerIndex = source.lastIndexOf('%%EOF');
  return markerIndex < 0 || /\d \d+ obj\b/.test(source.slice(markerIndex));
}

/** pdf.js omits an image over `maxImageSize` silently. An image's dictionary is never compressed. */
function hasOversizedImage(source: string): boolean {
  return [...source.matchAll(IMAGE_DIMENSIONS)].some(
    ([, first, second]) => Number(first) * Number(second) > INPUT_LIMITS.importPixels,
  );
}

export async function openPdf(content: Uint8Array): Promise<OpenDocument> {
  if (isTruncated(decodeLatin1(content))) {
    throw new DocumentError('corrupt', 'file: is a truncated PDF.');
  }
  const document = await getDocument({
    // pdf.js rejects a Buffer, and detaches the array that it gets.
    data: new Uint8Array(content),
    cMapUrl: getDataDirectory('cmaps'),
    standardFontDataUrl: getDataDirectory('standard_fonts'),
    wasmUrl: getDataDirectory('wasm'),
    maxImageSize: INPUT_LIMITS.importPixels,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise.catch(throwPdfError);

  return {
    pageCount: document.numPages,
    async readPage(pageIndex) {
      const pdfPage = await document.getPage(pageIndex + 1).catch(throwPdfError);
      const page = await readPdfPage(pdfPage).catch(throwPdfError);
      pdfPage.cleanup();
      if (page.words.length === 0 && hasOversizedImage(decodeLatin1(content))) {
        const message = `file: holds an image of over ${INPUT_LIMITS.importPixels} pixels.`;
        throw new DocumentError('tooManyPixels', message);
      }
      return page;
    },
  };
}
