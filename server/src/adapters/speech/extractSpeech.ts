/** The rate, in Hz, of the audio that speech detection and the model take. */
export const SAMPLE_RATE = 16_000;

const FRAME_LENGTH = 0.02 * SAMPLE_RATE;
/** Lags, in samples, of voice pitches from 500 Hz down to 62 Hz. */
const PITCH_LAGS = { min: 32, max: 256 };
/** The threshold of the YIN pitch detector: 0 is exactly periodic, and noise is near 1. */
const MAX_APERIODICITY = 0.45;
/** -66 dBFS. */
const MIN_ACTIVE_LEVEL = 0.0005;
/** 5 dB. */
const MIN_RATIO_TO_NOISE = 1.8;
const NOISE_PERCENTILE = 0.1;
const MIN_VOICED_FRAME_COUNT = 4;
/** Keeps quiet consonants at either end of the speech. */
const MARGIN_LENGTH = 0.3 * SAMPLE_RATE;

/** Returns the standard deviation, which unlike the RMS ignores a DC offset. */
function measureLevel(frame: Float32Array): number {
  const mean = frame.reduce((sum, sample) => sum + sample, 0) / frame.length;
  return Math.sqrt(frame.reduce((sum, sample) => sum + (sample - mean) ** 2, 0) / frame.length);
}

/** Whether the frame at `offset` repeats at the pitch of a voice. */
function isVoiced(samples: Float32Array, offset: number): boolean {
  let totalDifference = 0;
  for (let lag = 1; lag <= PITCH_LAGS.max; lag += 1) {
    let difference = 0;
    for (let index = offset; index < offset + FRAME_LENGTH; index += 1) {
      difference += ((samples[index] ?? 0) - (samples[index + lag] ?? 0)) ** 2;
    }
    totalDifference += difference;
    if (lag >= PITCH_LAGS.min && difference * lag < MAX_APERIODICITY * totalDifference) return true;
  }
  return false;
}

function hasVoicedFrames(samples: Float32Array, offsets: number[]): boolean {
  let voicedCount = 0;
  return offsets.some((offset, index) => {
    if (offsets[index - 1] !== offset - FRAME_LENGTH) voicedCount = 0;
    voicedCount = isVoiced(samples, offset) ? voicedCount + 1 : 0;
    return voicedCount >= MIN_VOICED_FRAME_COUNT;
  });
}

/**
 * Returns `samples` without leading and trailing silence, or null if it holds no speech, for which
 * the model would invent words. Speech rises above the noise floor, unlike hum and hiss, and has a
 * pitch, unlike clicks and wind.
 */
export function extractSpeech(samples: Float32Array): Float32Array | null {
  const levels = Array.from({ length: Math.floor(samples.length / FRAME_LENGTH) }, (_, index) =>
    measureLevel(samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH)),
  );
  const noiseLevel = Float32Array.from(levels).sort()[Math.floor(levels.length * NOISE_PERCENTILE)];
  const threshold = Math.max(MIN_ACTIVE_LEVEL, (noiseLevel ?? 0) * MIN_RATIO_TO_NOISE);
  const activeOffsets = levels.flatMap((level, index) =>
    level > threshold ? [index * FRAME_LENGTH] : [],
  );
  if (!hasVoicedFrames(samples, activeOffsets)) return null;
  return samples.subarray(
    Math.max(0, Math.min(...activeOffsets) - MARGIN_LENGTH),
    Math.max(...activeOffsets) + FRAME_LENGTH + MARGIN_LENGTH,
  );
}
