import type { AudioChunk, Recording } from '@Types/services';

import { startClipCapture } from './startClipCapture';

jest.useFakeTimers();

function createCapture() {
  const recording = { stop: jest.fn() };
  const listeners = { onLevel: jest.fn(), onPartialClip: jest.fn(), onEnd: jest.fn() };
  let emitChunk: (chunk: AudioChunk) => void;
  let resolveStart: (result: Recording | null | Promise<never>) => void;
  const capture = startClipCapture(
    {
      startRecording(onChunk) {
        emitChunk = onChunk;
        return new Promise((resolve) => (resolveStart = resolve));
      },
    },
    listeners,
  );
  return {
    ...capture,
    ...listeners,
    recording,
    async completeStart(result: Parameters<typeof resolveStart>[0] = recording) {
      resolveStart(result);
      await jest.advanceTimersByTimeAsync(0);
    },
    async emitAudio(durationSec: number) {
      for (let index = 0; index < durationSec * 10; index += 1) {
        emitChunk({ samples: new Float32Array(800).fill(-2), sampleRate: 8000 });
        await Promise.resolve();
      }
    },
  };
}

test('the clip includes the audio just after the release, with samples clamped', async () => {
  const capture = createCapture();
  await capture.completeStart();
  await capture.emitAudio(1);
  capture.finish();
  await capture.emitAudio(0.2);
  jest.advanceTimersByTime(200);

  const view = new DataView(capture.onEnd.mock.calls[0][0].wavFile.buffer);
  expect(view.getUint32(24, true)).toBe(8000);
  expect(view.getUint32(40, true)).toBe(19_200);
  expect(view.getInt16(44, true)).toBe(-32_767);
  expect(capture.recording.stop).toHaveBeenCalledTimes(1);
});

test('partial clips come once a second, and never while one is being sent', async () => {
  const capture = createCapture();
  await capture.completeStart();
  await capture.emitAudio(2.5);
  expect(capture.onPartialClip.mock.calls.map(([file]) => file.length)).toEqual([16_044, 32_044]);

  capture.onPartialClip.mockReturnValue(new Promise(jest.fn()));
  await capture.emitAudio(5);
  expect(capture.onPartialClip).toHaveBeenCalledTimes(3);
});

test('recording ends by itself at exactly 30 seconds', async () => {
  const capture = createCapture();
  await capture.completeStart();
  await capture.emitAudio(31);

  expect(capture.onEnd.mock.calls.map(([{ wavFile }]) => wavFile.length)).toEqual([480_044]);
  expect(capture.recording.stop).toHaveBeenCalledTimes(1);
});

test.each([
  ['finish', [[{ type: 'tooShort' }]]],
  ['cancel', []],
] as const)(
  '%s during the permission prompt leaves the microphone off',
  async (method, expected) => {
    const capture = createCapture();
    capture[method]();
    await capture.completeStart();

    expect(capture.recording.stop).toHaveBeenCalledTimes(1);
    expect(capture.onEnd.mock.calls).toEqual(expected);
  },
);

test('a denial is reported even after the button was released', async () => {
  const capture = createCapture();
  capture.finish();
  await capture.completeStart(null);

  expect(capture.onEnd.mock.calls).toEqual([[{ type: 'permissionDenied' }]]);
});

test('a microphone that fails to start is reported', async () => {
  const capture = createCapture();
  await capture.completeStart(Promise.reject(new Error('The microphone is in use.')));

  expect(capture.onEnd.mock.calls).toEqual([[{ type: 'microphoneFailed' }]]);
});
