import type { Recorder } from '../../app/Types/services';

/** Behaves as if the user had denied microphone access. */
export function createTestRecorder(): Recorder {
  return { startRecording: async () => null };
}
