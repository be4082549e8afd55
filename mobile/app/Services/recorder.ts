import type { Recorder } from '@Types/services';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { impactAsync } from 'expo-haptics';

const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'float32' };

async function ensurePermission(): Promise<boolean> {
  // A request can pause Android's activity, which cancels the touch that holds the button.
  if ((await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

export function createRecorder(): Recorder {
  return {
    async startRecording(onChunk) {
      if (!(await ensurePermission())) return null;
      // iOS suppresses haptics once the microphone is on.
      void impactAsync();

      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onChunk({ samples: new Float32Array(data), sampleRate }),
      );
      function releaseStream(): void {
        subscription.remove();
        stream.stop();
        stream.release();
      }

      try {
        await stream.start();
        return { stop: releaseStream };
      } catch (error) {
        releaseStream();
        throw error;
      }
    },
  };
}
