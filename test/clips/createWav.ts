import wavefile from 'wavefile';

const SAMPLE_RATE = 16_000;

/** Returns a 16-bit mono WAV file. `getSample` maps a time in seconds to a value from -1 to 1. */
export function createWav(durationSec: number, getSample: (time: number) => number): Buffer {
  const samples = Array.from({ length: durationSec * SAMPLE_RATE }, (_, index) =>
    Math.round(getSample(index / SAMPLE_RATE) * 32_767),
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(file.toBuffer());
}
