import { fork } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { deflateSync } from 'node:zlib';

import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';

import { createJpegImage, createPdf, showText } from '../../../../test/documents/createPdf.ts';
import { SYLLABUS_PHOTO_PATH } from '../../../../test/documents/index.ts';
import { createDocumentReader } from './documentReader.ts';
import { listLines, SYLLABUS_LINES } from './test/pageText.ts';

vi.mock('node:child_process', { spy: true });

const reader = createDocumentReader();
const photo = readFileSync(SYLLABUS_PHOTO_PATH);
const ENCRYPTION = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`;

function createTextPdf(pageCount: number, trailerEntries?: string) {
  const pages = Array.from({ length: pageCount }, (_, index) => ({
    content: showText(`Week ${index + 1}`, 72, 700),
  }));
  return createPdf(pages, trailerEntries);
}

/** Returns a PDF of 33 KB whose page decodes to 2 GB of spaces. */
function createDecompressionBomb() {
  const data = deflateSync(Buffer.alloc(32 * 1024 * 1024, Buffer.from([129, 32])));
  return createPdf([{ content: { dictionary: '/Filter [/FlateDecode /RunLengthDecode]', data } }]);
}

function setJpegSize(jpeg: Buffer, width: number, height: number) {
  const result = Buffer.from(jpeg);
  const frameOffset = result.indexOf('ffc2', 0, 'hex');
  result.writeUInt16BE(height, frameOffset + 5);
  result.writeUInt16BE(width, frameOffset + 7);
  return result;
}

const truncateFile = (file: Buffer) => file.subarray(0, Math.floor(file.length * 0.7));

afterEach(() => {
  for (const { value: child } of vi.mocked(fork).mock.results) {
    expect(child.signalCode ?? child.exitCode, 'every document process has exited').not.toBeNull();
  }
});

test.each([
  ['no files', [], 'file_empty'],
  ['a file of 0 bytes', [Buffer.alloc(0)], 'file_empty'],
  ['a PDF without pages', [createTextPdf(0)], 'file_empty'],
  ['a Word file', [Buffer.from('PK\x03\x04word/document.xml')], 'file_unsupported'],
  ['a HEIC photo', [Buffer.from('\0\0\0\x18ftypheic')], 'file_unsupported'],
  ['an SVG image', [Buffer.from('<svg width="9" height="9"/>')], 'file_unsupported'],
  ['over 20 MB in total', [photo, Buffer.alloc(20 * 1024 * 1024, photo)], 'payload_too_large'],
  ['a PDF of 31 pages', [createTextPdf(31)], 'too_many_pages'],
  ['31 photos', Array.from({ length: 31 }, () => photo), 'too_many_pages'],
  ['31 pages in two files', [createTextPdf(30), photo], 'too_many_pages'],
  ['an image just over 50 megapixels', [setJpegSize(photo, 10_000, 5001)], 'image_too_large'],
  ['an image of 4 gigapixels', [setJpegSize(photo, 65_000, 65_000)], 'image_too_large'],
  ['an encrypted PDF', [createTextPdf(1, ENCRYPTION)], 'file_encrypted'],
  ['a truncated PDF', [truncateFile(createTextPdf(3))], 'file_corrupt'],
  ['a PDF without objects', [Buffer.from('%PDF-1.7\nnothing\n%%EOF')], 'file_corrupt'],
  ['a JPEG with half a header', [photo.subarray(0, 40)], 'file_corrupt'],
])('inspection refuses %s', async (_, files, code) => {
  await expect(reader.inspectFiles(files)).rejects.toMatchObject({ code });
});

test('inspection accepts files at the limits, and tells their kind', async () => {
  expect(await reader.inspectFiles([createTextPdf(30)])).toEqual({ kind: 'pdf', pageCount: 30 });
  expect(await reader.inspectFiles([photo, setJpegSize(photo, 10_000, 5000)])).toEqual({
    kind: 'photo',
    pageCount: 2,
  });
});

test.each(['jpeg', 'png', 'webp'] as const)('a truncated %s is corrupt', async (format) => {
  const file = truncateFile(await sharp(photo).resize(400).toFormat(format).toBuffer());

  await expect(reader.readPages([file])).rejects.toMatchObject({ reason: 'corrupt' });
});

test('a scanned page of over 50 megapixels is refused', async () => {
  const image = createJpegImage(photo, 30_000, 30_000);
  const file = createPdf([{ content: '612 0 0 792 0 0 cm /Image Do', image }]);

  await expect(reader.readPages([file])).rejects.toMatchObject({ code: 'image_too_large' });
});

test('a scanned page 100 metres long is read within the memory limit', async () => {
  const file = createPdf([
    {
      dictionary: '/MediaBox [0 0 216000 288000]',
      content: '216000 0 0 288000 0 0 cm /Image Do',
      image: createJpegImage(photo, 1350, 1800),
    },
  ]);

  expect((await reader.readPages([file])).map(listLines)).toEqual([SYLLABUS_LINES]);
});

test('pages of all files come in order, with progress after each', async () => {
  const onPage = vi.fn();
  const pages = await reader.readPages([createTextPdf(2), createTextPdf(1)], { onPage });

  expect(pages.map(listLines)).toEqual([['Week 1'], ['Week 2'], ['Week 1']]);
  expect(onPage.mock.calls.flat()).toEqual([
    { completedPageCount: 1, pageCount: 3 },
    { completedPageCount: 2, pageCount: 3 },
    { completedPageCount: 3, pageCount: 3 },
  ]);
});

test('a long read yields to another user between pages, and resumes at its next page', async () => {
  const progress = [];
  const readPages = (userId: string, pageCount: number, delayMs: number) =>
    reader.readPages([createTextPdf(pageCount)], {
      userId,
      onPage: ({ completedPageCount }) =>
        sleep(delayMs, void progress.push(userId + completedPageCount)),
    });

  const [pages] = await Promise.all([readPages('long', 2, 1100), readPages('short', 2, 0)]);

  expect(progress).toEqual(['long1', 'short1', 'short2', 'long2']);
  expect(pages.map(listLines)).toEqual([['Week 1'], ['Week 2']]);
});

test('a decompression bomb stops at the memory limit, and the next file is read', async () => {
  const limitedReader = createDocumentReader({ maxMemoryMb: 300 });

  await expect(limitedReader.readPages([createDecompressionBomb()])).rejects.toMatchObject({
    reason: 'memoryLimit',
    code: 'file_too_complex',
  });
  expect(await limitedReader.readPages([createTextPdf(1)])).toHaveLength(1);
});

test.each(['stepTimeoutMs', 'totalTimeoutMs'])('a read stops at %s', async (limitName) => {
  const result = createDocumentReader({ [limitName]: 200 }).readPages([createDecompressionBomb()]);

  await expect(result).rejects.toMatchObject({ reason: 'timeLimit', code: 'file_too_complex' });
});

test('an abort ends a running read with its reason', async () => {
  const controller = new AbortController();
  const onPage = vi.fn(() => controller.abort(new Error('Cancelled.')));
  const result = reader.readPages([createTextPdf(1), photo], { onPage, signal: controller.signal });

  await expect(result).rejects.toThrow('Cancelled.');
  expect(onPage).toHaveBeenCalledOnce();
});

test('a rejection from onPage ends the read', async () => {
  const onPage = () => Promise.reject(new Error('The import is deleted.'));

  await expect(reader.readPages([createTextPdf(3)], { onPage })).rejects.toThrow('is deleted');
});
