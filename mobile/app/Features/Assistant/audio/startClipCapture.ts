import { INPUT_LIMITS } from '@daylark/core';
import type { AudioChunk, Recorder, Recording } from '@Types/services';
import { clampValue } from '@Utils/clampValue';

import { encodeWav, quantizeSamples } from './encodeWav';

const PARTIAL_INTERVAL_SEC = 1;
/** A shorter hold is a slow tap, or was interrupted by the permission prompt. */
const MIN_CLIP_SEC = 0.3;
/** People release the button while they are still saying the last word. */
const RELEASE_DELAY_MS = 200;

export type CaptureResult =
  | { type: 'recorded'; wavFile: Uint8Array }
  | { type: 'tooShort' | 'permissionDenied' | 'microphoneFailed' };

export type CaptureListeners = {
  /** `level` is from 0 to 1. */
  onLevel: (level: number) => void;
  /** Receives the clip so far. It is not called again until its promise resolves. */
  onPartialClip: (wavFile: Uint8Array) => Promise<void>;
  /** Called once, unless the capture is cancelled. */
  onEnd: (result: CaptureResult) => void;
};

export type ClipCapture = { finish: () => void; cancel: () => void };

/** In dBFS: a quiet room, and speech close to the phone. */
const DISPLAY_RANGE = { min: -58, max: -16 };

/** Returns the loudness of `samples` from 0 to 1. */
function measureLevel(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / (samples.length || 1);
  const { min, max } = DISPLAY_RANGE;
  return clampValue((10 * Math.log10(power) - min) / (max - min), 0, 1);
}

/** Records one clip in memory, until it is finished, cancelled or reaches the length limit. */
export function startClipCapture(recorder: Recorder, listeners: CaptureListeners): ClipCapture {
  const chunks: Int16Array[] = [];
  let sampleRate = 1;
  let sampleCount = 0;
  let nextPartialSec = PARTIAL_INTERVAL_SEC;
  let recording: Recording | null = null;
  let status: 'recording' | 'finishing' | 'ended' = 'recording';

  function endCapture(result?: CaptureResult): void {
    if (status === 'ended') return;
    status = 'ended';
    recording?.stop();
    if (result) listeners.onEnd(result);
  }

  function deliverClip(): void {
    endCapture({ type: 'recorded', wavFile: encodeWav(chunks, sampleRate) });
  }

  async function deliverPartialClip(): Promise<void> {
    const durationSec = sampleCount / sampleRate;
    nextPartialSec = Infinity;
    await listeners.onPartialClip(encodeWav(chunks, sampleRate));
    nextPartialSec = durationSec + PARTIAL_INTERVAL_SEC;
  }

  function appendChunk(chunk: AudioChunk): void {
    if (status === 'ended') return;
    sampleRate = chunk.sampleRate;
    const maxSampleCount = INPUT_LIMITS.voiceClipSeconds * sampleRate;
    const samples = chunk.samples.subarray(0, maxSampleCount - sampleCount);
    chunks.push(quantizeSamples(samples));
    sampleCount += samples.length;

    if (sampleCount >= maxSampleCount) deliverClip();
    if (status !== 'recording') return;
    listeners.onLevel(measureLevel(samples));
    if (sampleCount / sampleRate >= nextPartialSec) void deliverPartialClip();
  }

  recorder.startRecording(appendChunk).then(
    (startedRecording) => {
      recording = startedRecording;
      if (!recording) endCapture({ type: 'permissionDenied' });
      else if (status === 'ended') recording.stop();
      else if (status === 'finishing') endCapture({ type: 'tooShort' });
    },
    () => endCapture({ type: 'microphoneFailed' }),
  );

  return {
    finish() {
      if (status !== 'recording') return;
      status = 'finishing';
      // Until the recorder has started, the result depends on the permission prompt's answer.
      if (!recording) return;
      if (sampleCount / sampleRate < MIN_CLIP_SEC) endCapture({ type: 'tooShort' });
      else setTimeout(deliverClip, RELEASE_DELAY_MS);
    },
    cancel: () => endCapture(),
  };
}
