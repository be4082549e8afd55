import { getWorkerUrl } from '../../paths.ts';
import { createWorkerClient } from '../../workers/workerClient.ts';
import type { WavClip } from './parseWav.ts';

const MAX_PENDING_CLIP_COUNT = 16;
const MAX_WAITING_COUNT_PER_USER = 2;
/** The app stops waiting after 20 s; the margin lets a slow first load finish for the next clip. */
const TIMEOUT_MS = 60_000;

export type TranscribeOptions = {
  /** Marks the clip of an unfinished recording, which is refused unless the recognizer is idle. */
  isPartial?: boolean;
  /** Clips of different users run round-robin. */
  userId?: string;
  signal?: AbortSignal;
};

export type SpeechRecognizer = {
  /** Returns '' for a clip without speech. Rejects with `assistant_unavailable` on overload. */
  transcribeClip: (clip: WavClip, options?: TranscribeOptions) => Promise<string>;
  /** Unloads the model. */
  stop: () => Promise<void>;
};

/** Runs Moonshine in a worker thread, which loads the model on first use. */
export function createSpeechRecognizer(): SpeechRecognizer {
  const client = createWorkerClient<WavClip, string>({
    workerUrl: getWorkerUrl('speechWorker'),
    maxPendingCount: MAX_PENDING_CLIP_COUNT,
    maxWaitingCountPerUser: MAX_WAITING_COUNT_PER_USER,
    timeoutMs: TIMEOUT_MS,
    unavailableCode: 'assistant_unavailable',
  });
  return {
    transcribeClip: (clip, { isPartial, ...options } = {}) =>
      client.sendRequest(clip, { ...options, maxPendingCount: isPartial ? 1 : undefined }),
    stop: client.stop,
  };
}
