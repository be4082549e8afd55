// PLACEHOLDER [voice]
export type Recorder = object;
