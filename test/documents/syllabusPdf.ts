import { createRequire } from 'node:module';

import { GlobalFonts, PDFDocument } from '@napi-rs/canvas';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'),
  'Syllabus',
);

/** Each page is a list of lines. */
export function createTextPdf(pages: string[][]): Buffer {
  const pdf = new PDFDocument();
  for (const lines of pages) {
    const context = pdf.beginPage(612, 792);
    context.font = '12px Syllabus';
    lines.forEach((line, index) => context.fillText(line, 72, 90 + 30 * index));
    pdf.endPage();
  }
  return pdf.close();
}

/** On 11 May 2027, one of its five deadlines has passed. */
export const SYLLABUS_PDF = createTextPdf([
  [
    'STAT 201 Syllabus, Spring 2027',
    'Problem set 1 is due April 30, 2027.',
    'Problem set 2 is due May 18, 2027 at 5:00 pm.',
    'Quiz 3 is on May 25, 2027.',
  ],
  ['The group project is due June 3, 2027.', 'The final exam is on June 10, 2027.'],
]);
