import { DomainError } from '@daylark/core';
import g711 from 'alawmulaw';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MIN_FORMAT_CHUNK_BYTES = 16;
const MAX_CHUNK_COUNT = 64;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const SUBFORMAT_OFFSET = 24;
const FORMAT_TAGS = { pcm: 1, float: 3, aLaw: 6, muLaw: 7 };
const SAMPLE_RATES = { min: 4000, max: 192_000 };

type WavFormat = {
  formatTag: number;
  bytesPerSample: number;
  sampleRate: number;
  channelCount: number;
  isLittleEndian: boolean;
};

/** `data` holds `frameCount` interleaved frames, still encoded. */
export type WavClip = WavFormat & { frameCount: number; data: Uint8Array };

function createAudioError(problem: string): DomainError {
  return new DomainError('invalid_audio', `audio: ${problem}.`, 'audio');
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the sample at `offset`, scaled to the range -1 to 1. */
type SampleReader = (data: Buffer, offset: number) => number;

/** Throws `invalid_audio` for a compressed or unknown format. */
function getSampleReader({ formatTag, bytesPerSample, isLittleEndian }: WavFormat): SampleReader {
  const byteOrder = isLittleEndian ? 'LE' : 'BE';
  if (formatTag === FORMAT_TAGS.pcm && bytesPerSample >= 2 && bytesPerSample <= 4) {
    const method = `readInt${byteOrder}` as const;
    const fullScale = 2 ** (8 * bytesPerSample - 1);
    return (data, offset) => data[method](offset, bytesPerSample) / fullScale;
  }
  if (formatTag === FORMAT_TAGS.float && (bytesPerSample === 4 || bytesPerSample === 8)) {
    const method = `read${bytesPerSample === 4 ? 'Float' : 'Double'}${byteOrder}` as const;
    return (data, offset) => data[method](offset);
  }
  if (formatTag === FORMAT_TAGS.pcm && bytesPerSample === 1) {
    return (data, offset) => data.readUInt8(offset) / 2 ** 7 - 1;
  }
  if ((formatTag === FORMAT_TAGS.aLaw || formatTag === FORMAT_TAGS.muLaw) && bytesPerSample === 1) {
    const codec = formatTag === FORMAT_TAGS.aLaw ? g711.alaw : g711.mulaw;
    return (data, offset) => codec.decodeSample(data.readUInt8(offset)) / 2 ** 15;
  }
  throw createAudioError(
    `must hold PCM, float, A-law or mu-law samples; received format tag ${formatTag} with ${bytesPerSample} bytes per sample`,
  );
}

function findChunk(file: Buffer, chunkId: string, isLittleEndian: boolean): Buffer {
  let offset = RIFF_HEADER_BYTES;
  for (let index = 0; index < MAX_CHUNK_COUNT; index += 1) {
    const start = offset + CHUNK_HEADER_BYTES;
    if (start > file.length) break;
    const size = toDataView(file).getUint32(offset + 4, isLittleEndian);
    if (file.toString('latin1', offset, offset + 4) === chunkId) {
      // A recorder that streams its output leaves the data size as 0 or as the maximum.
      return file.subarray(start, size === 0 ? undefined : start + size);
    }
    offset = start + size + (size % 2);
  }
  throw createAudioError(`the WAV file has no "${chunkId}" chunk`);
}

function parseFormat(chunk: Buffer, isLittleEndian: boolean): WavFormat {
  if (chunk.length < MIN_FORMAT_CHUNK_BYTES) throw createAudioError('the WAV header is truncated');
  const view = toDataView(chunk);
  const readUint16 = (offset: number): number => view.getUint16(offset, isLittleEndian);
  const hasSubformat =
    readUint16(0) === EXTENSIBLE_FORMAT_TAG && chunk.length >= SUBFORMAT_OFFSET + 2;
  const format = {
    formatTag: readUint16(hasSubformat ? SUBFORMAT_OFFSET : 0),
    channelCount: readUint16(2),
    sampleRate: view.getUint32(4, isLittleEndian),
    bytesPerSample: Math.ceil(readUint16(14) / 8),
    isLittleEndian,
  };
  getSampleReader(format);
  if (format.channelCount === 0) throw createAudioError('the channel count is 0');
  const { min, max } = SAMPLE_RATES;
  if (format.sampleRate < min || format.sampleRate > max) {
    throw createAudioError(`the sample rate ${format.sampleRate} is outside ${min} to ${max} Hz`);
  }
  return format;
}

/** Reads only the headers, so it is fast enough for the event loop. Throws `invalid_audio`. */
export function parseWav(file: Buffer): WavClip {
  const signature = file.toString('latin1', 0, RIFF_HEADER_BYTES);
  if (!/^(RIFF|RIFX|RF64).{4}WAVE$/s.test(signature)) throw createAudioError('must be a WAV file');
  const isLittleEndian = !signature.startsWith('RIFX');
  const format = parseFormat(findChunk(file, 'fmt ', isLittleEndian), isLittleEndian);
  const data = findChunk(file, 'data', isLittleEndian);
  const frameCount = Math.floor(data.length / (format.channelCount * format.bytesPerSample));
  return { ...format, frameCount, data };
}

/** Returns the mean of the channels, at the clip's own sample rate. */
export function decodeMonoSamples(clip: WavClip): Float32Array {
  const { channelCount, bytesPerSample } = clip;
  const readSample = getSampleReader(clip);
  const data = Buffer.from(clip.data.buffer, clip.data.byteOffset, clip.data.byteLength);
  return new Float32Array(clip.frameCount).map((_, frameIndex) => {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel += 1) {
      const offset = (frameIndex * channelCount + channel) * bytesPerSample;
      sum += readSample(data, offset);
    }
    return Number.isFinite(sum) ? sum / channelCount : 0;
  });
}
