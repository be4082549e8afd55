import { INPUT_LIMITS } from '@daylark/core';

import { createFairQueue } from '../../fairQueue.ts';
import { getWorkerUrl } from '../../paths.ts';
import { identifyFiles } from './identifyFiles.ts';
import { type ProcessLimits, runDocumentProcess } from './process/runDocumentProcess.ts';
import type { DocumentPage, DocumentReader } from './types.ts';

export type * from './types.ts';

const DEFAULT_LIMITS: ProcessLimits = {
  stepTimeoutMs: 45_000,
  totalTimeoutMs: 300_000,
  maxMemoryMb: 768,
};

/** Long enough for all pages of a text PDF, and about one page of OCR. */
const TIME_SLICE_MS = 1000;

/**
 * Runs each request in a process of its own. A worker thread would not do: its limits leave out
 * buffers, WebAssembly and native memory, and a crash in a native decoder would end the server.
 */
export function createDocumentReader(limitOverrides: Partial<ProcessLimits> = {}): DocumentReader {
  const workerUrl = getWorkerUrl('documentWorker');
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const maxPixelCount = INPUT_LIMITS.importPixels;
  // Separate queues keep an upload's inspection from waiting behind a long OCR run.
  const inspectionQueue = createFairQueue({ maxRunningCount: 2 });
  const readQueue = createFairQueue({ maxRunningCount: 1 });

  return {
    async inspectFiles(contents, userId = '') {
      const files = identifyFiles(contents);
      const { pageCount } = await inspectionQueue.enqueueTask(userId, () =>
        runDocumentProcess(
          { action: 'inspect', files, maxPixelCount, firstPageIndex: 0 },
          { workerUrl, limits },
        ),
      );
      return { kind: files.some(({ kind }) => kind === 'pdf') ? 'pdf' : 'photo', pageCount };
    },
    async readPages(contents, { userId = '', ...options } = {}) {
      const files = identifyFiles(contents);
      // A preempted read resumes in a new process, so that one process's memory is in use at a time.
      const shouldYield = (elapsedMs: number): boolean =>
        elapsedMs >= TIME_SLICE_MS && readQueue.isOtherKeyWaiting(userId);
      const pages: DocumentPage[] = [];
      for (;;) {
        const result = await readQueue.enqueueTask(
          userId,
          () =>
            runDocumentProcess(
              { action: 'read', files, maxPixelCount, firstPageIndex: pages.length },
              { ...options, workerUrl, limits, shouldYield },
            ),
          options.signal,
        );
        pages.push(...result.pages);
        if (pages.length === result.pageCount) return pages;
      }
    },
  };
}
