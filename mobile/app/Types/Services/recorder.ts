/** About 100 ms of mono audio, from -1 to 1. `sampleRate` is constant within a recording. */
export type AudioChunk = { samples: Float32Array; sampleRate: number };

export type Recording = { stop: () => void };

export type Recorder = {
  /**
   * Asks for microphone access if needed, and resolves to null when it is denied. Rejects when the
   * microphone is missing or in use.
   */
  startRecording: (onChunk: (chunk: AudioChunk) => void) => Promise<Recording | null>;
};
