import { DomainError } from '@daylark/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import wavefile from 'wavefile';

import { decodeMonoSamples, parseWav } from './parseWav.ts';

const SAMPLES = [0, 0.5, -0.5, 0.25];
const EXPECTED_SAMPLES = SAMPLES.map((sample) => expect.closeTo(sample, 1));

function createFile(convertFile?: (file: wavefile.WaveFile) => void) {
  const file = new wavefile.WaveFile();
  file.fromScratch(
    1,
    8000,
    '16',
    SAMPLES.map((sample) => sample * 32_768),
  );
  convertFile?.(file);
  return Buffer.from(file.toBuffer());
}

function patchFile(offset: number, byteCount: number, value: number) {
  const file = createFile();
  file.writeUIntLE(value, offset, byteCount);
  return file;
}

function decodeFile(file: Buffer) {
  return [...decodeMonoSamples(parseWav(file))];
}

test.each(['8', '12', '16', '24', '32', '32f', '64'])('bit depth %s decodes', (bitDepth) => {
  const file =
    bitDepth === '12' ? patchFile(34, 2, 12) : createFile((wav) => wav.toBitDepth(bitDepth));
  expect(decodeFile(file)).toEqual(EXPECTED_SAMPLES);
});

test.each(['toALaw', 'toMuLaw', 'toRIFX'] as const)('the result of %s decodes', (method) => {
  expect(decodeFile(createFile((file) => file[method]()))).toEqual(EXPECTED_SAMPLES);
});

test('extensible float channels are averaged', () => {
  const file = Buffer.concat([
    createFile().subarray(0, 36),
    Buffer.alloc(24),
    Buffer.from('data\x10\0\0\0', 'latin1'),
    Buffer.from(Float32Array.of(1, 0.5, 0.5, 0).buffer),
  ]);
  file.writeUInt32LE(40, 16); // format chunk size
  file.writeUInt16LE(0xfffe, 20); // format tag
  file.writeUInt16LE(4, 22); // channel count
  file.writeUInt16LE(32, 34); // bits per sample
  file.writeUInt16LE(3, 44); // subformat

  expect(decodeFile(file)).toEqual([0.5]);
});

test.each([0, 0xffffffff])('a streamed file with data size %i decodes to its end', (size) => {
  expect(decodeFile(patchFile(40, 4, size))).toEqual(SAMPLES);
});

test('metadata chunks around the data are skipped', () => {
  const file = createFile();
  const chunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');
  expect(
    decodeFile(Buffer.concat([file.subarray(0, 36), chunk, file.subarray(36), chunk])),
  ).toEqual(SAMPLES);
});

test.each([
  ['must be a WAV file', Buffer.alloc(0)],
  ['must be a WAV file', Buffer.from('ID3 is how an MP3 file starts')],
  ['header is truncated', createFile().subarray(0, 30)],
  ['no "data" chunk', createFile().subarray(0, 38)],
  ['received format tag 85', patchFile(20, 2, 85)],
  ['channel count is 0', patchFile(22, 2, 0)],
  ['sample rate 0', patchFile(24, 4, 0)],
])('an unreadable file is refused with "%s"', (message, file) => {
  expect(() => parseWav(file)).toThrow(message);
});

test('a corrupt header byte gives finite samples or invalid_audio', () => {
  fc.assert(
    fc.property(fc.nat(43), fc.nat(255), (offset, value) => {
      try {
        return decodeFile(patchFile(offset, 1, value)).every(Number.isFinite);
      } catch (error) {
        return error instanceof DomainError && error.code === 'invalid_audio';
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
