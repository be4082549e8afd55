import { DomainError, INPUT_LIMITS } from '@daylark/core';
import type { Request } from 'express';

import { parseWav } from '../../adapters/speech/parseWav.ts';
import type { TranscribeOptions } from '../../adapters/speech/speechRecognizer.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { getUploadedFiles, receiveFiles } from '../../http/receiveFiles.ts';
import { assertTranscriptionAllowed } from './assertTranscriptionAllowed.ts';

/** Holds the longest clip as 96 kHz stereo with 32-bit samples. */
const MAX_AUDIO_BYTES = 24 * 1024 * 1024;

/** Keeps the multipart `audio` file in memory only. A JSON request passes through. */
export const receiveAudio = receiveFiles({
  fieldName: 'audio',
  maxFileCount: 1,
  maxFileBytes: MAX_AUDIO_BYTES,
});

export function hasAudio(request: Request): boolean {
  return getUploadedFiles(request).length > 0;
}

/** Returns the words in the file that `receiveAudio` read, or '' for silence and noise. */
export async function transcribeUpload(
  dependencies: Dependencies,
  request: Request,
  { isPartial = false }: Pick<TranscribeOptions, 'isPartial'> = {},
): Promise<string> {
  const [file] = getUploadedFiles(request);
  if (!file) throw new DomainError('invalid_input', 'audio: a WAV file is required.', 'audio');

  const clip = parseWav(file.buffer);
  const durationSec = clip.frameCount / clip.sampleRate;
  if (durationSec > INPUT_LIMITS.voiceClipSeconds) {
    const message = `audio: lasts ${durationSec.toFixed(1)} seconds; the limit is ${INPUT_LIMITS.voiceClipSeconds} seconds.`;
    throw new DomainError('audio_too_long', message, 'audio');
  }

  const disconnection = new AbortController();
  request.res?.once('close', () => disconnection.abort());
  await assertTranscriptionAllowed(dependencies, request, isPartial);
  return dependencies.speechRecognizer.transcribeClip(clip, {
    isPartial,
    userId: getUserId(request),
    signal: disconnection.signal,
  });
}
