import type { UserTime } from '@daylark/core';

import { getWorkerUrl } from '../paths.ts';
import { createWorkerClient } from '../workers/workerClient.ts';
import type { Interpretation, Reply } from './interpretation.ts';

export type RequestInterpreter = {
  interpretRequest: (text: string, userTime: UserTime) => Promise<Interpretation>;
  interpretReply: (text: string, userTime: UserTime) => Promise<Reply>;
  stop: () => Promise<void>;
};

export type LanguageJob = { kind: 'request' | 'reply'; text: string; userTime: UserTime };

/** Date recognition takes up to hundreds of milliseconds, so it runs in a worker thread. */
export function createRequestInterpreter(): RequestInterpreter {
  const { sendRequest, stop } = createWorkerClient<LanguageJob, Interpretation | Reply>({
    workerUrl: getWorkerUrl('languageWorker'),
    maxPendingCount: 32,
    timeoutMs: 15_000,
    unavailableCode: 'assistant_unavailable',
  });
  return {
    interpretRequest: (text, userTime) =>
      sendRequest({ kind: 'request', text, userTime }) as Promise<Interpretation>,
    interpretReply: (text, userTime) =>
      sendRequest({ kind: 'reply', text, userTime }) as Promise<Reply>,
    stop,
  };
}
