import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import Tesseract from 'tesseract.js';

import type { DocumentWord } from '../types.ts';
import type { Raster } from './raster.ts';

/** `confidence` is from 0 to 100. */
export type RecognizedWord = DocumentWord & { confidence: number };

/** Each thread holds its own copy of the model, about 50 MB. */
export const OCR_THREAD_COUNT = Math.min(3, availableParallelism());

let schedulerPromise: Promise<Tesseract.Scheduler> | undefined;

async function createThread(): Promise<Tesseract.Worker> {
  const modelUrl = new URL('4.0.0_best_int', import.meta.resolve('@tesseract.js-data/eng'));
  const thread = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: fileURLToPath(modelUrl),
    cacheMethod: 'none',
  });
  await thread.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return thread;
}

async function createScheduler(): Promise<Tesseract.Scheduler> {
  const scheduler = Tesseract.createScheduler();
  const threads = await Promise.all(Array.from({ length: OCR_THREAD_COUNT }, createThread));
  for (const thread of threads) scheduler.addWorker(thread);
  return scheduler;
}

/** Starts the OCR threads once. They end with the document process. */
export function loadEngine(): Promise<Tesseract.Scheduler> {
  return (schedulerPromise ??= createScheduler());
}

/** `image` is one block of dark text on white. */
export async function recognizeBlock({ width, height, pixels }: Raster): Promise<RecognizedWord[]> {
  const scheduler = await loadEngine();
  const pgmFile = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  const { data } = await scheduler.addJob('recognize', pgmFile, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .map(({ text, confidence, bbox }) => ({
      text: text.replace(/\s/g, ''),
      confidence,
      left: bbox.x0,
      top: bbox.y0,
      right: bbox.x1,
      bottom: bbox.y1,
    }));
}
