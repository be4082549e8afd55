import { expect, test } from 'vitest';

import { createPdf, type PdfPage, showText } from '../../../../test/documents/createPdf.ts';
import { isReadableText } from './pdf/isReadableText.ts';
import { openPdf } from './pdf/openPdf.ts';
import { listLines } from './test/pageText.ts';

async function readPage(page: PdfPage) {
  return (await openPdf(createPdf([page]), 50_000_000)).readPage(0);
}

test('words have boxes in points from the top-left corner', async () => {
  const page = await readPage({ content: showText('Exam', 72, 692) });

  expect(page).toMatchObject({ width: 612, height: 792, source: 'text' });
  expect(page.words).toEqual([
    {
      text: 'Exam',
      left: 72,
      top: expect.closeTo(90.4),
      right: expect.closeTo(102.67),
      bottom: expect.closeTo(102.4),
    },
  ]);
});

test.each([
  ['a landscape page stored with Rotate', '/Rotate 90', '0 1 -1 0 612 0 cm', 792],
  ['a sideways table on a portrait page', '', '0 1 -1 0 612 0 cm', 792],
  ['a table rotated clockwise', '', '0 -1 1 0 0 792 cm', 792],
  ['a page saved upside down', '/Rotate 180', '', 612],
])('%s is returned upright', async (_, dictionary, transform, width) => {
  const content = `${transform} ${showText('Quiz on May 3', 72, 500)}${showText('Essay due May 9', 72, 480)}`;
  const page = await readPage({ dictionary, content });

  expect(listLines(page)).toEqual(['Quiz on May 3', 'Essay due May 9']);
  expect(page.width).toBe(width);
});

test.each([
  ['a font change', '(Home) Tj /F2 12 Tf (work due) Tj', 'Homework due'],
  ['kerning', '[(W) 80 (eek) -280 (T) 60 (wo)] TJ', 'Week Two'],
  ['a ligature', '(The \\256nal re\\257ection)  Tj', 'The final reflection'],
  ['a raised ordinal', '(Due May 4) Tj /F1 8 Tf 4 Ts (th) Tj', 'Due May 4th'],
  ['a footnote mark', '(Due May 1) Tj /F1 8 Tf 4 Ts (2) Tj', 'Due May 1 2'],
  ['overprinted bold', '(Final exam) Tj 0.4 0 Td (Final exam) Tj', 'Final exam'],
  ['a diagonal watermark', '(Final exam) Tj 4 3 -3 4 99 99 Tm (DRAFT) Tj', 'Final exam'],
])('text with %s reads as it looks', async (_, operators, expected) => {
  const page = await readPage({ content: `BT /F1 12 Tf 72 700 Td ${operators} ET` });

  expect(listLines(page)).toEqual([expected]);
});

test('strokes and thin fills are rules, joined across cells; shading and clips are not', async () => {
  const { rules } = await readPage({
    content: `${showText('Week', 80, 680)}
      72 699.5 100 1 re f 173 699.5 99 1 re f
      q 2 0 0 2 0 0 cm 36 300 m 36 350 l S Q
      72 400 200 30 re f
      0 0 500 500 re W n`,
  });

  expect(rules).toEqual([
    { orientation: 'horizontal', left: 72, right: 272, top: 92, bottom: 92 },
    { orientation: 'vertical', left: 72, right: 72, top: 92, bottom: 192 },
  ]);
});

test.each([
  ['The essay is due on Friday', true],
  ['Entrega del ensayo el día 3 de mayo', true],
  ['Week 1 08/26 HW1 09/02 HW2', true],
  ['Grading .................... 4', true],
  ['7KH HVVD\\ LV GXH RQ )ULGD\\', false],
  ['!"#$ %&\' ()*+ ,#$"', false],
  ['\ue001\ue002 \ue003\ue004 the', false],
])('"%s" is readable: %s', (line, expected) => {
  const words = line.split(' ').map((text) => ({ text, left: 0, top: 0, right: 0, bottom: 0 }));

  expect(isReadableText(words)).toBe(expected);
});
