import { createHash } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';
import wavefile from 'wavefile';

import { createWav } from '../../../../test/clips/createWav.ts';
import { CLIP_TEXTS, type ClipName, readClip } from '../../../../test/clips/index.ts';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../test/createTestServer.ts';
import { decodeMonoSamples, parseWav } from '../../adapters/speech/parseWav.ts';

const PATH = '/v1/assistant/transcripts';
const NOISE_BYTES = createHash('shake128', { outputLength: 160_000 }).update('seed').digest();
const SPEECH_SAMPLES = decodeMonoSamples(parseWav(readClip('lunch-with-sam')));

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await createTestServer();
  user = await server.createUser();
});
afterAll(() => server.stop());

const getNoise = (time: number) => NOISE_BYTES.readInt8(Math.round(time * 16_000)) / 128;
const getSpeech = (time: number) => SPEECH_SAMPLES[Math.round(time * 16_000)] ?? 0;
const getTone = (frequency: number, time: number) => Math.sin(2 * Math.PI * frequency * time) / 3;

function uploadAudio(file: Buffer, fieldName = 'audio') {
  return user.client.post(PATH).attach(fieldName, file, 'clip.wav');
}

async function transcribeFile(file: Buffer) {
  return (await uploadAudio(file).expect(200)).body.transcript;
}

test.each(Object.entries(CLIP_TEXTS))('the model transcribes %s', async (name, expected) => {
  expect(await transcribeFile(readClip(name as ClipName))).toBe(expected);
});

test.each([
  [8000, '16'],
  [44_100, '24'],
  [96_000, '32f'],
])(
  'a stereo clip at %i Hz with bit depth %s gives the same words',
  async (sampleRate, bitDepth) => {
    const samples = decodeMonoSamples(parseWav(readClip('second-one')));
    const file = new wavefile.WaveFile();
    file.fromScratch(2, 16_000, '32f', [samples, samples]);
    file.toSampleRate(sampleRate);
    file.toBitDepth(bitDepth);

    expect(await transcribeFile(Buffer.from(file.toBuffer()))).toBe('The second one');
  },
);

test.each<[string, (time: number) => number]>([
  ['quiet', (time) => getSpeech(time) / 30],
  ['late, in a noisy room', (time) => getSpeech(time - 5) + getNoise(time) / 100],
  ['recorded with a DC offset', (time) => getSpeech(time) / 2 + 0.3],
])('speech that is %s gives the same words', async (_name, getSample) => {
  expect(await transcribeFile(createWav(9, getSample))).toMatch(/^Lunch with Sam at (one|1)$/i);
});

test.each<[string, (time: number) => number]>([
  ['silence', () => 0],
  ['hiss', (time) => getNoise(time) / 3],
  ['hum', (time) => getTone(100, time)],
  ['clapping', (time) => getNoise(time) * Math.exp(-20 * (time % 0.5))],
  ['knocking', (time) => getTone(120, time) * Math.exp(-25 * (time % 0.6))],
  ['beeping', (time) => (time % 1 < 0.3 ? getTone(880, time) : 0)],
  [
    'a melody',
    (time) => getTone(220 + 55 * Math.floor(time * 2), time) * Math.exp(-6 * (time % 0.5)),
  ],
])('%s gives no words', async (_name, getSample) => {
  expect(await transcribeFile(createWav(3, getSample))).toBe('');
});

test('a clip without samples gives no words', async () => {
  const header = readClip('lunch-with-sam').subarray(0, 44);
  header.writeUInt32LE(44_100, 24);
  expect(await transcribeFile(header)).toBe('');
});

test('30 seconds are accepted, and the refusal of a longer clip names the limit', async () => {
  await uploadAudio(createWav(30, () => 0)).expect(200);
  const { body } = await uploadAudio(createWav(31, () => 0)).expect(413);

  expect(body.error).toMatchObject({
    code: 'audio_too_long',
    message: 'audio: lasts 31.0 seconds; the limit is 30 seconds.',
  });
});

test.each([
  ['a file that is not a WAV', 400, 'invalid_audio', () => uploadAudio(NOISE_BYTES)],
  ['an oversized file', 413, 'payload_too_large', () => uploadAudio(Buffer.alloc(25 * 1024 ** 2))],
  ['another field name', 400, 'invalid_input', () => uploadAudio(NOISE_BYTES, 'file')],
  [
    'two files',
    400,
    'invalid_input',
    () => uploadAudio(NOISE_BYTES).attach('audio', NOISE_BYTES, 'b.wav'),
  ],
  ['no file', 400, 'invalid_input', () => user.client.post(PATH).send({})],
  [
    'no boundary',
    400,
    'invalid_input',
    () => user.client.post(PATH).type('multipart/form-data').send('x'),
  ],
  [
    'a truncated form',
    400,
    'invalid_input',
    () => user.client.post(PATH).type('multipart/form-data; boundary=b').send('--b\r\n'),
  ],
  ['no session', 401, 'unauthorized', () => server.client.post(PATH)],
])('a request with %s gets %i %s', async (_name, status, code, sendRequest) => {
  expect((await sendRequest().expect(status)).body.error.code).toBe(code);
});
