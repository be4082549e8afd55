import libsamplerate from '@alexanderolsen/libsamplerate-js';

import { extractSpeech, SAMPLE_RATE } from './extractSpeech.ts';
import type { SpeechModel } from './moonshineModel.ts';
import { normalizeTranscript } from './normalizeTranscript.ts';
import { decodeMonoSamples, type WavClip } from './parseWav.ts';

const PEAK_LEVEL = 0.7;
/** The model mishears a last word that no silence follows. */
const PADDING_LENGTH = 0.2 * SAMPLE_RATE;
/** Below this, the words are guesses at a sound that has a pitch but is not speech. */
const MIN_CONFIDENCE = 0.45;

async function resampleAudio(samples: Float32Array, sampleRate: number): Promise<Float32Array> {
  if (sampleRate === SAMPLE_RATE) return samples;
  const converter = await libsamplerate.create(1, sampleRate, SAMPLE_RATE);
  const resampled = converter.simple(samples);
  converter.destroy();
  return resampled;
}

function toModelInput(speech: Float32Array): Float32Array {
  const offset = speech.reduce((sum, sample) => sum + sample, 0) / speech.length;
  const peak = speech.reduce((max, sample) => Math.max(max, Math.abs(sample - offset)), 0);
  const input = new Float32Array(speech.length + PADDING_LENGTH);
  input.set(speech.map((sample) => ((sample - offset) * PEAK_LEVEL) / peak));
  return input;
}

/** Returns '' if `clip` holds no intelligible speech. */
export async function transcribeClip(model: SpeechModel, clip: WavClip): Promise<string> {
  const speech = extractSpeech(await resampleAudio(decodeMonoSamples(clip), clip.sampleRate));
  if (!speech) return '';
  const { text, confidence, isComplete } = await model.recognizeSpeech(toModelInput(speech));
  return isComplete && confidence >= MIN_CONFIDENCE ? normalizeTranscript(text) : '';
}
