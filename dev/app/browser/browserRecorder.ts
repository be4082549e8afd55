import type { Recorder } from '@Types/services';

const PROCESSOR_NAME = 'pcm-capture';

/** Posts 100 ms chunks, as expo-audio does. `sampleRate` is a global of the worklet's scope. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= sampleRate / 10) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
});`;

/** A phone's PCM stream is unprocessed too. */
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

export function createBrowserRecorder(): Recorder {
  return {
    async startRecording(onChunk) {
      const context = new AudioContext();
      try {
        await context.audioWorklet.addModule(
          `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
        );
        const processor = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
        processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
          onChunk({ samples: data, sampleRate: context.sampleRate });
        const stream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
        context.createMediaStreamSource(stream).connect(processor);
        return {
          stop() {
            processor.port.close();
            for (const track of stream.getTracks()) track.stop();
            void context.close();
          },
        };
      } catch (error) {
        void context.close();
        if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
        throw error;
      }
    },
  };
}
