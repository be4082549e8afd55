import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { createJpegImage, createPdf, showText } from '../../../../test/documents/createPdf.ts';
import { SYLLABUS_PHOTO_PATH } from '../../../../test/documents/index.ts';
import { drawDeskPhoto, drawSyllabus } from '../../../../test/documents/syllabusImage.ts';
import { createDocumentReader, type DocumentPage } from './documentReader.ts';
import { toBox } from './geometry.ts';
import { flattenRgba } from './ocr/flattenRgba.ts';
import { warpRaster } from './ocr/homography.ts';
import { listLines, SYLLABUS_LINES } from './test/pageText.ts';

const FULL_PAGE_IMAGE = 'q 612 0 0 792 0 0 cm /Image Do Q ';

const loadPhoto = () => sharp(SYLLABUS_PHOTO_PATH);

function createScan(content: string) {
  const image = createJpegImage(drawSyllabus().toBuffer('image/jpeg'), 1700, 2200);
  return createPdf([{ content, image }]);
}

function createPerspectivePhoto() {
  const size = { width: 1700, height: 2200 };
  const homography = [
    [1, 0.1, 0],
    [0, 1, 0],
    [0.00005, 0.0001, 1],
  ] as const;
  const page = flattenRgba(drawSyllabus().data(), size);
  const { pixels } = warpRaster(page, homography, { size, region: toBox(size) });
  return sharp(pixels, { raw: { ...size, channels: 1 } })
    .jpeg()
    .toBuffer();
}

const SYLLABUS_FILES = {
  'a skewed, shadowed photo on a desk': () => loadPhoto().toBuffer(),
  'a photo rotated by 90 degrees': () => loadPhoto().rotate(90).toBuffer(),
  'a photo rotated by 180 degrees': () => loadPhoto().rotate(180).toBuffer(),
  'a WebP rotated by 270 degrees': () => loadPhoto().rotate(270).webp().toBuffer(),
  'a photo mirrored by its EXIF orientation': () =>
    loadPhoto().flop().withMetadata({ orientation: 2 }).toBuffer(),
  'a photo rotated by its EXIF orientation': () =>
    loadPhoto().rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
  'a photo skewed by 25 degrees': () => drawDeskPhoto(drawSyllabus(), 25).encode('jpeg'),
  'a photo in perspective': createPerspectivePhoto,
  'a photo of a table with a dark header': () =>
    drawDeskPhoto(drawSyllabus({ header: '#1f3864' }), 3).encode('jpeg'),
  'black text on transparency': () => drawSyllabus({ paper: 'transparent' }).encode('png'),
  'white text on transparency': () =>
    drawSyllabus({ paper: 'transparent', ink: '#fff' }).encode('png'),
  'a dark-mode screenshot': () => drawSyllabus({ paper: '#1c1c1e', ink: '#ddd' }).encode('png'),
  'a scanned PDF': () => createScan(FULL_PAGE_IMAGE),
  'a scanned PDF with a stamp': () =>
    createScan(`${FULL_PAGE_IMAGE} 3 Tr ${showText('Scanned with a phone', 72, 20)}`),
  'a PDF with a garbage text layer': () =>
    createScan(
      `${FULL_PAGE_IMAGE} 3 Tr ${[600, 580, 560].map((y) => showText('7KH ILQDO H[DP LV GXH RQ -XQH IRXUWK', 72, y)).join('')}`,
    ),
};

const FILES = {
  ...SYLLABUS_FILES,
  figure: () =>
    createScan(`q 425 0 0 550 90 90 cm /Image Do Q ${showText('The schedule is below', 72, 720)}`),
  blank: () => drawDeskPhoto(drawSyllabus({ ink: '#fff' }), 4).encode('jpeg'),
};

let pages: Record<string, DocumentPage>;

beforeAll(async () => {
  const files = await Promise.all(Object.values(FILES).map(async (createFile) => createFile()));
  const results = await createDocumentReader({ stepTimeoutMs: 300_000 }).readPages(files);
  pages = Object.fromEntries(Object.keys(FILES).map((name, index) => [name, results[index]]));
}, 300_000);

test.each(Object.keys(SYLLABUS_FILES))('%s gives upright lines', (name) => {
  expect(pages[name].source).toBe('ocr');
  expect(listLines(pages[name])).toEqual(SYLLABUS_LINES);
});

test('the borders of a photographed table are rules', () => {
  const { rules = [] } = pages['a skewed, shadowed photo on a desk'];

  expect(rules.filter(({ orientation }) => orientation === 'horizontal')).toHaveLength(6);
  expect(rules.filter(({ orientation }) => orientation === 'vertical')).toHaveLength(4);
});

test('a screenshot pasted into a text page is read in its position', () => {
  expect(listLines(pages.figure)).toEqual(['The schedule is below', ...SYLLABUS_LINES]);
});

test('a blank sheet on a desk has no words', () => {
  expect(pages.blank.words).toEqual([]);
});
