import { clampValue } from '@Utils/clampValue';

/** In dBFS: a quiet room, and speech close to the phone. */
const DISPLAY_RANGE = { min: -58, max: -16 };

/** Returns the loudness of `samples` from 0 to 1. */
export function measureLevel(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / (samples.length || 1);
  const { min, max } = DISPLAY_RANGE;
  return clampValue((10 * Math.log10(power) - min) / (max - min), 0, 1);
}
