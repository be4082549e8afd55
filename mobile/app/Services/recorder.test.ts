import { installNativeModules } from '../../test/nativeModules';

const streams = [];
const startStream = jest.fn();
class AudioStream extends globalThis.expo.EventEmitter {
  start = startStream;
  stop = jest.fn();
  release = jest.fn();
  constructor() {
    super();
    streams.push(this);
  }
}
const audio = {
  AudioStream,
  AudioPlayer: class {},
  AudioRecorder: class {},
  AudioPlaylist: class {},
  getRecordingPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestRecordingPermissionsAsync: async () => ({ status: 'denied', granted: false }),
};
installNativeModules({ ExpoAudio: audio, ExpoHaptics: { impactAsync: async () => undefined } });
const recorder = jest.requireActual('./recorder').createRecorder();

test('a recording delivers samples at the rate that the hardware chose, until it stops', async () => {
  const onChunk = jest.fn();
  const buffer = { data: Float32Array.of(0.5, -0.25).buffer, sampleRate: 48_000, channels: 1 };
  const recording = await recorder.startRecording(onChunk);
  streams.at(-1).emit('audioStreamBuffer', buffer);
  recording.stop();
  streams.at(-1).emit('audioStreamBuffer', buffer);

  expect(onChunk.mock.calls).toEqual([
    [{ samples: Float32Array.of(0.5, -0.25), sampleRate: 48_000 }],
  ]);
});

test('a stream that fails to start is released', async () => {
  startStream.mockRejectedValueOnce(new Error('In use.'));

  await expect(recorder.startRecording(jest.fn())).rejects.toThrow('In use.');
  expect(streams.at(-1).release).toHaveBeenCalledTimes(1);
});

test('a refused microphone starts no recording', async () => {
  audio.getRecordingPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });

  expect(await recorder.startRecording(jest.fn())).toBeNull();
});
