import { type ChildProcess, fork } from 'node:child_process';
import { on } from 'node:events';

import { DocumentError } from '../documentError.ts';
import { assertPageCount } from '../identifyFiles.ts';
import type { DocumentPage, ReadOptions } from '../types.ts';
import type { DocumentReply, DocumentRequest } from './messages.ts';

export type ProcessLimits = {
  /** Limits opening the files, and then each page. */
  stepTimeoutMs: number;
  totalTimeoutMs: number;
  /** Limits the resident memory of the whole process. */
  maxMemoryMb: number;
};

type ProcessOptions = ReadOptions & {
  workerUrl: URL;
  limits: ProcessLimits;
  /** Called after each page with the time since the files opened. True ends the read there. */
  shouldYield?: (elapsedMs: number) => boolean;
};
type ProcessResult = { pageCount: number; pages: DocumentPage[] };

/** Returns the modules that a process needs to load first when it runs from TypeScript source. */
function listSourcePreloads({ files }: DocumentRequest): string[] {
  if (files.every(({ kind }) => kind !== 'pdf')) return ['tsx'];
  // Loaded after tsx, pdf.js would be transformed by it, which takes 2 s and 300 MB.
  return ['pdfjs-dist/legacy/build/pdf.mjs', 'pdfjs-dist/legacy/build/pdf.worker.mjs', 'tsx'];
}

function spawnProcess(
  request: DocumentRequest,
  { workerUrl, limits }: ProcessOptions,
): ChildProcess {
  const preloads = workerUrl.pathname.endsWith('.ts') ? listSourcePreloads(request) : [];
  return fork(workerUrl, [String(limits.maxMemoryMb), String(process.pid)], {
    cwd: new URL('.', workerUrl),
    execArgv: [
      // With a small heap limit, V8 collects garbage before the watchdog counts it.
      `--max-old-space-size=${Math.floor(limits.maxMemoryMb / 2)}`,
      ...preloads.map((specifier) => `--import=${specifier}`),
    ],
    // The parsers get none of the server's secrets. sharp advises few arenas under glibc.
    env: { MALLOC_ARENA_MAX: '2' },
    serialization: 'advanced',
    // The parsers' warnings can quote the document.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
}

function createExitError(child: ChildProcess, { maxMemoryMb }: ProcessLimits): Error {
  // The watchdog sends SIGKILL, and V8 aborts when it cannot allocate.
  if (child.signalCode === 'SIGKILL' || child.signalCode === 'SIGABRT') {
    return new DocumentError('memoryLimit', `file: needs over ${maxMemoryMb} MB of memory.`);
  }
  return new Error(`The document process exited with ${child.signalCode ?? child.exitCode}.`);
}

/** Serves one request in a new process, which has exited by the time that the promise settles. */
export async function runDocumentProcess(
  request: DocumentRequest,
  options: ProcessOptions,
): Promise<ProcessResult> {
  const { limits, signal, onPage, shouldYield } = options;
  signal?.throwIfAborted();
  const child = spawnProcess(request, options);
  const closed = new Promise((resolve) => child.once('close', resolve));
  const controller = new AbortController();

  function startTimeout(timeoutMs: number): NodeJS.Timeout {
    const message = `file: takes over ${timeoutMs} ms to read.`;
    return setTimeout(() => controller.abort(new DocumentError('timeLimit', message)), timeoutMs);
  }
  const stepTimer = startTimeout(limits.stepTimeoutMs);
  const totalTimer = startTimeout(limits.totalTimeoutMs);
  const forwardAbort = (): void => controller.abort(signal?.reason);
  signal?.addEventListener('abort', forwardAbort);
  controller.signal.addEventListener('abort', () => child.kill('SIGKILL'));
  child.on('error', (error) => controller.abort(error));
  child.on('close', () => controller.abort(createExitError(child, limits)));

  try {
    child.send(request);
    const result: ProcessResult = { pageCount: 0, pages: [] };
    let openTime = 0;
    for await (const event of on(child, 'message', { signal: controller.signal })) {
      signal?.throwIfAborted();
      const [reply] = event as [DocumentReply];
      stepTimer.refresh();
      if (reply.type === 'refused') throw new DocumentError(reply.reason, reply.message);
      if (reply.type === 'failed') throw new Error('The document process failed.', reply);
      if (reply.type === 'opened') {
        assertPageCount(reply.pageCount);
        result.pageCount = reply.pageCount;
        openTime = performance.now();
        if (request.action === 'inspect') break;
      } else {
        result.pages.push(reply.page);
        const completedPageCount = request.firstPageIndex + result.pages.length;
        await onPage?.({ completedPageCount, pageCount: result.pageCount });
        if (completedPageCount === result.pageCount) break;
        if (shouldYield?.(performance.now() - openTime)) break;
      }
    }
    return result;
  } catch (error) {
    // events.on wraps the signal's reason in an AbortError.
    if (error instanceof Error && error.name === 'AbortError') controller.signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(stepTimer);
    clearTimeout(totalTimer);
    signal?.removeEventListener('abort', forwardAbort);
    controller.abort();
    await closed;
  }
}
