import { INPUT_LIMITS } from '@daylark/core';

import { getWorkerUrl } from '../../paths.ts';
import { identifyFiles } from './identifyFiles.ts';
import { createConcurrencyLimiter } from './process/concurrencyLimiter.ts';
import { type ProcessLimits, runDocumentProcess } from './process/runDocumentProcess.ts';
import type { DocumentReader } from './types.ts';

export type * from './types.ts';

const DEFAULT_LIMITS: ProcessLimits = {
  stepTimeoutMs: 45_000,
  totalTimeoutMs: 300_000,
  maxMemoryMb: 768,
};
const CONCURRENCY = { maxRunningCount: 2, maxWaitingCount: 16 };

/**
 * Runs each request in a process of its own. A worker thread would not do: its limits leave out
 * buffers, WebAssembly and native memory, and a crash in a native decoder would end the server.
 */
export function createDocumentReader(limitOverrides: Partial<ProcessLimits> = {}): DocumentReader {
  const workerUrl = getWorkerUrl('documentWorker');
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const maxPixelCount = INPUT_LIMITS.importPixels;
  // Separate queues keep an upload's inspection from waiting behind a long OCR run.
  const enqueueInspection = createConcurrencyLimiter(CONCURRENCY);
  const enqueueRead = createConcurrencyLimiter(CONCURRENCY);

  return {
    async inspectFiles(contents) {
      const files = identifyFiles(contents);
      const { pageCount } = await enqueueInspection(() =>
        runDocumentProcess({ action: 'inspect', files, maxPixelCount }, { workerUrl, limits }),
      );
      return { kind: files.some(({ kind }) => kind === 'pdf') ? 'pdf' : 'photo', pageCount };
    },
    async readPages(contents, options = {}) {
      const files = identifyFiles(contents);
      const { pages } = await enqueueRead(
        () =>
          runDocumentProcess(
            { action: 'read', files, maxPixelCount },
            { ...options, workerUrl, limits },
          ),
        options.signal,
      );
      return pages;
    },
  };
}
