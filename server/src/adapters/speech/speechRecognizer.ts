// PLACEHOLDER [voice]
export type SpeechRecognizer = object;

export function createSpeechRecognizer(): SpeechRecognizer {
  return {};
}
