import { clampValue } from '@Utils/clampValue';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE = 32_767;

export function quantizeSamples(samples: Float32Array): Int16Array {
  return Int16Array.from(samples, (sample) => clampValue(sample, -1, 1) * MAX_SAMPLE);
}

/** Joins `chunks` into a 16-bit mono WAV file. */
export function encodeWav(chunks: readonly Int16Array[], sampleRate: number): Uint8Array {
  const dataBytes = chunks.reduce((sum, chunk) => sum + chunk.byteLength, 0);
  const file = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(file.buffer);
  const encoder = new TextEncoder();

  file.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, file.length - 8, true);
  file.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  file.set(encoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);

  let offset = HEADER_BYTES;
  for (const chunk of chunks) {
    new Int16Array(file.buffer, offset).set(chunk);
    offset += chunk.byteLength;
  }
  return file;
}
