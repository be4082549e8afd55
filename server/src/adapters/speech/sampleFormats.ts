import { DomainError } from '@daylark/core';

/** Returns the sample at `offset`, scaled to the range -1 to 1. */
type SampleReader = (view: DataView, offset: number, isLittleEndian: boolean) => number;

const FORMAT_TAGS = { pcm: 1, float: 3, aLaw: 6, muLaw: 7 };

const readInt24: SampleReader = (view, offset, isLittleEndian) => {
  const highBytes = view.getInt16(isLittleEndian ? offset + 1 : offset, isLittleEndian);
  return (highBytes * 256 + view.getUint8(isLittleEndian ? offset : offset + 2)) / 2 ** 23;
};

/** ITU-T G.711: a sign bit, a 3-bit exponent and a 4-bit mantissa, with even bits inverted. */
const readALaw: SampleReader = (view, offset) => {
  const code = view.getUint8(offset) ^ 0x55;
  const exponent = (code >> 4) & 7;
  const mantissa = ((code & 15) << 4) + 8;
  const magnitude = exponent === 0 ? mantissa : (mantissa + 256) << (exponent - 1);
  return (code & 0x80 ? magnitude : -magnitude) / 2 ** 15;
};

/** ITU-T G.711: the same fields as A-law, with all bits inverted and a bias of 132. */
const readMuLaw: SampleReader = (view, offset) => {
  const code = ~view.getUint8(offset);
  const magnitude = ((((code & 15) << 3) + 132) << ((code >> 4) & 7)) - 132;
  return (code & 0x80 ? -magnitude : magnitude) / 2 ** 15;
};

/** Indexed by format tag, then by bytes per sample. */
const SAMPLE_READERS: Record<number, Record<number, SampleReader>> = {
  [FORMAT_TAGS.pcm]: {
    1: (view, offset) => view.getUint8(offset) / 2 ** 7 - 1,
    2: (view, offset, isLittleEndian) => view.getInt16(offset, isLittleEndian) / 2 ** 15,
    3: readInt24,
    4: (view, offset, isLittleEndian) => view.getInt32(offset, isLittleEndian) / 2 ** 31,
  },
  [FORMAT_TAGS.float]: {
    4: (view, offset, isLittleEndian) => view.getFloat32(offset, isLittleEndian),
    8: (view, offset, isLittleEndian) => view.getFloat64(offset, isLittleEndian),
  },
  [FORMAT_TAGS.aLaw]: { 1: readALaw },
  [FORMAT_TAGS.muLaw]: { 1: readMuLaw },
};

export type SampleFormat = { formatTag: number; bytesPerSample: number };

/** Throws `invalid_audio` for a compressed or unknown format. */
export function getSampleReader({ formatTag, bytesPerSample }: SampleFormat): SampleReader {
  const readSample = SAMPLE_READERS[formatTag]?.[bytesPerSample];
  if (readSample) return readSample;
  const message = `audio: must hold PCM, float, A-law or mu-law samples; received format tag ${formatTag} with ${bytesPerSample} bytes per sample.`;
  throw new DomainError('invalid_audio', message, 'audio');
}
